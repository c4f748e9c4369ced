import {
  createFakeSyncServer,
  type FakeSyncServer,
} from '../../../test/fakes/syncBackend';
import { addBill } from '../../../test/household';
import {
  editBill,
  openMember,
  openOwner,
  readBill,
  syncDevices,
  type SyncTestDevice,
} from '../../../test/syncDevices';
import { rejectWithTimeout, runDuringNextPush } from '../../../test/syncFaults';
import { MAX_CONCURRENT_PUSH_COUNT } from './pushChanges';
import { runSync } from './runSync';
import { getSyncStatus } from './syncStatus';

let server: FakeSyncServer;
let owner: SyncTestDevice;
let billId: string;

beforeEach(async () => {
  server = createFakeSyncServer();
  owner = await openOwner(server);
  billId = await addBill(owner.context);
  await syncDevices(owner);
});

async function addBills(billCount: number): Promise<void> {
  for (let index = 0; index < billCount; index++) {
    await addBill(owner.context);
  }
}

it('does not lose an edit made during an upload', async () => {
  const viewer = await openMember(owner, 'viewer');
  await editBill(owner, billId, { note: 'before' });
  runDuringNextPush(owner, () => editBill(owner, billId, { note: 'during' }));

  await syncDevices(owner, viewer);

  expect(await readBill(viewer, billId)).toMatchObject({ note: 'during' });
});

it('retries a timed-out write without a duplicate', async () => {
  server.changes.clear();
  await addBills(1);
  runDuringNextPush(owner, rejectWithTimeout);
  await syncDevices(owner);
  const pushChange = jest.spyOn(owner.backend, 'pushChange');

  await syncDevices(owner);

  expect(pushChange).toHaveBeenCalledTimes(1);
  expect(server.changes.size).toBe(1);
});

it('keeps only the failed change of a batch pending', async () => {
  await addBills(3);
  runDuringNextPush(owner, rejectWithTimeout);

  await syncDevices(owner);

  expect(await getSyncStatus(owner.context)).toMatchObject({
    pendingChangeCount: 1,
    pauseCause: 'timeout',
  });
});

it('sends no second batch until the first is confirmed', async () => {
  await addBills(2 * MAX_CONCURRENT_PUSH_COUNT);
  const pushChange = jest
    .spyOn(owner.backend, 'pushChange')
    .mockImplementation(rejectWithTimeout);

  await syncDevices(owner);

  expect(pushChange).toHaveBeenCalledTimes(MAX_CONCURRENT_PUSH_COUNT);
});

it('reports the uploaded fraction', async () => {
  await addBills(2 * MAX_CONCURRENT_PUSH_COUNT);
  const onProgress = jest.fn();

  await runSync(owner.context, onProgress);

  expect(onProgress).toHaveBeenCalledWith({ step: 'upload', fraction: 0.5 });
});
