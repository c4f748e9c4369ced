import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { DocumentSummary } from '../../domain/records/document';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { DocumentThumbnail } from './DocumentThumbnail';

interface Props {
  documents: DocumentSummary[];
}

/** The first of `documents` with the page count of all. Opens the viewer. */
export function DocumentPreview({ documents }: Props) {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const [firstDocument] = documents;
  if (!firstDocument) {
    return null;
  }

  const pageCount = documents.reduce(
    (sum, document) => sum + document.pageCount,
    0,
  );
  return (
    <Touchable
      aria-label={t('viewAll', { count: pageCount })}
      onPress={() =>
        navigation.navigate('DocumentViewer', { documents, initialIndex: 0 })
      }
      style={styles.preview}
    >
      <DocumentThumbnail document={firstDocument} />
      <AppText variant="caption">
        {t('pageCount', { count: pageCount })}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: SPACING.xs },
});
