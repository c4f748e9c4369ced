import { Image, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { DocumentSummary } from '../../domain/records/document';
import { useDocumentSource } from '../../hooks/useDocumentSource';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { CloudOffIcon, FileXIcon } from '../icons';

interface Props {
  document: DocumentSummary;
}

export const THUMBNAIL_HEIGHT = 88;
const TEXT_LINE_WIDTHS = ['55%', '100%', '90%', '95%', '70%'] as const;

/** Decorative: the control around it carries the label. */
export function DocumentThumbnail({ document }: Props) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.page,
        { borderColor: colors.inputBorder, backgroundColor: colors.surface },
      ]}
    >
      {document.kind === 'image' ? (
        <ImageContent key={document.id} document={document} />
      ) : (
        <PdfContent />
      )}
    </View>
  );
}

function ImageContent({ document }: Props) {
  const source = useDocumentSource(document);
  switch (source.status) {
    case 'loading':
      return null;
    case 'ready':
      return (
        <Image
          source={{ uri: source.location }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      );
    case 'failed':
      return (
        <Icon
          icon={
            source.errorCode === 'document_missing' ? CloudOffIcon : FileXIcon
          }
          color="textSecondary"
        />
      );
  }
}

/** A drawing, because rendering the first page would need a plaintext file. */
function PdfContent() {
  const { colors } = useTheme();
  return (
    <View style={styles.pdf}>
      {TEXT_LINE_WIDTHS.map(width => (
        <View
          key={width}
          style={[
            styles.textLine,
            { width, backgroundColor: colors.inputBorder },
          ]}
        />
      ))}
      <AppText variant="chip" color="primary" maxFontSizeMultiplier={1}>
        PDF
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    width: 64,
    height: THUMBNAIL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: SPACING.sm,
    overflow: 'hidden',
  },
  pdf: {
    alignSelf: 'stretch',
    gap: 7,
    paddingHorizontal: 10,
    paddingTop: SPACING.xs,
  },
  textLine: { height: 2, borderRadius: 1 },
});
