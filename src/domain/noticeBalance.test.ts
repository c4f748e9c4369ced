import { buildBill, buildMatchedItem } from '../../test/builders';
import { calculateNoticeBalance, proposeGrossItems } from './noticeBalance';

describe('calculateNoticeBalance', () => {
  it.each([
    [5_000, 0],
    [4_000, -1_000],
    [5_001, 1],
  ])(
    'with 200 € of items, 150 € withheld and %i cents paid differs by %i',
    (totalPaidCents, differenceCents) => {
      const withholdings = [
        { year: 2025, amountCents: 5_000 },
        { year: 2026, amountCents: 10_000 },
      ];
      const items = [{ reimbursedCents: 12_000 }, { reimbursedCents: 8_000 }];

      expect(
        calculateNoticeBalance({ totalPaidCents, withholdings }, items),
      ).toEqual({
        itemsCents: 20_000,
        withheldCents: 15_000,
        payableCents: 5_000,
        differenceCents,
      });
    },
  );
});

describe('proposeGrossItems', () => {
  /** Each amount in `itemCents` answers a bill of which 70 € are expected. */
  function proposeAmounts(
    itemCents: number[],
    withheldCents: number,
    totalPaidCents: number,
  ) {
    const items = itemCents.map(reimbursedCents =>
      buildMatchedItem(buildBill(), { reimbursedCents }),
    );
    const withholdings = [{ year: 2026, amountCents: withheldCents }];
    const proposal = proposeGrossItems(
      {
        id: null,
        replacesNoticeId: null,
        payer: 'benefits',
        totalPaidCents,
        withholdings,
      },
      items,
    );
    return proposal?.map(item => item.reimbursedCents);
  }

  it('adds the withheld amount to the short item', () => {
    expect(proposeAmounts([7_000, 2_000], 5_000, 9_000)).toEqual([
      7_000, 7_000,
    ]);
  });

  it('distributes it over several short items', () => {
    expect(proposeAmounts([0, 4_000], 10_000, 4_000)).toEqual([7_000, 7_000]);
  });

  it('keeps a real reduction on another item', () => {
    expect(proposeAmounts([6_000, 2_000], 5_000, 8_000)).toEqual([
      6_000, 7_000,
    ]);
  });

  it('adds no more than was withheld to an item that is short by more', () => {
    expect(proposeAmounts([6_000, 1_000], 5_000, 7_000)).toEqual([
      6_000, 6_000,
    ]);
  });

  it('balances the notice when more was withheld than is short', () => {
    expect(proposeAmounts([3_000], 5_000, 3_000)).toEqual([8_000]);
  });

  it.each([
    ['nothing was withheld', [6_000], 0, 6_000],
    ['the items are gross amounts', [6_000], 5_000, 1_000],
    ['no item is short', [7_000], 5_000, 7_000],
  ])(
    'proposes nothing when %s',
    (_, itemCents, withheldCents, totalPaidCents) => {
      expect(
        proposeAmounts(itemCents, withheldCents, totalPaidCents),
      ).toBeUndefined();
    },
  );
});
