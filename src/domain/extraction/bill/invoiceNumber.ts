import { hasAmount } from '../amounts';
import type { Line } from '../layout';
import {
  findFirstByLabel,
  findMatches,
  hasLabel,
  type LabelRule,
  type Match,
} from '../matches';
import { joinAlternatives, matchesAny } from '../words';
import { isOtherBillReference } from './otherBills';

const WORD_START = /(?<![\wäöüß])/.source;
/** "PT " in "PT 118/26", but not a label in capitals such as "RE-NR.". */
const PREFIX = /(?!(?:[A-Z]+\.?-)?N[RO]\b|BON |BELEG )[A-Z]{1,5}[ ./_-]/.source;
/** "118" or "LB26003981". */
const FIRST_GROUP = /[A-Za-z]{0,5}\d[A-Za-z\d]*/.source;
const NEXT_GROUP = joinAlternatives([
  /[./_-][A-Za-z\d]+/, // "/26"
  / [/-] (?!\d\d?\.\d\d?\.\d)[A-Z]*\d[A-Za-z\d]*/, // " / 26", but not a date
  / \d+(?!\d|[.,:]\d|\. [A-Z][a-zä]+ \d)/, // " 2207", but not an amount, time or date
]);
const NUMBER_PATTERN = new RegExp(
  `${WORD_START}(?:${PREFIX}){0,2}${FIRST_GROUP}${NEXT_GROUP}*`,
  'g',
);

const OTHER_VALUE_PATTERNS = [
  /^\d\d?\. ?\d\d?\. ?(19|20)?\d\d\b/, // 4.3.2026
  /^\d\d?\. ?[A-Z][a-zä]+\.? \d{2,4}\b/, // 4. März 2026
  /^(EUR )?[\d.]+,\d\d/, // 62,91
];

/** "Rechnung über Heilmittel Nr.", but not "Rechnung zum Auftrag Nr.". */
export const DESCRIPTIVE_TITLE =
  /^\S*(rechnung|liquidation)(?!.*(bestell|auftrag|verordn|rezept|plan|kunde|patient|fall))[a-z ]* nr/
    .source;

/** In order of precedence. */
const NUMBER_RULES: LabelRule[] = [
  [
    /(rechnung|liquidation|honorarnote|kostennote|faktura)s?[ -]*(nr|nummer|no)$/,
    /\b(re|rg|rech|rechn|r|liq)[. -]*(nr|nummer)$/, // "Rg.-Nr."
    /\b(nr\.|nummer) der rechnung$/,
    /\binvoice (no|number)$/,
  ],
  // A title of one or two words: "Ambulante Privatrechnung"
  [
    /^([a-z-]+[ /]+)?[a-z-]*(rechnung|liquidation)$/,
    /^([a-z-]+[ /]+)?(honorarnote|kostennote|gebuehrenbescheid)$/,
  ],
  [
    /(beleg|quittung|bon|bescheid|dokument)s?[ -]*(nr|nummer)$/,
    /^(kassen)?(beleg|quittung|bon)$/,
  ],
  [
    /(rechnung|liquidation|honorarnote|quittung)( vom \S+)?,? (nr|nummer)$/, // "Rechnung vom 4.3.26, Nr."
    new RegExp(`${DESCRIPTIVE_TITLE}$`),
    /(rechnung|liquidation) ?\/ ?[a-z]+ (nr|nummer)$/, // "Rechnung / Lieferschein Nr."
  ],
  [/\b(kassen|buchungs|rechnungs)zeichen$/],
];

/** Words between a number label and its value that do not change the meaning. */
const LABEL_SUFFIXES = [
  / lautet/,
  /\.? ?\/ ?[a-z.-]+/, // "Belegnummer / Datum"
  /[.,]? (- )?(bitte|bei)[a-z ]* angeben!?/, // "Rechnungsnr., bitte stets angeben"
];
const LABEL_SUFFIX_PATTERN = new RegExp(
  `(?<=nr|nummer)${joinAlternatives(LABEL_SUFFIXES)}$`,
);

const BARE_LABEL_PATTERN = /^(nr|nummer)$/;
const TITLE_PATTERN = /(rechnung|liquidation|honorarnote|quittung)\b/;
const MAX_TITLE_DISTANCE_LINE_COUNT = 3;

export function findInvoiceNumber(lines: readonly Line[]): string | null {
  const numbers = findMatches(lines, NUMBER_PATTERN, (result, cell) =>
    isOtherValue(cell.text, result.index) ? undefined : result[0],
  )
    .map(removeLabelSuffixes)
    .filter(match => !isOtherBillReference(match) && !isStartOfText(match));
  return (
    findFirstByLabel(numbers, NUMBER_RULES) ??
    numbers.find(
      ({ label, line }) =>
        BARE_LABEL_PATTERN.test(label) &&
        !hasAmount(line) &&
        isNearTitle(line, lines),
    )?.value ??
    null
  );
}

/** Whether the digits at `startIndex` belong to a date or an amount. */
function isOtherValue(text: string, startIndex: number): boolean {
  const isFraction = /\d,$/.test(text.slice(0, startIndex));
  return isFraction || matchesAny(text.slice(startIndex), OTHER_VALUE_PATTERNS);
}

function removeLabelSuffixes(match: Match<string>): Match<string> {
  return {
    ...match,
    label: match.label.replace(LABEL_SUFFIX_PATTERN, ''),
    wrappedLabel: match.wrappedLabel.replace(LABEL_SUFFIX_PATTERN, ''),
  };
}

function isNearTitle({ index }: Line, lines: readonly Line[]): boolean {
  return lines.some(
    line =>
      Math.abs(index - line.index) <= MAX_TITLE_DISTANCE_LINE_COUNT &&
      TITLE_PATTERN.test(line.text),
  );
}

/** A postcode or a quantity can start the text next to the title "Rechnung". */
function isStartOfText(match: Match<string>): boolean {
  const { value, cell } = match;
  return (
    cell.text.startsWith(value) &&
    cell.text !== value &&
    !cell.text.includes(' vom ') &&
    !hasLabel(match, [/(nr|nummer)$/])
  );
}
