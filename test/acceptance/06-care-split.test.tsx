import { screen } from '@testing-library/react-native';
import { openNewBill } from '../billScreens';
import { addProfile } from '../household';
import { pressButton, pressControl, typeText } from '../renderApp';
import { openTestDevice } from '../testDevice';

async function saveCareBill(
  healthPart: string,
  carePart: string,
): Promise<void> {
  const device = await openTestDevice();
  await addProfile(device.context);
  await openNewBill(device);
  await typeText('Provider', 'Pflegedienst West');
  await typeText('Amount', '200');
  await pressControl('radio', 'Care');
  await typeText('Statutory health share', healthPart);
  await typeText('Statutory care share', carePart);
  await pressButton('Save');
}

describe('a care bill of 200 €', () => {
  it('is rejected with parts of 120 € and 70 €', async () => {
    await saveCareBill('120', '70');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'The two parts must equal the amount.',
    );
  });

  it('is saved with parts of 120 € and 80 €', async () => {
    await saveCareBill('120', '80');

    expect(
      await screen.findByLabelText('Statutory health share: €120.00'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Statutory care share: €80.00'),
    ).toBeOnTheScreen();
  });
});
