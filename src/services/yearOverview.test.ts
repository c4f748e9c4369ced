import {
  addBill,
  addNotice,
  addProfile,
  submitBill,
} from '../../test/household';
import { addHeldBill, savePlan } from '../../test/premium';
import { openTestDevice } from '../../test/testDevice';
import { deleteBill } from './bills';
import type { ServiceContext } from './context';
import {
  getYearOverview,
  listOverviewYears,
  listWithholdings,
} from './yearOverview';

let context: ServiceContext;

beforeEach(async () => {
  ({ context } = await openTestDevice({ today: '2026-11-23' }));
});

describe('getYearOverview', () => {
  it('assigns costs to the year of the bill date', async () => {
    await addBill(context, {
      amountCents: 10_000,
      billDate: '2026-01-10',
      treatmentDate: '2025-12-20',
    });

    expect((await getYearOverview(context, 2025)).costs.amountCents).toBe(0);
    expect((await getYearOverview(context, 2026)).costs.amountCents).toBe(
      10_000,
    );
  });

  it('assigns a held-back bill to the year of its treatment', async () => {
    await addHeldBill(context, 5_000, {
      billDate: '2026-01-10',
      treatmentDate: '2025-12-20',
    });

    expect((await getYearOverview(context, 2025)).refunds).toMatchObject([
      { heldBackCents: 5_000 },
    ]);
    expect((await getYearOverview(context, 2026)).refunds).toMatchObject([
      { heldBackCents: 0 },
    ]);
  });

  it('counts only benefits withholdings of that year towards the deductible', async () => {
    await addNotice(context, {
      payer: 'insurer',
      withholdings: [{ year: 2026, amountCents: 1_000 }],
    });
    await addNotice(context, {
      withholdings: [
        { year: 2025, amountCents: 2_000 },
        { year: 2026, amountCents: 3_000 },
      ],
    });

    const overview = await getYearOverview(context, 2026);

    expect(overview.deductibleWithholdings).toMatchObject([
      { amountCents: 3_000 },
    ]);
  });

  it('omits the recommendation without Premium', async () => {
    await savePlan(context, { expectedRefundCents: 40_000 });

    const { refunds } = await getYearOverview(context, 2026);

    expect(refunds).toMatchObject([{ recommendation: null }]);
  });

  it('counts the bills that the insurer has received', async () => {
    await submitBill(context, await addBill(context), 'insurer');
    await submitBill(context, await addBill(context), 'benefits');

    const { refunds } = await getYearOverview(context, 2026);

    expect(refunds).toMatchObject([{ submittedBillCount: 1 }]);
  });
});

describe('listOverviewYears', () => {
  it('lists the last three years on an empty device', async () => {
    expect(await listOverviewYears(context)).toEqual([2026, 2025, 2024]);
  });

  it('adds the years of bills, treatments, withholdings and plans', async () => {
    await addBill(context, {
      billDate: '2015-01-10',
      treatmentDate: '2014-12-20',
    });
    await addNotice(context, {
      withholdings: [{ year: 2018, amountCents: 100 }],
    });
    await savePlan(context, { year: 2027 });

    expect(await listOverviewYears(context)).toEqual([
      2027, 2026, 2025, 2024, 2018, 2015, 2014,
    ]);
  });

  it('ignores a deleted bill', async () => {
    await deleteBill(
      context,
      await addBill(context, { billDate: '2015-01-10' }),
    );

    expect(await listOverviewYears(context)).not.toContain(2015);
  });
});

it('attributes the withholding of a notice without a profile to the policyholder', async () => {
  await addProfile(context, { name: 'Mia', relation: 'child' });
  const profileId = await addProfile(context, { relation: 'self' });
  await addNotice(context, {
    profileId: null,
    withholdings: [{ year: 2026, amountCents: 100 }],
  });

  expect(await listWithholdings(context.database, 2026)).toMatchObject([
    { profileId },
  ]);
});
