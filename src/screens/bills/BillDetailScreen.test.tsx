import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { findClaimCard, openBillDetail } from '../../../test/billScreens';
import { addBill, addNotice, submitBill } from '../../../test/household';
import {
  chooseOption,
  confirmSheet,
  pickDate,
  pressButton,
  typeText,
  waitUntilTextDisappears,
} from '../../../test/renderApp';
import { openTestDevice, type OpenTestDevice } from '../../../test/testDevice';

let device: OpenTestDevice;

async function returnToHome(): Promise<void> {
  await pressButton('Back');
  await pressButton('Back');
}

beforeEach(async () => {
  device = await openTestDevice();
});

describe('a discrepancy of 10 €', () => {
  beforeEach(async () => {
    const billId = await addBill(device.context);
    await addNotice(device.context, {
      noticeDate: '2026-11-12',
      items: [{ billId, reimbursedCents: 6_000 }],
    });
  });

  it('shows the date to object by', async () => {
    await openBillDetail(device);

    expect(screen.getByText(/possible until 12 Dec 2026/)).toBeOnTheScreen();
  });

  it('is no longer outstanding once accepted', async () => {
    await openBillDetail(device);

    await pressButton('Accept');

    await returnToHome();
    expect(
      await screen.findByLabelText('Benefits, Outstanding: €0.00'),
    ).toBeOnTheScreen();
  });

  it('is open again when the acceptance is undone', async () => {
    await openBillDetail(device);
    await pressButton('Accept');

    await pressButton('Undo');

    expect(
      await screen.findByRole('button', { name: 'Accept' }),
    ).toBeOnTheScreen();
  });

  it('records an objection with its date', async () => {
    await openBillDetail(device);
    await pressButton('Objection');

    await pickDate('Sent on', '2026-11-20');
    await confirmSheet('Record');

    expect(
      await screen.findByText('Objection sent on 20 Nov 2026'),
    ).toBeOnTheScreen();
  });

  it('is open again when the objection is undone', async () => {
    await openBillDetail(device);
    await pressButton('Objection');
    await confirmSheet('Record');

    await pressButton('Undo');

    expect(
      await screen.findByRole('button', { name: 'Objection' }),
    ).toBeOnTheScreen();
  });

  it('links to its notice', async () => {
    await openBillDetail(device);

    await pressButton('Benefits: Show the notice of 12 Nov');

    expect(await screen.findByText('Benefits notice')).toBeOnTheScreen();
  });
});

describe('a submission', () => {
  it('can be undone', async () => {
    await submitBill(device.context, await addBill(device.context));
    await openBillDetail(device);

    await pressButton('Benefits: Undo submission');

    const card = await findClaimCard('Benefits');
    expect(await card.findByText('Not submitted')).toBeOnTheScreen();
  });
});

describe('the filing deadline', () => {
  it('can be chosen from the warning, which then ends', async () => {
    await addBill(device.context, { billDate: '2025-12-20' });
    await openBillDetail(device);

    await chooseOption('Choose the deadline', '36 months');

    await waitUntilTextDisappears(/filing deadline/);
  });
});

describe('the transfer sheet', () => {
  async function openTransferSheet(): Promise<void> {
    await addBill(device.context, { iban: 'DE89370400440532013000' });
    await openBillDetail(device);
    await pressButton('Transfer');
  }

  it('saves a changed amount when it closes', async () => {
    await openTransferSheet();

    await typeText('Amount to transfer', '55');
    await confirmSheet('Close');

    expect(await screen.findByText('€55.00')).toBeOnTheScreen();
  });

  it('asks before it discards an invalid amount', async () => {
    await openTransferSheet();

    await typeText('Amount to transfer', '5,5,5');
    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('leads on to marking the bill paid', async () => {
    await openTransferSheet();

    await fireEventAsync.press(
      within(screen.getByLabelText('Bank transfer')).getByRole('button', {
        name: 'Mark as paid',
      }),
    );
    await confirmSheet('Save payment');

    expect(await screen.findByText('Paid on 23 Nov')).toBeOnTheScreen();
  });
});

describe('deleting a bill', () => {
  it('returns to the list after a confirmation', async () => {
    await addBill(device.context);
    await openBillDetail(device);

    await pressButton('Delete');
    await confirmSheet('Yes, delete');

    expect(await screen.findByText('No bills yet')).toBeOnTheScreen();
  });
});
