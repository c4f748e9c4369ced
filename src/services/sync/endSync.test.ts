import {
  BACKUP_FIXTURE_PATH,
  importBackup,
  readHousehold,
} from '../../../test/backups';
import {
  createFakeSyncServer,
  type FakeSyncServer,
} from '../../../test/fakes/syncBackend';
import { addBill } from '../../../test/household';
import {
  openMember,
  openOwner,
  syncDevices,
  type SyncTestDevice,
} from '../../../test/syncDevices';
import { rejectWithTimeout, runDuringNextPull } from '../../../test/syncFaults';
import { selectSyncState } from '../../db/syncState';
import { listBillIds } from '../billQueries';
import { runTransaction, type ServiceContext } from '../context';
import { listDevices } from './devices';
import { leaveHousehold, stopSync } from './endSync';
import { resetSyncState } from './syncState';
import { getSyncStatus, listSyncLogEntries } from './syncStatus';

let server: FakeSyncServer;
let owner: SyncTestDevice;
let billId: string;

beforeEach(async () => {
  server = createFakeSyncServer();
  owner = await openOwner(server);
  billId = await addBill(owner.context);
  await syncDevices(owner);
});

describe.each([
  ['stopSync', stopSync],
  ['leaveHousehold', leaveHousehold],
  [
    'resetSyncState',
    (context: ServiceContext) => runTransaction(context, resetSyncState),
  ],
])('%s on an owner device', (_, endSync) => {
  it('keeps the records', async () => {
    await endSync(owner.context);

    expect(await listBillIds(owner.context, {})).toEqual([billId]);
  });

  it('discards the key, the outbox and the status', async () => {
    await addBill(owner.context);

    await endSync(owner.context);

    expect(await selectSyncState(owner.context.database)).toBeUndefined();
    expect(await getSyncStatus(owner.context)).toMatchObject({
      role: 'off',
      pendingChangeCount: 0,
      lastSyncAt: null,
    });
  });

  it('keeps a sync in flight from storing records', async () => {
    const tablet = await openMember(owner, 'owner');
    runDuringNextPull(tablet, () => endSync(tablet.context));

    await syncDevices(tablet);

    expect(await listBillIds(tablet.context, {})).toEqual([]);
  });

  it('keeps a sync in flight from logging its failure', async () => {
    runDuringNextPull(owner, () =>
      endSync(owner.context).then(rejectWithTimeout),
    );

    await syncDevices(owner);

    expect(await listSyncLogEntries(owner.context)).toEqual([]);
  });
});

it('keeps a sync in flight from adding records to an imported backup', async () => {
  const tablet = await openMember(owner, 'owner');
  runDuringNextPull(tablet, () =>
    importBackup(tablet.context, BACKUP_FIXTURE_PATH),
  );

  await syncDevices(tablet);

  const billIds = await listBillIds(tablet.context, {});
  expect(billIds).toHaveLength(2);
  expect(billIds).not.toContain(billId);
});

describe('stopSync', () => {
  it("deletes the server's copy", async () => {
    await stopSync(owner.context);

    expect(server.changes.size).toBe(0);
  });

  it('leaves sync on while the server is unreachable', async () => {
    owner.controls.updateState({ connectivity: 'offline' });

    await expect(stopSync(owner.context)).rejects.toMatchObject({
      code: 'sync_unreachable',
    });
    expect(await getSyncStatus(owner.context)).toMatchObject({ role: 'owner' });
  });

  it('succeeds when an earlier attempt already deleted the household', async () => {
    await owner.backend.deleteHousehold();

    await stopSync(owner.context);

    expect(await getSyncStatus(owner.context)).toMatchObject({ role: 'off' });
  });
});

describe('leaveHousehold on a viewer device', () => {
  let viewer: SyncTestDevice;

  beforeEach(async () => {
    viewer = await openMember(owner, 'viewer');
    await syncDevices(viewer);
  });

  it.each(['online', 'offline'] as const)(
    "erases the household's records while %s",
    async connectivity => {
      viewer.controls.updateState({ connectivity });

      await leaveHousehold(viewer.context);

      expect(Object.values(await readHousehold(viewer.context)).flat()).toEqual(
        [],
      );
    },
  );

  it("removes the device from the owner's list", async () => {
    await leaveHousehold(viewer.context);

    expect(await listDevices(owner.context)).toMatchObject([
      { isCurrentDevice: true },
    ]);
  });
});
