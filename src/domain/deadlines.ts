import { addCalendarMonths, type CalendarDate } from './calendarDate';

/** The statutory filing deadlines, as of January 2027. */
export const FILING_DEADLINE_PRESETS = [
  { jurisdiction: 'federal', monthCount: 36 },
  { jurisdiction: 'bavaria', monthCount: 36 },
  { jurisdiction: 'northRhineWestphalia', monthCount: 24 },
  { jurisdiction: 'saxony', monthCount: 24 },
] as const;

/** The shortest known deadline. Applies until the user chooses one. */
export const ASSUMED_FILING_MONTHS = 12;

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
