import { addCalendarMonths, type CalendarDate } from './calendarDate';

export const FILING_MONTH_CHOICES = [12, 18, 24, 36, 48] as const;

/** The shortest known deadline. Applies until the user chooses one. */
export const ASSUMED_FILING_MONTHS = 12;

/** The longest statutory deadline that is known. */
export const LONGEST_FILING_MONTHS = 36;

export function getFilingDeadline(
  billDate: CalendarDate,
  filingDeadlineMonths: number | null,
): CalendarDate {
  return addCalendarMonths(
    billDate,
    filingDeadlineMonths ?? ASSUMED_FILING_MONTHS,
  );
}

export function getObjectionDeadline(noticeDate: CalendarDate): CalendarDate {
  return addCalendarMonths(noticeDate, 1);
}
