import fc from 'fast-check';
import { readHousehold } from '../../../test/backups';
import { addBill, addNotice, submitBill } from '../../../test/household';
import {
  editBill,
  openMember,
  openOwner,
  syncDevices,
  type SyncTestDevice,
} from '../../../test/syncDevices';
import {
  rejectWithTimeout,
  runDuringNextPull,
  runDuringNextPush,
} from '../../../test/syncFaults';
import { selectAllRecords } from '../../db/allRecords';
import { deleteBill } from '../bills';
import { deleteNotice } from '../notices';
import { getSyncStatus } from './syncStatus';

interface StepInput {
  owner: SyncTestDevice;
  /** An owner device or the viewer. */
  member: SyncTestDevice;
  billId: string;
  value: number;
}

const STEPS = {
  editBill: ({ owner, billId, value }) =>
    editBill(owner, billId, { amountCents: value }),
  addBill: ({ owner, value }) => addBill(owner.context, { amountCents: value }),
  deleteBill: ({ owner, billId }) => deleteBill(owner.context, billId),
  submitBill: ({ owner, billId }) => submitBill(owner.context, billId),
  addNotice: ({ owner, billId, value }) =>
    addNotice(owner.context, { items: [{ billId, reimbursedCents: value }] }),
  async deleteNotices({ owner }) {
    for (const { id } of await selectAllRecords(
      owner.context.database,
      'notices',
    )) {
      await deleteNotice(owner.context, id);
    }
  },
  setClock: ({ owner, value }) =>
    owner.controls.updateState({ clockOffsetMs: value - 5_000 }),
  syncMember: ({ member }) => syncDevices(member),
  syncOwner: ({ owner }) => syncDevices(owner),
  async losePullResponse({ member }) {
    runDuringNextPull(member, rejectWithTimeout);
    await syncDevices(member);
  },
  losePushResponse: ({ owner }) => runDuringNextPush(owner, rejectWithTimeout),
  async pullSubsetInReverse({ member, value }) {
    const { backend } = member;
    const listChanges = backend.listChanges.bind(backend);
    backend.listChanges = async (...parameters) =>
      (await listChanges(...parameters))
        .filter((_, index) => (index + value) % 3 > 0)
        .reverse();
    await syncDevices(member);
    backend.listChanges = listChanges;
  },
} satisfies Record<string, (input: StepInput) => unknown>;

const stepArbitrary = fc.record({
  name: fc.constantFrom(...(Object.keys(STEPS) as (keyof typeof STEPS)[])),
  ownerName: fc.constantFrom('phone', 'tablet'),
  memberName: fc.constantFrom('phone', 'tablet', 'viewer'),
  billName: fc.constantFrom('first', 'second'),
  value: fc.integer({ min: 1, max: 10_000 }),
});

async function syncUntilUploaded(device: SyncTestDevice): Promise<void> {
  do {
    await syncDevices(device);
  } while ((await getSyncStatus(device.context)).pauseCause === 'timeout');
}

it('converges on two owner devices and a viewer under random edits, delivery orders and failures', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }),
    async steps => {
      const phone = await openOwner();
      const tablet = await openMember(phone, 'owner');
      const viewer = await openMember(phone, 'viewer');
      const devices = { phone, tablet, viewer };
      const billIds = {
        first: await addBill(phone.context),
        second: await addBill(phone.context),
      };
      await syncDevices(phone, tablet);

      for (const { name, ownerName, memberName, billName, value } of steps) {
        await STEPS[name]({
          owner: devices[ownerName],
          member: devices[memberName],
          billId: billIds[billName],
          value,
        });
      }
      await syncUntilUploaded(phone);
      await syncUntilUploaded(tablet);
      await syncDevices(phone, viewer);

      const expectedHousehold = await readHousehold(phone.context);
      expect(await readHousehold(tablet.context)).toEqual(expectedHousehold);
      expect(await readHousehold(viewer.context)).toEqual(expectedHousehold);
    },
  );

  await fc.assert(property, { seed: 2026, numRuns: 20 });
});
