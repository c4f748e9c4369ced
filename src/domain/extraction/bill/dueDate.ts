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
import { normalizeText } from '../words';

const DUE_DATE_LABELS = [
  /\b(faellig|zahlbar|zu zahlen|due date|valuta)( (ohne abzug|netto|am|bis|zum|spaetestens))*$/,
  /\b(faelligkeit(sdatum|stermin|stag)?|zahl(ungs)?(ziel|termin|frist|tag|eingang))( (ist|endet|der|am|bis|zum))*$/,
  /^(frist|bis wann\??)$/,
];

/** These need a sentence about payment, as they also introduce treatment periods. */
const DEADLINE_LABELS = [
  /(?<!\d\.\d{1,4}\.? )\bbis( zum| einschliesslich)?$/,
  /\b(spaetestens|spaet)( am| zum)?$/,
  /\b(zahlung|ueberweisung) (zum|vor dem)$/,
];

const PAYMENT_PATTERN =
  /\b(be|ein|rest)?zahl|ueberweis|begleich|ausgleich|auszugleichen|faellig|entricht|regulier|konto\b|betrag|\bnetto\b|ohne abzug|geldeingang/;
const OTHER_DEADLINE_PATTERN =
  /einw(a|ae|e)nd|widerspruch|reklam|umtausch|rueckgabe|\brate|teilzahlung|gueltig|garantie|einreich|einzureichen/;
/** The statutory default clause (§ 286 BGB) is not the payment term. */
const DEFAULT_CLAUSE_PATTERN = /^(?!.*(sonst|andernfalls|danach)).*verzug/;
const DISCOUNT_AFTER_PATTERN =
  /^((?!netto|ohne abzug)[^,;\d])*[\d,]+ ?% skonto/;
const DISCOUNT_BEFORE_PATTERN = /skonto((?!netto|ohne abzug|oder)[^,;.\d])*$/;

/** A full stop after a whole word, which excludes most abbreviations. */
const SENTENCE_END_PATTERN =
  /(?<=[a-z]{5}|\b(?:an|ab|zu|ein|aus|uns|dank)|\d{4})[.!] /;

/** The word before a time unit, or the last word of a line, as the unit may wrap. */
const TERM_COUNT_PATTERN =
  /\b[\da-zäöüß]+(?=[ -](?:kalender|tag|tg|woche|monat)|$)/gi;
const TERM_UNIT_PATTERN = /^[^ -]+[ -](?:kalender)?(tag|tg|woche|monat)/i;
const TERM_LABELS = [
  /\b(innerhalb|innerh|binnen|in|spaetestens|frist)( (von|v|der|den|naechsten|kommenden))*$/,
  /\b(zahlungs[a-z]+|zahlbar|zahlung|faellig(keit)?|ziel|netto)( von| betraegt| nach)?$/,
];
const TERM_SUFFIX_PATTERN =
  /^\S+ (netto|rein netto|ohne abzug|(nach|ab) (dem )?(rechnung|erhalt|zugang))/;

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
    hasLabel(date, [/\b(am|zum)$/]) &&
    /^(ohne abzug |zur zahlung )*(faellig|zu zahlen)/.test(date.textAfter);
  return (
    isFollowedByDue || (hasLabel(date, DEADLINE_LABELS) && isAboutPayment(date))
  );
}

function findTermEndDate(
  lines: readonly Line[],
  billDate: CalendarDate,
): CalendarDate | null {
  const terms = findMatches(lines, TERM_COUNT_PATTERN, (result, cell) => {
    const unit = TERM_UNIT_PATTERN.exec(getTextFrom(cell, result.index))?.[1];
    return addTerm(billDate, result[0], unit ?? '');
  })
    .filter(
      term =>
        hasLabel(term, TERM_LABELS) || TERM_SUFFIX_PATTERN.test(term.textAfter),
    )
    .filter(
      term =>
        isAboutPayment(term) &&
        !isDiscountDeadline(term) &&
        !DEFAULT_CLAUSE_PATTERN.test(getSentence(term)),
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

function isAboutPayment(match: Match<CalendarDate>): boolean {
  const sentence = getSentence(match);
  return (
    PAYMENT_PATTERN.test(`${getLastSentence(match.label)} ${sentence}`) &&
    !OTHER_DEADLINE_PATTERN.test(sentence)
  );
}

function isDiscountDeadline({
  label,
  textAfter,
}: Match<CalendarDate>): boolean {
  return (
    DISCOUNT_BEFORE_PATTERN.test(label) ||
    DISCOUNT_AFTER_PATTERN.test(textAfter)
  );
}

function getSentence({ wrappedLabel, textAfter }: Match<CalendarDate>): string {
  const start = getLastSentence(wrappedLabel);
  const [end = ''] = textAfter.startsWith('.')
    ? []
    : textAfter.split(SENTENCE_END_PATTERN);
  return `${start} ${end}`;
}

function getLastSentence(text: string): string {
  return text.split(SENTENCE_END_PATTERN).pop() ?? '';
}
