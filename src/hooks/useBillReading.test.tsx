import { screen } from '@testing-library/react-native';
import { attachPdf, openBillDetail, openNewBill } from '../../test/billScreens';
import { addBill, addProfile } from '../../test/household';
import { pressButton, typeText } from '../../test/renderApp';
import { openTestDevice, type OpenTestDevice } from '../../test/testDevice';

const READ_HINT = 'Read from the document';

let device: OpenTestDevice;

async function readBillPdf(): Promise<void> {
  await attachPdf(device, 'bills/gp-goae.pdf');
  await screen.findByText(/^Belegklar has read values/);
}

beforeEach(async () => {
  device = await openTestDevice();
  await addProfile(device.context, { name: 'Martin' });
  await addProfile(device.context, { name: 'Erika' });
});

describe("reading a bill's PDF", () => {
  it('fills the main fields', async () => {
    await openNewBill(device);

    await readBillPdf();

    expect(screen.getByRole('radio', { name: /^Erika/ })).toBeChecked();
    expect(screen.getByLabelText('Provider')).toHaveDisplayValue(
      'Dr. med. Helga Beispielmann',
    );
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('62.91');
    expect(screen.getByLabelText('Bill date: 3 Apr 2026')).toBeOnTheScreen();
  });

  it('fills the payment fields', async () => {
    await openNewBill(device);

    await readBillPdf();

    await pressButton('Payment, reminder, note');
    expect(screen.getByLabelText('Invoice number')).toHaveDisplayValue(
      '2026-0417',
    );
    expect(screen.getByLabelText('IBAN')).toHaveDisplayValue(
      'DE27991871090530984927',
    );
    expect(screen.getByLabelText('Due date: 1 May 2026')).toBeOnTheScreen();
  });

  it('marks a filled field', async () => {
    await openNewBill(device);

    await readBillPdf();

    expect(screen.getByLabelText('Amount')).toHaveProp(
      'accessibilityHint',
      READ_HINT,
    );
  });

  it('removes the mark when the user changes the value', async () => {
    await openNewBill(device);
    await readBillPdf();

    await typeText('Amount', '60');

    expect(screen.getByLabelText('Amount')).not.toHaveProp(
      'accessibilityHint',
      READ_HINT,
    );
  });

  it('keeps a typed value', async () => {
    await openNewBill(device);
    await typeText('Amount', '50');

    await readBillPdf();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50');
  });

  it('keeps the values of a saved bill', async () => {
    await addBill(device.context, { amountCents: 10_000 });
    await openBillDetail(device);
    await pressButton('Edit');

    await readBillPdf();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100.00');
  });

  it('only attaches a PDF without text', async () => {
    await openNewBill(device);

    await attachPdf(device, 'inputs/image-only.pdf');

    await screen.findByRole('button', { name: /^View image-only/ });
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });
});
