import type { CalendarDate } from '../calendarDate';
import { isHeldBack, type BillWithClaims } from '../claim';
import type { Bill } from '../records/bill';
import type { DocumentSummary } from '../records/document';
import type { Notice } from '../records/notice';
import type { PackageOptions } from './packageOptions';

/** What an export prints below a bill's provider. */
export type BillReference = Pick<
  Bill,
  'invoiceNumber' | 'careHealthCents' | 'careCareCents'
>;

interface EntryFields {
  id: string;
  date: CalendarDate;
  /** Empty for a notice that covers several people. */
  profileName: string;
  documents: DocumentSummary[];
}

interface BillEntry
  extends EntryFields, BillReference, Pick<Bill, 'provider' | 'amountCents'> {
  type: 'bill';
  isSubmitted: boolean;
}

interface NoticeEntry extends EntryFields, Pick<Notice, 'payer'> {
  type: 'notice';
}

/** A bill or a notice, as one row of a package's index. */
export type PackageEntry = BillEntry | NoticeEntry;

export function isExportable(
  bill: BillWithClaims,
  { payer, excludesSubmitted }: PackageOptions,
): boolean {
  const claim = bill.claims[payer];
  if (claim.status === 'not_applicable' || isHeldBack(bill, claim)) {
    return false;
  }
  return !excludesSubmitted || claim.status === 'not_submitted';
}
