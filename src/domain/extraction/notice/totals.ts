import { sumCents } from '../../money';
import { getUniqueValue, type LabelRule, selectByLabel } from '../matches';
import { matchesAny, normalizeText } from '../words';
import type { NoticeAmount } from './amountRoles';
import type { NoticeEntry } from './entries';

export interface ExtractedWithholding {
  /** `null` if the notice prints no year beside the amount. */
  year: number | null;
  amountCents: number;
}

/** In order of precedence. */
const PAYMENT_RULES: LabelRule[] = [
  [
    // "Auszahlungsbetrag", "Überweisung an Sie"
    /\b(gesamt)?(auszahlung|ueberweisung|zahlung|zahl)(s?betrag|ssumme)?( (an sie|gesamt|insgesamt|betraegt|von))?$/,
    /\b(auszuzahlender?|zu zahlender?|zu ueberweisender) (betrag|beihilfe)$/,
  ],
  [
    // "überweisen wir Ihnen den Betrag von"
    /\b(ueberweisen|zahlen|ueberwiesen|ausgezahlt)( (wir|ihnen|werden|wird|den|einen|betrag|in hoehe|von|insgesamt))*$/,
  ],
];
/** The rest of the sentence after the amount. */
const PAYMENT_SUFFIXES = [
  /^(wird|werden|wurden?|haben wir)\b[^.]*(ueberwiesen|ausgezahlt)/, // "wird auf Ihr Konto überwiesen"
  /^(ueberweisen wir|ueberwiesen|ausgezahlt)/,
];

/** These can name the total before or after the deductible. */
const TOTAL_PATTERN =
  /summe|gesamt|beihilfe|erstatt|leistung|erhalten|guthaben/;

const DEDUCTIBLE_PATTERN =
  /kostendaempf|selbstbe(halt|teil)|eigenbehalt|eigenbeteiligung|\bkdp\b/;
/** Statements about the annual deductible that withhold nothing in this notice. */
const DEDUCTIBLE_STATUS_PATTERNS = [
  /jaehrlich|vereinbart|betraegt/, // its size
  /bereits|bisher|\bstand\b/, // the used part
  /verbleib|\brest|noch |offen/, // the unused part
  /\b(nach|vor) (abzug|selbst|kosten)/, // "Erstattung nach Selbstbehalt"
];

/** A year that is not part of a date or an amount. */
const YEAR_PATTERN = /(?<![\d.])20\d\d(?!\d|,\d)/;

export function findWithholdings(
  amounts: NoticeAmount[],
  entries: NoticeEntry[],
): ExtractedWithholding[] {
  const printedWithholdings = excludeEntries(amounts, entries).filter(
    isWithholding,
  );
  // The cover letter often repeats in a sentence what the calculation lists.
  const listedWithholdings = printedWithholdings.filter(
    ({ line }) => line.cells.length > 1,
  );
  const withholdings = (
    listedWithholdings.length > 0 ? listedWithholdings : printedWithholdings
  ).map(({ value, line }) => ({
    year: findYear(line.text),
    amountCents: value,
  }));

  const entryDeductibleCents = sumCents(
    entries,
    entry => entry.deductibleCents,
  );
  return withholdings.length === 0 && entryDeductibleCents > 0
    ? [{ year: null, amountCents: entryDeductibleCents }]
    : withholdings;
}

/** Returns a printed amount, never a calculated one, so the editor's check stays independent. */
export function findTotalPaid(
  amounts: NoticeAmount[],
  entries: NoticeEntry[],
  withholdings: ExtractedWithholding[],
): number | null {
  const totals = excludeEntries(amounts, entries);
  const balanceCents =
    sumCents(entries, entry => entry.reimbursedCents) -
    sumCents(withholdings, withholding => withholding.amountCents);
  return (
    getUniqueValue(selectByLabel(totals, PAYMENT_RULES)) ??
    getUniqueValue(
      totals.filter(({ textAfter }) => matchesAny(textAfter, PAYMENT_SUFFIXES)),
    ) ??
    getUniqueValue(
      totals.filter(
        ({ value, line, wrappedLabel }) =>
          value === balanceCents &&
          TOTAL_PATTERN.test(`${wrappedLabel} ${line.text}`),
      ),
    )
  );
}

function isWithholding({ value, label, line, cell }: NoticeAmount): boolean {
  // In "Selbstbehalt | 2026 | 100,00", the cell to the left holds only the year.
  const description = /^\d{4}$/.test(label) ? line.text : label;
  return (
    value > 0 &&
    DEDUCTIBLE_PATTERN.test(description) &&
    !matchesAny(
      `${label} ${normalizeText(cell.text)}`,
      DEDUCTIBLE_STATUS_PATTERNS,
    )
  );
}

function excludeEntries(
  amounts: NoticeAmount[],
  entries: NoticeEntry[],
): NoticeAmount[] {
  return amounts.filter(
    ({ line }) =>
      !entries.some(
        entry =>
          line.index >= entry.firstLineIndex &&
          line.index <= entry.lastLineIndex,
      ),
  );
}

function findYear(text: string): number | null {
  const yearText = YEAR_PATTERN.exec(text)?.[0];
  return yearText === undefined ? null : Number(yearText);
}
