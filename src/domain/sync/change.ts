import { z } from 'zod/v3';
import { AppError } from '../errors';
import {
  ENTITIES,
  RECORD_SCHEMAS,
  type Entity,
  type EntityRecords,
} from '../records/entities';
import type { RecordMetadata } from '../records/metadata';

/** Increase it whenever an older app would reject a record or drop a field. */
const CHANGE_VERSION = 1;

/** One version of one record. A deletion is a version with `deletedAt`. */
export interface Change {
  entity: Entity;
  record: EntityRecords[Entity];
}

type RecordVersion = Pick<RecordMetadata, 'updatedAt' | 'updatedBy'>;

const versionSchema = z.object({ version: z.number().int() });
const contentSchema = z.object({
  entity: z.enum(ENTITIES),
  payload: z.unknown(),
});

export function serializeChange({ entity, record }: Change): string {
  return JSON.stringify({
    version: CHANGE_VERSION,
    entity,
    entityId: record.id,
    op: record.deletedAt === null ? 'upsert' : 'delete',
    updatedAt: record.updatedAt,
    deviceId: record.updatedBy,
    payload: record,
  });
}

/** Throws `sync_update_required` for an unknown version, and a parse error for invalid `json`. */
export function parseChange(json: string): Change {
  const content: unknown = JSON.parse(json);
  const { version } = versionSchema.parse(content);
  if (version !== CHANGE_VERSION) {
    throw new AppError(
      'sync_update_required',
      `The change has version ${version}, expected ${CHANGE_VERSION}`,
    );
  }
  const { entity, payload } = contentSchema.parse(content);
  return { entity, record: RECORD_SCHEMAS[entity].parse(payload) };
}

/** A total order on the versions of a record, so every arrival order converges. */
function isNewerVersion(
  candidate: RecordVersion,
  current: RecordVersion,
): boolean {
  return candidate.updatedAt === current.updatedAt
    ? candidate.updatedBy > current.updatedBy
    : candidate.updatedAt > current.updatedAt;
}

/** Returns the newest of `pulledRecords` per id, where it supersedes the stored one. */
export function filterNewerRecords<Model extends RecordMetadata>(
  pulledRecords: readonly Model[],
  storedRecords: ReadonlyMap<string, Model>,
): Model[] {
  const newerRecords = new Map<string, Model>();
  for (const record of pulledRecords) {
    const current = newerRecords.get(record.id) ?? storedRecords.get(record.id);
    if (!current || isNewerVersion(record, current)) {
      newerRecords.set(record.id, record);
    }
  }
  return [...newerRecords.values()];
}
