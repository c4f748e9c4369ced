import { selectAllRecords } from '../../db/allRecords';
import { upsertOutboxRows } from '../../db/outbox';
import type { Database } from '../../db/schema';
import { ENTITIES } from '../../domain/records/entities';
import type { Change } from '../../domain/sync/change';
import { groupBy } from '../../utils/collections';
import type { ServiceContext } from '../context';
import { createId } from '../random';

/**
 * Fills the outbox for a first upload. Each bill is directly followed by its
 * notice items, so that a downloading device calculates its claims once, and not
 * again for every later page that holds one of its items.
 */
export async function enqueueAllRecords(
  { platform }: ServiceContext,
  transaction: Database,
): Promise<void> {
  const changes: Change[] = [];
  for (const entity of ENTITIES) {
    for (const record of await selectAllRecords(transaction, entity)) {
      changes.push({ entity, record });
    }
  }
  // The group of `null` comes first. It holds the notices, without which no item counts.
  const orderedChanges = [...groupBy(changes, getBillId).values()].flat();
  await upsertOutboxRows(
    transaction,
    orderedChanges.map(({ entity, record }) => ({
      changeId: createId(platform.cryptography),
      entity,
      entityId: record.id,
    })),
  );
}

/** The bill that `record` is or belongs to. */
function getBillId({ entity, record }: Change): string | null {
  if ('billId' in record) {
    return record.billId;
  }
  if ('ownerType' in record && record.ownerType === 'bill') {
    return record.ownerId;
  }
  return entity === 'bills' ? record.id : null;
}
