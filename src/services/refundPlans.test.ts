import { addBill, addProfile, submitBill } from '../../test/household';
import { addHeldBill, savePlan } from '../../test/premium';
import { openTestDevice } from '../../test/testDevice';
import { updateDeviceState } from '../db/deviceState';
import { listBillIds } from './billQueries';
import type { ServiceContext } from './context';
import { deleteYearPlan, getYearPlanDetail } from './refundPlans';
import { getSubmissionPreview } from './submissions';
import { getYearOverview } from './yearOverview';

let context: ServiceContext;
let annaId: string;
let jonasId: string;

function listHeldBillIds(): Promise<string[]> {
  return listBillIds(context, { insurerStatus: 'held_back' });
}

beforeEach(async () => {
  ({ context } = await openTestDevice());
  annaId = await addProfile(context, { name: 'Anna' });
  jonasId = await addProfile(context, { name: 'Jonas', relation: 'spouse' });
});

describe('a personal plan', () => {
  beforeEach(async () => {
    await addHeldBill(context, 20_000, { profileId: annaId });
    await addHeldBill(context, 65_000, { profileId: jonasId });
    await savePlan(context, { profileId: jonasId });
  });

  it("excludes the person's bills from the household's plan", async () => {
    const { refunds } = await getYearOverview(context, 2026);

    expect(refunds).toMatchObject([
      { heldBackCents: 20_000 },
      { heldBackCents: 65_000 },
    ]);
  });

  it("returns its bills to the household's plan when deleted", async () => {
    await deleteYearPlan(context, { year: 2026, profileId: jonasId });

    const { refunds } = await getYearOverview(context, 2026);
    expect(refunds).toMatchObject([{ heldBackCents: 85_000 }]);
  });

  it('can be created again after its deletion', async () => {
    const planKey = { year: 2026, profileId: jonasId };
    await deleteYearPlan(context, planKey);

    await savePlan(context, planKey);

    expect(await getYearPlanDetail(context, planKey)).toMatchObject({
      isStored: true,
    });
  });
});

describe('saveYearPlan', () => {
  it('releases only the bills of its people and year on "submitted"', async () => {
    await addHeldBill(context, 100, { profileId: annaId });
    const otherBillIds = [
      await addHeldBill(context, 100, { profileId: jonasId }),
      await addHeldBill(context, 100, {
        profileId: annaId,
        treatmentDate: '2025-12-20',
      }),
    ];
    await savePlan(context, { profileId: jonasId });

    await savePlan(context, { refundDecision: 'submitted' });

    expect(new Set(await listHeldBillIds())).toEqual(new Set(otherBillIds));
  });

  it('keeps the bills held on "wait"', async () => {
    const billId = await addHeldBill(context, 100);

    await savePlan(context, { refundDecision: 'wait' });

    expect(await listHeldBillIds()).toEqual([billId]);
  });

  it('keeps a bill that was held back after the decision to submit', async () => {
    await savePlan(context, { refundDecision: 'submitted' });
    const billId = await addHeldBill(context, 100);

    await savePlan(context, {
      refundDecision: 'submitted',
      deductibleCents: 15_000,
    });

    expect(await listHeldBillIds()).toEqual([billId]);
  });

  it('rejects a negative amount', async () => {
    await expect(
      savePlan(context, { deductibleCents: -1 }),
    ).rejects.toMatchObject({ code: 'invalid_input' });
  });

  it('rejects a viewer', async () => {
    await updateDeviceState(context.database, { syncRole: 'viewer' });

    await expect(savePlan(context)).rejects.toMatchObject({
      code: 'read_only',
    });
  });
});

describe('a refund', () => {
  beforeEach(() =>
    savePlan(context, { profileId: jonasId, expectedRefundCents: 30_000 }),
  );

  async function listRisksOfNewBill(profileId: string) {
    const billId = await addBill(context, { profileId });
    return (await getSubmissionPreview(context, [billId])).refundsAtRisk
      .withHeldBills;
  }

  it('is at risk before the first insurer submission', async () => {
    expect(await listRisksOfNewBill(jonasId)).toEqual([
      { year: 2026, profileName: 'Jonas', expectedRefundCents: 30_000 },
    ]);
  });

  it('is not reported again after that submission', async () => {
    await submitBill(
      context,
      await addBill(context, { profileId: jonasId }),
      'insurer',
    );

    expect(await listRisksOfNewBill(jonasId)).toEqual([]);
  });

  it("is not at risk from another person's bill", async () => {
    expect(await listRisksOfNewBill(annaId)).toEqual([]);
  });
});
