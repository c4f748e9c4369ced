import { screen } from '@testing-library/react-native';
import { findClaimCard, openBillDetail } from '../billScreens';
import { addBill } from '../household';
import { confirmSheet, pressButton, typeText } from '../renderApp';
import { openTestDevice } from '../testDevice';

async function submitBillAndLogNotice(): Promise<void> {
  const device = await openTestDevice();
  await addBill(device.context, { amountCents: 10_000 });
  await openBillDetail(device);
  await pressButton('Mark as submitted');
  await confirmSheet('Save submission');
  await pressButton('Log the benefits notice');
  await pressButton(/Praxis Nord/);
  await typeText('Reimbursed amount', '60');
  await confirmSheet('Apply');
  await typeText('Total paid', '60');
  await pressButton('Save');
}

describe('a notice that reimburses 60 € of the expected 70 €', () => {
  it('makes the bill partly reimbursed', async () => {
    await submitBillAndLogNotice();

    const card = await findClaimCard('Benefits');
    expect(await card.findByText('Partly reimbursed')).toBeOnTheScreen();
  });

  it('raises a discrepancy of 10 €', async () => {
    await submitBillAndLogNotice();

    expect(
      await screen.findByText('€10.00 less than expected'),
    ).toBeOnTheScreen();
  });

  it('leaves 10 € outstanding on Home', async () => {
    await submitBillAndLogNotice();

    await pressButton('Back');
    await pressButton('Back');

    expect(
      await screen.findByRole('button', {
        name: 'Benefits, Outstanding: €10.00',
      }),
    ).toBeOnTheScreen();
  });
});
