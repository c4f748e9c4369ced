import { useState } from 'react';
import { FlatList, View, type NativeScrollEvent } from 'react-native';
import type { DocumentSummary } from '../../domain/records/document';
import { DocumentView } from './DocumentView';
import type { Size } from './zoomTransform';

interface Props {
  documents: DocumentSummary[];
  /** Sets the scroll position on mount only. */
  currentIndex: number;
  viewport: Size;
  onIndexChange: (index: number) => void;
}

const ALIGNMENT_TOLERANCE = 2;

/** Swipes between `documents`, and decrypts only the current one and adjacent images. */
export function DocumentPager({
  documents,
  currentIndex,
  viewport,
  onIndexChange,
}: Props) {
  const [initialIndex] = useState(currentIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  // On Android, the pager would take the horizontal drags of a zoomed PDF.
  const canSwipe = !isZoomed && documents[currentIndex]?.kind === 'image';

  function handleScroll({ contentOffset }: NativeScrollEvent) {
    const index = Math.round(contentOffset.x / viewport.width);
    // An earlier change could disable scrolling between two documents.
    const isAligned =
      Math.abs(contentOffset.x - index * viewport.width) < ALIGNMENT_TOLERANCE;
    if (isAligned && index !== currentIndex) {
      onIndexChange(index);
    }
  }

  function renderDocument(document: DocumentSummary, index: number) {
    const isCurrent = index === currentIndex;
    const isPreloaded =
      document.kind === 'image' && Math.abs(index - currentIndex) === 1;
    return (
      <View aria-hidden={!isCurrent} style={viewport}>
        {(isCurrent || isPreloaded) && (
          <DocumentView
            document={document}
            viewport={viewport}
            isActive={isCurrent}
            isZoomed={isCurrent && isZoomed}
            onZoomChange={setIsZoomed}
          />
        )}
      </View>
    );
  }

  return (
    <FlatList
      horizontal
      pagingEnabled
      scrollEnabled={canSwipe}
      showsHorizontalScrollIndicator={false}
      data={documents}
      initialScrollIndex={initialIndex}
      getItemLayout={(_, index) => ({
        index,
        length: viewport.width,
        offset: index * viewport.width,
      })}
      renderItem={({ item, index }) => renderDocument(item, index)}
      onScroll={event => handleScroll(event.nativeEvent)}
    />
  );
}
