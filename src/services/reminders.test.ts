import { addBill, addNotice, editBill, submitBill } from '../../test/household';
import { openTestDevice, type OpenTestDevice } from '../../test/testDevice';
import { createI18n } from '../i18n/createI18n';
import { deleteBill } from './bills';
import { listActiveTasks } from './home';
import { reconcileReminders } from './reminders';

let device: OpenTestDevice;
/** Submitted on 2 November, with 30 reminder days. */
let billId: string;

async function reconcileNotifications(language: 'de' | 'en' = 'de') {
  await reconcileReminders(
    device.context,
    createI18n(language).getFixedT(null, 'reminders'),
  );
  return device.controls.getState().scheduledNotifications;
}

beforeEach(async () => {
  device = await openTestDevice();
  device.controls.updateState({ notificationPermission: 'granted' });
  billId = await addBill(device.context);
  await submitBill(device.context, billId);
});

it('schedules a notification that opens the bill at 09:00 on the due day', async () => {
  expect(await reconcileNotifications()).toMatchObject([
    { billId, timestamp: Date.parse('2026-12-02T09:00+01:00') },
  ]);
});

it('schedules one notification without a billId for several bills', async () => {
  await submitBill(device.context, await addBill(device.context));

  expect(await reconcileNotifications()).toMatchObject([{ billId: null }]);
});

it.each(['de', 'en'] as const)(
  'names no person, provider or amount in "%s"',
  async language => {
    const [notification] = await reconcileNotifications(language);

    expect(JSON.stringify(notification)).not.toMatch(
      /Anna|Praxis|€|\d[.,]\d\d/,
    );
  },
);

it('cancels the notification once the payer has answered', async () => {
  await reconcileNotifications();

  await addNotice(device.context, { items: [{ billId }] });

  expect(await reconcileNotifications()).toEqual([]);
});

it('cancels the notification of a deleted bill', async () => {
  await reconcileNotifications();

  await deleteBill(device.context, billId);

  expect(await reconcileNotifications()).toEqual([]);
});

it('reschedules the notification when reminderDays changes', async () => {
  await reconcileNotifications();

  await editBill(device.context, billId, { reminderDays: 40 });

  expect(await reconcileNotifications()).toMatchObject([
    { timestamp: Date.parse('2026-12-12T09:00+01:00') },
  ]);
});

it('replaces the notification when the language changes', async () => {
  await reconcileNotifications('en');

  expect(await reconcileNotifications('de')).toMatchObject([
    { title: 'Eine Erstattung steht noch aus' },
  ]);
});

it('does not schedule an unchanged notification again', async () => {
  await reconcileNotifications();
  const scheduleNotification = jest.spyOn(
    device.platform.notifications,
    'scheduleNotification',
  );

  await reconcileNotifications();

  expect(scheduleNotification).not.toHaveBeenCalled();
});

describe('with the permission denied', () => {
  beforeEach(() => {
    device.controls.updateState({ notificationPermission: 'denied' });
  });

  it('schedules nothing', async () => {
    expect(await reconcileNotifications()).toEqual([]);
  });

  it('still lists the task on Home', async () => {
    expect(await listActiveTasks(device.context, '2026-12-02')).toMatchObject([
      { kind: 'follow_up' },
    ]);
  });
});
