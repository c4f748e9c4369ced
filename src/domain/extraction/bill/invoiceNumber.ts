import type { Line } from '../layout';
import {
  findFirstByLabel,
  findMatches,
  type LabelRule,
  type Match,
} from '../matches';

const NUMBER_PARTS = [
  /(?<![\wäöüß])/,
  /(?:(?!(?:[A-Z]+\.?-)?N[RO]\b|BON |BELEG )[A-Z]{1,5}[ ./_-]){0,2}/, // "PT " in "PT 118/26"
  /[A-Za-z]{0,5}\d[A-Za-z\d]*/,
  /(?:(?:[./_-]| [/-] (?=[A-Z]*\d)(?!\d\d?\.\d\d?\.\d))[A-Za-z\d]+| \d+(?!\d|[.,:]\d|\. [A-Z][a-zä]+ \d))*/,
];
const NUMBER_PATTERN = new RegExp(
  NUMBER_PARTS.map(part => part.source).join(''),
  'g',
);

const DATE_OR_AMOUNT_PATTERN =
  /^(\d\d?\. ?(\d\d?\. ?|[A-Z][a-zä]+\.? )\d{2,4}\b|(EUR )?[\d.]+,\d\d)/;

/** In order of precedence. */
const NUMBER_RULES: LabelRule[] = [
  [
    /(rechnung|liquidation|honorarnote|kostennote|faktura)s?[ -]*(nr|nummer|no)( lautet|\.? ?\/ ?[a-z.-]+|[.,]? (- )?(bitte|bei)[a-z ]+ angeben!?)?$/,
    /\b(re|rg|rech|rechn|r|liq)[. -]*(nr|nummer)$/,
    /\b(nr\.|nummer) der rechnung$/,
    /\binvoice (no|number)$/,
  ],
  [
    /^([a-z-]+ |[a-z]+ ?\/ ?)?[a-z-]*(rechnung|liquidation|(honorar|kosten)note|gebuehrenbescheid)$/,
  ],
  [
    /(beleg|quittung|bon|bescheid|dokument)s?[ -]*(nr|nummer)$/,
    /^(kassen)?(beleg|quittung|bon)$/,
  ],
  [
    /(rechnung|liquidation|honorarnote|quittung)( (nach|gemaess) (goae|goz|gop|gebueh)| ?\/ ?[a-z]+| vom \S+)?,? (nr|nummer)$/,
  ],
  [
    /^\S*(rechnung|liquidation) (fuer|ueber) (?!.*(bestell|auftrag|verordn|rezept)).* nr$/,
  ],
  [/\b(kassen|buchungs|rechnungs)zeichen$/],
];

/** A correction names the bill that it replaces. */
const OTHER_BILL_PATTERN =
  /\b(ersetzt|storniert|storno|urspruenglich|zur rechnung|offene rechnung|fremdlabor|laborrechnung)/;

const BARE_LABEL_PATTERN = /^(nr|nummer)$/;
const TITLE_PATTERN = /(rechnung|liquidation|honorarnote|quittung)\b/;
const MAX_TITLE_DISTANCE_LINE_COUNT = 3;

export function findInvoiceNumber(lines: readonly Line[]): string | null {
  const numbers = findMatches(lines, NUMBER_PATTERN, (result, cell) =>
    DATE_OR_AMOUNT_PATTERN.test(cell.text.slice(result.index))
      ? undefined
      : result[0],
  ).filter(
    match => !OTHER_BILL_PATTERN.test(match.label) && !isStartOfText(match),
  );
  return (
    findFirstByLabel(numbers, NUMBER_RULES) ??
    numbers.find(
      ({ label, line }) =>
        BARE_LABEL_PATTERN.test(label) && isBelowTitle(line, lines),
    )?.value ??
    null
  );
}

function isBelowTitle({ index, text }: Line, lines: readonly Line[]): boolean {
  const isServiceRow = /\d,\d\d/.test(text);
  return (
    !isServiceRow &&
    lines.some(
      line =>
        Math.abs(index - line.index) <= MAX_TITLE_DISTANCE_LINE_COUNT &&
        TITLE_PATTERN.test(line.text),
    )
  );
}

/** A postcode or a quantity can start the text next to the title "Rechnung". */
function isStartOfText({
  value,
  cell,
  label,
  wrappedLabel,
}: Match<string>): boolean {
  const hasNumberLabel = [label, wrappedLabel].some(text =>
    /(nr|nummer)$/.test(text),
  );
  return (
    !hasNumberLabel &&
    cell.text.startsWith(value) &&
    cell.text !== value &&
    !cell.text.includes(' vom ')
  );
}
