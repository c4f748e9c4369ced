import { z } from 'zod/v3';
import { selectAllRecords } from '../../db/allRecords';
import { selectProfiles } from '../../db/profiles';
import type { Database } from '../../db/schema';
import { AppError } from '../../domain/errors';
import { documentSchema } from '../../domain/records/document';
import {
  RECORD_SCHEMAS,
  type Entity,
  type EntityRecords,
  type RecordSet,
} from '../../domain/records/entities';
import { decodeUtf8, encodeUtf8 } from '../../utils/bytes';
import { getIds } from '../../utils/collections';
import type { ZipEntry } from './zip';

export const MANIFEST_ENTRY_NAME = 'manifest.json';

const FILE_EXTENSIONS = { image: 'jpg', pdf: 'pdf' };

/** An import gives each document a new `storedName` and `keyHex`. */
const manifestDocumentSchema = documentSchema
  .omit({ storedName: true, keyHex: true })
  // `id` is part of an entry name, so it must not be able to form a path.
  .extend({ id: z.string().regex(/^[\w-]{1,80}$/) });

const manifestSchema = z.object({
  createdAt: z.number().int().min(0).max(Date.UTC(9999, 0)),
  records: z.object({
    profiles: z.array(RECORD_SCHEMAS.profiles),
    bills: z.array(RECORD_SCHEMAS.bills),
    notices: z.array(RECORD_SCHEMAS.notices),
    noticeItems: z.array(RECORD_SCHEMAS.noticeItems),
    documents: z.array(manifestDocumentSchema),
    yearPlans: z.array(RECORD_SCHEMAS.yearPlans),
  } satisfies Record<Entity, z.ZodType>),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestDocument = z.infer<typeof manifestDocumentSchema>;

/**
 * Omits deleted records, and the records that belong to a deleted one. A deleted
 * profile stays while it has bills.
 */
export async function selectBackupRecords(
  transaction: Database,
): Promise<Required<RecordSet>> {
  const profiles = await selectProfiles(transaction);
  const bills = await selectActiveRecords(transaction, 'bills');
  const notices = await selectActiveRecords(transaction, 'notices');
  const noticeItems = await selectActiveRecords(transaction, 'noticeItems');
  const documents = await selectActiveRecords(transaction, 'documents');
  const yearPlans = await selectActiveRecords(transaction, 'yearPlans');

  const parentIds = new Set(getIds([...profiles, ...bills, ...notices]));
  return {
    profiles,
    bills,
    notices,
    noticeItems: noticeItems.filter(item => parentIds.has(item.noticeId)),
    documents: documents.filter(document => parentIds.has(document.ownerId)),
    yearPlans: yearPlans.filter(
      plan => plan.profileId === null || parentIds.has(plan.profileId),
    ),
  };
}

export function encodeManifest(
  createdAt: number,
  records: Required<RecordSet>,
): Uint8Array {
  const documents = records.documents.map(
    ({ storedName, keyHex, ...document }) => document,
  );
  const manifest: Manifest = { createdAt, records: { ...records, documents } };
  return encodeUtf8(JSON.stringify(manifest));
}

export function parseManifest(bytes: Uint8Array): Manifest {
  try {
    return manifestSchema.parse(JSON.parse(decodeUtf8(bytes)));
  } catch {
    // The parser's own message can quote personal data.
    throw new AppError(
      'backup_damaged',
      `${MANIFEST_ENTRY_NAME} does not match manifestSchema`,
    );
  }
}

export function toDocumentEntry({
  id,
  kind,
  sizeBytes,
  checksum,
}: ManifestDocument): ZipEntry {
  return {
    name: `documents/${id}.${FILE_EXTENSIONS[kind]}`,
    sizeBytes,
    checksum,
  };
}

async function selectActiveRecords<Name extends Entity>(
  database: Database,
  entity: Name,
): Promise<EntityRecords[Name][]> {
  const records = await selectAllRecords(database, entity);
  return records.filter(record => record.deletedAt === null);
}
