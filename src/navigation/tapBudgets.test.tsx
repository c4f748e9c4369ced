import { screen } from '@testing-library/react-native';
import { openNewBill } from '../../test/billScreens';
import { addBill, addProfile, submitBill } from '../../test/household';
import { addBills } from '../../test/premium';
import { pressButton, renderApp, typeText } from '../../test/renderApp';
import { openTestDevice } from '../../test/testDevice';

/** Each array element is one tap on a button. */
async function pressButtons(names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await pressButton(name);
  }
}

describe('tap budgets', () => {
  it('marks ten bills submitted in five taps from Home', async () => {
    const device = await openTestDevice();
    await addBills(device.context, 10);
    renderApp(device);

    await pressButtons([
      'Bills',
      'Select',
      'Select all',
      'Mark as submitted',
      'Save submission',
    ]);

    await pressButton('Back');
    expect(
      await screen.findByLabelText('Benefits, Submitted: €700.00'),
    ).toBeOnTheScreen();
  });

  it('logs the notice for ten bills in three taps from Home, plus the total', async () => {
    const device = await openTestDevice();
    for (let billCount = 0; billCount < 10; billCount++) {
      await submitBill(device.context, await addBill(device.context));
    }
    renderApp(device);

    await pressButtons(['Log a notice', /^Submission of/]);
    await typeText('Total paid', '700');
    await pressButtons(['Save']);

    expect(
      await screen.findByLabelText('Benefits, Reimbursed: €700.00'),
    ).toBeOnTheScreen();
  });

  it("records a known provider's bill in two taps in the editor, plus the amount", async () => {
    const device = await openTestDevice();
    await addProfile(device.context);
    const profileId = await addProfile(device.context, { name: 'Mia' });
    await addBill(device.context, { profileId, category: 'dentist' });
    await openNewBill(device);

    await typeText('Amount', '45,50');
    await pressButtons(['Praxis Nord', 'Save']);

    expect(
      await screen.findByText('Mia · Dentist · 23 Nov 2026'),
    ).toBeOnTheScreen();
  });
});
