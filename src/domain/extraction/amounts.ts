import { parseAmountCents } from '../money';
import type { Line } from './layout';
import { findMatches, type Match } from './matches';

const AMOUNT_FORMATS = [
  /(?:\d{1,3}(?:\.\d{3})+|\d+),(?:\d\d|--?)/, // 1.234,56 and 12,-
  /(?<!\d )[1-9]\d? \d{3},\d\d/, // 1 234,56
  /(?:\d{1,3}(?:,\d{3})+|\d+)\.\d\d(?!\.| Uhr)/, // 1,234.56
  /(?:\d{1,3}(?:\.\d{3})+|\d+)(?= ?(?:€|EUR|Euro)(?! ?\d))/, // 120 €
];

const AMOUNT_PATTERN = new RegExp(
  `(?<!\\d[.,]?|\uFFFD)(?:${AMOUNT_FORMATS.map(format => format.source).join('|')})(?![.,]?\\d| ?%)`,
  'g',
);

/** Returns all amounts in reading order, in cents and without their sign. */
export function findAmounts(lines: readonly Line[]): Match<number>[] {
  return findMatches(lines, AMOUNT_PATTERN, ([text]) =>
    parseAmountCents(text, 'de'),
  );
}
