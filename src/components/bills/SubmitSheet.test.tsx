import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  findClaimCard,
  openBillDetail,
  openBillList,
} from '../../../test/billScreens';
import { installDatabaseFault } from '../../../test/databaseFaults';
import { addBill, submitBill } from '../../../test/household';
import { savePlan } from '../../../test/premium';
import {
  confirmSheet,
  pickDate,
  pressButton,
  pressControl,
} from '../../../test/renderApp';
import { openTestDevice, type OpenTestDevice } from '../../../test/testDevice';

const SUBMIT_TO_INSURER = /^Insurer: Record submission/;

let device: OpenTestDevice;

beforeEach(async () => {
  device = await openTestDevice();
});

describe('SubmitSheet', () => {
  it('records the chosen date for the checked payer only', async () => {
    await addBill(device.context);
    await openBillDetail(device);
    await pressButton('Mark as submitted');

    await pressControl('checkbox', 'Insurer');
    await pickDate('Submitted on', '2026-11-20');
    await confirmSheet('Save submission');

    expect(await screen.findByText('Submitted 20 Nov')).toBeOnTheScreen();
    expect(
      (await findClaimCard('Insurer')).getByText('Not submitted'),
    ).toBeOnTheScreen();
  });

  it('announces its confirmation once', async () => {
    await addBill(device.context);
    await openBillDetail(device);
    const announceText = jest
      .spyOn(AccessibilityInfo, 'announceForAccessibility')
      .mockClear();

    await pressButton('Mark as submitted');
    await confirmSheet('Save submission');

    expect(announceText.mock.calls).toEqual([['Marked as submitted']]);
  });

  it('keeps a held-back bill from the insurer by default', async () => {
    await addBill(device.context, { holdForRefund: true });
    await openBillDetail(device);

    await pressButton('Mark as submitted');
    await confirmSheet('Save submission');

    await screen.findByText('Submitted 23 Nov');
    expect(screen.getByText('Held back')).toBeOnTheScreen();
  });

  it('says that a submission to the insurer ends the hold', async () => {
    await addBill(device.context, { holdForRefund: true });
    await openBillDetail(device);

    await pressButton(SUBMIT_TO_INSURER);

    expect(
      await screen.findByText(/will no longer be held back/),
    ).toBeOnTheScreen();
  });

  it('submits the held-back bills of a selection on request', async () => {
    await addBill(device.context);
    await addBill(device.context, { holdForRefund: true });
    await openBillList(device);
    await pressButton('Select');
    await pressButton('Select all');
    await pressButton('Mark as submitted');

    await pressControl('switch', /^Include the held-back bill/);
    await confirmSheet('Save submission');

    expect(await screen.findAllByText('Insurer submitted')).toHaveLength(2);
  });

  it('warns that the first submission to the insurer may cost the refund', async () => {
    await addBill(device.context);
    await savePlan(device.context, { expectedRefundCents: 40_000 });
    await openBillDetail(device);

    await pressButton(SUBMIT_TO_INSURER);

    expect(
      await screen.findByText(/may cost the expected €400\.00/),
    ).toBeOnTheScreen();
  });

  it('says when no selected bill is open', async () => {
    const billId = await addBill(device.context);
    await submitBill(device.context, billId, 'benefits');
    await submitBill(device.context, billId, 'insurer');
    await openBillList(device);
    await pressButton('Select');
    await pressButton('Select all');

    await pressButton('Mark as submitted');

    expect(await screen.findByText('Already submitted')).toBeOnTheScreen();
  });

  it('offers a retry when the bills cannot be loaded', async () => {
    await addBill(device.context);
    const fault = installDatabaseFault(device);
    await openBillDetail(device);
    fault.statementPattern = /^select/i;
    await pressButton('Mark as submitted');
    await screen.findByText('This cannot be shown');

    fault.statementPattern = null;
    await pressButton('Try again');

    expect(await screen.findByText('Submitted to whom?')).toBeOnTheScreen();
  });
});
