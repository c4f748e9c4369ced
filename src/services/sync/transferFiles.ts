import { selectDeviceState } from '../../db/deviceState';
import { selectRetainedDocuments } from '../../db/documents';
import {
  deleteSyncedFile,
  insertSyncedFile,
  selectSyncedFileNames,
} from '../../db/syncedFiles';
import type { DocumentFile } from '../../domain/records/document';
import type { FileStore } from '../../types/files';
import type { ProgressOptions } from '../../types/progress';
import { getDocumentDirectory } from '../directoryFileStore';
import { RETENTION_MS } from '../documents/sweepDocumentFiles';
import { decryptBytes } from '../encryption/buffers';
import { getDocumentCipherOptions } from '../encryption/keys';
import { openCloudStore } from './cloudDirectory';
import { assertSessionActive, type SyncSession } from './syncSession';

/** No file has this name. Reading it detects an unreachable directory without a transfer. */
export const PROBE_FILE_NAME = 'belegklar-probe';

interface FileSession extends SyncSession {
  cloudStore: FileStore;
}

interface TransferPlan {
  uploadNames: string[];
  downloadFiles: DocumentFile[];
  /** The files of deletions that are older than `RETENTION_MS`. */
  expiredNames: string[];
}

/**
 * Copies the encrypted document files that the cloud directory or this device
 * lacks. Resolves how many files are still missing on this device.
 */
export async function transferFiles(
  syncSession: SyncSession,
  onProgress: ProgressOptions['onProgress'],
): Promise<number> {
  const { platform, syncState } = syncSession;
  if (syncState.syncDirectoryUri === null) {
    return 0;
  }
  const cloudStore = openCloudStore(
    platform.cloudDirectory,
    syncState.syncDirectoryUri,
  );
  await cloudStore.get(PROBE_FILE_NAME);

  const session = { ...syncSession, cloudStore };
  const { uploadNames, downloadFiles, expiredNames } =
    await planTransfers(session);
  const transferCount = uploadNames.length + downloadFiles.length;
  let missingFileCount = 0;

  for (const [index, storedName] of uploadNames.entries()) {
    onProgress(index / transferCount);
    await uploadFile(session, storedName);
  }
  for (const [index, file] of downloadFiles.entries()) {
    onProgress((uploadNames.length + index) / transferCount);
    const isDownloaded = await downloadFile(session, file);
    missingFileCount += isDownloaded ? 0 : 1;
  }
  for (const storedName of expiredNames) {
    await removeCloudFile(session, storedName);
  }
  return missingFileCount;
}

/** Compares names only, so a sync reads no file that it does not transfer. */
async function planTransfers({
  database,
  platform,
}: SyncSession): Promise<TransferPlan> {
  const { clock, fileSystem } = platform;
  const documents = await selectRetainedDocuments(
    database,
    clock.getTime() - RETENTION_MS,
  );
  const localNames = new Set(
    await fileSystem.listDirectory(getDocumentDirectory(fileSystem)),
  );
  const downloadFiles = documents.filter(
    ({ storedName }) => !localNames.has(storedName),
  );

  const { syncRole } = await selectDeviceState(database);
  if (syncRole !== 'owner') {
    return { uploadNames: [], downloadFiles, expiredNames: [] };
  }
  const retainedNames = new Set(documents.map(document => document.storedName));
  const cloudNames = new Set(await selectSyncedFileNames(database));
  return {
    uploadNames: [...retainedNames].filter(
      name => localNames.has(name) && !cloudNames.has(name),
    ),
    downloadFiles,
    expiredNames: [...cloudNames].filter(name => !retainedNames.has(name)),
  };
}

async function uploadFile(
  session: FileSession,
  storedName: string,
): Promise<void> {
  const ciphertext = await session.documentStore.get(storedName);
  await assertSessionActive(session.database, session);
  if (ciphertext) {
    await session.cloudStore.put(storedName, ciphertext);
    await markFileSynced(session, storedName);
  }
}

/** Resolves `false` while the cloud provider has delivered none or only part of `file`. */
async function downloadFile(
  session: FileSession,
  file: DocumentFile,
): Promise<boolean> {
  const ciphertext = await session.cloudStore.get(file.storedName);
  if (!ciphertext || !(await isAuthentic(session, file, ciphertext))) {
    return false;
  }
  await markFileSynced(session, file.storedName);
  await session.documentStore.put(file.storedName, ciphertext);
  return true;
}

async function removeCloudFile(
  session: FileSession,
  storedName: string,
): Promise<void> {
  await assertSessionActive(session.database, session);
  await session.cloudStore.remove(storedName);
  await deleteSyncedFile(session.database, storedName);
}

function isAuthentic(
  { platform }: SyncSession,
  file: DocumentFile,
  ciphertext: Uint8Array,
): Promise<boolean> {
  return decryptBytes(
    platform.cryptography,
    getDocumentCipherOptions(file),
    ciphertext,
  ).then(
    () => true,
    () => false,
  );
}

/** Avoids `runTransaction`, which would refetch the screen's queries once per file. */
function markFileSynced(
  session: SyncSession,
  storedName: string,
): Promise<void> {
  return session.database.transaction().execute(async transaction => {
    await assertSessionActive(transaction, session);
    await insertSyncedFile(transaction, storedName);
  });
}
