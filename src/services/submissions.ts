import { selectBillsByIds } from '../db/bills';
import { selectRecord, selectRecords } from '../db/records';
import { getLatestDate, type CalendarDate } from '../domain/calendarDate';
import { isHeldBack, type BillWithClaims } from '../domain/claim';
import { AppError } from '../domain/errors';
import { mapPayers, type Payer } from '../domain/payer';
import {
  updateSubmission,
  type Bill,
  type Submission,
} from '../domain/records/bill';
import { calendarDateSchema, parseInput } from '../domain/validation';
import { getIds } from '../utils/collections';
import type { ServiceContext } from './context';
import { editRecords } from './editRecords';
import { listRefundsAtRisk, type RefundAtRisk } from './refundPlans';

export interface SubmissionPreview {
  /** How many of the bills each payer has yet to receive, held-back ones included. */
  billCounts: Record<Payer, number>;
  heldBillCount: number;
  /** What a submission to the insurer may cost. */
  refundsAtRisk: Record<'withHeldBills' | 'withoutHeldBills', RefundAtRisk[]>;
  latestBillDate: CalendarDate | undefined;
}

interface MarkSubmittedRequest {
  billIds: string[];
  payers: Payer[];
  date: CalendarDate;
  /** Whether held-back bills go to the insurer too, which ends their hold. */
  includesHeldBills: boolean;
}

interface ClaimReference {
  billId: string;
  payer: Payer;
}

interface SetClaimDateRequest extends ClaimReference {
  /** `null` undoes the step. */
  date: CalendarDate | null;
}

export async function getSubmissionPreview(
  { database }: ServiceContext,
  billIds: string[],
): Promise<SubmissionPreview> {
  const bills = await selectBillsByIds(database, billIds);
  const submittableBills = mapPayers(payer =>
    listSubmittableBills(bills, payer, true),
  );
  const billDates = Object.values(submittableBills)
    .flat()
    .map(bill => bill.billDate);
  return {
    billCounts: mapPayers(payer => submittableBills[payer].length),
    heldBillCount: bills.filter(bill => isHeldBack(bill, bill.claims.insurer))
      .length,
    refundsAtRisk: {
      withHeldBills: await listRefundsAtRisk(
        database,
        submittableBills.insurer,
      ),
      withoutHeldBills: await listRefundsAtRisk(
        database,
        listSubmittableBills(bills, 'insurer', false),
      ),
    },
    latestBillDate: getLatestDate(billDates),
  };
}

/** Skips each bill that a payer has already received or does not cover. */
export async function markSubmitted(
  context: ServiceContext,
  request: MarkSubmittedRequest,
): Promise<void> {
  const { billIds, payers, includesHeldBills } = request;
  const date = parseInput(calendarDateSchema, request.date);

  await editRecords(context, async transaction => {
    const bills = await selectBillsByIds(transaction, billIds);
    const submittableIds = mapPayers(
      payer =>
        new Set(getIds(listSubmittableBills(bills, payer, includesHeldBills))),
    );
    const records = await selectRecords(transaction, 'bills', billIds);
    return {
      bills: records.map(record =>
        payers
          .filter(payer => submittableIds[payer].has(record.id))
          .reduce((bill, payer) => submitBill(bill, payer, date), record),
      ),
    };
  });
}

export function undoSubmission(
  context: ServiceContext,
  claim: ClaimReference,
): Promise<void> {
  return editSubmission(context, claim, { submittedDate: null });
}

export async function setAcceptedDate(
  context: ServiceContext,
  { date, ...claim }: SetClaimDateRequest,
): Promise<void> {
  const acceptedDate = parseInput(calendarDateSchema.nullable(), date);
  await editSubmission(context, claim, { acceptedDate });
}

export async function setObjectedDate(
  context: ServiceContext,
  { date, ...claim }: SetClaimDateRequest,
): Promise<void> {
  const objectedDate = parseInput(calendarDateSchema.nullable(), date);
  await editSubmission(context, claim, { objectedDate, acceptedDate: null });
}

function editSubmission(
  context: ServiceContext,
  { billId, payer }: ClaimReference,
  changes: Partial<Submission>,
): Promise<void> {
  return editRecords(context, async transaction => {
    const bill = await selectRecord(transaction, 'bills', billId);
    return { bills: [updateSubmission(bill, payer, changes)] };
  });
}

function listSubmittableBills(
  bills: readonly BillWithClaims[],
  payer: Payer,
  includesHeldBills: boolean,
): BillWithClaims[] {
  return bills.filter(
    bill =>
      bill.claims[payer].status === 'not_submitted' &&
      (includesHeldBills || !isHeldBack(bill, bill.claims[payer])),
  );
}

function submitBill(bill: Bill, payer: Payer, date: CalendarDate): Bill {
  if (date < bill.billDate) {
    throw new AppError(
      'submission_before_bill_date',
      `date ${date} is before billDate ${bill.billDate}`,
    );
  }
  return {
    ...updateSubmission(bill, payer, { submittedDate: date }),
    holdForRefund: payer === 'insurer' ? false : bill.holdForRefund,
  };
}
