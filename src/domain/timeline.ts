import { compareDates, type CalendarDate } from './calendarDate';
import { hasUnsettledDiscrepancy, type BillWithItems } from './claim';
import { sumCents } from './money';
import { PAYERS, type Payer } from './payer';
import { groupBy } from '../utils/collections';

export type TimelineEvent = { date: CalendarDate } & (
  | { kind: 'billed' | 'paid' | 'settled' }
  | { kind: 'submitted' | 'objected' | 'accepted'; payer: Payer }
  | {
      kind: 'answered';
      payer: Payer;
      noticeId: string;
      reimbursedCents: number;
    }
);

/** Returns what has happened to `bill`, oldest first. */
export function listTimelineEvents(bill: BillWithItems): TimelineEvent[] {
  const events: TimelineEvent[] = [{ kind: 'billed', date: bill.billDate }];
  if (bill.paidDate) {
    events.push({ kind: 'paid', date: bill.paidDate });
  }
  events.push(...PAYERS.flatMap(payer => listPayerEvents(bill, payer)));
  events.sort((left, right) => compareDates(left.date, right.date));

  const lastEvent = events.at(-1);
  if (lastEvent && isSettled(bill)) {
    events.push({ kind: 'settled', date: lastEvent.date });
  }
  return events;
}

function listPayerEvents(bill: BillWithItems, payer: Payer): TimelineEvent[] {
  const { submittedDate, objectedDate, acceptedDate } = bill.submissions[payer];
  const payerItems = bill.items.filter(item => item.payer === payer);
  const events: TimelineEvent[] = [];

  if (submittedDate) {
    events.push({ kind: 'submitted', payer, date: submittedDate });
  }
  for (const [noticeId, items] of groupBy(payerItems, item => item.noticeId)) {
    const reimbursedCents = sumCents(items, item => item.reimbursedCents);
    events.push({
      kind: 'answered',
      payer,
      date: items[0].noticeDate,
      noticeId,
      reimbursedCents,
    });
  }
  if (objectedDate) {
    events.push({ kind: 'objected', payer, date: objectedDate });
  }
  if (acceptedDate) {
    events.push({ kind: 'accepted', payer, date: acceptedDate });
  }
  return events;
}

function isSettled(bill: BillWithItems): boolean {
  const isPaymentDue = bill.dueDate !== null && bill.paidDate === null;
  const hasPendingClaim = Object.values(bill.claims).some(
    claim =>
      claim.status === 'not_submitted' ||
      claim.status === 'submitted' ||
      hasUnsettledDiscrepancy(claim),
  );
  return !isPaymentDue && !hasPendingClaim;
}
