import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
} from '../../calendarDate';
import { findDates } from '../dates';
import { getTextFrom, type Line } from '../layout';
import {
  findMatches,
  getUniqueValue,
  hasLabel,
  type Match,
  selectByLabel,
} from '../matches';
import { matchesAny, normalizeText } from '../words';
import {
  isDiscountDeadline,
  isPaymentDeadline,
  isStatutoryDeadline,
} from './paymentSentence';

const DUE_DATE_LABELS = [
  /\b(faellig|zahlbar|zu zahlen)( (ohne abzug|netto|am|bis|zum|spaetestens))*$/, // "zahlbar netto bis zum"
  /\bfaelligkeit(sdatum|stermin|stag)?( (ist|der|am|bis|zum))*$/,
  /\bzahl(ungs)?(ziel|termin|frist|tag|eingang)( (ist|endet|der|am|bis|zum))*$/, // "Zahlungsfrist endet am"
  /^frist$|\bdue date$/,
];

/** These need a sentence about payment, as they also introduce treatment periods. */
const DEADLINE_LABELS = [
  /\b(?<!\d\.\d{1,4}\.? )bis( zum| einschliesslich)?$/, // not "01.03. bis"
  /\b(spaetestens|spaet)( am| zum)?$/,
  /\b(zahlung|ueberweisung) (zum|vor dem)$/,
];

// The two sides of the date in "ist am 16.03.2026 ohne Abzug fällig".
const PREPOSITION_LABELS = [/\b(am|zum)$/];
const DUE_SUFFIX_PATTERN = /^(ohne abzug |zur zahlung )*(faellig|zu zahlen)/;

/** The word before a time unit, or the last word of a line, as the unit may wrap. */
const TERM_COUNT_PATTERN =
  /\b[\da-zäöüß]+(?=[ -](?:kalender|tag|tg|woche|monat)|$)/gi;
const TERM_UNIT_PATTERN = /^[^ -]+[ -](?:kalender)?(tag|tg|woche|monat)/i; // "14 Tage"
const TERM_LABELS = [
  /\b(innerhalb|innerh|binnen|in|spaetestens|frist)( (von|v|der|den|naechsten|kommenden))*$/, // "in den nächsten"
  /\b(zahlungs[a-z]+|zahlbar|zahlung|faellig(keit)?|ziel|netto)( von| betraegt| nach)?$/, // "Zahlungsziel beträgt"
];
const TERM_SUFFIXES = [
  /^\S+ (netto|rein netto|ohne abzug)/, // "Tage netto"
  /^\S+ (nach|ab) (dem )?(rechnung|erhalt|zugang)/, // "Tage nach Erhalt"
];

const NUMBER_WORDS = new Map(
  Object.entries({
    eine: 1,
    einem: 1,
    einen: 1,
    einer: 1,
    eines: 1,
    zwei: 2,
    zweier: 2,
    drei: 3,
    vier: 4,
    fuenf: 5,
    sechs: 6,
    sieben: 7,
    acht: 8,
    zehn: 10,
    vierzehn: 14,
    zwanzig: 20,
    einundzwanzig: 21,
    dreissig: 30,
  }),
);

/** Returns the printed due date or, without one, `billDate` plus the payment term. */
export function findDueDate(
  lines: readonly Line[],
  billDate: CalendarDate | null,
): CalendarDate | null {
  const dates = findDates(lines).filter(
    date =>
      (billDate === null || date.value >= billDate) &&
      !isDiscountDeadline(date),
  );
  const dueDate =
    selectByLabel(dates, [DUE_DATE_LABELS])[0] ??
    dates.find(isDueDateInSentence);
  if (dueDate !== undefined) {
    return dueDate.value;
  }
  return billDate === null ? null : findTermEndDate(lines, billDate);
}

function isDueDateInSentence(date: Match<CalendarDate>): boolean {
  const isFollowedByDue =
    hasLabel(date, PREPOSITION_LABELS) &&
    DUE_SUFFIX_PATTERN.test(date.textAfter);
  return (
    isFollowedByDue ||
    (hasLabel(date, DEADLINE_LABELS) && isPaymentDeadline(date))
  );
}

function findTermEndDate(
  lines: readonly Line[],
  billDate: CalendarDate,
): CalendarDate | null {
  const terms = findMatches(lines, TERM_COUNT_PATTERN, (result, cell) => {
    const unit = TERM_UNIT_PATTERN.exec(getTextFrom(cell, result.index))?.[1];
    return unit === undefined ? undefined : addTerm(billDate, result[0], unit);
  })
    .filter(
      term =>
        hasLabel(term, TERM_LABELS) ||
        matchesAny(term.textAfter, TERM_SUFFIXES),
    )
    .filter(
      term =>
        isPaymentDeadline(term) &&
        !isDiscountDeadline(term) &&
        !isStatutoryDeadline(term),
    );
  return getUniqueValue(terms);
}

function addTerm(
  billDate: CalendarDate,
  countText: string,
  unit: string,
): CalendarDate | undefined {
  const count = /^\d{1,3}$/.test(countText)
    ? Number(countText)
    : NUMBER_WORDS.get(normalizeText(countText));
  if (count === undefined) {
    return undefined;
  }
  switch (unit.toLowerCase()) {
    case 'tag':
    case 'tg':
      return addCalendarDays(billDate, count);
    case 'woche':
      return addCalendarDays(billDate, count * 7);
    case 'monat':
      return addCalendarMonths(billDate, count);
    default:
      return undefined;
  }
}
