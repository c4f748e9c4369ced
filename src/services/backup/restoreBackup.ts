import { deleteAllRecords, selectAllRecords } from '../../db/allRecords';
import { selectDeviceState } from '../../db/deviceState';
import type { Database } from '../../db/schema';
import { AppError } from '../../domain/errors';
import type { AppPlatform } from '../../types/platform';
import { indexById } from '../../utils/collections';
import { runTransaction, type ServiceContext } from '../context';
import { getDocumentDirectory } from '../directoryFileStore';
import { storeRecords } from '../storeRecords';
import { resetSyncState } from '../sync/syncState';
import { recordBackup } from './backupStatus';
import {
  createFileReference,
  discardPath,
  type FileReference,
  type StagedBackup,
} from './stageBackup';

/**
 * Replaces the household's data with `backup` and turns sync off. The staged
 * files have new names, so only the one transaction switches from old to new.
 * Consumes `backup`, also when it fails.
 */
export async function restoreBackup(
  context: ServiceContext,
  backup: StagedBackup,
): Promise<void> {
  const { fileSystem } = context.platform;
  const documentDirectory = getDocumentDirectory(fileSystem);
  let unreferencedFiles = [...backup.files.values()];

  try {
    for (const { storedName } of backup.files.values()) {
      await fileSystem.movePath(
        `${backup.directory}/${storedName}`,
        `${documentDirectory}/${storedName}`,
      );
    }
    unreferencedFiles = await runTransaction(context, transaction =>
      replaceRecords(context.platform, transaction, backup),
    );
  } finally {
    for (const { storedName } of unreferencedFiles) {
      await discardPath(fileSystem, `${documentDirectory}/${storedName}`);
    }
    await discardPath(fileSystem, backup.directory);
  }
}

/** Resolves the files that only the replaced records refer to. */
async function replaceRecords(
  platform: AppPlatform,
  transaction: Database,
  { summary, records, files }: StagedBackup,
): Promise<FileReference[]> {
  const { syncRole } = await selectDeviceState(transaction);
  if (syncRole === 'viewer') {
    throw new AppError('read_only', 'syncRole "viewer" cannot import a backup');
  }

  const currentDocuments = await selectAllRecords(transaction, 'documents');
  const currentFiles = indexById(currentDocuments);
  const documents = records.documents.map(document => {
    // A document's content never changes, so this device's file can stand in for one that the backup lacks.
    const { storedName, keyHex } =
      files.get(document.id) ??
      currentFiles.get(document.id) ??
      createFileReference(platform);
    return { ...document, storedName, keyHex };
  });

  await deleteAllRecords(transaction);
  await storeRecords(transaction, { ...records, documents });
  await resetSyncState(transaction);
  await recordBackup(transaction, summary.createdAt);

  const referencedNames = new Set(
    documents.map(({ storedName }) => storedName),
  );
  return currentDocuments.filter(
    ({ storedName }) => !referencedNames.has(storedName),
  );
}
