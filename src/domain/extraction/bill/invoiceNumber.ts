import type { Line } from '../layout';
import { findMatches, type LabelRule, selectByLabel } from '../matches';

const NUMBER_PARTS = [
  /(?<![\wäöüß])/,
  /(?:(?!(?:[A-Z]+\.?-)?N[RO]\b|BON |BELEG )[A-Z]{1,5}[ ./_-]){0,2}/, // "PT " in "PT 118/26"
  /[A-Za-z]{0,5}\d[A-Za-z\d]*/,
  /(?:(?:[./_-]| [/-] (?=[A-Z]*\d))[A-Za-z\d]+| \d+(?!\d|[.,:]\d|\. [A-Z][a-zä]+ \d))*/,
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
    /(rechnung|liquidation|honorarnote|faktura)s?[ -]*(nr|nummer|no)( lautet| ?\/ ?[a-z.-]+)?$/,
    /\b(re|rg|rech|rechn|r|liq)[. -]*(nr|nummer)$/,
    /\b(nr\.|nummer) der rechnung$/,
  ],
  [/^([a-z-]+ )?[a-z-]*(rechnung|liquidation|honorarnote)$/],
  [
    /(beleg|quittung|bon|bescheid)s?[ -]*(nr|nummer)$/,
    /^(kassen)?(beleg|quittung|bon)$/,
  ],
  [
    /(rechnung|liquidation|honorarnote|quittung)( (nach|gemaess) \S+| ?\/ ?[a-z]+)?,? (nr|nummer)$/,
  ],
];

/** A correction names the bill that it replaces. */
const OTHER_BILL_PATTERN =
  /\b(ersetzt|storniert|storno|urspruenglich|zur rechnung|offene rechnung|fremdlabor|laborrechnung)/;

export function findInvoiceNumber(lines: readonly Line[]): string | null {
  const numbers = findMatches(lines, NUMBER_PATTERN, (result, cell) =>
    DATE_OR_AMOUNT_PATTERN.test(cell.text.slice(result.index))
      ? undefined
      : result[0],
  ).filter(
    ({ label, textAfter }) =>
      !OTHER_BILL_PATTERN.test(label) && !/^(tage|wochen)/.test(textAfter),
  );
  return selectByLabel(numbers, NUMBER_RULES)[0]?.value ?? null;
}
