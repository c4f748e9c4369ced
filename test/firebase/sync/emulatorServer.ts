import { openSyncSession } from '../../../src/services/sync/syncSession';
import type { SyncServer } from '../../fakes/syncBackend';
import type { SyncTestDevice } from '../../syncDevices';
import { connectNewBackend } from '../devices';

export const EMULATOR_SERVER: SyncServer = {
  connectBackend: connectNewBackend,
};

export async function getHouseholdId({
  context,
}: SyncTestDevice): Promise<string> {
  return (await openSyncSession(context)).syncState.householdId;
}
