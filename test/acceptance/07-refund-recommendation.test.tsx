import { screen } from '@testing-library/react-native';
import { addHeldBill, savePlan } from '../premium';
import { openTestDevice } from '../testDevice';
import { openYearOverview } from '../yearScreens';

describe('with Premium, a refund of 400 € and 250 € held back, the year overview', () => {
  beforeEach(async () => {
    const device = await openTestDevice({ isPremium: true });
    await savePlan(device.context, { expectedRefundCents: 40_000 });
    await addHeldBill(device.context, 10_000);
    await addHeldBill(device.context, 15_000);
    await openYearOverview(device);
  });

  it('recommends waiting', () => {
    expect(screen.getByText('Recommendation: wait')).toBeOnTheScreen();
  });

  it('shows both sums', () => {
    expect(screen.getByLabelText('Expected refund: €400.00')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Insurer share, 2 held back: €250.00'),
    ).toBeOnTheScreen();
  });

  it('says that it gives no advice', () => {
    expect(screen.getByText(/not legal or tax advice/)).toBeOnTheScreen();
  });
});
