import { deleteAllRecords, selectAllRecords } from '../../db/allRecords';
import type { DocumentRecord } from '../../domain/records/document';
import type { AppPlatform } from '../../types/platform';
import { indexById } from '../../utils/collections';
import { assertNotViewer } from '../access';
import { runTransaction, type ServiceContext } from '../context';
import { getDocumentDirectory } from '../directoryFileStore';
import { discardPath } from '../documents/cache';
import { storeRecords } from '../storeRecords';
import { resetSyncState } from '../sync/syncState';
import { recordBackup } from './backupStatus';
import {
  createFileReference,
  type FileReference,
  type StagedBackup,
} from './stageBackup';

/**
 * Replaces the household's data with `backup` and turns sync off. The staged
 * files have new names, so only the commit switches from the old data to the
 * new. Consumes `backup`, also when it fails.
 */
export async function restoreBackup(
  context: ServiceContext,
  backup: StagedBackup,
): Promise<void> {
  const { platform, database } = context;
  const previousDocuments = await selectAllRecords(database, 'documents');
  const documents = buildDocumentRecords(platform, backup, previousDocuments);

  try {
    await runTransaction(context, async transaction => {
      await assertNotViewer(transaction);
      // Inside the transaction, so that the orphan sweep cannot query between a move and the commit.
      await moveStagedFiles(platform, backup);
      await deleteAllRecords(transaction);
      await storeRecords(transaction, { ...backup.records, documents });
      await resetSyncState(transaction);
      await recordBackup(transaction, backup.summary.createdAt);
    });
  } finally {
    await discardPath(platform.fileSystem, backup.directory);
    // A failed cleanup does not change the outcome, and the next launch sweeps the rest.
    await removeUnreferencedFiles(context, [
      ...previousDocuments,
      ...documents,
    ]).catch(() => undefined);
  }
}

function buildDocumentRecords(
  platform: AppPlatform,
  { records, files }: StagedBackup,
  previousDocuments: readonly DocumentRecord[],
): DocumentRecord[] {
  // A document's content never changes, so this device's file can replace one that the backup lacks.
  const previousFiles = indexById(previousDocuments);
  return records.documents.map(document => {
    const { storedName, keyHex } =
      files.get(document.id) ??
      previousFiles.get(document.id) ??
      createFileReference(platform);
    return { ...document, storedName, keyHex };
  });
}

async function moveStagedFiles(
  { fileSystem }: AppPlatform,
  { directory, files }: StagedBackup,
): Promise<void> {
  for (const { storedName } of files.values()) {
    await fileSystem.movePath(
      `${directory}/${storedName}`,
      `${getDocumentDirectory(fileSystem)}/${storedName}`,
    );
  }
}

async function removeUnreferencedFiles(
  { database, documentStore }: ServiceContext,
  files: readonly FileReference[],
): Promise<void> {
  const documents = await selectAllRecords(database, 'documents');
  const referencedNames = new Set(
    documents.map(({ storedName }) => storedName),
  );
  for (const { storedName } of files) {
    if (!referencedNames.has(storedName)) {
      await documentStore.remove(storedName);
    }
  }
}
