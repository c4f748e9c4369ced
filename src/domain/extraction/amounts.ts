import { parseAmountCents } from '../money';
import type { Line } from './layout';
import { findMatches, type Match } from './matches';
import { joinAlternatives } from './words';

const AMOUNT_FORMATS = [
  /(?:\d{1,3}(?:\.\d{3})+|\d+),(?:\d\d|--?)/, // 1.234,56 and 12,-
  /(?<!\d )[1-9]\d? \d{3},\d\d/, // 1 234,56
  /(?:\d{1,3}(?:,\d{3})+|\d+)\.\d\d(?!\.| Uhr)/, // 1,234.56
  /(?:\d{1,3}(?:\.\d{3})+|\d+)(?= ?(?:€|EUR|Euro)(?! ?\d))/, // 120 €
];

/** Not after a digit, or after an undecodable character that could be one. */
const START_BOUNDARY = /(?<!\d[.,]?|\uFFFD)/.source;
/** Not before a digit or a percent sign. */
const END_BOUNDARY = /(?![.,]?\d| ?%)/.source;
const AMOUNT_PATTERN = new RegExp(
  START_BOUNDARY + joinAlternatives(AMOUNT_FORMATS) + END_BOUNDARY,
  'g',
);

/** Returns all amounts in reading order, in cents and without their sign. */
export function findAmounts(lines: readonly Line[]): Match<number>[] {
  return findMatches(lines, AMOUNT_PATTERN, ([text]) =>
    parseAmountCents(text, 'de'),
  );
}

/** A fast test for the usual format, which distinguishes table rows from headings. */
export function hasAmount({ text }: Line): boolean {
  return /\d,(\d\d|-)|\d ?(€|eur)/.test(text);
}
