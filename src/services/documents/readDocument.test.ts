import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { addDraftDocument, getStoredPath } from '../../../test/documents';
import { addBill } from '../../../test/household';
import { openTestDevice } from '../../../test/testDevice';
import { openServiceContext } from '../startup';
import { readDocument } from './readDocument';
import { storeDraftDocument } from './storeDocument';

const CONTENT = {
  kind: 'image',
  fileName: 'page.jpg',
  pageCount: 1,
  bytes: Uint8Array.of(1, 2, 3),
} as const;

describe('readDocument', () => {
  it('reads a draft', async () => {
    const { context } = await openTestDevice();

    const { id } = await storeDraftDocument(context, CONTENT);

    expect(await readDocument(context, id)).toEqual(CONTENT.bytes);
  });

  it('reads a saved document after a restart', async () => {
    const { context, platform } = await openTestDevice();
    const { id } = await storeDraftDocument(context, CONTENT);
    await addBill(context, { documentIds: [id] });

    const restartedContext = await openServiceContext(platform);

    expect(await readDocument(restartedContext, id)).toEqual(CONTENT.bytes);
  });

  it('reports a file that is not on this device', async () => {
    const { context } = await openTestDevice();
    const { id } = await addDraftDocument(context);

    rmSync(getStoredPath(context, id));

    await expect(readDocument(context, id)).rejects.toMatchObject({
      code: 'document_missing',
    });
  });

  it.each<[string, (bytes: Uint8Array) => Uint8Array]>([
    [
      'modified',
      bytes => bytes.map((byte, index) => (index === 100 ? byte ^ 1 : byte)),
    ],
    ['truncated', bytes => bytes.subarray(0, -1)],
    ['empty', () => new Uint8Array()],
  ])('reports a file that is %s', async (_, corruptBytes) => {
    const { context } = await openTestDevice();
    const { id } = await addDraftDocument(context);
    const path = getStoredPath(context, id);

    writeFileSync(path, corruptBytes(readFileSync(path)));

    await expect(readDocument(context, id)).rejects.toMatchObject({
      code: 'document_damaged',
    });
  });
});
