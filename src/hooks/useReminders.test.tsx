import { act, screen, waitFor } from '@testing-library/react-native';
import { openBillDetail, openBillList } from '../../test/billScreens';
import { enableLock } from '../../test/documentScreens';
import { addBill, submitBill } from '../../test/household';
import {
  confirmSheet,
  pressButton,
  renderApp,
  suspendApp,
} from '../../test/renderApp';
import { openTestDevice, type OpenTestDevice } from '../../test/testDevice';
import { deleteBill } from '../services/bills';

function pressNotification(
  { events }: OpenTestDevice,
  billId: string | null,
): Promise<void> {
  return act(() => Promise.resolve({ billId }).then(events.pressNotification));
}

let device: OpenTestDevice;
let billId: string;

beforeEach(async () => {
  device = await openTestDevice();
  billId = await addBill(device.context, { reminderDays: 30 });
});

describe('the notification permission', () => {
  it('is not requested at launch', async () => {
    await openBillDetail(device);

    expect(device.controls.getState().notificationPermission).toBe(
      'undetermined',
    );
  });

  it('is requested at the first submission', async () => {
    await openBillDetail(device);

    await pressButton('Mark as submitted');
    await confirmSheet('Save submission');

    expect(device.controls.getState().notificationPermission).toBe('granted');
  });

  it('is not needed for the reminder on Home', async () => {
    device.controls.updateState({ notificationPermission: 'denied' });
    await submitBill(device.context, billId, 'benefits', '2026-10-02');

    renderApp(device);

    expect(
      await screen.findByRole('button', { name: 'Follow up' }),
    ).toBeOnTheScreen();
  });
});

describe('a reminder', () => {
  it('is scheduled for 09:00 on the submission date plus the reminder days', async () => {
    await openBillDetail(device);

    await pressButton('Mark as submitted');
    await confirmSheet('Save submission');

    await waitFor(() =>
      expect(device.controls.getState().scheduledNotifications).toMatchObject([
        { billId, timestamp: new Date('2026-12-23T09:00').getTime() },
      ]),
    );
  });

  it('is cancelled when its bill is deleted', async () => {
    const listNotifications = () =>
      device.controls.getState().scheduledNotifications;
    device.controls.updateState({ notificationPermission: 'granted' });
    await submitBill(device.context, billId);
    await openBillDetail(device);
    await waitFor(() => expect(listNotifications()).toHaveLength(1));

    await pressButton('Delete');
    await confirmSheet('Yes, delete');

    await waitFor(() => expect(listNotifications()).toEqual([]));
  });

  it('opens its bill after the lock', async () => {
    await enableLock(device);
    await openBillList(device);
    device.controls.updateState({ authenticationResult: 'cancelled' });
    await suspendApp(device, 61);

    await pressNotification(device, billId);
    device.controls.updateState({ authenticationResult: 'success' });
    await pressButton('Unlock');

    expect(await screen.findByText('Timeline')).toBeOnTheScreen();
  });

  it('opens its bill after a cold start with the lock on', async () => {
    await enableLock(device);
    device.controls.updateState({ authenticationResult: 'cancelled' });
    renderApp(device);

    await pressNotification(device, billId);
    await screen.findByText('Belegklar is locked');
    device.controls.updateState({ authenticationResult: 'success' });
    await pressButton('Unlock');

    expect(await screen.findByText('Timeline')).toBeOnTheScreen();
  });

  it('opens Home when it covers several bills', async () => {
    await openBillDetail(device);

    await pressNotification(device, null);

    expect(await screen.findByText('Outstanding for 2026')).toBeOnTheScreen();
  });

  it('waits until an open sheet has closed', async () => {
    await openBillDetail(device);
    await pressButton('Delete');

    await pressNotification(device, null);
    await confirmSheet('Cancel');

    expect(await screen.findByText('Outstanding for 2026')).toBeOnTheScreen();
  });

  it('says so when its bill has been deleted', async () => {
    await deleteBill(device.context, billId);
    await openBillList(device);

    await pressNotification(device, billId);

    expect(
      await screen.findByText('This entry has been deleted.'),
    ).toBeOnTheScreen();
  });
});
