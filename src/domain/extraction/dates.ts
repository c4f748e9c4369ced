import { isExists } from 'date-fns/isExists';
import { type CalendarDate, toCalendarDate } from '../calendarDate';
import type { Line } from './layout';
import { findMatches, type Match } from './matches';
import { joinAlternatives, splitWords } from './words';

const DATE_FORMATS = [
  /\d{4}-\d\d-\d\d/, // 2026-03-04
  /\d\d?\.\d\d?\.(?:\d{4}|\d\d)/, // 4.3.26
  /\d\d?\. ?\d\d?\. (?:19|20)\d\d/, // 4. 3. 2026
  /\d\d?[/-]\d\d?[/-](?:19|20)\d\d/, // 04/03/2026
  /\d\d?\.? ?[a-zä]{3,9}(?:\.? |\.)(?:\d{4}|\d\d)/, // 4. März 2026
];

// A date is not part of a longer number.
const START_BOUNDARY = /(?<!\d[./]?)/.source;
const END_BOUNDARY = /(?![.,]?\d)/.source;
const DATE_PATTERN = new RegExp(
  START_BOUNDARY + joinAlternatives(DATE_FORMATS) + END_BOUNDARY,
  'gi',
);

const MONTH_PATTERNS = [
  /^jan(uar)?$/,
  /^feb(r|ruar)?$/,
  /^(maerz?|mrz)$/,
  /^apr(il)?$/,
  /^mai$/,
  /^juni?$/,
  /^juli?$/,
  /^aug(ust)?$/,
  /^sep(t|tember)?$/,
  /^okt(ober)?$/,
  /^nov(ember)?$/,
  /^dez(ember)?$/,
];

/** Two-digit years from this one on are birth years of the 20th century. */
const CENTURY_PIVOT_YEAR = 50;

/** Returns all valid dates in reading order. */
export function findDates(lines: readonly Line[]): Match<CalendarDate>[] {
  return findMatches(lines, DATE_PATTERN, ([text]) => parseDate(text));
}

function parseDate(text: string): CalendarDate | undefined {
  const parts = splitWords(text);
  const [dayText = '', monthText = '', yearText = ''] = /^\d{4}/.test(text)
    ? parts.reverse()
    : parts;
  const day = Number(dayText);
  const monthIndex = /\d/.test(monthText)
    ? Number(monthText) - 1
    : MONTH_PATTERNS.findIndex(pattern => pattern.test(monthText));
  const year = parseYear(yearText);
  return isExists(year, monthIndex, day)
    ? toCalendarDate(new Date(year, monthIndex, day))
    : undefined;
}

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length === 4) {
    return year;
  }
  return year + (year < CENTURY_PIVOT_YEAR ? 2000 : 1900);
}
