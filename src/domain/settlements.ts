import { calculateExpectedCents } from './claim';
import { sumCents } from './money';
import { mapPayers, type Payer } from './payer';
import type { Bill } from './records/bill';
import type { NoticeItem } from './records/notice';

// An acceptance covers the shortfall that the user saw. Any edit that can
// enlarge the shortfall clears it, or the difference would stay hidden.

/** A notice before or after an edit or a correction. `null` where it does not exist. */
export type NoticeVersion = {
  payer: Payer;
  items: readonly NoticeItem[];
} | null;

/** Returns `bill` without the acceptance of each payer whose expected share rose. */
export function reopenAfterBillEdit(storedBill: Bill, bill: Bill): Bill {
  const submissions = mapPayers(payer =>
    calculateExpectedCents(bill, payer) >
    calculateExpectedCents(storedBill, payer)
      ? { ...bill.submissions[payer], acceptedDate: null }
      : bill.submissions[payer],
  );
  return { ...bill, submissions };
}

/**
 * A new item answers an objection and clears an acceptance. A removed or
 * reduced item clears only the acceptance.
 */
export function reopenAfterNoticeEdit(
  bill: Bill,
  previousVersion: NoticeVersion,
  version: NoticeVersion,
): Bill {
  const submissions = mapPayers(payer => {
    const submission = bill.submissions[payer];
    const previousItems = listClaimItems(previousVersion, bill, payer);
    const items = listClaimItems(version, bill, payer);

    const hasNewItem = items.some(
      item => !previousItems.some(({ id }) => id === item.id),
    );
    if (hasNewItem) {
      return { ...submission, acceptedDate: null, objectedDate: null };
    }
    const isReduced =
      items.length < previousItems.length ||
      sumReimbursedCents(items) < sumReimbursedCents(previousItems);
    return isReduced ? { ...submission, acceptedDate: null } : submission;
  });
  return { ...bill, submissions };
}

function listClaimItems(
  version: NoticeVersion,
  bill: Bill,
  payer: Payer,
): NoticeItem[] {
  return version?.payer === payer
    ? version.items.filter(item => item.billId === bill.id)
    : [];
}

function sumReimbursedCents(items: readonly NoticeItem[]): number {
  return sumCents(items, item => item.reimbursedCents);
}
