import { listBillIds } from '../../../src/services/billQueries';
import { listDevices, removeDevice } from '../../../src/services/sync/devices';
import { leaveHousehold, stopSync } from '../../../src/services/sync/endSync';
import { joinHousehold, setUpSync } from '../../../src/services/sync/startSync';
import { openSyncSession } from '../../../src/services/sync/syncSession';
import { getSyncStatus } from '../../../src/services/sync/syncStatus';
import { createBackup, importBackup, readHousehold } from '../../backups';
import { addBill } from '../../household';
import {
  createJoinCode,
  joinWithCode,
  openMember,
  openOwner,
  openSyncDevice,
  syncDevices,
  type SyncTestDevice,
} from '../../syncDevices';
import { rejectWithTimeout, runDuringNextPush } from '../../syncFaults';
import { listHouseholdDocuments, setTimestamps } from '../serverData';
import { EMULATOR_SERVER, getHouseholdId } from './emulatorServer';
import { warmUpFunctions } from './warmUpFunctions';

let owner: SyncTestDevice;
let billId: string;

beforeAll(() => warmUpFunctions());

beforeEach(async () => {
  owner = await openOwner(EMULATOR_SERVER);
  billId = await addBill(owner.context);
  await syncDevices(owner);
});

async function getMemberId({ context }: SyncTestDevice): Promise<string> {
  return (await openSyncSession(context)).syncState.memberId;
}

it("delivers a second owner device's edit", async () => {
  const tablet = await openMember(owner, 'owner');
  await syncDevices(tablet);
  await addBill(tablet.context);

  await syncDevices(tablet, owner);

  expect(await readHousehold(owner.context)).toEqual(
    await readHousehold(tablet.context),
  );
});

it('retries a timed-out write without a duplicate', async () => {
  const householdId = await getHouseholdId(owner);
  const documentCount = (await listHouseholdDocuments(householdId)).length;
  await addBill(owner.context);
  runDuringNextPush(owner, rejectWithTimeout);
  await syncDevices(owner);

  await syncDevices(owner);

  expect(await getSyncStatus(owner.context)).toMatchObject({
    pauseCause: null,
    pendingChangeCount: 0,
  });
  expect(await listHouseholdDocuments(householdId)).toHaveLength(
    documentCount + 1,
  );
});

it('lists the devices with their decrypted names', async () => {
  await openMember(owner, 'viewer');

  expect(await listDevices(owner.context)).toMatchObject([
    { deviceName: 'Test phone', role: 'owner', isCurrentDevice: true },
    { deviceName: 'Kitchen tablet', role: 'viewer', isCurrentDevice: false },
  ]);
});

it('removes a viewer that leaves', async () => {
  const viewer = await openMember(owner, 'viewer');

  await leaveHousehold(viewer.context);

  expect(await listDevices(owner.context)).toHaveLength(1);
});

it("deletes the server's copy when sync stops", async () => {
  const householdId = await getHouseholdId(owner);
  await openMember(owner, 'viewer');

  await stopSync(owner.context);

  expect(await listHouseholdDocuments(householdId)).toEqual([]);
});

describe('a join code', () => {
  async function joinWithNewDevice(joinCode: string): Promise<void> {
    await joinWithCode(await openSyncDevice(EMULATOR_SERVER), joinCode);
  }

  it('is refused when it is wrong', async () => {
    await expect(joinWithNewDevice('0'.repeat(28))).rejects.toMatchObject({
      code: 'join_code_invalid',
    });
  });

  it('is refused when it is used', async () => {
    const joinCode = await createJoinCode(owner);
    await joinWithNewDevice(joinCode);

    await expect(joinWithNewDevice(joinCode)).rejects.toMatchObject({
      code: 'join_code_used',
    });
  });

  it('is refused when it has expired', async () => {
    const joinCode = await createJoinCode(owner);
    await setTimestamps(
      await getHouseholdId(owner),
      'expiresAt',
      '2020-01-01T00:00:00Z',
    );

    await expect(joinWithNewDevice(joinCode)).rejects.toMatchObject({
      code: 'join_code_expired',
    });
  });
});

describe.each(['viewer', 'owner'] as const)('a removed %s device', role => {
  let device: SyncTestDevice;

  beforeEach(async () => {
    device = await openMember(owner, role);
    await syncDevices(device);
    await removeDevice(owner.context, await getMemberId(device));
  });

  it('keeps its records and receives no further change', async () => {
    await addBill(owner.context);

    await syncDevices(owner, device);

    expect(await getSyncStatus(device.context)).toMatchObject({
      pauseCause: 'sync_device_removed',
    });
    expect(await listBillIds(device.context, {})).toEqual([billId]);
  });

  it.each([
    ['createInvite', () => createJoinCode(device)],
    [
      'removeMember',
      async () => removeDevice(device.context, await getMemberId(owner)),
    ],
    ['deleteHousehold', () => device.backend.deleteHousehold()],
  ])('cannot call %s', async (_, callFunction) => {
    await expect(callFunction()).rejects.toMatchObject({
      code: 'sync_device_removed',
    });
  });

  it('joins again with a new code', async () => {
    const joinCodeText = await createJoinCode(owner, role);

    await joinHousehold(device.context, {
      joinCodeText,
      shouldEraseDevice: true,
    });
    await syncDevices(device);

    expect(await readHousehold(device.context)).toEqual(
      await readHousehold(owner.context),
    );
  });
});

describe('a phone that restored a backup and the same purchase', () => {
  let phone: SyncTestDevice;

  beforeEach(async () => {
    phone = await openSyncDevice(EMULATOR_SERVER, { isPremium: true });
    phone.controls.updateState({
      purchaseId: owner.controls.getState().purchaseId,
    });
    await importBackup(phone.context, (await createBackup(owner.context)).path);
  });

  it('needs a confirmation to replace the household', async () => {
    await expect(
      setUpSync(phone.context, { shouldReplaceHousehold: false }),
    ).rejects.toMatchObject({ code: 'sync_household_exists' });
  });

  it('shares its records with a newly invited viewer', async () => {
    await setUpSync(phone.context, { shouldReplaceHousehold: true });
    const viewer = await openMember(phone, 'viewer');

    await syncDevices(phone, viewer);

    expect(await listBillIds(viewer.context, {})).toEqual([billId]);
  });

  it('disconnects the previous phone', async () => {
    await setUpSync(phone.context, { shouldReplaceHousehold: true });

    await syncDevices(owner);

    expect(await getSyncStatus(owner.context)).toMatchObject({
      pauseCause: 'sync_device_removed',
    });
  });
});
