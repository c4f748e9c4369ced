import { updateDeviceState } from '../../db/deviceState';
import type { Database } from '../../db/schema';
import { clearSyncTables } from '../../db/syncState';

/**
 * Turns sync off on this device and keeps the records. A sync in flight writes
 * nothing afterwards, because it checks the stored membership before each write.
 */
export async function resetSyncState(transaction: Database): Promise<void> {
  await clearSyncTables(transaction);
  await updateDeviceState(transaction, { syncRole: 'off' });
}
