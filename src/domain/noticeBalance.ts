import { sumCents } from './money';
import { assessItem, type MatchedItem, type NoticeScope } from './noticeItems';
import type { Notice } from './records/notice';

type NoticeAmounts = Pick<Notice, 'totalPaidCents' | 'withholdings'>;

export interface NoticeBalance {
  itemsCents: number;
  withheldCents: number;
  /** Items minus withheld: what the payer should have paid. */
  payableCents: number;
  /** Total paid minus `payableCents`. 0 when the notice adds up. */
  differenceCents: number;
}

export function calculateNoticeBalance(
  notice: NoticeAmounts,
  items: readonly { reimbursedCents: number }[],
): NoticeBalance {
  const itemsCents = sumCents(items, item => item.reimbursedCents);
  const withheldCents = sumCents(
    notice.withholdings,
    withholding => withholding.amountCents,
  );
  const payableCents = itemsCents - withheldCents;
  return {
    itemsCents,
    withheldCents,
    payableCents,
    differenceCents: notice.totalPaidCents - payableCents,
  };
}

/**
 * When the items equal the total paid although something was withheld, they
 * were typed after the deductible. Returns them with the withheld amount added
 * back to the short ones, or `null` when there is nothing to propose.
 */
export function proposeGrossItems<Item extends MatchedItem>(
  notice: NoticeAmounts & NoticeScope,
  items: readonly Item[],
): Item[] | null {
  const { itemsCents, withheldCents } = calculateNoticeBalance(notice, items);
  const shortItems = items
    .map(item => ({
      item,
      shortfallCents: assessItem(item, notice)?.shortfallCents ?? 0,
    }))
    .filter(({ shortfallCents }) => shortfallCents > 0)
    // The shortfall closest to the withheld amount most likely stems from it.
    .sort(
      (left, right) =>
        Math.abs(left.shortfallCents - withheldCents) -
        Math.abs(right.shortfallCents - withheldCents),
    );
  if (
    withheldCents === 0 ||
    itemsCents !== notice.totalPaidCents ||
    shortItems.length === 0
  ) {
    return null;
  }

  const addedCentsByItem = new Map<Item, number>();
  let remainingCents = withheldCents;
  for (const [index, { item, shortfallCents }] of shortItems.entries()) {
    const isLast = index === shortItems.length - 1;
    const addedCents = isLast
      ? remainingCents
      : Math.min(shortfallCents, remainingCents);
    addedCentsByItem.set(item, addedCents);
    remainingCents -= addedCents;
  }
  return items.map(item => ({
    ...item,
    reimbursedCents: item.reimbursedCents + (addedCentsByItem.get(item) ?? 0),
  }));
}
