import { selectNoticeItems } from '../db/noticeItems';
import { selectCorrections } from '../db/notices';
import { selectRecord, selectRecords } from '../db/records';
import type { Database } from '../db/schema';
import { AppError } from '../domain/errors';
import type { Bill } from '../domain/records/bill';
import {
  getLinkedBillIds,
  noticeInputSchema,
  type Notice,
  type NoticeInput,
  type NoticeItem,
} from '../domain/records/notice';
import {
  reopenAfterNoticeEdit,
  type NoticeVersion,
} from '../domain/settlements';
import { parseInput } from '../domain/validation';
import { buildAttachmentRecords, type AttachmentChanges } from './attachments';
import type { ServiceContext } from './context';
import { createMetadata, editRecords, markDeleted } from './editRecords';

interface SaveNoticeRequest extends AttachmentChanges {
  /** `null` creates a notice. */
  noticeId: string | null;
  input: NoticeInput;
}

/** Resolves the notice's id. An edit cannot change which notice it replaces. */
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
      replacesNoticeId: (storedNotice ?? fields).replacesNoticeId,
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

    const previousVersion = await selectVersion(
      transaction,
      request.noticeId ?? notice.replacesNoticeId,
    );
    const owner = { ownerType: 'notice', ownerId: noticeId } as const;
    return {
      notices: [notice],
      noticeItems: [
        ...items,
        ...removedItems.map(item => markDeleted(context, item)),
      ],
      bills: await reopenDiscrepancies(transaction, noticeId, previousVersion, {
        payer: notice.payer,
        items,
      }),
      documents: await buildAttachmentRecords(
        context,
        transaction,
        owner,
        request,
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
    const previousVersion = await selectVersion(transaction, noticeId);
    return {
      notices: [markDeleted(context, notice), ...relinkedCorrections],
      bills: await reopenDiscrepancies(
        transaction,
        noticeId,
        previousVersion,
        null,
      ),
    };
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

async function selectVersion(
  transaction: Database,
  noticeId: string | null,
): Promise<NoticeVersion> {
  if (noticeId === null) {
    return null;
  }
  const { payer } = await selectRecord(transaction, 'notices', noticeId);
  return { payer, items: await selectNoticeItems(transaction, [noticeId]) };
}

/** Returns the bills of both versions. A replaced notice no longer affects any. */
async function reopenDiscrepancies(
  transaction: Database,
  noticeId: string,
  previousVersion: NoticeVersion,
  version: NoticeVersion,
): Promise<Bill[]> {
  const corrections = await selectCorrections(transaction, [noticeId]);
  if (corrections.length > 0) {
    return [];
  }
  const items = [...(previousVersion?.items ?? []), ...(version?.items ?? [])];
  const bills = await selectRecords(
    transaction,
    'bills',
    getLinkedBillIds(items),
  );
  return bills.map(bill =>
    reopenAfterNoticeEdit(bill, previousVersion, version),
  );
}
