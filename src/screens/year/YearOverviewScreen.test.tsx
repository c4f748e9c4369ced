import { screen } from '@testing-library/react-native';
import {
  addBill,
  addNotice,
  addProfile,
  submitBill,
} from '../../../test/household';
import { addHeldBill, revokePremium, savePlan } from '../../../test/premium';
import { pressButton, pressControl } from '../../../test/renderApp';
import { openTestDevice, type OpenTestDevice } from '../../../test/testDevice';
import { openYearOverview } from '../../../test/yearScreens';
import { updateDeviceState } from '../../db/deviceState';
import type { ServiceContext } from '../../services/context';

let device: OpenTestDevice;
let context: ServiceContext;

beforeEach(async () => {
  device = await openTestDevice({ isPremium: true });
  context = device.context;
  await addProfile(context);
});

it('shows an empty state for a year without data', async () => {
  await addBill(context, { billDate: '2026-10-01' });
  await openYearOverview(device);

  await pressControl('radio', '2024');

  expect(await screen.findByText('Nothing for 2024 yet')).toBeOnTheScreen();
});

it('opens on the previous year while the current one has no bill', async () => {
  await addBill(context, { billDate: '2025-12-20' });

  await openYearOverview(device);

  expect(screen.getByRole('radio', { name: '2025' })).toBeChecked();
});

it("links to the previous year's undecided held-back bills", async () => {
  await addBill(context);
  await addHeldBill(context, 5_000, { billDate: '2025-12-20' });
  await openYearOverview(device);

  await pressButton('View 2025');

  expect(await screen.findByText('View 1 held-back bill')).toBeOnTheScreen();
});

it("links to the selected year's tax summary", async () => {
  await addBill(context);
  await addBill(context, { billDate: '2024-03-01', amountCents: 1_500 });
  await openYearOverview(device);
  await pressControl('radio', '2024');
  await screen.findByLabelText('Total of 1 bill: €15.00');

  await pressButton('View the tax summary');

  expect(await screen.findByText('Out-of-pocket 2024')).toBeOnTheScreen();
});

it('reaches the oldest of twelve years', async () => {
  for (let year = 2016; year <= 2026; year++) {
    await addBill(context, { billDate: `${year}-03-01` });
  }
  await addBill(context, { billDate: '2015-03-01', amountCents: 1_500 });
  await openYearOverview(device);

  await pressControl('radio', 'More');
  await pressControl('radio', '2015');

  expect(
    await screen.findByLabelText('Total of 1 bill: €15.00'),
  ).toBeOnTheScreen();
});

it('shows a viewer no edit control', async () => {
  await addProfile(context, { name: 'Jonas' });
  await addBill(context);
  await updateDeviceState(context.database, { syncRole: 'viewer' });

  await openYearOverview(device);

  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: 'Back' }),
    screen.getByRole('button', { name: 'View the tax summary' }),
  ]);
});

describe('with a refund of 400 € and 500 € held back', () => {
  beforeEach(async () => {
    await savePlan(context, { expectedRefundCents: 40_000 });
    await addHeldBill(context, 50_000, { provider: 'Praxis Süd' });
  });

  it('says how much more submitting pays', async () => {
    await openYearOverview(device);

    expect(screen.getByText('Submitting pays €100.00 more.')).toBeOnTheScreen();
  });

  it('subtracts the insurer deductible', async () => {
    await savePlan(context, {
      expectedRefundCents: 40_000,
      insurerDeductibleCents: 30_000,
    });

    await openYearOverview(device);

    expect(
      screen.getByLabelText('Submitting would pay: €200.00'),
    ).toBeOnTheScreen();
  });

  it('recommends nothing after the decision to submit', async () => {
    await savePlan(context, {
      expectedRefundCents: 40_000,
      refundDecision: 'submitted',
    });

    await openYearOverview(device);

    expect(screen.queryByText(/^Recommendation/)).toBeNull();
  });

  it('warns when the insurer has already received a bill', async () => {
    await submitBill(context, await addBill(context), 'insurer');

    await openYearOverview(device);

    expect(screen.getByText(/1 bill has already gone/)).toBeOnTheScreen();
  });

  it('links to a list of the held-back bills only', async () => {
    await addBill(context, { provider: 'Praxis Nord' });
    await openYearOverview(device);

    await pressButton('View 1 held-back bill');

    expect(await screen.findByText('Praxis Süd')).toBeOnTheScreen();
    expect(screen.queryByText('Praxis Nord')).toBeNull();
  });

  it('shows only the status without Premium', async () => {
    await revokePremium(device);

    await openYearOverview(device);

    expect(
      screen.getByLabelText('Insurer share, 1 held back: €500.00'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/^Recommendation/)).toBeNull();
  });

  it('offers a viewer no purchase', async () => {
    await revokePremium(device);
    await updateDeviceState(context.database, { syncRole: 'viewer' });

    await openYearOverview(device);

    expect(screen.queryByRole('button', { name: /Premium/ })).toBeNull();
  });

  it('shows the recommendation after a purchase', async () => {
    await revokePremium(device);
    await openYearOverview(device);

    await pressButton('See the recommendation with Premium');
    await pressButton(/^Buy for/);
    await pressButton('Continue');

    expect(
      await screen.findByText('Recommendation: submit now'),
    ).toBeOnTheScreen();
  });
});

describe('with 120 € withheld from a benefits share of 200 €', () => {
  beforeEach(async () => {
    const billId = await addHeldBill(context, 20_000);
    await addNotice(context, {
      items: [{ billId, claimedCents: 40_000, reimbursedCents: 20_000 }],
      withholdings: [{ year: 2026, amountCents: 12_000 }],
      totalPaidCents: 8_000,
    });
  });

  it('shows the progress towards the annual deductible', async () => {
    await savePlan(context, { deductibleCents: 15_000 });

    await openYearOverview(device);

    expect(screen.getByLabelText('80%')).toBeOnTheScreen();
  });

  it('warns when that exceeds the annual deductible', async () => {
    await savePlan(context, { deductibleCents: 10_000 });

    await openYearOverview(device);

    expect(screen.getByText(/€20.00 more than the annual/)).toBeOnTheScreen();
  });

  it('shows shares that add up to the total', async () => {
    await openYearOverview(device);

    expect(screen.getByLabelText('Benefits: €80.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Out-of-pocket: €320.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total of 1 bill: €400.00')).toBeOnTheScreen();
  });

  it('lists the pending and held-back parts of the out-of-pocket total', async () => {
    await addBill(context, { amountCents: 10_000 });

    await openYearOverview(device);

    expect(screen.getByLabelText('Still expected: €100.00')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Held back voluntarily: €200.00'),
    ).toBeOnTheScreen();
  });
});
