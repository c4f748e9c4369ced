import { clearSyncedFiles } from '../../db/syncedFiles';
import { updateSyncState } from '../../db/syncState';
import { AppError, getErrorCode } from '../../domain/errors';
import type {
  CloudDirectory,
  CloudDirectoryLocation,
  FileStore,
} from '../../types/files';
import { applyTimeout } from '../../utils/timeout';
import { runTransaction, type ServiceContext } from '../context';

/** Longer than a server request, because the provider may first download up to 50 MB. */
const FILE_TIMEOUT_MS = 60_000;

/** The next sync copies every document file into `location`. */
export function setCloudDirectory(
  context: ServiceContext,
  location: CloudDirectoryLocation,
): Promise<void> {
  return runTransaction(context, async transaction => {
    await updateSyncState(transaction, {
      syncDirectoryUri: location.uri,
      syncDirectoryName: location.displayName,
    });
    await clearSyncedFiles(transaction);
  });
}

/** Each failure or timeout of the store rejects with `cloud_directory_unreachable`. */
export function openCloudStore(
  cloudDirectory: CloudDirectory,
  uri: string,
): FileStore {
  const store = cloudDirectory.openFileStore(uri);
  return {
    put: (name, bytes) => convertFailure(store.put(name, bytes)),
    get: name => convertFailure(store.get(name)),
    remove: name => convertFailure(store.remove(name)),
  };
}

async function convertFailure<Result>(
  access: Promise<Result>,
): Promise<Result> {
  try {
    return await applyTimeout(access, FILE_TIMEOUT_MS);
  } catch (error) {
    throw new AppError(
      'cloud_directory_unreachable',
      `Cloud directory access failed with code "${getErrorCode(error)}"`,
    );
  }
}
