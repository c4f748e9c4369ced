import type { CalendarDate } from '../domain/calendarDate';
import type { Language } from '../domain/language';

export interface DatePickerProps {
  isVisible: boolean;
  date: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  language: Language;
  isDarkTheme: boolean;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (date: CalendarDate) => void;
  onCancel: () => void;
}

/** Fills its parent. Scrolls through the pages and zooms. */
export interface PdfViewProps {
  /** An unencrypted PDF with an ASCII name, under `cacheDirectory`. */
  path: string;
  onPageChange: (pageIndex: number) => void;
  onError: () => void;
}
