import { StyleSheet } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import type { PdfViewProps } from '../types/nativeViews';

export function PdfView({ path, onPageChange, onError }: PdfViewProps) {
  return (
    <PdfRendererView
      source={path}
      onPageChange={onPageChange}
      onError={onError}
      style={styles.renderer}
    />
  );
}

const styles = StyleSheet.create({
  renderer: { flex: 1, backgroundColor: 'transparent' },
});
