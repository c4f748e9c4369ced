import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { DocumentSummary } from '../../domain/records/document';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Flex';
import { LargeAmount } from '../common/LargeAmount';
import { DocumentPreview } from '../documents/DocumentPreview';

interface Props {
  title: string;
  cents: number;
  subtitle: string;
  documents: DocumentSummary[];
  /** Badges below the subtitle. */
  children?: ReactNode;
}

/** The top of a bill's or a notice's detail screen. */
export function RecordHeading({
  title,
  cents,
  subtitle,
  documents,
  children,
}: Props) {
  const isNarrow = useIsNarrow();
  return (
    <Column gap="md" style={[styles.heading, !isNarrow && styles.horizontal]}>
      <Column isFlexible={!isNarrow} style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <LargeAmount cents={cents} />
        <AppText variant="secondary">{subtitle}</AppText>
        <Row isWrapping style={styles.badges}>
          {children}
        </Row>
      </Column>
      <DocumentPreview documents={documents} />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  horizontal: { flexDirection: 'row' },
  texts: { maxWidth: '100%' },
  badges: { marginTop: SPACING.sm },
});
