import { Text, TextInput } from 'react-native';
import type {
  DatePickerProps,
  PdfViewProps,
} from '../../src/types/nativeViews';

/** Confirms the `YYYY-MM-DD` text that a test enters. */
export function FakeDatePicker({ isVisible, onConfirm }: DatePickerProps) {
  return (
    isVisible && <TextInput aria-label="Date picker" onChangeText={onConfirm} />
  );
}

export function FakePdfView({ path }: PdfViewProps) {
  return <Text aria-label="PDF view">{path}</Text>;
}
