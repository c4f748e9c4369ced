import { sql } from 'kysely';
import {
  addBill,
  addNotice,
  addProfile,
  changeBenefitRate,
  editBill,
  getClaim,
  submitBill,
} from '../../test/household';
import { savePlan } from '../../test/premium';
import {
  openTestDevice,
  TODAY,
  type OpenTestDevice,
} from '../../test/testDevice';
import { selectDeviceState, updateDeviceState } from '../db/deviceState';
import { selectOutboxRows } from '../db/outbox';
import { PAYERS } from '../domain/payer';
import { ENTITIES } from '../domain/records/entities';
import { getBillDetail } from './billQueries';
import { deleteBill, setPaidDate, setTransferAmount } from './bills';
import type { ServiceContext } from './context';
import { deleteNotice } from './notices';
import { deleteProfile } from './profiles';
import { deleteYearPlan } from './refundPlans';
import {
  setAcceptedDate,
  setObjectedDate,
  undoSubmission,
} from './submissions';

let device: OpenTestDevice;
let context: ServiceContext;
let profileId: string;
let billId: string;
let noticeId: string;

function readAllTables() {
  const tables = [...ENTITIES, 'claims', 'outbox', 'deviceState'] as const;
  return Promise.all(
    tables.map(table =>
      context.database.selectFrom(table).selectAll().execute(),
    ),
  );
}

async function getUpdatedAt(): Promise<number> {
  return (await getBillDetail(context, billId)).updatedAt;
}

beforeEach(async () => {
  device = await openTestDevice();
  ({ context } = device);
  profileId = await addProfile(context);
  billId = await addBill(context);
  noticeId = await addNotice(context);
});

describe('a failed write', () => {
  // With "rollback", SQLite ends the transaction itself, as after an I/O error.
  it.each(['fail', 'rollback'])(
    'changes nothing when its last statement raises %s',
    async resolution => {
      await updateDeviceState(context.database, { syncRole: 'owner' });
      await sql`create trigger failOutbox before insert on outbox
      begin select raise(${sql.raw(resolution)}, 'simulated failure'); end`.execute(
        context.database,
      );
      const initialTables = await readAllTables();

      await expect(
        addNotice(context, { items: [{ billId }] }),
      ).rejects.toMatchObject({
        message: expect.stringContaining('simulated failure') as string,
      });

      expect(await readAllTables()).toEqual(initialTables);
    },
  );

  it('emits no commit', async () => {
    const listener = jest.fn();
    context.commits.subscribe(listener);

    await expect(
      addBill(context, { documentIds: ['unknown'] }),
    ).rejects.toMatchObject({ code: 'document_missing' });

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('a full database', () => {
  function addLargeNotice() {
    const item = { billId, reimbursedCents: 1, reason: 'x'.repeat(500) };
    return addNotice(context, {
      items: Array.from({ length: 100 }, () => item),
    });
  }

  // SQLite raises a smaller limit to the current page count.
  beforeEach(() => sql`pragma max_page_count = 1`.execute(context.database));

  it('rejects a write with storage_full and changes nothing', async () => {
    const initialTables = await readAllTables();

    await expect(addLargeNotice()).rejects.toMatchObject({
      code: 'storage_full',
    });

    expect(await readAllTables()).toEqual(initialTables);
  });

  it('accepts the same write once there is space', async () => {
    await expect(addLargeNotice()).rejects.toThrow();
    await sql`pragma max_page_count = 10000`.execute(context.database);

    await addLargeNotice();

    expect(await getClaim(context, billId)).toMatchObject({
      reimbursedCents: 100,
    });
  });
});

it('applies concurrent edits of one bill in sequence', async () => {
  await Promise.all(PAYERS.map(payer => submitBill(context, billId, payer)));

  const { claims } = await getBillDetail(context, billId);
  expect(claims).toMatchObject({
    benefits: { status: 'submitted' },
    insurer: { status: 'submitted' },
  });
});

describe('updatedAt', () => {
  it('follows the clock', async () => {
    const initialTime = await getUpdatedAt();
    device.controls.updateState({ clockOffsetMs: 60_000 });

    await submitBill(context, billId);

    expect(await getUpdatedAt()).toBeGreaterThan(initialTime + 60_000);
  });

  it('increases when the clock was set back', async () => {
    const initialTime = await getUpdatedAt();
    device.controls.updateState({ clockOffsetMs: -60_000 });

    await submitBill(context, billId);

    expect(await getUpdatedAt()).toBeGreaterThan(initialTime);
  });
});

it('keeps firstChangeSinceBackupAt at the oldest change', async () => {
  const { firstChangeSinceBackupAt } = await selectDeviceState(
    context.database,
  );

  await submitBill(context, billId);

  expect(await selectDeviceState(context.database)).toMatchObject({
    firstChangeSinceBackupAt,
  });
});

it('writes nothing for a save without changes', async () => {
  await updateDeviceState(context.database, {
    syncRole: 'owner',
    firstChangeSinceBackupAt: null,
  });
  const initialTables = await readAllTables();

  await editBill(context, billId, {});

  expect(await readAllTables()).toEqual(initialTables);
});

it.each([
  ['off', []],
  ['owner', ['notices', 'noticeItems']],
] as const)(
  'with syncRole "%s" queues %j for a notice, and not its recalculated bill',
  async (syncRole, expectedEntities) => {
    await updateDeviceState(context.database, { syncRole });

    await addNotice(context, { items: [{ billId }] });

    const rows = await selectOutboxRows(context.database, 10);
    expect(rows.map(row => row.entity)).toEqual(expectedEntities);
  },
);

it.each([
  ['createProfile', () => addProfile(context)],
  ['updateProfile', () => changeBenefitRate(context, profileId, 50, 'always')],
  ['deleteProfile', () => deleteProfile(context, profileId)],
  ['saveBill', () => addBill(context)],
  ['deleteBill', () => deleteBill(context, billId)],
  [
    'setPaidDate',
    () => setPaidDate(context, { billIds: [billId], paidDate: TODAY }),
  ],
  [
    'setTransferAmount',
    () => setTransferAmount(context, { billId, transferCents: 1 }),
  ],
  ['markSubmitted', () => submitBill(context, billId)],
  [
    'undoSubmission',
    () => undoSubmission(context, { billId, payer: 'benefits' }),
  ],
  [
    'setAcceptedDate',
    () => setAcceptedDate(context, { billId, payer: 'benefits', date: TODAY }),
  ],
  [
    'setObjectedDate',
    () => setObjectedDate(context, { billId, payer: 'benefits', date: TODAY }),
  ],
  ['saveNotice', () => addNotice(context)],
  ['deleteNotice', () => deleteNotice(context, noticeId)],
  ['saveYearPlan', () => savePlan(context)],
  ['deleteYearPlan', () => deleteYearPlan(context, { year: 2026, profileId })],
])('refuses %s for a viewer', async (_, runWrite) => {
  await updateDeviceState(context.database, { syncRole: 'viewer' });

  await expect(runWrite()).rejects.toMatchObject({ code: 'read_only' });
});
