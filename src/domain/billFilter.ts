import type { DateRange } from './calendarDate';
import type { ClaimStatus, ClaimTotals, DisplayStatus } from './claim';
import type { Payer } from './payer';

/** A bill must match every criterion that is set. */
export interface BillFilter {
  profileIds?: string[];
  /** Applies to the bill date. */
  dateRange?: Partial<DateRange>;
  /** Applies to the date on which the provider was paid. */
  paidDateRange?: DateRange;
  /** Applies to the treatment date, as the premium refund does. */
  treatmentYear?: number;
  benefitStatus?: ClaimStatus;
  insurerStatus?: DisplayStatus;
  /** The bills behind one total: of `payer`, or of both without it. */
  total?: { name: keyof ClaimTotals; payer?: Payer };
  /** Bills with a due date and no paid date. */
  isUnpaid?: boolean;
  /** Bills with a discrepancy that is not accepted. */
  hasDiscrepancy?: boolean;
  /** Words of the provider, person, invoice number or note, or an amount. */
  searchText?: string;
}

/** The one payer that `filter` is about, if there is exactly one. */
export function getFilteredPayer({
  total,
  benefitStatus,
  insurerStatus,
}: BillFilter): Payer | undefined {
  if (benefitStatus && !insurerStatus) {
    return 'benefits';
  }
  return insurerStatus && !benefitStatus ? 'insurer' : total?.payer;
}
