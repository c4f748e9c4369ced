import { simulateConnection } from '../dev/standIns/controls';
import { selectRecord } from '../src/db/records';
import { AppError } from '../src/domain/errors';
import type { Bill, BillInput } from '../src/domain/records/bill';
import { listAttachments } from '../src/services/attachments';
import { saveBill } from '../src/services/bills';
import { setCloudDirectory } from '../src/services/sync/cloudDirectory';
import { createInvite } from '../src/services/sync/devices';
import { runSync } from '../src/services/sync/runSync';
import { joinHousehold, setUpSync } from '../src/services/sync/startSync';
import type { MemberRole, SyncBackend } from '../src/types/sync';
import { getIds } from '../src/utils/collections';
import { createFakeSyncServer, type SyncServer } from './fakes/syncBackend';
import {
  openTestDevice,
  type OpenTestDevice,
  type TestDeviceOptions,
} from './testDevice';

export interface SyncTestDevice extends OpenTestDevice {
  server: SyncServer;
  backend: SyncBackend;
}

/** Lets `device` reach `server` as its `connectivity` control allows. */
export function connectToServer(
  device: OpenTestDevice,
  server: SyncServer,
): SyncTestDevice {
  const backend = server.connectBackend();
  device.platform.connectSyncBackend = async () => {
    await simulateConnection(device.controls).catch((error: unknown) => {
      throw new AppError('sync_unreachable', String(error));
    });
    return backend;
  };
  return { ...device, server, backend };
}

/** A device on which sync is available and still off. */
export async function openSyncDevice(
  server: SyncServer = createFakeSyncServer(),
  options: TestDeviceOptions = {},
): Promise<SyncTestDevice> {
  return connectToServer(await openTestDevice(options), server);
}

/** A Premium device that has set up sync. */
export async function openOwner(server?: SyncServer): Promise<SyncTestDevice> {
  const owner = await openSyncDevice(server, { isPremium: true });
  await setUpSync(owner.context, { shouldReplaceHousehold: false });
  return owner;
}

export function createJoinCode(
  owner: SyncTestDevice,
  role: MemberRole = 'viewer',
): Promise<string> {
  return createInvite(owner.context, { role, deviceName: 'Kitchen tablet' });
}

export function joinWithCode(
  { context }: SyncTestDevice,
  joinCodeText: string,
): Promise<void> {
  return joinHousehold(context, { joinCodeText, shouldEraseDevice: false });
}

/** A free device that has joined the household of `owner` and has not synced yet. */
export async function openMember(
  owner: SyncTestDevice,
  role: MemberRole,
): Promise<SyncTestDevice> {
  const member = await openSyncDevice(owner.server, {
    cloudStore: owner.cloudStore,
  });
  await joinWithCode(member, await createJoinCode(owner, role));
  return member;
}

export async function shareCloudDirectory(
  ...devices: SyncTestDevice[]
): Promise<void> {
  for (const { context } of devices) {
    await setCloudDirectory(context, {
      uri: 'cloud:test',
      displayName: 'Test cloud',
    });
  }
}

/** Syncs `devices` one after another. */
export async function syncDevices(...devices: SyncTestDevice[]): Promise<void> {
  for (const { context } of devices) {
    await runSync(context);
  }
}

/** Includes a deleted bill. */
export function readBill(
  { context }: SyncTestDevice,
  billId: string,
): Promise<Bill> {
  return selectRecord(context.database, 'bills', billId);
}

/** Saves `changes` and keeps the bill's documents. */
export async function editBill(
  device: SyncTestDevice,
  billId: string,
  changes: Partial<BillInput>,
): Promise<void> {
  await saveBill(device.context, {
    billId,
    input: { ...(await readBill(device, billId)), ...changes },
    documentIds: getIds(await listAttachments(device.context.database, billId)),
  });
}
