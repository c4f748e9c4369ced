import { replaceClaims } from '../db/claims';
import { selectEffectiveItems, selectNoticeItems } from '../db/noticeItems';
import { selectIdsWithCorrections } from '../db/notices';
import { selectRecords, upsertRecords } from '../db/records';
import type { Database } from '../db/schema';
import { calculateClaim } from '../domain/claim';
import { PAYERS } from '../domain/payer';
import { ENTITIES, type RecordSet } from '../domain/records/entities';
import { getLinkedBillIds } from '../domain/records/notice';
import { getIds, groupBy } from '../utils/collections';

/**
 * Stores `records` exactly as given and recalculates the claims that depend on
 * them. Edits, sync and backup import all write through this function.
 */
export async function storeRecords(
  transaction: Database,
  records: RecordSet,
): Promise<void> {
  const billIds = await listAffectedBillIds(transaction, records);
  for (const entity of ENTITIES) {
    await upsertRecords(transaction, entity, records[entity] ?? []);
  }
  if (billIds.length > 0) {
    await recalculateClaims(transaction, billIds);
  }
}

/** The only writer of the `claims` table. A deleted bill has no claims. */
export async function recalculateClaims(
  transaction: Database,
  billIds: readonly string[],
): Promise<void> {
  const bills = await selectRecords(transaction, 'bills', billIds);
  const itemsByBillId = groupBy(
    await selectEffectiveItems(transaction, billIds),
    item => item.billId,
  );

  const claims = bills
    .filter(bill => bill.deletedAt === null)
    .flatMap(bill => {
      const items = itemsByBillId.get(bill.id) ?? [];
      return PAYERS.map(payer =>
        calculateClaim(
          bill,
          payer,
          items.filter(item => item.payer === payer),
        ),
      );
    });
  await replaceClaims(transaction, billIds, claims);
}

/** Must run before the write, to include the bills that `records` stop referring to. */
async function listAffectedBillIds(
  transaction: Database,
  { bills = [], notices = [], noticeItems = [] }: RecordSet,
): Promise<string[]> {
  if (notices.length === 0 && noticeItems.length === 0) {
    return getIds(bills);
  }
  const storedNotices = await selectRecords(
    transaction,
    'notices',
    getIds(notices),
  );
  const replacedNoticeIds = [...notices, ...storedNotices].flatMap(
    notice => notice.replacesNoticeId ?? [],
  );
  // A notice's date also decides the position of its corrections.
  const noticeIds = await selectIdsWithCorrections(transaction, [
    ...getIds(notices),
    ...replacedNoticeIds,
  ]);
  const items = [
    ...noticeItems,
    ...(await selectRecords(transaction, 'noticeItems', getIds(noticeItems))),
    ...(await selectNoticeItems(transaction, noticeIds)),
  ];
  return [...new Set([...getIds(bills), ...getLinkedBillIds(items)])];
}
