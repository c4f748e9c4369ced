import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INK_COLOR } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { usePlatform } from '../../hooks/useRuntime';
import { Badge } from '../common/Badge';

interface Props {
  path: string;
  pageCount: number;
  onError: () => void;
}

export function PdfPages({ path, pageCount, onError }: Props) {
  const { t } = useTranslation('documents');
  const { PdfView } = usePlatform();
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <View style={styles.viewport}>
      <PdfView path={path} onPageChange={setPageIndex} onError={onError} />
      {pageCount > 1 && (
        <View style={styles.pageNumber}>
          <Badge
            tone="primary"
            label={t('viewer.page', {
              number: pageIndex + 1,
              total: pageCount,
            })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, backgroundColor: INK_COLOR },
  pageNumber: {
    position: 'absolute',
    bottom: SPACING.lg,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
});
