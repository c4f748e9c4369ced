import { selectDeviceState } from '../../db/deviceState';
import { getErrorCode } from '../../domain/errors';
import { runTransaction, type ServiceContext } from '../context';
import { callBackend } from './callBackend';
import { removeDevice } from './devices';
import { eraseLocalData } from './eraseLocalData';
import { openSyncSession } from './syncSession';
import { resetSyncState } from './syncState';

/**
 * Deletes the server's copy, which disconnects every device. This device keeps
 * its records. Sync stays on unless the server confirms the deletion.
 */
export async function stopSync(context: ServiceContext): Promise<void> {
  try {
    await callBackend(context.platform, backend => backend.deleteHousehold());
  } catch (error) {
    // The server's answer to a retry whose first attempt succeeded.
    if (getErrorCode(error) !== 'sync_device_removed') {
      throw error;
    }
  }
  await runTransaction(context, resetSyncState);
  await signOut(context);
}

/**
 * Disconnects this device only. An owner device keeps its records, and a viewer
 * device erases them. Works offline: the owner then still sees the device listed.
 */
export async function leaveHousehold(context: ServiceContext): Promise<void> {
  const { syncState } = await openSyncSession(context);
  const { syncRole } = await selectDeviceState(context.database);
  await removeDevice(context, syncState.memberId).catch(() => undefined);
  if (syncRole === 'viewer') {
    await eraseLocalData(context, resetSyncState);
  } else {
    await runTransaction(context, resetSyncState);
  }
  await signOut(context);
}

/** A failure is harmless: without the household key, the sign-in decrypts nothing. */
function signOut({ platform }: ServiceContext): Promise<void> {
  return callBackend(platform, backend => backend.signOut()).catch(
    () => undefined,
  );
}
