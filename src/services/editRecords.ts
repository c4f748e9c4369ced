import { selectDeviceState, updateDeviceState } from '../db/deviceState';
import { upsertOutboxRows } from '../db/outbox';
import { selectRecords } from '../db/records';
import type { Database } from '../db/schema';
import {
  ENTITIES,
  type Entity,
  type EntityRecords,
  type RecordSet,
} from '../domain/records/entities';
import type { RecordMetadata } from '../domain/records/metadata';
import { getIds, indexById } from '../utils/collections';
import { assertNotViewer } from './access';
import { runTransaction, type ServiceContext } from './context';
import { createId } from './random';
import { storeRecords } from './storeRecords';

/**
 * Runs one user edit as one transaction. `buildRecords` reads what it needs and
 * returns the records to save. Those that changed get a new version, and an
 * outbox entry while sync is on.
 */
export function editRecords(
  context: ServiceContext,
  buildRecords: (transaction: Database) => Promise<RecordSet>,
): Promise<void> {
  const { clock, cryptography } = context.platform;

  return runTransaction(context, async transaction => {
    await assertNotViewer(transaction);

    const records = await buildRecords(transaction);
    const changedRecords: RecordSet = {};
    for (const entity of ENTITIES) {
      Object.assign(changedRecords, {
        [entity]: await versionChangedRecords(
          context,
          transaction,
          entity,
          records[entity] ?? [],
        ),
      });
    }
    if (ENTITIES.every(entity => changedRecords[entity]?.length === 0)) {
      return;
    }
    await storeRecords(transaction, changedRecords);

    const deviceState = await selectDeviceState(transaction);
    if (deviceState.syncRole === 'owner') {
      const outboxRows = ENTITIES.flatMap(entity =>
        getIds(changedRecords[entity] ?? []).map(entityId => ({
          changeId: createId(cryptography),
          entity,
          entityId,
        })),
      );
      await upsertOutboxRows(transaction, outboxRows);
    }
    if (deviceState.firstChangeSinceBackupAt === null) {
      await updateDeviceState(transaction, {
        firstChangeSinceBackupAt: clock.getTime(),
      });
    }
  });
}

export function createMetadata({
  platform,
  deviceId,
}: ServiceContext): RecordMetadata {
  const time = platform.clock.getTime();
  return {
    id: createId(platform.cryptography),
    createdAt: time,
    updatedAt: time,
    updatedBy: deviceId,
    deletedAt: null,
  };
}

export function markDeleted<Model extends RecordMetadata>(
  { platform }: ServiceContext,
  record: Model,
): Model {
  return { ...record, deletedAt: platform.clock.getTime() };
}

/** Skips unchanged records, which would otherwise overwrite another device's edit. */
async function versionChangedRecords<Name extends Entity>(
  { platform, deviceId }: ServiceContext,
  transaction: Database,
  entity: Name,
  records: readonly EntityRecords[Name][],
): Promise<EntityRecords[Name][]> {
  if (records.length === 0) {
    return [];
  }
  const storedRecords = indexById(
    await selectRecords(transaction, entity, getIds(records)),
  );
  const time = platform.clock.getTime();

  return records
    .filter(
      record =>
        JSON.stringify(record) !== JSON.stringify(storedRecords.get(record.id)),
    )
    .map(record => {
      const storedUpdatedAt = storedRecords.get(record.id)?.updatedAt ?? 0;
      return {
        ...record,
        updatedAt: Math.max(time, storedUpdatedAt + 1),
        updatedBy: deviceId,
      };
    });
}
