import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Column, Row } from '../../components/common/Flex';
import { IconButton } from '../../components/common/IconButton';
import { BackButton } from '../../components/common/ScreenHeader';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { DocumentPager } from '../../components/documents/DocumentPager';
import { ChevronLeftIcon, ChevronRightIcon } from '../../components/icons';
import { MIN_HEIGHTS } from '../../constants/layout';
import { useIsLocked } from '../../hooks/useStore';
import type { ScreenProps } from '../../types/navigation';

export function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>) {
  const { documents, initialIndex } = route.params;
  const { t } = useTranslation('documents');
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [pagerResetCount, setPagerResetCount] = useState(0);
  const windowSize = useWindowDimensions();
  // The window is an estimate that lets decryption start before the first layout.
  const [viewport, setViewport] = useState({
    width: windowSize.width,
    height: windowSize.height,
  });
  // Unmounting the pager removes a PDF's plaintext file.
  const isLocked = useIsLocked();
  const hasSeveralDocuments = documents.length > 1;

  function showAdjacentDocument(step: 1 | -1) {
    setCurrentIndex(
      (currentIndex + step + documents.length) % documents.length,
    );
    // Remounts the pager at the new index, which also resets the zoom.
    setPagerResetCount(pagerResetCount + 1);
  }

  function handleLayout({ width, height }: LayoutRectangle) {
    setViewport({ width, height });
  }

  return (
    <ScreenLayout
      leading={<BackButton variant="close" />}
      title={
        hasSeveralDocuments
          ? t('viewer.position', {
              number: currentIndex + 1,
              total: documents.length,
            })
          : t('viewer.title')
      }
      footerVariant="plain"
      footer={
        <Row gap="md" style={styles.footer}>
          {hasSeveralDocuments && (
            <IconButton
              icon={ChevronLeftIcon}
              label={t('viewer.previous')}
              onPress={() => showAdjacentDocument(-1)}
            />
          )}
          <Column isFlexible>
            <AppText
              variant="secondary"
              isCentered
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {documents[currentIndex]?.fileName}
            </AppText>
          </Column>
          {hasSeveralDocuments && (
            <IconButton
              icon={ChevronRightIcon}
              label={t('viewer.next')}
              onPress={() => showAdjacentDocument(1)}
            />
          )}
        </Row>
      }
    >
      <View
        style={styles.viewport}
        onLayout={event => handleLayout(event.nativeEvent.layout)}
      >
        {viewport.width > 0 && !isLocked && (
          <DocumentPager
            key={`${pagerResetCount}:${viewport.width}`}
            documents={documents}
            currentIndex={currentIndex}
            viewport={viewport}
            onIndexChange={setCurrentIndex}
          />
        )}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  footer: { minHeight: MIN_HEIGHTS.touchTarget },
});
