import { LANGUAGES } from './language';
import { formatDecimalAmount, parseAmountCents } from './money';
import type { Bill } from './records/bill';

/** Makes "Löwen", "LOEWEN" and "lowen" equal. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1');
}

/** Returns the text in which a search for `bill` looks. */
export function createBillSearchText(bill: Bill): string {
  const amountText = formatDecimalAmount(bill.amountCents, 'de');
  return normalizeSearchText(
    [bill.provider, bill.invoiceNumber, bill.note, amountText].join('\n'),
  );
}

export interface SearchTerm {
  text: string;
  /** Set when the term can also be read as an amount. */
  amountCents: number | undefined;
}

export function parseSearchTerms(searchText: string): SearchTerm[] {
  const words = searchText.split(/[\s€]+/).filter(word => word !== '');
  return words.map(word => ({
    text: normalizeSearchText(word),
    amountCents: LANGUAGES.map(language =>
      parseAmountCents(word, language),
    ).find(cents => cents !== undefined),
  }));
}
