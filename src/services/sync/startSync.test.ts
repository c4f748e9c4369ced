import { readHousehold } from '../../../test/backups';
import { addDraftDocument, listStoredNames } from '../../../test/documents';
import { createFakeSyncServer } from '../../../test/fakes/syncBackend';
import { addBill, addNotice } from '../../../test/household';
import {
  createJoinCode,
  joinWithCode,
  openMember,
  openOwner,
  openSyncDevice,
  syncDevices,
  type SyncTestDevice,
} from '../../../test/syncDevices';
import { selectDeviceState } from '../../db/deviceState';
import { selectOutboxRows } from '../../db/outbox';
import { dismissBackupHint } from '../backup/backupStatus';
import { listBillIds } from '../billQueries';
import { joinHousehold, setUpSync } from './startSync';

const SETUP_REQUEST = { shouldReplaceHousehold: false };

describe('setUpSync', () => {
  let device: SyncTestDevice;

  beforeEach(async () => {
    device = await openSyncDevice(createFakeSyncServer(), { isPremium: true });
  });

  it('uploads the existing records at the next sync', async () => {
    await addBill(device.context);

    await setUpSync(device.context, SETUP_REQUEST);

    const viewer = await openMember(device, 'viewer');
    await syncDevices(device, viewer);
    expect(await readHousehold(viewer.context)).toEqual(
      await readHousehold(device.context),
    );
  });

  it('uploads the notices first, then each bill with its items', async () => {
    const { context } = device;
    const billIds = [await addBill(context), await addBill(context)];
    await addNotice(context, { items: billIds.map(billId => ({ billId })) });

    await setUpSync(context, SETUP_REQUEST);

    const rows = await selectOutboxRows(context.database, 10);
    expect(rows.map(row => row.entity)).toEqual([
      'profiles',
      'notices',
      'bills',
      'noticeItems',
      'bills',
      'noticeItems',
    ]);
  });

  it('requires Premium', async () => {
    const { context } = await openSyncDevice();

    await expect(setUpSync(context, SETUP_REQUEST)).rejects.toMatchObject({
      code: 'premium_required',
    });
  });

  it.each([
    ['purchase_proof_invalid', { purchaseId: null }],
    ['store_unreachable', { connectivity: 'offline' }],
  ] as const)(
    'rejects with %s for the store state %j',
    async (code, storeState) => {
      device.controls.updateState(storeState);

      await expect(
        setUpSync(device.context, SETUP_REQUEST),
      ).rejects.toMatchObject({ code });
    },
  );

  it('is refused on a viewer that has Premium', async () => {
    await joinWithCode(
      device,
      await createJoinCode(await openOwner(device.server)),
    );

    await expect(
      setUpSync(device.context, SETUP_REQUEST),
    ).rejects.toMatchObject({ code: 'read_only' });
  });

  it('rejects in a build without Firebase settings', async () => {
    device.platform.connectSyncBackend = null;

    await expect(
      setUpSync(device.context, SETUP_REQUEST),
    ).rejects.toMatchObject({ code: 'sync_unavailable' });
  });
});

describe('joinHousehold on a device that holds data', () => {
  let owner: SyncTestDevice;
  let device: SyncTestDevice;
  let localBillId: string;
  let joinCodeText: string;

  beforeEach(async () => {
    owner = await openOwner();
    await addBill(owner.context);
    joinCodeText = await createJoinCode(owner);
    device = await openSyncDevice(owner.server);
    localBillId = await addBill(device.context, {
      documentIds: [(await addDraftDocument(device.context)).id],
    });
  });

  it('forgets the dismissal of the backup hint', async () => {
    await dismissBackupHint(device.context);

    await joinHousehold(device.context, {
      joinCodeText: await createJoinCode(owner),
      shouldEraseDevice: true,
    });

    expect(await selectDeviceState(device.context.database)).toMatchObject({
      backupHintDismissedAt: null,
    });
  });

  it('refuses before it uses the code', async () => {
    const sendJoinRequest = jest.spyOn(device.backend, 'joinHousehold');

    await expect(joinWithCode(device, joinCodeText)).rejects.toMatchObject({
      code: 'sync_device_not_empty',
    });
    expect(sendJoinRequest).not.toHaveBeenCalled();
  });

  it("replaces the data with the household's when asked to", async () => {
    await joinHousehold(device.context, {
      joinCodeText,
      shouldEraseDevice: true,
    });
    await syncDevices(owner, device);

    expect(await readHousehold(device.context)).toEqual(
      await readHousehold(owner.context),
    );
    expect(listStoredNames(device.context)).toEqual([]);
  });

  it.each(['malformed', '0'.repeat(28)])(
    'keeps the data when the code is "%s"',
    async wrongCode => {
      const result = joinHousehold(device.context, {
        joinCodeText: wrongCode,
        shouldEraseDevice: true,
      });

      await expect(result).rejects.toMatchObject({ code: 'join_code_invalid' });
      expect(await listBillIds(device.context, {})).toEqual([localBillId]);
    },
  );
});
