import type { CalendarDate } from '../calendarDate';
import { hasAmount } from './amounts';
import { MIN_TABLE_COLUMN_COUNT } from './layout';
import {
  findFirstByLabel,
  getDistinctValues,
  getUniqueValue,
  hasLabel,
  type LabelRule,
  type Match,
} from './matches';
import { matchesAny } from './words';

type DateMatch = Match<CalendarDate>;

/** The date line of any business letter, in order of precedence. */
const LETTER_DATE_RULES: LabelRule[] = [
  [
    /\b(ausstellungs|erstellungs|erstell|brief)(datum|tag)$/,
    /\b(ausgestellt|erstellt)(( in \S+)? am)?$/, // "ausgestellt in Köln am"
  ],
  [/(^|[\d,·•/] ?| - )datum( ?\/ ?(uhr)?zeit)?$/], // "Datum" after no other word
  [/^(\d{5} )?[a-z./-]+( [a-z./-]+){0,3} ?(,|, am|, d|,? den)$/], // "Bad Tölz, den"
];

/** These count only if all dates that they label are equal. */
const FALLBACK_DATE_LABELS = [
  /^(vom|den|am|druckdatum|stand)$/,
  /\bdatum$/,
  /(datum|\d{5}) [a-z -]+,$/, // "Ort, Datum: Köln,"
];

const BIRTH_DATE_PATTERN = /\bgeb\b|geburt|geboren|\*$/;
const OTHER_DATE_LABELS = [
  BIRTH_DATE_PATTERN,
  /(behandl|leistung|termin|zeitraum)\S*( (am|vom|datum))?$/, // "behandelt am"
  /(aufnahme|entlass|eingang|entnahme)\S*( (am|vom|datum))?$/, // "Entlassungstag"
  /(verordn|rezept|antrag|einreich|schreiben)\S*( (am|vom|datum))?$/, // "Rezept vom"
  /(auftrag|bestell|liefer)\S*( (am|vom|datum))?$/, // "Lieferdatum"
  /(faellig|zahlungsziel)\S*( (am|vom|datum))?$/,
  /\b(bis|spaetestens|seit)( zum| am)?$/,
];

const BARE_DATE_PATTERN = /^\d[\d./ -]*([a-zä]+\.? \d+)?$/i; // "4. März 2026"
const PERIOD_PATTERN = /\d\.\d{0,4} ?(-|bis) ?\d\d?\.\d/; // "01.02. - 05.02.2026"
const TIME_PATTERN = /\b\d\d?:\d\d\b/;

/** Returns the date of the document. `labelRules` precede the rules for any letter. */
export function selectIssueDate(
  dates: readonly DateMatch[],
  labelRules: readonly LabelRule[],
): CalendarDate | null {
  const labelledDate = findFirstByLabel(dates, labelRules);
  if (labelledDate !== null) {
    return labelledDate;
  }

  const plausibleDates = selectPlausibleDates(dates);
  return (
    findFirstByLabel(plausibleDates, LETTER_DATE_RULES) ??
    getUniqueValue(plausibleDates.filter(isFallbackDate)) ??
    getUniqueValue(
      plausibleDates.filter(date => !hasLabel(date, OTHER_DATE_LABELS)),
    )
  );
}

/** A document is not issued before the last service that it lists. */
function selectPlausibleDates(dates: readonly DateMatch[]): DateMatch[] {
  const lastServiceDate = getDistinctValues(dates.filter(isServiceDate))
    .sort()
    .pop();
  return dates.filter(
    date =>
      (lastServiceDate === undefined || date.value >= lastServiceDate) &&
      !isServiceDate(date) &&
      !hasOtherLabel(date) &&
      !PERIOD_PATTERN.test(date.cell.text),
  );
}

/** Whether the date starts a table row with a description and an amount. */
function isServiceDate({ line, label }: DateMatch): boolean {
  return (
    label === '' &&
    line.cells.length >= MIN_TABLE_COLUMN_COUNT &&
    hasAmount(line) &&
    /[a-z]{4}/.test(line.text)
  );
}

function hasOtherLabel({ label, wrappedLabel }: DateMatch): boolean {
  const isBelowBirthDateTitle =
    !/\d/.test(wrappedLabel) && BIRTH_DATE_PATTERN.test(wrappedLabel);
  return isBelowBirthDateTitle || matchesAny(label, OTHER_DATE_LABELS);
}

/** A date that stands alone, or the timestamp of a till receipt. */
function isFallbackDate(date: DateMatch): boolean {
  const isBare =
    BARE_DATE_PATTERN.test(date.cell.text) &&
    !hasLabel(date, OTHER_DATE_LABELS) &&
    !hasAmount(date.line);
  return (
    isBare ||
    matchesAny(date.label, FALLBACK_DATE_LABELS) ||
    TIME_PATTERN.test(date.line.text)
  );
}
