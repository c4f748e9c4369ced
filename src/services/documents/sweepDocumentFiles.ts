import { selectRetainedDocuments } from '../../db/documents';
import type { ServiceContext } from '../context';
import type { DirectoryFileStore } from '../directoryFileStore';

/** Within this time, an edit on another device can restore a deleted bill with its documents. */
export const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * Removes the files of discarded drafts, of interrupted writes and of expired
 * deletions. Skips the files that `documentStore` has written, so it can run at any time.
 */
export async function sweepDocumentFiles(
  { platform, database }: ServiceContext,
  documentStore: DirectoryFileStore,
): Promise<void> {
  // Lists before it queries: a backup import moves files in during its transaction.
  const storedNames = await documentStore.listNames();
  if (storedNames.length === 0) {
    return;
  }
  const retainedDocuments = await selectRetainedDocuments(
    database,
    platform.clock.getTime() - RETENTION_MS,
  );
  const retainedNames = new Set(
    retainedDocuments.map(document => document.storedName),
  );
  for (const storedName of storedNames) {
    if (!retainedNames.has(storedName)) {
      await documentStore.removeUnreserved(storedName);
    }
  }
}
