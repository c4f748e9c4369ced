import { hasAmount } from '../amounts';
import { type Cell, isItemHeader, type Line } from '../layout';
import { hasAllWords, matchesAny, normalizeText, splitWords } from '../words';

const LETTERHEAD_LINE_COUNT = 12;
const FOOTER_LINE_COUNT = 5;
const MAX_NAME_LENGTH = 80;
const MIN_HEADING_FONT_SIZE = 11.5;

const AGENCY_PATTERNS = [
  /verrechnung|rechenzentrum|\bpvs\b/,
  /abrechnungs(stelle|dienst|gesellschaft|zentrum)/,
];

const PROVIDER_PATTERNS = [
  ...AGENCY_PATTERNS,
  /praxis|aerzte|\bmvz\b|logie\b/,
  /klinik|krankenhaus|hospital|zentrum|institut|labor/,
  /apotheke|optik|brillen|akustik|hoergeraet|sanitaetshaus/,
  /therapie|physio|paedie|pathie|hebamme/,
  /pflege(dienst|heim|team)|senioren|sozialstation/,
  /rettungsdienst|krankentransport/,
  /\b(g?gmbh|ag|kg|gbr|ohg)\b|\be\. ?[kv]\./, // legal forms
  /\b(dr|dres|prof|dipl)\./,
];

/** Text in a letterhead that is not the sender's name. */
const OTHER_TEXT_PATTERNS = [
  // The title and its labels, but not an agency such as "Chefarzt-Abrechnung GmbH"
  /(?<!ab|ver)rechnung(s-?(nr|nummer|datum|betrag))?\b/,
  /(^|kosten|honorar|end)abrechnung(s-?(nr|nummer|datum))?\b/,
  /(liquidation|honorarnote|quittung|bescheid|beleg|erinnerung)(s-?(nr|nummer|datum))?\b/,
  /^(seite|kopie|original|duplikat|datum)\b/,
  // The addressee and the salutation
  /^(herrn?|frau|familie|an|fuer|sehr|liebe|patient(in)?)\b/,
  // Sentences
  /\b(sie|ihre?|wir|wurde|erfolgt|durch)\b/,
  // Other doctors and the subject line
  /im auftrag|einsender|ueberweis|verordn|behandl|leistungen/,
  // Addresses, contact details and accounts
  /(str\.|strasse|weg|platz|allee|gasse|ring) \d/,
  /^(tel|iban)\b|bank\b|sparkasse|[:@]|www\.|\d{3}|\d\.\d/,
  // "Fachärztin für Allgemeinmedizin"
  /^(fach|chef)?(zahn)?(arzt|aerztin|aerzte) (fuer|der)\b/,
];

const SENDER_LABEL_PATTERN =
  /^(Rechnungssteller(in)?|Leistungserbringer(in)?|Absender|Abs\.): /;
/** What follows the name in "Löwen-Apotheke · Markt 1". */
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
    findKnownProvider(getSenderBlock(cell), knownProviders) ??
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
  return (
    findCell(letterheadCells, AGENCY_PATTERNS) ??
    findHeading(letterheadCells) ??
    findCell([...letterheadCells, ...footerCells], PROVIDER_PATTERNS)
  );
}

function findCell(cells: Cell[], patterns: RegExp[]): Cell | undefined {
  return cells.find(cell => matchesAny(normalizeText(cell.text), patterns));
}

/** Returns the cell in the largest type, if it is the only one and has several words. */
function findHeading([largestCell, secondCell]: Cell[]): Cell | undefined {
  const isHeading =
    largestCell !== undefined &&
    largestCell.text.includes(' ') &&
    largestCell.fontSize >= MIN_HEADING_FONT_SIZE &&
    largestCell.fontSize > (secondCell?.fontSize ?? 0);
  return isHeading ? largestCell : undefined;
}

/** Returns the cells that can be a sender's name, largest type first. */
function listNameCells(lines: Line[]): Cell[] {
  return lines
    .filter(line => !hasAmount(line))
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
  const [name = ''] = text
    .replace(SENDER_LABEL_PATTERN, '')
    .split(NAME_END_PATTERN);
  return name;
}

/** A name can span several lines, such as a practice above its doctor. */
function getSenderBlock({ textAbove, text, textBelow }: Cell): string {
  const adjacentNames = [textAbove, textBelow].filter(
    name => !matchesAny(normalizeText(name), OTHER_TEXT_PATTERNS),
  );
  return [text, ...adjacentNames].join(' ');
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
