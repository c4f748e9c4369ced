import { screen } from '@testing-library/react-native';
import { addProfile } from '../../../test/household';
import { addHeldBill, savePlan } from '../../../test/premium';
import {
  pressButton,
  pressControl,
  typeText,
  waitUntilSheetCloses,
} from '../../../test/renderApp';
import { openTestDevice, type OpenTestDevice } from '../../../test/testDevice';
import { openYearOverview } from '../../../test/yearScreens';
import { getYearPlanDetail } from '../../services/refundPlans';

let device: OpenTestDevice;
let jonasId: string;

async function openHouseholdPlan(): Promise<void> {
  await openYearOverview(device);
  await pressButton('Edit amounts for 2026');
}

async function saveForm(): Promise<void> {
  await pressButton('Save');
  await screen.findByText('Plan saved');
}

function getPlanDetail(profileId: string | null = null) {
  return getYearPlanDetail(device.context, { year: 2026, profileId });
}

beforeEach(async () => {
  device = await openTestDevice();
  await addProfile(device.context);
  jonasId = await addProfile(device.context, { name: 'Jonas' });
  await addHeldBill(device.context, 25_000);
});

describe("the household's plan", () => {
  it('saves its three amounts', async () => {
    await openHouseholdPlan();

    await typeText('Annual amount', '150');
    await typeText('Expected refund', '400,50');
    await typeText('Insurer deductible', '300');
    await saveForm();

    expect((await getPlanDetail()).plan).toMatchObject({
      deductibleCents: 15_000,
      expectedRefundCents: 40_050,
      insurerDeductibleCents: 30_000,
    });
  });

  it('saves a cleared amount as 0', async () => {
    await savePlan(device.context, { deductibleCents: 15_000 });
    await openHouseholdPlan();

    await typeText('Annual amount', '');
    await saveForm();

    expect((await getPlanDetail()).plan.deductibleCents).toBe(0);
  });

  it('reports an invalid amount', async () => {
    await openHouseholdPlan();

    await typeText('Expected refund', '-5');
    await pressButton('Save');

    expect(await screen.findByText(/Enter an amount like/)).toBeOnTheScreen();
  });

  it('asks before discarding a change', async () => {
    await openHouseholdPlan();
    await pressControl('radio', /^Wait/);

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('choosing "Submit now"', () => {
  beforeEach(async () => {
    await openHouseholdPlan();
    await pressControl('radio', /^Submit now/);
    await pressButton('Save');
  });

  it('asks before it releases the held-back bills', async () => {
    expect(
      await screen.findByText('Release 1 held-back bill?'),
    ).toBeOnTheScreen();
  });

  it('releases them when confirmed', async () => {
    await pressButton('Release and save');
    await screen.findByText('Plan saved');

    expect((await getPlanDetail()).heldBillCount).toBe(0);
  });

  it('keeps them when cancelled', async () => {
    await pressButton('Cancel');
    await waitUntilSheetCloses();

    expect((await getPlanDetail()).heldBillCount).toBe(1);
  });
});

describe('a personal plan', () => {
  async function openStoredPersonalPlan(): Promise<void> {
    await savePlan(device.context, { profileId: jonasId });
    await openYearOverview(device);
    await pressButton('Edit plan for Jonas');
  }

  it('can be added', async () => {
    await openYearOverview(device);

    await pressButton(/Add a plan for one person/);
    await pressControl('radio', 'Jonas');
    await saveForm();

    expect(
      await screen.findByLabelText('Edit plan for Jonas'),
    ).toBeOnTheScreen();
  });

  it('can be edited', async () => {
    await openStoredPersonalPlan();

    await typeText('Expected refund', '300');
    await saveForm();

    expect((await getPlanDetail(jonasId)).plan.expectedRefundCents).toBe(
      30_000,
    );
  });

  it('can be deleted', async () => {
    await openStoredPersonalPlan();

    await pressButton('Delete');
    await pressButton('Yes, delete');
    await screen.findByText('Plan deleted');

    expect((await getPlanDetail(jonasId)).isStored).toBe(false);
  });
});
