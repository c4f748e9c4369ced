import { useMemo } from 'react';
import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { toCalendarDate, toLocalDate } from '../domain/calendarDate';
import type { DatePickerProps } from '../types/nativeViews';

export function DatePicker({
  isVisible,
  date,
  minimumDate,
  maximumDate,
  language,
  isDarkTheme,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  // A new Date instance would reset the selection of the open picker.
  const initialDate = useMemo(() => toLocalDate(date), [date]);

  return (
    <DateTimePickerModal
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      isVisible={isVisible}
      date={initialDate}
      minimumDate={minimumDate ? toLocalDate(minimumDate) : undefined}
      maximumDate={maximumDate ? toLocalDate(maximumDate) : undefined}
      locale={language}
      isDarkModeEnabled={isDarkTheme}
      themeVariant={isDarkTheme ? 'dark' : 'light'}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      onConfirm={selectedDate => {
        onConfirm(toCalendarDate(selectedDate));
      }}
      onCancel={onCancel}
    />
  );
}
