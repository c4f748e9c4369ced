import { screen } from '@testing-library/react-native';
import { findClaimCard, openNewBill } from '../billScreens';
import { addProfile } from '../household';
import { pressButton, typeText } from '../renderApp';
import { openTestDevice } from '../testDevice';

async function enterBill(): Promise<void> {
  const device = await openTestDevice();
  await addProfile(device.context, { benefitRate: 70 });
  await openNewBill(device);
  await typeText('Provider', 'Praxis Nord');
  await typeText('Amount', '100');
}

describe('a 100 € bill of a profile at 70 %', () => {
  it('shows a benefits share of 70 € while it is typed', async () => {
    await enterBill();

    expect(
      await screen.findByLabelText('Benefits 70%: €70.00'),
    ).toBeOnTheScreen();
  });

  it('shows a benefits share of 70 € after saving', async () => {
    await enterBill();

    await pressButton('Save');

    const card = await findClaimCard('Benefits');
    expect(card.getByLabelText('Expected: €70.00')).toBeOnTheScreen();
  });

  it.each(['Benefits', 'Insurer'] as const)(
    'has the status "Not submitted" for %s',
    async payerName => {
      await enterBill();

      await pressButton('Save');

      const card = await findClaimCard(payerName);
      expect(card.getByText('Not submitted')).toBeOnTheScreen();
    },
  );
});
