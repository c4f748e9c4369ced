import { formatDecimalAmount } from './money';
import type { Bill } from './records/bill';

const MAX_RECIPIENT_LENGTH = 70;

export function getTransferCents(
  bill: Pick<Bill, 'amountCents' | 'transferCents'>,
): number {
  return bill.transferCents ?? bill.amountCents;
}

/** Returns the text of a GiroCode (EPC069-12, version 002) that pays `bill`. */
export function createGiroCodePayload(bill: Bill): string {
  const fields = {
    serviceTag: 'BCD',
    version: '002',
    utf8CharacterSet: '1',
    identification: 'SCT',
    bic: '',
    recipient: Array.from(bill.provider)
      .slice(0, MAX_RECIPIENT_LENGTH)
      .join(''),
    iban: bill.iban,
    amount: `EUR${formatDecimalAmount(getTransferCents(bill), 'en')}`,
    purposeCode: '',
    structuredReference: '',
    remittanceText: bill.invoiceNumber,
  };
  // A line break inside a field would shift every field after it.
  const lines = Object.values(fields).map(field => field.replace(/\s+/g, ' '));
  return lines.join('\n').trimEnd();
}
