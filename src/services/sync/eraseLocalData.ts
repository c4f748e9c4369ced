import { deleteAllRecords, selectAllRecords } from '../../db/allRecords';
import { updateDeviceState } from '../../db/deviceState';
import type { Database } from '../../db/schema';
import { runTransaction, type ServiceContext } from '../context';

/**
 * Deletes this device's records and document files. `changeMembership` runs
 * first, in the same transaction, and can abort the deletion by rejecting.
 */
export async function eraseLocalData(
  context: ServiceContext,
  changeMembership: (transaction: Database) => Promise<void>,
): Promise<void> {
  const erasedDocuments = await runTransaction(context, async transaction => {
    await changeMembership(transaction);
    const documents = await selectAllRecords(transaction, 'documents');
    await deleteAllRecords(transaction);
    await updateDeviceState(transaction, {
      lastBackupAt: null,
      firstChangeSinceBackupAt: null,
      backupHintDismissedAt: null,
    });
    return documents;
  });
  // The startup sweep removes any file that fails here.
  await Promise.allSettled(
    erasedDocuments.map(({ storedName }) =>
      context.documentStore.remove(storedName),
    ),
  );
}
