import { selectRecord, selectRecords } from '../db/records';
import type { CalendarDate } from '../domain/calendarDate';
import { mapPayers } from '../domain/payer';
import { resolveBillRates } from '../domain/rates';
import {
  billInputSchema,
  type Bill,
  type BillInput,
} from '../domain/records/bill';
import { reopenAfterBillEdit } from '../domain/settlements';
import {
  calendarDateSchema,
  parseInput,
  positiveCentsSchema,
} from '../domain/validation';
import { assertFeatureAvailable } from './access';
import { buildAttachmentRecords, type AttachmentChanges } from './attachments';
import type { ServiceContext } from './context';
import { createMetadata, editRecords, markDeleted } from './editRecords';

interface SaveBillRequest extends AttachmentChanges {
  /** `null` creates a bill. */
  billId: string | null;
  input: BillInput;
}

interface SetPaidDateRequest {
  billIds: string[];
  /** `null` marks the bills unpaid again. */
  paidDate: CalendarDate | null;
}

/** Resolves the bill's id. Revives a bill that was deleted while it was edited. */
export async function saveBill(
  context: ServiceContext,
  request: SaveBillRequest,
): Promise<string> {
  const input = parseInput(billInputSchema, request.input);
  const metadata = createMetadata(context);
  const billId = request.billId ?? metadata.id;

  await editRecords(context, async transaction => {
    const storedBill = request.billId
      ? await selectRecord(transaction, 'bills', billId)
      : undefined;
    const isNewOrDeleted = storedBill?.deletedAt !== null;
    if (isNewOrDeleted) {
      await assertFeatureAvailable(transaction, 'add_bill');
    }
    const profile = await selectRecord(
      transaction,
      'profiles',
      input.profileId,
    );
    const bill: Bill = {
      ...(storedBill ?? { ...metadata, submissions: createEmptySubmissions() }),
      ...input,
      ...resolveBillRates(input, profile, storedBill),
      deletedAt: null,
    };
    const owner = { ownerType: 'bill', ownerId: billId } as const;
    return {
      bills: [storedBill ? reopenAfterBillEdit(storedBill, bill) : bill],
      documents: await buildAttachmentRecords(
        context,
        transaction,
        owner,
        request,
      ),
    };
  });
  return billId;
}

/** Its notice items and documents stay, so a later edit on another device restores all. */
export function deleteBill(
  context: ServiceContext,
  billId: string,
): Promise<void> {
  return editRecords(context, async transaction => ({
    bills: [
      markDeleted(context, await selectRecord(transaction, 'bills', billId)),
    ],
  }));
}

/** A bill that is already paid keeps its date. */
export async function setPaidDate(
  context: ServiceContext,
  request: SetPaidDateRequest,
): Promise<void> {
  const paidDate = parseInput(calendarDateSchema.nullable(), request.paidDate);
  await editRecords(context, async transaction => {
    const bills = await selectRecords(transaction, 'bills', request.billIds);
    return {
      bills: bills
        .filter(
          bill =>
            bill.deletedAt === null &&
            (paidDate === null || bill.paidDate === null),
        )
        .map(bill => ({ ...bill, paidDate })),
    };
  });
}

export async function setTransferAmount(
  context: ServiceContext,
  request: { billId: string; transferCents: number },
): Promise<void> {
  const transferCents = parseInput(positiveCentsSchema, request.transferCents);
  await editRecords(context, async transaction => {
    const bill = await selectRecord(transaction, 'bills', request.billId);
    return {
      bills: [
        {
          ...bill,
          transferCents:
            transferCents === bill.amountCents ? null : transferCents,
        },
      ],
    };
  });
}

function createEmptySubmissions(): Bill['submissions'] {
  return mapPayers(() => ({
    submittedDate: null,
    acceptedDate: null,
    objectedDate: null,
  }));
}
