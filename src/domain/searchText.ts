import { LANGUAGES } from './language';
import { formatAmount, formatDecimalAmount } from './money';
import type { Bill } from './records/bill';

/**
 * Makes "Löwen", "LOEWEN" and "lowen" equal, as well as straight quotes and the
 * typographic ones that the iOS keyboard types.
 */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/ı/g, 'i')
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/([aou])e/g, '$1');
}

/**
 * Returns the text in which a search for `bill` looks. It has the amount in each
 * notation, so that a partly typed "1.234" or "1234.5" finds 1.234,56 €.
 */
export function createBillSearchText(bill: Bill): string {
  const amountTexts = LANGUAGES.flatMap(language => [
    formatAmount(bill.amountCents, language),
    formatDecimalAmount(bill.amountCents, language),
  ]);
  return normalizeSearchText(
    [bill.provider, bill.invoiceNumber, bill.note, ...amountTexts].join('\n'),
  );
}

/** Returns the normalized words of `searchText`, each of which a bill must contain. */
export function parseSearchTerms(searchText: string): string[] {
  return normalizeSearchText(searchText)
    .split(/[\s€]+/)
    .filter(term => term !== '');
}
