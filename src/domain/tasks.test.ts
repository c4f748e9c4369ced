import { buildBill } from '../../test/builders';
import type { BillWithClaims } from './claim';
import { deriveTasks, type TaskKind } from './tasks';

const TODAY = '2026-11-23';
const SHORT_ITEM = { reimbursedCents: 6_000, noticeDate: '2026-11-12' };

function findTask(kind: TaskKind, bill: BillWithClaims, today = TODAY) {
  return deriveTasks([bill], today).find(task => task.kind === kind);
}

function listActiveBillIds(bills: BillWithClaims[]): string[] {
  return deriveTasks(bills, TODAY)
    .filter(task => task.isActive)
    .map(task => task.bill.id);
}

describe('the payment task', () => {
  it('is listed at once and notifies three days before the due date', () => {
    expect(findTask('pay', buildBill({ dueDate: '2027-01-02' }))).toMatchObject(
      { isActive: true, notificationDates: ['2026-12-30'] },
    );
  });

  it('carries the amount to transfer', () => {
    const bill = buildBill({ dueDate: '2026-12-01', transferCents: 4_000 });

    expect(findTask('pay', bill)?.amountCents).toBe(4_000);
  });

  it.each([
    { dueDate: null },
    { dueDate: '2026-12-01', paidDate: '2026-11-01' },
  ])('does not exist with %j', fields => {
    expect(findTask('pay', buildBill(fields))).toBeUndefined();
  });

  it.each([
    ['2026-11-01', true],
    ['2026-12-07', true],
    ['2026-12-08', false],
  ])('due on %s has isUrgent %s', (dueDate, isUrgent) => {
    expect(findTask('pay', buildBill({ dueDate }))?.isUrgent).toBe(isUrgent);
  });
});

describe('the submission task', () => {
  const bill = buildBill({ billDate: '2026-03-15', filingDeadlineMonths: 24 });

  it('notifies 60 and 14 days before the deadline', () => {
    expect(findTask('submit', bill)).toMatchObject({
      dueDate: '2028-03-15',
      notificationDates: ['2028-01-15', '2028-03-01'],
    });
  });

  it.each([
    ['2028-01-14', false],
    ['2028-01-15', true],
    ['2028-05-14', true],
  ])('on %s has isActive %s', (today, isActive) => {
    expect(findTask('submit', bill, today)?.isActive).toBe(isActive);
  });

  it('is urgent on the day of the deadline', () => {
    expect(findTask('submit', bill, '2028-03-15')?.isUrgent).toBe(true);
  });

  it('is no longer urgent after the deadline', () => {
    expect(findTask('submit', bill, '2028-03-16')?.isUrgent).toBe(false);
  });

  it('ends 60 days after a chosen deadline', () => {
    expect(findTask('submit', bill, '2028-05-15')).toBeUndefined();
  });

  it('outlasts an assumed deadline, since the real one may be longer', () => {
    expect(
      findTask('submit', buildBill({ billDate: '2024-01-15' }))?.isActive,
    ).toBe(true);
  });

  it.each([{ benefits: { submittedDate: '2026-11-02' } }, { benefitRate: 0 }])(
    'does not exist with %j',
    fields => {
      expect(findTask('submit', buildBill(fields))).toBeUndefined();
    },
  );
});

describe('the settlement task', () => {
  it('is due one month after a benefits notice', () => {
    expect(
      findTask('settle', buildBill({ items: [SHORT_ITEM] })),
    ).toMatchObject({ dueDate: '2026-12-12', amountCents: 1_000 });
  });

  it('notifies seven days before that', () => {
    const task = findTask('settle', buildBill({ items: [SHORT_ITEM] }));

    expect(task?.notificationDates).toEqual(['2026-12-05']);
  });

  it('has no due date for the insurer', () => {
    const bill = buildBill({ items: [{ payer: 'insurer' }] });

    expect(findTask('settle', bill)).toMatchObject({
      payer: 'insurer',
      dueDate: null,
    });
  });

  it.each([{ acceptedDate: TODAY }, { objectedDate: TODAY }])(
    'ends with %j',
    benefits => {
      expect(
        findTask('settle', buildBill({ benefits, items: [SHORT_ITEM] })),
      ).toBeUndefined();
    },
  );
});

describe('the follow-up task', () => {
  const submission = { submittedDate: '2026-10-20' };

  it.each([
    ['2026-11-02', false],
    ['2026-11-03', true],
  ])('with 14 reminder days on %s has isActive %s', (today, isActive) => {
    const bill = buildBill({ insurer: submission, reminderDays: 14 });

    expect(findTask('follow_up', bill, today)).toMatchObject({
      isActive,
      notificationDates: ['2026-11-03'],
    });
  });

  it('ends with an answer', () => {
    const bill = buildBill({ benefits: submission, items: [SHORT_ITEM] });

    expect(findTask('follow_up', bill)).toBeUndefined();
  });

  it('restarts with an objection', () => {
    const bill = buildBill({
      benefits: { ...submission, objectedDate: '2026-11-20' },
      items: [SHORT_ITEM],
    });

    expect(findTask('follow_up', bill)).toMatchObject({
      notificationDates: ['2026-12-20'],
      amountCents: 1_000,
    });
  });
});

describe('the order', () => {
  it('is pay, submit, settle, follow up while nothing is urgent', () => {
    const bills = [
      buildBill({ id: 'follow_up', benefits: { submittedDate: '2026-10-02' } }),
      buildBill({ id: 'settle', items: [SHORT_ITEM] }),
      buildBill({ id: 'submit', billDate: '2026-01-10' }),
      buildBill({ id: 'pay', dueDate: '2027-02-01' }),
    ];

    expect(listActiveBillIds(bills)).toEqual([
      'pay',
      'submit',
      'settle',
      'follow_up',
    ]);
  });

  it.each(['2026-12-05', '2027-02-01'])(
    "puts tomorrow's filing deadline before a payment due on %s",
    dueDate => {
      const bills = [
        buildBill({ id: 'pay', dueDate }),
        buildBill({ id: 'submit', billDate: '2025-11-24' }),
      ];

      expect(listActiveBillIds(bills)).toEqual(['submit', 'pay']);
    },
  );

  it('puts the earlier of two tasks of one kind first', () => {
    const bills = [
      buildBill({ id: 'later', dueDate: '2027-02-01' }),
      buildBill({ id: 'earlier', dueDate: '2027-01-01' }),
    ];

    expect(listActiveBillIds(bills)).toEqual(['earlier', 'later']);
  });
});
