import {
  addCalendarDays,
  compareDates,
  type CalendarDate,
} from './calendarDate';
import { getWaitingStartDate, type BillWithClaims } from './claim';
import {
  getFilingDeadline,
  getObjectionDeadline,
  LONGEST_FILING_MONTHS,
} from './deadlines';
import { PAYERS, type Payer } from './payer';
import { getTransferCents } from './payment';

/** In order of priority. */
const TASK_KINDS = ['pay', 'submit', 'settle', 'follow_up'] as const;

const PAYMENT_LEAD_DAYS = 3;
const FILING_FIRST_LEAD_DAYS = 60;
const FILING_LAST_LEAD_DAYS = 14;
const OBJECTION_LEAD_DAYS = 7;
/** How long a missed filing deadline stays in the list. */
const MISSED_FILING_VISIBLE_DAYS = 60;
const URGENT_WITHIN_DAYS = 14;

export type TaskKind = (typeof TASK_KINDS)[number];

interface TaskSchedule {
  kind: TaskKind;
  payer: Payer | null;
  amountCents: number;
  /** The first day on which the task is listed. */
  startDate: CalendarDate;
  /** The date to act by, where one exists. */
  dueDate: CalendarDate | null;
  notificationDates: CalendarDate[];
}

export interface Task extends TaskSchedule {
  id: string;
  bill: BillWithClaims;
  /** `false` for a future task, which only feeds the notifications. */
  isActive: boolean;
  isUrgent: boolean;
}

/** Returns the current and future tasks of `bills`, most urgent first. */
export function deriveTasks(
  bills: readonly BillWithClaims[],
  today: CalendarDate,
): Task[] {
  const lastUrgentDate = addCalendarDays(today, URGENT_WITHIN_DAYS);
  const tasks = bills.flatMap(bill =>
    listSchedules(bill, today).map(schedule => ({
      ...schedule,
      id: [bill.id, schedule.kind, schedule.payer].join(),
      bill,
      isActive: schedule.startDate <= today,
      isUrgent: isUrgent(schedule, today, lastUrgentDate),
    })),
  );
  return tasks.sort(compareUrgency);
}

function listSchedules(
  bill: BillWithClaims,
  today: CalendarDate,
): TaskSchedule[] {
  return [
    schedulePayment(bill),
    scheduleSubmission(bill, today),
    ...PAYERS.map(payer => scheduleSettlement(bill, payer)),
    ...PAYERS.map(payer => scheduleFollowUp(bill, payer)),
  ].filter(schedule => schedule !== null);
}

function schedulePayment(bill: BillWithClaims): TaskSchedule | null {
  if (bill.dueDate === null || bill.paidDate !== null) {
    return null;
  }
  return {
    kind: 'pay',
    payer: null,
    amountCents: getTransferCents(bill),
    startDate: bill.billDate,
    dueDate: bill.dueDate,
    notificationDates: [addCalendarDays(bill.dueDate, -PAYMENT_LEAD_DAYS)],
  };
}

function scheduleSubmission(
  bill: BillWithClaims,
  today: CalendarDate,
): TaskSchedule | null {
  if (bill.claims.benefits.status !== 'not_submitted') {
    return null;
  }
  const dueDate = getFilingDeadline(bill.billDate, bill.filingDeadlineMonths);
  if (dueDate < today && isFilingLongExpired(bill, today)) {
    return null;
  }
  const startDate = addCalendarDays(dueDate, -FILING_FIRST_LEAD_DAYS);
  return {
    kind: 'submit',
    payer: 'benefits',
    amountCents: bill.claims.benefits.expectedCents,
    startDate,
    dueDate,
    notificationDates: [
      startDate,
      addCalendarDays(dueDate, -FILING_LAST_LEAD_DAYS),
    ],
  };
}

/** Without a chosen deadline, the bill may be claimable up to the longest one. */
function isFilingLongExpired(
  bill: BillWithClaims,
  today: CalendarDate,
): boolean {
  const latestDeadline = getFilingDeadline(
    bill.billDate,
    bill.filingDeadlineMonths ?? LONGEST_FILING_MONTHS,
  );
  return addCalendarDays(latestDeadline, MISSED_FILING_VISIBLE_DAYS) < today;
}

function scheduleSettlement(
  bill: BillWithClaims,
  payer: Payer,
): TaskSchedule | null {
  const { discrepancy, answeredDate, shortfallCents } = bill.claims[payer];
  if (discrepancy !== 'open' || answeredDate === null) {
    return null;
  }
  const dueDate =
    payer === 'benefits' ? getObjectionDeadline(answeredDate) : null;
  return {
    kind: 'settle',
    payer,
    amountCents: shortfallCents,
    startDate: answeredDate,
    dueDate,
    notificationDates: dueDate
      ? [addCalendarDays(dueDate, -OBJECTION_LEAD_DAYS)]
      : [],
  };
}

function scheduleFollowUp(
  bill: BillWithClaims,
  payer: Payer,
): TaskSchedule | null {
  const waitingStartDate = getWaitingStartDate(bill, payer);
  if (waitingStartDate === null) {
    return null;
  }
  const startDate = addCalendarDays(waitingStartDate, bill.reminderDays);
  return {
    kind: 'follow_up',
    payer,
    amountCents: bill.claims[payer].outstandingCents,
    startDate,
    dueDate: null,
    notificationDates: [startDate],
  };
}

/** An overdue payment stays urgent. Any other missed date no longer is. */
function isUrgent(
  { kind, dueDate }: TaskSchedule,
  today: CalendarDate,
  lastUrgentDate: CalendarDate,
): boolean {
  return (
    dueDate !== null &&
    dueDate <= lastUrgentDate &&
    (kind === 'pay' || dueDate >= today)
  );
}

/** Urgent tasks come first, by date. The others follow by kind, then by date. */
function compareUrgency(left: Task, right: Task): number {
  if (left.isUrgent !== right.isUrgent) {
    return left.isUrgent ? -1 : 1;
  }
  const kindOrder =
    TASK_KINDS.indexOf(left.kind) - TASK_KINDS.indexOf(right.kind);
  const dateOrder = compareDates(
    left.dueDate ?? left.startDate,
    right.dueDate ?? right.startDate,
  );
  return left.isUrgent ? dateOrder || kindOrder : kindOrder || dateOrder;
}
