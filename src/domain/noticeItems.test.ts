import { buildBill, buildMatchedItem } from '../../test/builders';
import {
  assessItem,
  createExpectedItems,
  getDefaultDeductibleYear,
  groupBySubmissionDate,
  linkItem,
  type NoticeScope,
} from './noticeItems';

const NEW_NOTICE: NoticeScope = {
  id: null,
  replacesNoticeId: null,
  payer: 'benefits',
};
const CARE_BILL = buildBill({
  category: 'care',
  careHealthCents: 6_005,
  careCareCents: 3_995,
});

describe('createExpectedItems', () => {
  const shortBill = buildBill({ items: [{ reimbursedCents: 6_000 }] });

  it("claims the bill amount and expects the payer's share", () => {
    expect(
      createExpectedItems(shortBill, { ...NEW_NOTICE, payer: 'insurer' }),
    ).toMatchObject([{ claimedCents: 10_000, reimbursedCents: 3_000 }]);
  });

  it('expects only the remainder from a top-up', () => {
    expect(createExpectedItems(shortBill, NEW_NOTICE)).toMatchObject([
      { claimedCents: 1_000, reimbursedCents: 1_000 },
    ]);
  });

  it('expects nothing more after an overpayment', () => {
    const bill = buildBill({ items: [{ reimbursedCents: 8_000 }] });

    expect(createExpectedItems(bill, NEW_NOTICE)).toMatchObject([
      { reimbursedCents: 0 },
    ]);
  });

  it('still expects the care part after the health part is reimbursed', () => {
    const { items } = buildBill({
      items: [{ carePart: 'health', reimbursedCents: 4_204 }],
    });

    expect(
      createExpectedItems({ ...CARE_BILL, items }, NEW_NOTICE).at(-1),
    ).toMatchObject({
      carePart: 'care',
      claimedCents: 3_995,
      reimbursedCents: 2_796,
    });
  });

  it('expects the whole share from a correction', () => {
    const correction = { ...NEW_NOTICE, replacesNoticeId: 'notice-1' };

    expect(createExpectedItems(shortBill, correction)).toMatchObject([
      { claimedCents: 10_000, reimbursedCents: 7_000 },
    ]);
  });

  it("splits a care bill's share without a rounding surplus", () => {
    expect(createExpectedItems(CARE_BILL, NEW_NOTICE)).toMatchObject([
      { carePart: 'health', claimedCents: 6_005, reimbursedCents: 4_204 },
      { carePart: 'care', claimedCents: 3_995, reimbursedCents: 2_796 },
    ]);
  });
});

describe('assessItem', () => {
  it.each([
    [6_000, 1_000, 0],
    [6_999, 0, 0],
    [7_500, 0, 500],
  ])(
    'with %i cents finds a shortfall of %i and a surplus of %i',
    (reimbursedCents, shortfallCents, surplusCents) => {
      const item = buildMatchedItem(buildBill(), { reimbursedCents });

      expect(assessItem(item, NEW_NOTICE)).toMatchObject({
        shortfallCents,
        surplusCents,
      });
    },
  );

  it.each([
    ['notice-1', 9_000, true],
    ['notice-2', 1_000, false],
  ])(
    'on %s of two, with %i cents claimed, has isClaimedDifferent %s',
    (id, claimedCents, isClaimedDifferent) => {
      const bill = buildBill({
        items: [
          { noticeId: 'notice-1', claimedCents: 9_000 },
          { noticeId: 'notice-2', claimedCents: 1_000 },
        ],
      });
      const item = buildMatchedItem(bill, { claimedCents });

      expect(assessItem(item, { ...NEW_NOTICE, id })).toMatchObject({
        isClaimedDifferent,
      });
    },
  );

  it('expects nothing of an unlinked item', () => {
    expect(assessItem(buildMatchedItem(null), NEW_NOTICE)).toBeNull();
  });
});

describe('linkItem', () => {
  it.each([
    [6_005, 'health'],
    [3_995, 'care'],
  ])(
    'links %i claimed cents to the %s part of a care bill',
    (claimedCents, carePart) => {
      const item = buildMatchedItem(null, { claimedCents });

      expect(linkItem(item, CARE_BILL)).toMatchObject({
        billId: CARE_BILL.id,
        carePart,
      });
    },
  );
});

describe('getDefaultDeductibleYear', () => {
  it('is the year of the latest bill', () => {
    const items = ['2026-01-05', '2025-12-20'].map(billDate =>
      buildMatchedItem(buildBill({ billDate })),
    );

    expect(getDefaultDeductibleYear(items, '2027-01-09')).toBe(2026);
  });

  it('is the year of the notice without a linked bill', () => {
    expect(
      getDefaultDeductibleYear([buildMatchedItem(null)], '2027-01-09'),
    ).toBe(2027);
  });
});

describe('groupBySubmissionDate', () => {
  it('sums the submitted bills of each date, oldest first', () => {
    const bills = ['2026-11-02', null, '2026-10-05', '2026-11-02'].map(
      submittedDate => buildBill({ benefits: { submittedDate } }),
    );

    expect(groupBySubmissionDate(bills, 'benefits')).toMatchObject([
      { date: '2026-10-05', outstandingCents: 7_000 },
      { date: '2026-11-02', outstandingCents: 14_000 },
    ]);
  });
});
