import { compareDates, type CalendarDate } from '../calendarDate';
import type { BillWithClaims } from '../claim';
import {
  calculateBillCosts,
  calculateTotalCosts,
  type AttributedWithholding,
  type Costs,
} from '../costs';
import type { Payer } from '../payer';
import type { Bill } from '../records/bill';
import type { Profile } from '../records/profile';
import type { BillReference } from './packageEntry';

/** The date that assigns a bill to a year. */
export const DATE_BASES = ['billDate', 'paidDate'] as const;

type DateBasis = (typeof DATE_BASES)[number];

export interface TaxSummaryOptions {
  year: number;
  /** `null` selects all profiles. */
  profileIds: string[] | null;
  dateBasis: DateBasis;
}

export interface BillRow
  extends BillReference, Pick<Bill, DateBasis | 'provider' | 'category'> {
  costs: Costs;
}

export interface WithholdingRow {
  payer: Payer;
  noticeDate: CalendarDate;
  costs: Costs;
}

export interface PersonSummary extends Pick<Profile, 'id' | 'name'> {
  billRows: BillRow[];
  withholdingRows: WithholdingRow[];
  costs: Costs;
}

export interface TaxSummary extends Omit<TaxSummaryOptions, 'profileIds'> {
  /** Only people with a bill or a withheld amount. */
  people: PersonSummary[];
  costs: Costs;
  billCount: number;
  /** Bills dated in `year` that the `paidDate` basis cannot assign to a year. */
  undatedBillCount: number;
}

/** Ignores the `bills` and `withholdings` of other profiles. */
export function summarizePerson(
  { id, name }: Profile,
  bills: readonly BillWithClaims[],
  withholdings: readonly AttributedWithholding[],
  dateBasis: DateBasis,
): PersonSummary {
  const ownBills = bills.filter(bill => bill.profileId === id);
  const ownWithholdings = withholdings.filter(
    withholding => withholding.profileId === id,
  );
  const getSortDate = (row: BillRow) => row[dateBasis] ?? row.billDate;
  return {
    id,
    name,
    billRows: ownBills
      .map(toBillRow)
      .sort(
        (left, right) =>
          compareDates(getSortDate(left), getSortDate(right)) ||
          compareDates(left.billDate, right.billDate),
      ),
    withholdingRows: ownWithholdings.map(withholding => ({
      payer: withholding.payer,
      noticeDate: withholding.noticeDate,
      costs: calculateTotalCosts([], [withholding]),
    })),
    costs: calculateTotalCosts(ownBills, ownWithholdings),
  };
}

function toBillRow(bill: BillWithClaims): BillRow {
  return {
    billDate: bill.billDate,
    paidDate: bill.paidDate,
    provider: bill.provider,
    category: bill.category,
    invoiceNumber: bill.invoiceNumber,
    careHealthCents: bill.careHealthCents,
    careCareCents: bill.careCareCents,
    costs: calculateBillCosts(bill),
  };
}
