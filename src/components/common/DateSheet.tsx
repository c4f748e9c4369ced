import { useState } from 'react';
import type { CalendarDate } from '../../domain/calendarDate';
import { useToday } from '../../hooks/useStore';
import { DateField } from '../forms/DateField';
import type { SheetHeading } from './BottomSheet';
import { ConfirmationSheet } from './ConfirmationSheet';

interface Props extends SheetHeading {
  dateLabel: string;
  confirmLabel: string;
  minimumDate?: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
  onClose: () => void;
}

/** Asks on which day something happened. The default is today. */
export function DateSheet({
  dateLabel,
  minimumDate,
  onConfirm,
  ...sheetProps
}: Props) {
  const today = useToday();
  const [date, setDate] = useState(today);
  return (
    <ConfirmationSheet {...sheetProps} onConfirm={() => onConfirm(date)}>
      <DateField
        name="date"
        label={dateLabel}
        value={date}
        minimumDate={minimumDate}
        maximumDate={today}
        onChange={(_, value) => setDate(value)}
      />
    </ConfirmationSheet>
  );
}
