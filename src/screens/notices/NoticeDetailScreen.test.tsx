import { screen } from '@testing-library/react-native';
import { openNoticeDetail } from '../../../test/billScreens';
import { addBill, addNotice, submitBill } from '../../../test/household';
import {
  confirmSheet,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { openTestDevice, type OpenTestDevice } from '../../../test/testDevice';
import { deleteBill } from '../../services/bills';

let device: OpenTestDevice;
let billId: string;

async function saveCorrection(): Promise<void> {
  await openNoticeDetail(device);
  await pressButton('Log a correction');
  await typeText('Total paid', '70');
  await pressButton('Praxis Nord');
  await typeText('Reimbursed amount', '70');
  await confirmSheet('Apply');
  await pressButton('Save');
  await screen.findByText('This correction replaces an earlier notice.');
}

beforeEach(async () => {
  device = await openTestDevice();
  billId = await addBill(device.context);
  await submitBill(device.context, billId);
  await addNotice(device.context, {
    items: [{ billId, reimbursedCents: 6_000 }],
  });
});

describe('the notice list', () => {
  it('filters by payer', async () => {
    renderApp(device);
    await pressButton('Notices');
    await screen.findByText('Benefits notice');

    await pressControl('radio', 'Insurer');

    expect(await screen.findByText('No notices yet')).toBeOnTheScreen();
  });
});

describe('a correction from 60 € to 70 €', () => {
  it('counts instead of the earlier notice', async () => {
    await saveCorrection();

    await pressButton('Praxis Nord');

    expect(
      await screen.findByLabelText('Reimbursed: €70.00'),
    ).toBeOnTheScreen();
  });

  it('marks the earlier notice as replaced', async () => {
    await saveCorrection();

    await pressButton('Show the earlier notice');

    expect(
      await screen.findByText(/^Replaced by the correction of 23 Nov 2026/),
    ).toBeOnTheScreen();
  });
});

describe('the item of a deleted bill', () => {
  it('stays on the notice, unlinked', async () => {
    await deleteBill(device.context, billId);

    await openNoticeDetail(device);

    expect(screen.getByText('Unlinked')).toBeOnTheScreen();
  });

  it('can be linked to another bill', async () => {
    await deleteBill(device.context, billId);
    await addBill(device.context, { provider: 'Labor West' });
    await openNoticeDetail(device);
    await pressButton('No bill');
    await screen.findByLabelText('Total paid');

    await pressButton('No bill');
    await pressButton('Link a bill');
    await confirmSheet('Labor West');
    await pressButton('Save');

    await screen.findByText('Benefits notice');
    expect(
      await screen.findByRole('button', { name: 'Labor West' }),
    ).toHaveTextContent(/€10\.00 less/);
  });
});

describe('deleting a notice', () => {
  it('makes the whole share outstanding again', async () => {
    await openNoticeDetail(device);

    await pressButton('Delete');
    await confirmSheet('Yes, delete');

    await screen.findByText('No notices yet');
    await pressButton('Back');
    expect(
      await screen.findByLabelText('Benefits, Outstanding: €70.00'),
    ).toBeOnTheScreen();
  });
});
