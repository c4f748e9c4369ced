import { addDraftDocument, listStoredNames } from '../../../test/documents';
import { readFixture } from '../../../test/fixtures/readFixture';
import { addBill } from '../../../test/household';
import {
  editBill,
  openMember,
  openOwner,
  shareCloudDirectory,
  syncDevices,
  type SyncTestDevice,
} from '../../../test/syncDevices';
import { areBytesEqual } from '../../utils/bytes';
import { getBillDetail, listBillIds } from '../billQueries';
import { deleteBill } from '../bills';
import { readDocument } from '../documents/readDocument';
import { RETENTION_MS } from '../documents/sweepDocumentFiles';
import { leaveHousehold } from './endSync';
import { getSyncStatus } from './syncStatus';
import { PROBE_FILE_NAME } from './transferFiles';

const SCAN_BYTES = readFixture('inputs/scan-upright.jpg');

let owner: SyncTestDevice;
let viewer: SyncTestDevice;
let documentId: string;
let billId: string;

beforeEach(async () => {
  owner = await openOwner();
  viewer = await openMember(owner, 'viewer');
  await shareCloudDirectory(owner, viewer);
  documentId = (await addDraftDocument(owner.context)).id;
  billId = await addBill(owner.context, { documentIds: [documentId] });
  await syncDevices(owner);
});

async function hasScan({ context }: SyncTestDevice): Promise<boolean> {
  return areBytesEqual(await readDocument(context, documentId), SCAN_BYTES);
}

it('delivers a document to a viewer', async () => {
  await syncDevices(viewer);

  expect(await hasScan(viewer)).toBe(true);
});

it('stores no plaintext in the cloud directory', () => {
  const cloudBytes = Buffer.concat([...owner.cloudStore.files.values()]);

  expect(cloudBytes.length).toBeGreaterThan(SCAN_BYTES.length);
  expect(cloudBytes.includes(Buffer.from(SCAN_BYTES.subarray(0, 16)))).toBe(
    false,
  );
});

it('reads and writes no document file again', async () => {
  await syncDevices(viewer);
  const getFile = jest.spyOn(owner.cloudStore, 'get');
  const putFile = jest.spyOn(owner.cloudStore, 'put');

  await syncDevices(owner, viewer);

  expect(getFile.mock.calls).toEqual([[PROBE_FILE_NAME], [PROBE_FILE_NAME]]);
  expect(putFile).not.toHaveBeenCalled();
});

describe.each([
  ['has not arrived', () => new Map<string, Uint8Array>()],
  [
    'is half-synced',
    (files: Map<string, Uint8Array>) =>
      new Map(
        [...files].map(([name, bytes]) => [name, bytes.subarray(0, 1000)]),
      ),
  ],
])('a file that %s', (_, createIncompleteFiles) => {
  beforeEach(async () => {
    const completeFiles = viewer.cloudStore.files;
    viewer.cloudStore.files = createIncompleteFiles(completeFiles);
    await syncDevices(viewer);
    viewer.cloudStore.files = completeFiles;
  });

  it('counts as missing without pausing sync', async () => {
    expect(await getSyncStatus(viewer.context)).toMatchObject({
      missingFileCount: 1,
      pauseCause: null,
    });
  });

  it('is retried at the next sync', async () => {
    await syncDevices(viewer);

    expect(await hasScan(viewer)).toBe(true);
  });
});

describe('an unreachable directory', () => {
  beforeEach(() => {
    owner.cloudStore.error = new Error('The provider is offline');
  });

  it('pauses sync', async () => {
    await syncDevices(owner);

    expect(await getSyncStatus(owner.context)).toMatchObject({
      pauseCause: 'cloud_directory_unreachable',
    });
  });

  it('does not block records', async () => {
    await syncDevices(viewer);

    expect(await listBillIds(viewer.context, {})).toEqual([billId]);
  });
});

it('deletes nothing when the directory is empty', async () => {
  owner.cloudStore.files.clear();

  await syncDevices(owner);

  expect(await hasScan(owner)).toBe(true);
});

it.each([
  ['an owner uploads its files', () => owner, 1],
  ['a viewer uploads nothing', () => viewer, 0],
])(
  '%s into a newly picked directory',
  async (_, getDevice, expectedFileCount) => {
    await syncDevices(viewer);
    owner.cloudStore.files.clear();
    await shareCloudDirectory(getDevice());

    await syncDevices(getDevice());

    expect(owner.cloudStore.files.size).toBe(expectedFileCount);
  },
);

it('removes the cloud file of a deletion after the retention period', async () => {
  await deleteBill(owner.context, billId);
  owner.controls.updateState({ clockOffsetMs: RETENTION_MS });

  await syncDevices(owner);

  expect(owner.cloudStore.files.size).toBe(0);
});

it('revives a bill with its documents when an edit is later than its deletion', async () => {
  const tablet = await openMember(owner, 'owner');
  await syncDevices(tablet);
  await deleteBill(owner.context, billId);
  await syncDevices(owner, viewer);
  tablet.controls.updateState({ clockOffsetMs: 60_000 });
  await editBill(tablet, billId, { note: 'revived' });

  await syncDevices(tablet, owner, viewer);

  expect(await getBillDetail(viewer.context, billId)).toMatchObject({
    note: 'revived',
    documents: [{ id: documentId }],
  });
  expect(await hasScan(viewer)).toBe(true);
});

it('stores no file that arrives after the viewer has left', async () => {
  const { cloudStore } = viewer;
  cloudStore.get = async name => {
    if (name !== PROBE_FILE_NAME) {
      await leaveHousehold(viewer.context);
    }
    return cloudStore.files.get(name) ?? null;
  };

  await syncDevices(viewer);

  expect(listStoredNames(viewer.context)).toEqual([]);
});
