import { buildBill } from '../../test/builders';
import { addCalendarDays, toCalendarDate } from './calendarDate';
import type { BillWithClaims } from './claim';
import { planReminders } from './reminders';
import { deriveTasks } from './tasks';

/** A bill whose only task is a payment that notifies on `reminderDate`. */
function buildUnpaidBill(reminderDate: string, id = 'bill-1') {
  return buildBill({
    id,
    benefitRate: 0,
    dueDate: addCalendarDays(reminderDate, 3),
  });
}

function planBillReminders(
  bills: BillWithClaims[],
  localTime = '2026-10-02T12:00',
) {
  const time = new Date(localTime).getTime();
  return planReminders(deriveTasks(bills, toCalendarDate(time)), time);
}

it.each([
  ['2026-10-24', '2026-10-24T09:00+02:00'],
  ['2026-10-25', '2026-10-25T09:00+01:00'],
  ['2027-03-28', '2027-03-28T09:00+02:00'],
])('schedules the reminder of %s for %s', (date, expectedTime) => {
  expect(planBillReminders([buildUnpaidBill(date)])).toMatchObject([
    { timestamp: Date.parse(expectedTime) },
  ]);
});

it.each([
  ['08:59', 1],
  ['09:00', 0],
])("at %s plans %i of today's reminders", (timeOfDay, expectedCount) => {
  const reminders = planBillReminders(
    [buildUnpaidBill('2026-11-23')],
    `2026-11-23T${timeOfDay}`,
  );

  expect(reminders).toHaveLength(expectedCount);
});

it('plans one reminder for all bills of a day', () => {
  const bills = [
    buildUnpaidBill('2026-11-23', 'first'),
    buildUnpaidBill('2026-11-23', 'second'),
  ];

  expect(planBillReminders(bills)).toMatchObject([
    { kind: 'pay', billIds: ['first', 'second'] },
  ]);
});

it('names a bill once when different tasks of it share a day', () => {
  const bill = buildBill({
    dueDate: '2026-11-04',
    benefits: { submittedDate: '2026-10-02' },
  });

  expect(planBillReminders([bill])).toMatchObject([
    { kind: 'mixed', billIds: [bill.id] },
  ]);
});

it('keeps the 25 earliest days', () => {
  const dates = Array.from({ length: 30 }, (_, index) =>
    addCalendarDays('2026-11-01', index),
  );
  const bills = dates.map(date => buildUnpaidBill(date));

  const reminders = planBillReminders(bills.reverse());

  expect(reminders.map(({ timestamp }) => toCalendarDate(timestamp))).toEqual(
    dates.slice(0, 25),
  );
});
