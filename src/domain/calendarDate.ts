import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD` in the user's time zone. Sorts and compares as a string. */
export type CalendarDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export function toCalendarDate(time: Date | number): CalendarDate {
  return formatISO(time, { representation: 'date' });
}

/** Returns local midnight of `date`. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** Clamps to the end of a shorter month: 31 January + 1 is 28 or 29 February. */
export function addCalendarMonths(
  date: CalendarDate,
  monthCount: number,
): CalendarDate {
  return toCalendarDate(addMonths(toLocalDate(date), monthCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** A comparator that sorts the earlier date first. */
export function compareDates(left: CalendarDate, right: CalendarDate): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

export function getLatestDate(
  dates: readonly CalendarDate[],
): CalendarDate | undefined {
  return [...dates].sort(compareDates).at(-1);
}

/** Returns `YYYY-MM`. */
export function getMonth(date: CalendarDate): string {
  return date.slice(0, 7);
}
