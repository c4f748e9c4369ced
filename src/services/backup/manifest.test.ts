import { addBillDocument } from '../../../test/backups';
import { addDraftDocument } from '../../../test/documents';
import { addBill, addNotice, addProfile } from '../../../test/household';
import { openTestDevice } from '../../../test/testDevice';
import { selectRecord } from '../../db/records';
import { decodeUtf8 } from '../../utils/bytes';
import { deleteBill } from '../bills';
import { deleteNotice } from '../notices';
import { deleteProfile } from '../profiles';
import { encodeManifest, selectBackupRecords } from './manifest';

describe('selectBackupRecords', () => {
  it('omits a deleted bill with its documents', async () => {
    const { context } = await openTestDevice();
    const { id } = await addDraftDocument(context);
    await deleteBill(context, await addBill(context, { documentIds: [id] }));

    expect(await selectBackupRecords(context.database)).toMatchObject({
      bills: [],
      documents: [],
    });
  });

  it('omits a deleted notice with its items and documents', async () => {
    const { context } = await openTestDevice();
    const { id } = await addDraftDocument(context);
    await deleteNotice(
      context,
      await addNotice(context, { items: [{}], documentIds: [id] }),
    );

    expect(await selectBackupRecords(context.database)).toMatchObject({
      notices: [],
      noticeItems: [],
      documents: [],
    });
  });

  it('omits a deleted profile', async () => {
    const { context } = await openTestDevice();
    await addProfile(context, { name: 'Anna' });
    await deleteProfile(context, await addProfile(context, { name: 'Jonas' }));

    expect(await selectBackupRecords(context.database)).toMatchObject({
      profiles: [{ name: 'Anna' }],
    });
  });
});

describe('encodeManifest', () => {
  it('omits document keys', async () => {
    const { context } = await openTestDevice();
    const { keyHex } = await selectRecord(
      context.database,
      'documents',
      await addBillDocument(context),
    );

    const bytes = encodeManifest(
      0,
      await selectBackupRecords(context.database),
    );

    expect(decodeUtf8(bytes)).not.toContain(keyHex);
  });
});
