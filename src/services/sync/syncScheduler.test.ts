import { addBill } from '../../../test/household';
import { openOwner, type SyncTestDevice } from '../../../test/syncDevices';
import { runDuringNextPull } from '../../../test/syncFaults';
import { openTestDevice } from '../../../test/testDevice';
import { AppError } from '../../domain/errors';
import { listBillIds } from '../billQueries';
import {
  createSyncScheduler,
  EDIT_DEBOUNCE_MS,
  type SyncScheduler,
} from './syncScheduler';
import { getSyncStatus, listSyncLogEntries } from './syncStatus';

let owner: SyncTestDevice;
let scheduler: SyncScheduler;

beforeEach(async () => {
  owner = await openOwner();
  scheduler = createSyncScheduler(owner.context, jest.fn());
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

async function getPauseCause() {
  return (await getSyncStatus(owner.context)).pauseCause;
}

it('does not initialize the backend while sync is off', async () => {
  const connectSyncBackend = jest.fn();
  const { context } = await openTestDevice({ connectSyncBackend });

  await createSyncScheduler(context, jest.fn()).requestSync();

  expect(connectSyncBackend).not.toHaveBeenCalled();
});

it('syncs once shortly after a series of edits', async () => {
  const listChanges = jest.spyOn(owner.backend, 'listChanges');
  scheduler.observeEdits();
  await addBill(owner.context);
  await addBill(owner.context);

  await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS);

  expect(listChanges).toHaveBeenCalledTimes(1);
});

it('does not retry a failed sync until the next trigger', async () => {
  owner.controls.updateState({ connectivity: 'offline' });
  scheduler.observeEdits();
  await addBill(owner.context);

  await jest.advanceTimersByTimeAsync(10 * EDIT_DEBOUNCE_MS);

  expect(await listSyncLogEntries(owner.context)).toHaveLength(1);
});

it('queues one more sync for all requests during a sync', async () => {
  const listChanges = jest.spyOn(owner.backend, 'listChanges');
  const queuedSyncs: Promise<void>[] = [];
  runDuringNextPull(owner, () =>
    Promise.resolve(
      queuedSyncs.push(scheduler.requestSync(), scheduler.requestSync()),
    ),
  );

  await scheduler.requestSync();
  await Promise.all(queuedSyncs);

  expect(listChanges).toHaveBeenCalledTimes(2);
});

it.each([
  [14_999, null],
  [15_000, 'timeout'],
])(
  'after %i ms without a response, the pause cause is %s',
  async (elapsedMs, expectedCause) => {
    owner.controls.updateState({ connectivity: 'stalled' });
    void scheduler.requestSync();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(await getPauseCause()).toBe(expectedCause);
  },
);

it('saves an edit while the server stalls', async () => {
  owner.controls.updateState({ connectivity: 'stalled' });
  void scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(1_000);

  const billId = await addBill(owner.context);

  expect(await listBillIds(owner.context, {})).toEqual([billId]);
});

it("logs a refusal's code without its message", async () => {
  jest
    .spyOn(owner.backend, 'listChanges')
    .mockRejectedValue(new AppError('sync_refused', 'Praxis Nord'));

  await scheduler.requestSync();

  const log = await listSyncLogEntries(owner.context);
  expect(log).toMatchObject([{ errorCode: 'sync_refused' }]);
  expect(JSON.stringify(log)).not.toContain('Praxis Nord');
});

it('ends the pause at the next successful sync', async () => {
  owner.controls.updateState({ connectivity: 'offline' });
  await scheduler.requestSync();
  owner.controls.updateState({ connectivity: 'online' });

  await scheduler.requestSync();

  expect(await getPauseCause()).toBeNull();
});
