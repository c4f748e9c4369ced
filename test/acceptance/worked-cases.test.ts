import { proposeGrossItems } from '../../src/domain/noticeBalance';
import { getBillDetail } from '../../src/services/billQueries';
import type { ServiceContext } from '../../src/services/context';
import { getHomeSummary } from '../../src/services/home';
import { setAcceptedDate } from '../../src/services/submissions';
import { getYearOverview } from '../../src/services/yearOverview';
import { buildMatchedItem } from '../builders';
import {
  addBill,
  addNotice,
  addProfile,
  changeBenefitRate,
  getClaim,
  submitBill,
} from '../household';
import { savePlan } from '../premium';
import { openTestDevice, TODAY } from '../testDevice';

const EQUAL_RATES = { benefitRate: 50, insurerRate: 50 };

let context: ServiceContext;

beforeEach(async () => {
  ({ context } = await openTestDevice());
});

it('keeps a bill reimbursed when the profile later changes to a higher rate', async () => {
  const profileId = await addProfile(context, { benefitRate: 50 });
  const billId = await addBill(context, { amountCents: 10_000 });
  await addNotice(context, { items: [{ billId, reimbursedCents: 5_000 }] });

  await changeBenefitRate(context, profileId, 70, { date: TODAY });

  expect(await getClaim(context, billId)).toMatchObject({
    status: 'reimbursed',
    discrepancy: 'none',
    outstandingCents: 0,
  });
});

it('completes a reimbursement with a top-up on a later notice', async () => {
  const billId = await addBill(context, { amountCents: 10_000 });
  await addNotice(context, { items: [{ billId, reimbursedCents: 6_000 }] });

  await addNotice(context, {
    noticeDate: TODAY,
    items: [{ billId, claimedCents: 1_000, reimbursedCents: 1_000 }],
  });

  expect(await getClaim(context, billId)).toMatchObject({
    status: 'reimbursed',
    discrepancy: 'none',
  });
});

describe('a bill of 400 € at 50/50 with 150 € withheld and 50 € paid', () => {
  const amounts = {
    totalPaidCents: 5_000,
    withholdings: [{ year: 2026, amountCents: 15_000 }],
  };
  const expectedResult = {
    status: 'reimbursed',
    outstandingCents: 0,
    outOfPocketCents: 15_000,
  };
  let billId: string;

  async function getResult() {
    const { status, outstandingCents } = await getClaim(context, billId);
    const { costs } = await getYearOverview(context, 2026);
    return {
      status,
      outstandingCents,
      outOfPocketCents: costs.outOfPocketCents,
    };
  }

  beforeEach(async () => {
    billId = await addBill(context, {
      amountCents: 40_000,
      rateOverride: EQUAL_RATES,
    });
    await addNotice(context, {
      payer: 'insurer',
      items: [{ billId, claimedCents: 40_000, reimbursedCents: 20_000 }],
    });
  });

  it('is reimbursed and costs the deductible', async () => {
    await addNotice(context, {
      ...amounts,
      items: [{ billId, claimedCents: 40_000, reimbursedCents: 20_000 }],
    });

    expect(await getResult()).toEqual(expectedResult);
  });

  it('has the same result from a net item once the proposal is confirmed', async () => {
    const netItem = buildMatchedItem(await getBillDetail(context, billId), {
      claimedCents: 40_000,
      reimbursedCents: 5_000,
    });

    const proposal = proposeGrossItems(
      { ...amounts, id: null, replacesNoticeId: null, payer: 'benefits' },
      [netItem],
    );
    await addNotice(context, { ...amounts, items: proposal ?? [netItem] });

    expect(await getResult()).toEqual(expectedResult);
  });
});

describe('a bill of 5,643.34 € at 50 % with 1,896.76 € reimbursed', () => {
  let billId: string;

  beforeEach(async () => {
    billId = await addBill(context, {
      amountCents: 564_334,
      rateOverride: EQUAL_RATES,
    });
    await addNotice(context, {
      items: [{ billId, claimedCents: 564_334, reimbursedCents: 189_676 }],
    });
  });

  it('has an outstanding discrepancy of 924.91 €', async () => {
    expect(await getClaim(context, billId)).toMatchObject({
      discrepancy: 'open',
      shortfallCents: 92_491,
      outstandingCents: 92_491,
    });
  });

  it('has nothing outstanding once that is accepted', async () => {
    await setAcceptedDate(context, { billId, payer: 'benefits', date: TODAY });

    expect(await getClaim(context, billId)).toMatchObject({
      outstandingCents: 0,
    });
  });
});

it.each([2017, 2018])(
  'fills the deductible of %i from a notice that withholds for two years',
  async year => {
    await savePlan(context, { year, deductibleCents: 27_500 });
    await addNotice(context, {
      withholdings: [{ year: 2017, amountCents: 11_885 }],
    });

    await addNotice(context, {
      withholdings: [
        { year: 2017, amountCents: 15_615 },
        { year: 2018, amountCents: 27_500 },
      ],
    });

    expect(await getYearOverview(context, year)).toMatchObject({
      deductibleCents: 27_500,
      costs: { withheldCents: { benefits: 27_500 } },
    });
  },
);

it("counts only the insurer's share of a held-back bill as out-of-pocket once benefits are paid", async () => {
  const billId = await addBill(context, {
    amountCents: 10_000,
    holdForRefund: true,
  });

  await addNotice(context, { items: [{ billId, reimbursedCents: 7_000 }] });

  const { costs } = await getYearOverview(context, 2026);
  expect(costs).toMatchObject({
    outOfPocketCents: 3_000,
    heldBackCents: 3_000,
  });
});

it('has no negative out-of-pocket costs when both payers round up', async () => {
  const billId = await addBill(context, { amountCents: 10_005 });
  const item = { billId, claimedCents: 10_005 };

  await addNotice(context, { items: [{ ...item, reimbursedCents: 7_004 }] });
  await addNotice(context, {
    payer: 'insurer',
    items: [{ ...item, reimbursedCents: 3_002 }],
  });

  const { costs } = await getYearOverview(context, 2026);
  expect(costs.outOfPocketCents).toBe(0);
});

it('shows an unanswered December bill as outstanding from earlier years in January', async () => {
  const billId = await addBill(context, { billDate: '2026-12-20' });

  await submitBill(context, billId, 'benefits', '2026-12-21');

  expect(await getHomeSummary(context, 2027)).toMatchObject({
    outstandingCents: 0,
    earlierOutstandingCents: 7_000,
  });
});
