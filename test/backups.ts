import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { selectAllRecords } from '../src/db/allRecords';
import { ENTITIES } from '../src/domain/records/entities';
import {
  exportBackup,
  type ExportedBackup,
} from '../src/services/backup/exportBackup';
import { restoreBackup } from '../src/services/backup/restoreBackup';
import { stageBackup } from '../src/services/backup/stageBackup';
import type { ServiceContext } from '../src/services/context';
import { readDocumentFile } from '../src/services/documents/readDocument';
import { storeDraftDocument } from '../src/services/documents/storeDocument';
import type { ProgressOptions } from '../src/types/progress';
import { getFixturePath } from './fixtures/readFixture';
import { addBill } from './household';

export const PASSPHRASE = 'grüne Wiese 2026';

/** Made with `PASSPHRASE` on 23 November 2026: 2 profiles, 2 bills, 1 notice and 2 documents. */
export const BACKUP_FIXTURE_PATH = getFixturePath(
  'backups/version-1.belegklar',
);

export const IGNORED_PROGRESS: ProgressOptions = {
  signal: new AbortController().signal,
  onProgress: () => undefined,
};

/** Pseudorandom bytes that depend only on `byteCount`. */
export function createBytes(byteCount: number): Uint8Array {
  return createHash('shake128', { outputLength: byteCount })
    .update(String(byteCount))
    .digest();
}

export function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** A negative `byteIndex` counts from the end of the file. */
export function flipBit(path: string, byteIndex: number): void {
  const bytes = readFileSync(path);
  writeFileSync(path, bytes.with(byteIndex, (bytes.at(byteIndex) ?? 0) ^ 1));
}

/** Stores a bill with one PDF that contains `bytes`. Resolves the document's id. */
export async function addBillDocument(
  context: ServiceContext,
  bytes = createBytes(100),
): Promise<string> {
  const { id } = await storeDraftDocument(context, {
    kind: 'pdf',
    fileName: 'Rechnung.pdf',
    pageCount: 1,
    bytes,
  });
  await addBill(context, { documentIds: [id] });
  return id;
}

export function createBackup(
  context: ServiceContext,
  passphrase = PASSPHRASE,
): Promise<ExportedBackup> {
  return exportBackup(context, passphrase, IGNORED_PROGRESS);
}

export async function importBackup(
  context: ServiceContext,
  path: string,
  passphrase = PASSPHRASE,
): Promise<void> {
  await restoreBackup(
    context,
    await stageBackup(context.platform, { path, passphrase }, IGNORED_PROGRESS),
  );
}

/** All records and claims. A document has the hash of its content instead of its file's name and key. */
export async function readHousehold(
  context: ServiceContext,
): Promise<Record<string, unknown[]>> {
  const { database } = context;
  const household: Record<string, unknown[]> = {};
  for (const entity of ENTITIES) {
    household[entity] = await selectAllRecords(database, entity);
  }
  const documents = await selectAllRecords(database, 'documents');
  household.documents = await Promise.all(
    documents.map(async document => {
      const { storedName, keyHex, ...fields } = document;
      return {
        ...fields,
        sha256: hashBytes(await readDocumentFile(context, document)),
      };
    }),
  );
  household.claims = await database
    .selectFrom('claims')
    .selectAll()
    .orderBy('billId')
    .orderBy('payer')
    .execute();
  return household;
}
