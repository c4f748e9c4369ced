import { readHousehold } from '../../../test/backups';
import {
  createFakeSyncServer,
  type FakeSyncServer,
} from '../../../test/fakes/syncBackend';
import { addBill, addProfile } from '../../../test/household';
import {
  openMember,
  openOwner,
  syncDevices,
  type SyncTestDevice,
} from '../../../test/syncDevices';
import { runDuringNextPull } from '../../../test/syncFaults';
import { listBillIds } from '../billQueries';
import { CHANGES_PER_PAGE, OVERLAP_MICROSECONDS } from './pullChanges';
import { createChangeCipher } from './syncCipher';
import { openSyncSession } from './syncSession';
import { getSyncStatus, listSyncLogEntries } from './syncStatus';

const CHANGE_ID = 'change-1';
const NEWER_VERSION_JSON = '{"version":2}';

let server: FakeSyncServer;
let owner: SyncTestDevice;
let viewer: SyncTestDevice;

beforeEach(async () => {
  server = createFakeSyncServer();
  owner = await openOwner(server);
  viewer = await openMember(owner, 'viewer');
  await addProfile(owner.context);
  await syncDevices(owner, viewer);
});

async function encryptJson(
  json: string,
  changeId = CHANGE_ID,
): Promise<string> {
  const { platform, syncState } = await openSyncSession(owner.context);
  return createChangeCipher(
    platform.cryptography,
    syncState,
    changeId,
  ).encryptText(json);
}

async function pushCiphertext(ciphertext: string): Promise<void> {
  const { syncState } = await openSyncSession(owner.context);
  await owner.backend.pushChange(syncState.householdId, {
    changeId: CHANGE_ID,
    ciphertext,
  });
}

it('gives a free viewer more bills than one page holds', async () => {
  const billCount = CHANGES_PER_PAGE + 1;
  for (let index = 0; index < billCount; index++) {
    await addBill(owner.context);
  }

  await syncDevices(owner, viewer);

  expect(await listBillIds(viewer.context, {})).toHaveLength(billCount);
});

it('receives a change that became visible after a later one', async () => {
  await addBill(owner.context);
  await addBill(owner.context);
  await syncDevices(owner);
  const allChanges = server.changes;
  server.changes = new Map([...allChanges].slice(-1));
  await syncDevices(viewer);
  server.changes = allChanges;

  await syncDevices(viewer);

  expect(await listBillIds(viewer.context, {})).toHaveLength(2);
});

it('receives a change that became visible during a pull that outlasted the overlap', async () => {
  const delayedBillId = await addBill(owner.context);
  for (let index = 0; index < CHANGES_PER_PAGE; index++) {
    await addBill(owner.context);
  }
  await syncDevices(owner);
  const allChanges = server.changes;
  server.changes = new Map([...allChanges].slice(-CHANGES_PER_PAGE));
  runDuringNextPull(viewer, async () => {
    server.changes = allChanges;
    server.timeMicroseconds += OVERLAP_MICROSECONDS;
    await addBill(owner.context);
    await syncDevices(owner);
  });
  await syncDevices(viewer);

  await syncDevices(viewer);

  expect(await listBillIds(viewer.context, {})).toContain(delayedBillId);
});

it('reads nothing older than the overlap', async () => {
  server.timeMicroseconds += OVERLAP_MICROSECONDS;
  await addBill(owner.context);
  await syncDevices(owner, viewer);
  server.deliveredChanges = [];

  await syncDevices(viewer);

  expect(server.deliveredChanges).toHaveLength(1);
});

it('deletes nothing when the server is empty', async () => {
  const expectedHousehold = await readHousehold(owner.context);
  server.changes.clear();

  await syncDevices(owner, viewer);

  expect(await readHousehold(owner.context)).toEqual(expectedHousehold);
  expect(await readHousehold(viewer.context)).toEqual(expectedHousehold);
});

describe.each([
  ['is not base64', () => Promise.resolve('?')],
  ['is not a ciphertext', () => Promise.resolve('Zm9v'.repeat(20))],
  [
    'was encrypted for another change id',
    () => encryptJson(NEWER_VERSION_JSON, 'change-2'),
  ],
  ['is not JSON', () => encryptJson('{')],
  [
    'has an invalid record',
    () => encryptJson('{"version":1,"entity":"bills","payload":{}}'),
  ],
])('a change that %s', (_, createCiphertext) => {
  beforeEach(async () => pushCiphertext(await createCiphertext()));

  it('is reported once', async () => {
    await syncDevices(viewer, viewer);

    expect(await listSyncLogEntries(viewer.context)).toMatchObject([
      { errorCode: 'sync_change_damaged', changeId: CHANGE_ID },
    ]);
  });

  it('does not block a later change', async () => {
    const billId = await addBill(owner.context);

    await syncDevices(owner, viewer);

    expect(await listBillIds(viewer.context, {})).toEqual([billId]);
  });
});

describe('a change with an unknown version', () => {
  beforeEach(async () => pushCiphertext(await encryptJson(NEWER_VERSION_JSON)));

  it('stops the cursor', async () => {
    const { syncState } = await openSyncSession(viewer.context);

    await syncDevices(viewer);

    expect((await openSyncSession(viewer.context)).syncState).toEqual(
      syncState,
    );
  });

  it('asks for an update before it uploads anything', async () => {
    await addBill(owner.context);

    await syncDevices(owner);

    expect(await getSyncStatus(owner.context)).toMatchObject({
      pauseCause: 'sync_update_required',
      pendingChangeCount: 1,
    });
  });
});
