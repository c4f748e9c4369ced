import { type Cell, isItemHeader, type Line } from '../layout';
import { hasAllWords, matchesAny, normalizeText, splitWords } from '../words';

const LETTERHEAD_LINE_COUNT = 12;
const FOOTER_LINE_COUNT = 5;
const MAX_NAME_LENGTH = 80;

const PROVIDER_PATTERNS = [
  /praxis|klinik|krankenhaus|hospital|zentrum|institut|labor|apotheke|\bmvz\b|aerzte|logie\b/,
  /optik|brillen|akustik|hoergeraet|sanitaetshaus|therapie|physio|paedie|pathie|hebamme/,
  /pflege(dienst|heim|team)|senioren|sozialstation|rettungsdienst|krankentransport/,
  /verrechnung|abrechnungs(stelle|dienst)|\b(pvs|g?gmbh|ag|kg|gbr|ohg)\b|\be\. ?[kv]\.|\b(dr|dres|prof|dipl)\./,
];

const OTHER_TEXT_PATTERNS = [
  /((?<!ab|ver)rechnung|kostenabrechnung|^abrechnung|liquidation|honorarnote|quittung|bescheid|beleg|erinnerung)(s-?(nr|nummer|datum|betrag))?\b/,
  /^(herrn?|frau|familie|an|sehr|liebe|patient(in)?|seite|kopie|original|duplikat|datum|tel|iban|fuer)\b/,
  /im auftrag|einsender|ueberweis|verordn|behandl|leistungen|bank\b(?! gmbh)|sparkasse|[:@]|www\.|\d{3}|\d\.\d/,
  /^((fach)?(zahn)?(arzt|aerztin|aerzte)|chef(arzt|aerztin)) (fuer|der)\b/,
];

/** What follows the name in a one-line address. */
const NAME_END_PATTERN = / ?[·•|,] | [-*/] (?=.*\d)/;

/** Titles and legal forms, which users often leave out or add. */
const OPTIONAL_WORD_PATTERN =
  /^(dr|dres|med|dent|prof|praxis|g?gmbh|ag|kg|gbr|und|fuer|[a-z])$/;

/** Returns the sender's name, in the spelling of `knownProviders` if one matches. */
export function findProvider(
  lines: readonly Line[],
  knownProviders: readonly string[],
): string | null {
  const cell = findSenderCell(
    lines.filter(line => line.pageIndex === lines[0]?.pageIndex),
  );
  if (cell === undefined) {
    return null;
  }
  return (
    findKnownProvider(getSenderName(cell), knownProviders) ??
    findKnownProvider(
      `${cell.textAbove} ${cell.text} ${cell.textBelow}`,
      knownProviders,
    ) ??
    getSenderName(cell)
  );
}

function findSenderCell(pageLines: Line[]): Cell | undefined {
  const topLines = pageLines.slice(0, LETTERHEAD_LINE_COUNT);
  const tableIndex = topLines.findIndex(line => isItemHeader(line.cells));
  const letterheadCells = listNameCells(
    tableIndex < 0 ? topLines : topLines.slice(0, tableIndex),
  );
  const footerCells = listNameCells(pageLines.slice(-FOOTER_LINE_COUNT));
  const [largestCell, secondCell] = letterheadCells;
  const isHeading =
    largestCell !== undefined &&
    largestCell.text.includes(' ') &&
    largestCell.fontSize > (secondCell?.fontSize ?? Infinity);
  return isHeading
    ? largestCell
    : [...letterheadCells, ...footerCells].find(cell =>
        matchesAny(normalizeText(cell.text), PROVIDER_PATTERNS),
      );
}

/** Returns the cells that can be a sender's name, largest type first. */
function listNameCells(lines: Line[]): Cell[] {
  return lines
    .filter(line => !/\d,\d\d/.test(line.text))
    .flatMap(line => line.cells)
    .filter(cell => {
      const name = normalizeText(getSenderName(cell));
      const isAddressee = /^(herrn?|frau|familie)$/i.test(cell.textAbove);
      return (
        /[a-z]{3}/.test(name) &&
        name.length <= MAX_NAME_LENGTH &&
        !isAddressee &&
        !matchesAny(name, OTHER_TEXT_PATTERNS)
      );
    })
    .sort((first, second) => second.fontSize - first.fontSize);
}

function getSenderName({ text }: Cell): string {
  return text.split(NAME_END_PATTERN)[0] ?? text;
}

function findKnownProvider(
  text: string,
  knownProviders: readonly string[],
): string | undefined {
  return knownProviders
    .filter(provider =>
      hasAllWords(
        text,
        splitWords(provider).filter(word => !OPTIONAL_WORD_PATTERN.test(word)),
      ),
    )
    .sort((first, second) => second.length - first.length)[0];
}
