import type { CalendarDate } from '../calendarDate';
import { findAmounts } from './amounts';
import { findDates } from './dates';
import type { Line } from './layout';
import {
  findFirstByLabel,
  getUniqueValue,
  hasLabel,
  type LabelRule,
  type Match,
} from './matches';
import { matchesAny } from './words';

/** The date line of any business letter, in order of precedence. */
const LETTER_DATE_RULES: LabelRule[] = [
  [
    /\b(ausstellungs|erstellungs|erstell|brief)(datum|tag)$/,
    /\b(ausgestellt|erstellt)(( in \S+)? am)?$/,
  ],
  [/(^|[\d,·•/] ?| - )datum( ?\/ ?(uhr)?zeit)?$/],
  [/^(\d{5} )?[a-z./-]+( [a-z./-]+){0,3} ?(,|, am|, d|,? den)$/], // "Bad Tölz, den"
];

const FALLBACK_DATE_LABELS = [
  /^(vom|den|am)$/,
  /\bdatum$/,
  /^(druckdatum|stand)$/,
  /(datum|\d{5}) [a-z -]+,$/,
  /rechnung \S+ [/·]$/,
];

const OTHER_DATE_LABELS = [
  /\bgeb\b|geburt|geboren|\*$/,
  /(behandl|leistung|liefer|verordn|rezept|auftrag|antrag|bestell|termin)\S*( (am|vom|datum))?$/,
  /(aufnahme|entlass|eingang|entnahme|zeitraum|faellig|zahlungsziel)\S*( (am|vom|datum))?$/,
  /\b(bis|spaetestens|seit)( zum| am)?$/,
];

const BARE_DATE_PATTERN = /^\d[\d./ -]*([a-zä]+\.? \d+)?$/i;
const PERIOD_PATTERN = /\d\.\d{0,4} ?(-|bis) ?\d\d?\.\d/;
const TIME_PATTERN = /\b\d\d?:\d\d\b/;

/** Returns the date of the document. `labelRules` precede the rules for any letter. */
export function findIssueDate(
  lines: readonly Line[],
  labelRules: readonly LabelRule[],
): CalendarDate | null {
  const dates = findDates(lines);
  const labelledDate = findFirstByLabel(dates, labelRules);
  if (labelledDate !== null) {
    return labelledDate;
  }

  const serviceDates = dates.filter(isServiceDate);
  const plausibleDates = dates.filter(
    date =>
      !serviceDates.includes(date) &&
      !hasOtherLabel(date) &&
      !PERIOD_PATTERN.test(date.cell.text) &&
      serviceDates.every(({ value }) => value <= date.value),
  );
  const letterDate = findFirstByLabel(plausibleDates, LETTER_DATE_RULES);
  return (
    letterDate ??
    getUniqueValue(plausibleDates.filter(isFallbackDate)) ??
    getUniqueValue(
      plausibleDates.filter(date => !hasLabel(date, OTHER_DATE_LABELS)),
    )
  );
}

function isServiceDate({ line, label }: Match<CalendarDate>): boolean {
  return (
    label === '' &&
    line.cells.length > 2 &&
    findAmounts([line]).length > 0 &&
    /[a-z]{4}/.test(line.text)
  );
}

function hasOtherLabel({ label, wrappedLabel }: Match<CalendarDate>): boolean {
  return (
    matchesAny(label, OTHER_DATE_LABELS) ||
    (!/\d/.test(wrappedLabel) && /geb\b|geburt|geboren/.test(wrappedLabel))
  );
}

/** A date that stands alone, or the timestamp of a till receipt. */
function isFallbackDate(date: Match<CalendarDate>): boolean {
  const isBare =
    BARE_DATE_PATTERN.test(date.cell.text) &&
    !hasLabel(date, OTHER_DATE_LABELS) &&
    findAmounts([date.line]).length === 0;
  return (
    isBare ||
    matchesAny(date.label, FALLBACK_DATE_LABELS) ||
    TIME_PATTERN.test(date.line.text)
  );
}
