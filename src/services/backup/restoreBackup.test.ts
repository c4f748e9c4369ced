import { renameSync, rmSync } from 'node:fs';
import {
  addBillDocument,
  BACKUP_FIXTURE_PATH,
  createBackup,
  createBytes,
  hashBytes,
  importBackup,
  readHousehold,
} from '../../../test/backups';
import { getStoredPath, listStoredNames } from '../../../test/documents';
import { readFixture } from '../../../test/fixtures/readFixture';
import { addBill, addNotice, addProfile } from '../../../test/household';
import { openTestDevice } from '../../../test/testDevice';
import { selectDeviceState, updateDeviceState } from '../../db/deviceState';
import { selectRecord } from '../../db/records';
import { getAccess } from '../access';
import { deleteBill } from '../bills';
import type { ServiceContext } from '../context';
import { readDocument } from '../documents/readDocument';
import { markDeleted } from '../editRecords';
import { CHUNK_BYTE_COUNT } from '../encryption/chunkCipher';
import { getNoticeDetail } from '../noticeQueries';
import { listProfiles } from '../profiles';
import { storeRecords } from '../storeRecords';

const ZIP_SIGNATURES = Buffer.from(
  'PK\x07\x08PK\x03\x04PK\x01\x02PK\x05\x06'.repeat(100),
);

let source: ServiceContext;
let target: ServiceContext;

beforeEach(async () => {
  source = (await openTestDevice({ isPremium: true })).context;
  target = (await openTestDevice()).context;
});

async function transferBackup(): Promise<void> {
  await importBackup(target, (await createBackup(source)).path);
}

describe('restoreBackup', () => {
  it('reads a version 1 backup', async () => {
    await importBackup(target, BACKUP_FIXTURE_PATH);

    const { bills, claims, documents, yearPlans } = await readHousehold(target);
    expect(bills).toContainEqual(
      expect.objectContaining({ provider: 'Zahnärztin Dr. Öztürk' }),
    );
    expect(claims).toContainEqual(
      expect.objectContaining({
        status: 'partly_reimbursed',
        outstandingCents: 1_000,
      }),
    );
    expect(documents).toContainEqual(
      expect.objectContaining({
        sha256: hashBytes(readFixture('inputs/scan-upright.jpg')),
      }),
    );
    expect(yearPlans).toMatchObject([{ expectedRefundCents: 40_000 }]);
  });

  it('restores every record and document on a new device', async () => {
    await importBackup(source, BACKUP_FIXTURE_PATH);
    for (const byteCount of [1, CHUNK_BYTE_COUNT, 2_500_000]) {
      await addBillDocument(source, createBytes(byteCount));
    }

    await transferBackup();

    expect(await readHousehold(target)).toEqual(await readHousehold(source));
  });

  it('restores a document that contains the ZIP signatures', async () => {
    const documentId = await addBillDocument(source, ZIP_SIGNATURES);

    await transferBackup();

    expect(Buffer.from(await readDocument(target, documentId))).toEqual(
      ZIP_SIGNATURES,
    );
  });

  it('replaces the current records', async () => {
    await addNotice(source, { items: [{ billId: await addBill(source) }] });
    await addBillDocument(target);

    await transferBackup();

    expect(await readHousehold(target)).toEqual(await readHousehold(source));
  });

  it('removes the files of the replaced documents', async () => {
    await addBillDocument(target);

    await transferBackup();

    expect(listStoredNames(target)).toEqual([]);
  });

  it('restores a notice whose bill was deleted', async () => {
    const billId = await addBill(source);
    const noticeId = await addNotice(source, { items: [{ billId }] });
    await deleteBill(source, billId);

    await transferBackup();

    expect(await getNoticeDetail(target, noticeId)).toEqual(
      await getNoticeDetail(source, noticeId),
    );
  });

  it('restores the record of a document that the backup lacks', async () => {
    const documentId = await addBillDocument(source);
    rmSync(getStoredPath(source, documentId));

    await transferBackup();

    expect(
      await target.database.selectFrom('documents').select('id').execute(),
    ).toEqual([{ id: documentId }]);
  });

  it("keeps this device's file of a document that the backup lacks", async () => {
    const documentId = await addBillDocument(source, createBytes(5));
    const storedPath = getStoredPath(source, documentId);
    renameSync(storedPath, `${storedPath}.moved`);
    const { path } = await createBackup(source);
    renameSync(`${storedPath}.moved`, storedPath);

    await importBackup(source, path);

    expect(Buffer.from(await readDocument(source, documentId))).toEqual(
      createBytes(5),
    );
  });

  it('restores the profile of a bill after another device deleted that profile', async () => {
    const profileId = await addProfile(source, { name: 'Jonas' });
    await addBill(source, { profileId });
    const profile = await selectRecord(source.database, 'profiles', profileId);
    await storeRecords(source.database, {
      profiles: [markDeleted(source, profile)],
    });

    await transferBackup();

    expect(await listProfiles(target)).toMatchObject([{ name: 'Jonas' }]);
  });

  it('restores more bills than the free limit', async () => {
    for (let index = 0; index < 11; index++) {
      await addBill(source);
    }

    await transferBackup();

    expect(await getAccess(target)).toMatchObject({ billCount: 11 });
  });

  it('transfers neither Premium nor the device id', async () => {
    await transferBackup();

    expect(await selectDeviceState(target.database)).toMatchObject({
      isPremium: false,
      deviceId: target.deviceId,
    });
  });

  it('turns sync off', async () => {
    await updateDeviceState(target.database, { syncRole: 'owner' });
    await addBill(target);

    await transferBackup();

    expect(await getAccess(target)).toMatchObject({ syncRole: 'off' });
    expect(
      await target.database.selectFrom('outbox').selectAll().execute(),
    ).toEqual([]);
  });

  it('is refused on a viewer', async () => {
    await updateDeviceState(target.database, { syncRole: 'viewer' });

    await expect(
      importBackup(target, BACKUP_FIXTURE_PATH),
    ).rejects.toMatchObject({ code: 'read_only' });
  });
});
