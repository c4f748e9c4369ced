import {
  findDuplicateBill,
  getBillDetail,
} from '../../src/services/billQueries';
import type { ServiceContext } from '../../src/services/context';
import { getYearOverview } from '../../src/services/yearOverview';
import { buildBillInput } from '../builders';
import {
  addBill,
  addNotice,
  addProfile,
  changeBenefitRate,
  getClaim,
} from '../household';
import { addHeldBill, savePlan } from '../premium';
import { openTestDevice } from '../testDevice';

let context: ServiceContext;

beforeEach(async () => {
  ({ context } = await openTestDevice({ isPremium: true }));
});

describe('rates', () => {
  it('are those of the treatment date, not the bill date', async () => {
    const profileId = await addProfile(context, { benefitRate: 50 });
    await changeBenefitRate(context, profileId, 70, { date: '2026-07-01' });

    const billId = await addBill(context, {
      treatmentDate: '2026-06-20',
      billDate: '2026-07-10',
    });

    expect(await getBillDetail(context, billId)).toMatchObject({
      benefitRate: 50,
    });
  });

  it('can be overridden for a hospital bill that carries only the benefits share', async () => {
    const billId = await addBill(context, {
      amountCents: 700_000,
      rateOverride: { benefitRate: 100, insurerRate: 0 },
    });

    const { claims } = await getBillDetail(context, billId);

    expect(claims).toMatchObject({
      benefits: { expectedCents: 700_000 },
      insurer: { status: 'not_applicable' },
    });
  });

  it('apply to the eligible amount of a nursing home bill', async () => {
    const billId = await addBill(context, {
      amountCents: 450_000,
      eligibleCents: 152_615,
    });

    const { claims } = await getBillDetail(context, billId);

    expect(claims).toMatchObject({
      benefits: { expectedCents: 106_831 },
      insurer: { expectedCents: 45_785 },
    });
  });
});

describe('a correction', () => {
  it('counts instead of the item and the withholding that it replaces', async () => {
    const billId = await addBill(context);
    const withholdings = [{ year: 2026, amountCents: 5_000 }];
    const replacesNoticeId = await addNotice(context, {
      withholdings,
      items: [{ billId, reimbursedCents: 6_000 }],
    });

    await addNotice(context, {
      replacesNoticeId,
      withholdings,
      items: [{ billId, reimbursedCents: 7_000 }],
    });

    const { costs } = await getYearOverview(context, 2026);
    expect(costs).toMatchObject({
      reimbursedCents: { benefits: 7_000 },
      withheldCents: { benefits: 5_000 },
    });
  });

  it('to 0 € rejects the bill and makes the amount out-of-pocket', async () => {
    const billId = await addBill(context, { amountCents: 36_673 });
    const item = { billId, claimedCents: 36_673 };
    const replacesNoticeId = await addNotice(context, {
      items: [{ ...item, reimbursedCents: 25_671 }],
    });
    const { costs: initialCosts } = await getYearOverview(context, 2026);

    await addNotice(context, {
      replacesNoticeId,
      items: [{ ...item, reimbursedCents: 0 }],
    });

    const { costs } = await getYearOverview(context, 2026);
    expect(await getClaim(context, billId)).toMatchObject({
      status: 'rejected',
    });
    expect(costs.outOfPocketCents - initialCosts.outOfPocketCents).toBe(25_671);
  });
});

describe('the premium refund recommendation', () => {
  it('differs between two people with their own plans', async () => {
    const annaId = await addProfile(context, { name: 'Anna' });
    const benId = await addProfile(context, { name: 'Ben' });
    await savePlan(context, { profileId: annaId, expectedRefundCents: 60_000 });
    await savePlan(context, { profileId: benId, expectedRefundCents: 30_000 });
    await addHeldBill(context, 20_000, { profileId: annaId });
    await addHeldBill(context, 65_000, { profileId: benId });

    const { refunds } = await getYearOverview(context, 2026);

    expect(refunds.filter(({ plan }) => plan.profileId !== null)).toMatchObject(
      [
        { plan: { profileId: annaId }, recommendation: 'wait' },
        { plan: { profileId: benId }, recommendation: 'submit_now' },
      ],
    );
  });

  it("subtracts the insurer's deductible from what submitting yields", async () => {
    await addHeldBill(context, 50_000);
    await savePlan(context, {
      insurerDeductibleCents: 30_000,
      expectedRefundCents: 40_000,
    });

    const { refunds } = await getYearOverview(context, 2026);

    expect(refunds).toMatchObject([{ recommendation: 'wait' }]);
  });
});

describe('the duplicate warning', () => {
  it('appears for one treatment that is billed again three months later', async () => {
    const fields = {
      profileId: await addProfile(context),
      amountCents: 32_088,
      treatmentDate: '2026-05-04',
    };
    const billId = await addBill(context, {
      ...fields,
      billDate: '2026-05-20',
    });

    const duplicate = await findDuplicateBill(context, {
      ...buildBillInput({ ...fields, billDate: '2026-08-20' }),
      billId: null,
    });

    expect(duplicate?.id).toBe(billId);
  });

  it('does not appear for equal bills of two children', async () => {
    const lenaId = await addProfile(context, {
      name: 'Lena',
      relation: 'child',
    });
    const paulId = await addProfile(context, {
      name: 'Paul',
      relation: 'child',
    });
    await addBill(context, { profileId: lenaId, amountCents: 19_800 });

    const duplicate = await findDuplicateBill(context, {
      ...buildBillInput({ profileId: paulId, amountCents: 19_800 }),
      billId: null,
    });

    expect(duplicate).toBeNull();
  });
});
