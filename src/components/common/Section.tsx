import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import { ListCard } from './Card';
import { Column, Row } from './Flex';

interface Props {
  title: string;
  children?: ReactNode;
}

/** A heading, with `children` such as a `TextLink` at its end. */
export function SectionHeader({ title, children }: Props) {
  return (
    <Row isSpread isWrapping style={styles.header}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </Row>
  );
}

/** A small title above a card of rows, as in Settings. */
export function ListSection({ title, children }: Props) {
  return (
    <Column gap="sm">
      <AppText
        role="heading"
        variant="fieldLabel"
        color="textSecondary"
        style={styles.header}
      >
        {title}
      </AppText>
      <ListCard>{children}</ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 2, paddingTop: SPACING.xs },
});
