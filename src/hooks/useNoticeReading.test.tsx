import { screen } from '@testing-library/react-native';
import {
  attachPdf,
  openNewNotice,
  openNoticeDetail,
} from '../../test/billScreens';
import { addBill, addNotice, submitBill } from '../../test/household';
import { confirmSheet, pressButton, typeText } from '../../test/renderApp';
import { openTestDevice, type OpenTestDevice } from '../../test/testDevice';

const READ_HINT = 'Read from the document';

let device: OpenTestDevice;

async function readNoticePdf(
  fileName = 'benefits-table-deductible.pdf',
): Promise<void> {
  await pressButton('Attach documents');
  await attachPdf(device, `notices/${fileName}`);
  await screen.findByText(/^Belegklar has read values/);
}

beforeEach(async () => {
  device = await openTestDevice();
  for (const bill of [
    { provider: 'Hausarzt', billDate: '2026-04-03', amountCents: 6_291 },
    { provider: 'Zahnarzt', billDate: '2026-02-17', amountCents: 128_685 },
    { provider: 'Kinderarzt', billDate: '2026-03-04', amountCents: 10_054 },
  ]) {
    const billId = await addBill(device.context, bill);
    await submitBill(device.context, billId, 'benefits', '2026-04-05');
  }
});

describe("reading a notice's PDF", () => {
  it('fills the date, the amounts and items that add up', async () => {
    await openNewNotice(device);

    await readNoticePdf();

    expect(screen.getByLabelText('Notice date: 28 Apr 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('Deductible withheld')).toHaveDisplayValue(
      '150.00',
    );
    expect(
      screen.getByLabelText('Matches the total paid: €577.96'),
    ).toBeOnTheScreen();
  });

  it('marks the filled fields and items', async () => {
    await openNewNotice(device);

    await readNoticePdf();

    expect(screen.getByLabelText('Total paid')).toHaveProp(
      'accessibilityHint',
      READ_HINT,
    );
    expect(
      screen.getAllByRole('button', { name: new RegExp(READ_HINT) }),
    ).toHaveLength(3);
  });

  it('selects the payer', async () => {
    await openNewNotice(device);

    await readNoticePdf('insurer-per-person.pdf');

    expect(screen.getByRole('radio', { name: 'Insurer' })).toBeChecked();
  });

  it('keeps the payer of a correction', async () => {
    await addNotice(device.context, { payer: 'benefits' });
    await openNoticeDetail(device);
    await pressButton('Log a correction');

    await readNoticePdf('insurer-per-person.pdf');
    await pressButton('Save');

    await screen.findByText('This correction replaces an earlier notice.');
    expect(screen.getByText('Benefits notice')).toBeOnTheScreen();
  });

  it('keeps a typed total', async () => {
    await openNewNotice(device);
    await typeText('Total paid', '500');

    await readNoticePdf();

    expect(screen.getByLabelText('Total paid')).toHaveDisplayValue('500');
  });

  it('keeps a typed item and replaces the proposed ones', async () => {
    await openNewNotice(device);
    await pressButton(/^Submission of/);
    await pressButton('Hausarzt');
    await typeText('Reimbursed amount', '11');
    await confirmSheet('Apply');

    await readNoticePdf();

    expect(screen.getByRole('button', { name: 'Hausarzt' })).toHaveTextContent(
      /€11\.00/,
    );
    expect(screen.getByRole('button', { name: 'Zahnarzt' })).toHaveTextContent(
      /€603\.49/,
    );
  });
});
