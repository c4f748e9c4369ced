import { writeFileSync } from 'node:fs';
import {
  addDraftDocument,
  getStoredPath,
  listCacheNames,
  listStoredNames,
} from '../../../test/documents';
import { addBill, addNotice } from '../../../test/household';
import { openTestDevice, type OpenTestDevice } from '../../../test/testDevice';
import { selectRecord } from '../../db/records';
import { deleteBill, saveBill } from '../bills';
import type { ServiceContext } from '../context';
import {
  createDirectoryFileStore,
  getDocumentDirectory,
} from '../directoryFileStore';
import { deleteNotice } from '../notices';
import { openServiceContext } from '../startup';
import { sweepDocumentFiles } from './sweepDocumentFiles';

type Deletion = (
  context: ServiceContext,
  documentIds: string[],
) => Promise<unknown>;

const DAY_MS = 24 * 60 * 60 * 1000;
const DELETIONS: [string, Deletion][] = [
  [
    'bill',
    async (context, documentIds) =>
      deleteBill(context, await addBill(context, { documentIds })),
  ],
  [
    'notice',
    async (context, documentIds) =>
      deleteNotice(context, await addNotice(context, { documentIds })),
  ],
  [
    'document',
    async (context, documentIds) => {
      const billId = await addBill(context, { documentIds });
      const input = await selectRecord(context.database, 'bills', billId);
      return saveBill(context, {
        billId,
        input,
        documentIds: [],
        removedDocumentIds: documentIds,
      });
    },
  ],
];

function sweepAfterRestart(
  { context, controls, platform }: OpenTestDevice,
  elapsedDays = 0,
) {
  const { fileSystem } = platform;
  controls.updateState({ clockOffsetMs: elapsedDays * DAY_MS });
  return sweepDocumentFiles(
    context,
    createDirectoryFileStore(fileSystem, getDocumentDirectory(fileSystem)),
  );
}

describe('sweepDocumentFiles', () => {
  it('removes the file of a discarded draft', async () => {
    const device = await openTestDevice();
    await addDraftDocument(device.context);

    await sweepAfterRestart(device);

    expect(listStoredNames(device.context)).toEqual([]);
  });

  it('keeps the file of a saved bill', async () => {
    const device = await openTestDevice();
    const { id } = await addDraftDocument(device.context);
    await addBill(device.context, { documentIds: [id] });

    await sweepAfterRestart(device, 365);

    expect(listStoredNames(device.context)).toHaveLength(1);
  });

  describe.each(DELETIONS)('with a deleted %s', (_, saveAndDelete) => {
    it.each([
      { elapsedDays: 29, expectedFileCount: 1 },
      { elapsedDays: 30, expectedFileCount: 0 },
    ])(
      'keeps $expectedFileCount files after $elapsedDays days',
      async ({ elapsedDays, expectedFileCount }) => {
        const device = await openTestDevice();
        const { id } = await addDraftDocument(device.context);
        await saveAndDelete(device.context, [id]);

        await sweepAfterRestart(device, elapsedDays);

        expect(listStoredNames(device.context)).toHaveLength(expectedFileCount);
      },
    );
  });
});

describe('the sweep at startup', () => {
  it('empties the cache', async () => {
    const { context, platform } = await openTestDevice();
    writeFileSync(`${platform.fileSystem.cacheDirectory}/shared.pdf`, '%PDF-');

    await openServiceContext(platform);

    expect(listCacheNames(context)).toEqual([]);
  });

  it('removes orphaned files', async () => {
    const { context, platform } = await openTestDevice();
    const { id } = await addDraftDocument(context);
    const removedPath = new Promise<string>(resolve => {
      platform.fileSystem.removePath = path =>
        Promise.resolve(path).then(resolve);
    });

    await openServiceContext(platform);

    expect(await removedPath).toBe(getStoredPath(context, id));
  });

  it('does not delay the start', async () => {
    const { platform } = await openTestDevice();
    const { fileSystem } = platform;
    fileSystem.listDirectory = path =>
      path === fileSystem.cacheDirectory
        ? Promise.resolve([])
        : new Promise(() => undefined);

    await expect(openServiceContext(platform)).resolves.toBeDefined();
  });

  it('does not fail the start', async () => {
    const { platform } = await openTestDevice();
    platform.fileSystem.listDirectory = () =>
      Promise.reject(new Error('I/O error'));

    await expect(openServiceContext(platform)).resolves.toBeDefined();
  });
});
