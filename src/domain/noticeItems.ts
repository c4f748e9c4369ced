import {
  compareDates,
  getLatestDate,
  getYear,
  type CalendarDate,
} from './calendarDate';
import {
  calculateShortfallCents,
  getWaitingStartDate,
  isSamePart,
  type BillWithClaims,
  type BillWithItems,
  type EffectiveItem,
} from './claim';
import { sumCents } from './money';
import type { Payer } from './payer';
import type { Bill } from './records/bill';
import {
  CARE_PARTS,
  type CarePart,
  type NoticeItemInput,
} from './records/notice';
import { groupBy } from '../utils/collections';

/** A notice item with its bill, or with `null` while it is unlinked. */
export interface MatchedItem extends NoticeItemInput {
  bill: BillWithItems | null;
}

/** Identifies the notice whose items are being entered or shown. */
export interface NoticeScope {
  payer: Payer;
  /** `null` for a notice that is not stored yet. */
  id: string | null;
  replacesNoticeId: string | null;
}

export interface ItemAssessment {
  /** The expected share that other notices have not reimbursed. */
  expectedCents: number;
  shortfallCents: number;
  surplusCents: number;
  isClaimedDifferent: boolean;
}

export interface SubmissionGroup<GroupedBill> {
  date: CalendarDate;
  bills: GroupedBill[];
  outstandingCents: number;
}

/** Groups the bills that await `payer` by submission date, oldest first. */
export function groupBySubmissionDate<GroupedBill extends BillWithClaims>(
  bills: readonly GroupedBill[],
  payer: Payer,
): SubmissionGroup<GroupedBill>[] {
  const groups: SubmissionGroup<GroupedBill>[] = [];
  for (const [date, groupBills] of groupBy(bills, bill =>
    getWaitingStartDate(bill, payer),
  )) {
    if (date !== null) {
      const outstandingCents = sumCents(
        groupBills,
        bill => bill.claims[payer].outstandingCents,
      );
      groups.push({ date, bills: groupBills, outstandingCents });
    }
  }
  return groups.sort((left, right) => compareDates(left.date, right.date));
}

/** Returns the items that answer `bill` as expected: one, or one per care part. */
export function createExpectedItems(
  bill: BillWithItems,
  notice: NoticeScope,
): MatchedItem[] {
  const careParts =
    bill.category === 'care'
      ? CARE_PARTS.filter(part => getPartCents(bill, part) > 0)
      : [null];
  return careParts.map(carePart => {
    const { expectedCents, isTopUp } = getExpectation(bill, carePart, notice);
    return {
      id: null,
      billId: bill.id,
      bill,
      carePart,
      claimedCents: isTopUp ? expectedCents : getPartCents(bill, carePart),
      reimbursedCents: expectedCents,
      reason: '',
    };
  });
}

/** Moves `item` to `bill`. On a care bill, it takes the part that it claims. */
export function linkItem(item: MatchedItem, bill: BillWithItems): MatchedItem {
  const claimedPart =
    item.claimedCents === bill.careHealthCents ? 'health' : 'care';
  return {
    ...item,
    bill,
    billId: bill.id,
    carePart: bill.category === 'care' ? claimedPart : null,
  };
}

/** Returns `null` for an unlinked item, of which nothing is expected. */
export function assessItem(
  item: MatchedItem,
  notice: NoticeScope,
): ItemAssessment | null {
  if (item.bill === null) {
    return null;
  }
  const { expectedCents, isTopUp } = getExpectation(
    item.bill,
    item.carePart,
    notice,
  );
  return {
    expectedCents,
    shortfallCents: calculateShortfallCents(
      expectedCents,
      item.reimbursedCents,
    ),
    surplusCents: calculateShortfallCents(item.reimbursedCents, expectedCents),
    isClaimedDifferent:
      !isTopUp && item.claimedCents !== getPartCents(item.bill, item.carePart),
  };
}

/** The year of the latest bill in `items`, else the year of `noticeDate`. */
export function getDefaultDeductibleYear(
  items: readonly MatchedItem[],
  noticeDate: CalendarDate,
): number {
  const billDates = items.flatMap(item => item.bill?.billDate ?? []);
  return getYear(getLatestDate(billDates) ?? noticeDate);
}

export function getPartCents(bill: Bill, carePart: CarePart | null): number {
  if (carePart === null || bill.category !== 'care') {
    return bill.amountCents;
  }
  return (
    (carePart === 'health' ? bill.careHealthCents : bill.careCareCents) ?? 0
  );
}

function getExpectation(
  bill: BillWithItems,
  carePart: CarePart | null,
  notice: NoticeScope,
) {
  const isOnOtherNotice = ({ noticeId }: EffectiveItem) =>
    noticeId !== notice.id && noticeId !== notice.replacesNoticeId;
  const items = bill.items.filter(
    item => item.payer === notice.payer && isSamePart(item.carePart, carePart),
  );
  const [firstItem] = items;
  const shareCents = getPartShareCents(bill, carePart, notice.payer);
  const reimbursedCents = sumCents(
    items.filter(isOnOtherNotice),
    item => item.reimbursedCents,
  );
  return {
    expectedCents: Math.max(0, shareCents - reimbursedCents),
    isTopUp: firstItem !== undefined && isOnOtherNotice(firstItem),
  };
}

/** Splits the expected share so that the two care parts add up to it exactly. */
function getPartShareCents(
  bill: BillWithClaims,
  carePart: CarePart | null,
  payer: Payer,
): number {
  const { expectedCents } = bill.claims[payer];
  if (carePart === null) {
    return expectedCents;
  }
  const healthShareCents = Math.round(
    (expectedCents * getPartCents(bill, 'health')) / bill.amountCents,
  );
  return carePart === 'health'
    ? healthShareCents
    : expectedCents - healthShareCents;
}
