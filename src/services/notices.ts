import { selectNoticeItems } from '../db/noticeItems';
import { selectCorrections } from '../db/notices';
import { selectRecord, selectRecords } from '../db/records';
import type { Database } from '../db/schema';
import { AppError } from '../domain/errors';
import type { Payer } from '../domain/payer';
import { updateSubmission, type Bill } from '../domain/records/bill';
import {
  getLinkedBillIds,
  noticeInputSchema,
  type Notice,
  type NoticeInput,
  type NoticeItem,
} from '../domain/records/notice';
import { parseInput } from '../domain/validation';
import { buildAttachmentRecords } from './attachments';
import type { ServiceContext } from './context';
import { createMetadata, editRecords, markDeleted } from './editRecords';

interface SaveNoticeRequest {
  /** `null` creates a notice. */
  noticeId: string | null;
  input: NoticeInput;
  documentIds: string[];
}

/** Resolves the notice's id. */
export async function saveNotice(
  context: ServiceContext,
  request: SaveNoticeRequest,
): Promise<string> {
  const { items: itemInputs, ...fields } = parseInput(
    noticeInputSchema,
    request.input,
  );
  const metadata = createMetadata(context);
  const noticeId = request.noticeId ?? metadata.id;

  await editRecords(context, async transaction => {
    const storedNotice = request.noticeId
      ? await selectRecord(transaction, 'notices', noticeId)
      : undefined;
    const notice: Notice = {
      ...(storedNotice ?? metadata),
      ...fields,
      deletedAt: null,
    };
    await assertSingleCorrection(transaction, notice);

    const storedItems = await selectNoticeItems(transaction, [noticeId]);
    const items = itemInputs.map(
      ({ id, ...itemFields }, sortIndex): NoticeItem => {
        const storedItem = storedItems.find(item => item.id === id);
        return {
          ...(storedItem ?? createMetadata(context)),
          ...itemFields,
          noticeId,
          sortIndex,
        };
      },
    );
    const removedItems = storedItems.filter(
      ({ id }) => !items.some(item => item.id === id),
    );

    const knownItems = storedNotice?.payer === notice.payer ? storedItems : [];
    const newItems = items.filter(
      item =>
        !knownItems.some(
          ({ id, billId }) => id === item.id && billId === item.billId,
        ),
    );
    const owner = { ownerType: 'notice', ownerId: noticeId } as const;
    return {
      notices: [notice],
      noticeItems: [
        ...items,
        ...removedItems.map(item => markDeleted(context, item)),
      ],
      bills: await reopenDiscrepancies(transaction, newItems, notice.payer),
      documents: await buildAttachmentRecords(
        context,
        transaction,
        owner,
        request.documentIds,
      ),
    };
  });
  return noticeId;
}

/** Deleting a correction makes the notice that it replaced count again. */
export function deleteNotice(
  context: ServiceContext,
  noticeId: string,
): Promise<void> {
  return editRecords(context, async transaction => {
    const notice = await selectRecord(transaction, 'notices', noticeId);
    // In a chain of corrections, the successor takes over the replacement.
    const corrections = await selectCorrections(transaction, [noticeId]);
    const relinkedCorrections = corrections.map(correction => ({
      ...correction,
      replacesNoticeId: notice.replacesNoticeId,
    }));
    return { notices: [markDeleted(context, notice), ...relinkedCorrections] };
  });
}

/** Two corrections of one notice would both count. */
async function assertSingleCorrection(
  transaction: Database,
  { id, replacesNoticeId }: Notice,
): Promise<void> {
  if (replacesNoticeId === null) {
    return;
  }
  const corrections = await selectCorrections(transaction, [replacesNoticeId]);
  if (corrections.some(correction => correction.id !== id)) {
    throw new AppError(
      'notice_already_replaced',
      `Notice ${replacesNoticeId} already has a correction`,
    );
  }
}

/** A new item answers an objection and supersedes an acceptance. */
async function reopenDiscrepancies(
  transaction: Database,
  newItems: readonly NoticeItem[],
  payer: Payer,
): Promise<Bill[]> {
  const bills = await selectRecords(
    transaction,
    'bills',
    getLinkedBillIds(newItems),
  );
  return bills.map(bill =>
    updateSubmission(bill, payer, { acceptedDate: null, objectedDate: null }),
  );
}
