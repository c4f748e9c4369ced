import { getLatestDate, type CalendarDate } from './calendarDate';
import { calculateShareCents, sumCents } from './money';
import type { Payer } from './payer';
import type { Bill, Submission } from './records/bill';
import type { CarePart, NoticeItem } from './records/notice';
import type { Rates } from './records/profile';

export const CLAIM_STATUSES = [
  'not_submitted',
  'submitted',
  'partly_reimbursed',
  'reimbursed',
  'rejected',
  'not_applicable',
] as const;

const ROUNDING_TOLERANCE_CENTS = 1;

export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

export type DisplayStatus = ClaimStatus | 'held_back';

export type DiscrepancyStatus = 'none' | 'open' | 'objected' | 'accepted';

export const UNSETTLED_DISCREPANCIES: DiscrepancyStatus[] = [
  'open',
  'objected',
];

/** A claim's contribution to each of a payer's totals on Home. */
export interface ClaimTotals {
  openCents: number;
  submittedCents: number;
  reimbursedCents: number;
  outstandingCents: number;
}

/** The state of one bill with one payer. Derived, stored and never synced. */
export interface Claim extends ClaimTotals {
  billId: string;
  payer: Payer;
  status: ClaimStatus;
  expectedCents: number;
  /** The insurer's expected share while the bill is held back, else 0. */
  heldBackCents: number;
  discrepancy: DiscrepancyStatus;
  /** Expected minus reimbursed once answered. 0 within the tolerance. */
  shortfallCents: number;
  /** What the payer's first notice claims, minus the bill amount. */
  claimedDifferenceCents: number;
  /** The date of the payer's latest notice for the bill. */
  answeredDate: CalendarDate | null;
}

export interface BillWithClaims extends Bill {
  profileName: string;
  /** The profile's setting. */
  filingDeadlineMonths: number | null;
  claims: Record<Payer, Claim>;
}

/** An item of a notice that is neither deleted nor replaced. */
export interface EffectiveItem extends Pick<
  NoticeItem,
  | 'noticeId'
  | 'billId'
  | 'carePart'
  | 'claimedCents'
  | 'reimbursedCents'
  | 'reason'
> {
  payer: Payer;
  noticeDate: CalendarDate;
}

export interface BillWithItems extends BillWithClaims {
  /** Of both payers, oldest notice first. A correction sorts as its original. */
  items: EffectiveItem[];
}

export function getPayerRate(rates: Rates, payer: Payer): number {
  return payer === 'benefits' ? rates.benefitRate : rates.insurerRate;
}

export function calculateExpectedCents(
  bill: Rates & Pick<Bill, 'amountCents' | 'eligibleCents'>,
  payer: Payer,
): number {
  return calculateShareCents(
    bill.eligibleCents ?? bill.amountCents,
    getPayerRate(bill, payer),
  );
}

export function calculateShortfallCents(
  expectedCents: number,
  reimbursedCents: number,
): number {
  const differenceCents = expectedCents - reimbursedCents;
  return differenceCents > ROUNDING_TOLERANCE_CENTS ? differenceCents : 0;
}

export function isHeldBack(
  bill: Pick<Bill, 'holdForRefund'>,
  claim: Pick<Claim, 'payer' | 'status'>,
): boolean {
  return (
    bill.holdForRefund &&
    claim.payer === 'insurer' &&
    claim.status === 'not_submitted'
  );
}

/** The status as the user sees it. */
export function getDisplayStatus(
  bill: BillWithClaims,
  payer: Payer,
): DisplayStatus {
  const claim = bill.claims[payer];
  return isHeldBack(bill, claim) ? 'held_back' : claim.status;
}

export function hasUnsettledDiscrepancy({
  discrepancy,
}: Pick<Claim, 'discrepancy'>): boolean {
  return UNSETTLED_DISCREPANCIES.includes(discrepancy);
}

/** The submission or objection that `payer` has yet to answer, if any. */
export function getWaitingStartDate(
  bill: BillWithClaims,
  payer: Payer,
): CalendarDate | null {
  const { status, discrepancy } = bill.claims[payer];
  const { submittedDate, objectedDate } = bill.submissions[payer];
  if (status === 'submitted') {
    return submittedDate;
  }
  return discrepancy === 'objected' ? objectedDate : null;
}

/** `items` are the payer's items for `bill`, oldest notice first. */
export function calculateClaim(
  bill: Bill,
  payer: Payer,
  items: readonly EffectiveItem[],
): Claim {
  const expectedCents = calculateExpectedCents(bill, payer);
  const reimbursedCents = sumCents(items, item => item.reimbursedCents);
  const isAnswered = items.length > 0;
  const status = isAnswered
    ? getAnsweredStatus(expectedCents, reimbursedCents)
    : getUnansweredStatus(bill, payer);

  const shortfallCents = isAnswered
    ? calculateShortfallCents(expectedCents, reimbursedCents)
    : 0;
  const claimedDifferenceCents = calculateClaimedDifferenceCents(bill, items);
  const discrepancy =
    shortfallCents > 0 || claimedDifferenceCents !== 0
      ? getSettlement(bill.submissions[payer])
      : 'none';

  const isShortfallOutstanding =
    discrepancy === 'objected' ||
    (discrepancy === 'open' && status === 'partly_reimbursed');
  const awaitedCents = status === 'submitted' ? expectedCents : 0;
  const unsubmittedCents = status === 'not_submitted' ? expectedCents : 0;
  const heldBackCents = isHeldBack(bill, { payer, status }) ? expectedCents : 0;

  return {
    billId: bill.id,
    payer,
    status,
    expectedCents,
    openCents: unsubmittedCents - heldBackCents,
    heldBackCents,
    submittedCents: isAnswered ? expectedCents : awaitedCents,
    reimbursedCents,
    outstandingCents: isShortfallOutstanding ? shortfallCents : awaitedCents,
    discrepancy,
    shortfallCents,
    claimedDifferenceCents,
    answeredDate: getLatestDate(items.map(item => item.noticeDate)) ?? null,
  };
}

function getUnansweredStatus(bill: Bill, payer: Payer): ClaimStatus {
  if (getPayerRate(bill, payer) === 0) {
    return 'not_applicable';
  }
  return bill.submissions[payer].submittedDate ? 'submitted' : 'not_submitted';
}

function getAnsweredStatus(
  expectedCents: number,
  reimbursedCents: number,
): ClaimStatus {
  if (reimbursedCents === 0) {
    return 'rejected';
  }
  return calculateShortfallCents(expectedCents, reimbursedCents) > 0
    ? 'partly_reimbursed'
    : 'reimbursed';
}

function getSettlement(submission: Submission): DiscrepancyStatus {
  if (submission.acceptedDate) {
    return 'accepted';
  }
  return submission.objectedDate ? 'objected' : 'open';
}

/**
 * Only the first notice counts, so a later top-up raises no discrepancy. The
 * two parts of a care bill can each have their own first notice.
 */
function calculateClaimedDifferenceCents(
  bill: Bill,
  items: readonly EffectiveItem[],
): number {
  if (items.length === 0) {
    return 0;
  }
  const firstItems = items.filter(item => {
    const firstItem = items.find(other =>
      isSamePart(other.carePart, item.carePart),
    );
    return item.noticeId === firstItem?.noticeId;
  });
  return sumCents(firstItems, item => item.claimedCents) - bill.amountCents;
}

/** An item without a `carePart` covers the whole bill, and so both parts. */
export function isSamePart(
  left: CarePart | null,
  right: CarePart | null,
): boolean {
  return left === null || right === null || left === right;
}
