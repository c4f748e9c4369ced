import { readFileSync, writeFileSync } from 'node:fs';
import {
  addDraftDocument,
  getStoredPath,
  listStoredNames,
} from '../../../test/documents';
import { openTestDevice } from '../../../test/testDevice';
import { AppError } from '../../domain/errors';

describe('storeDraftDocument', () => {
  it.each([
    ['scan-upright.jpg', /JFIF/],
    ['filled-form.pdf', /%PDF-|endobj/],
  ])('writes no plaintext of %s', async (fileName, plaintextPattern) => {
    const { context } = await openTestDevice();

    const { id } = await addDraftDocument(context, fileName);

    expect(readFileSync(getStoredPath(context, id), 'latin1')).not.toMatch(
      plaintextPattern,
    );
  });

  it('gives each document its own key', async () => {
    const { context } = await openTestDevice();

    await addDraftDocument(context);
    await addDraftDocument(context);

    const keys = [...context.draftDocuments.values()].map(file => file.keyHex);
    expect(new Set(keys).size).toBe(2);
  });

  it('keeps the key out of its result', async () => {
    const { context } = await openTestDevice();

    expect(await addDraftDocument(context)).not.toHaveProperty('keyHex');
  });

  it('leaves the stored files unchanged when the disk is full', async () => {
    const { context, platform } = await openTestDevice();
    await addDraftDocument(context);
    const expectedNames = listStoredNames(context);
    platform.fileSystem.writeFile = (path, bytes) => {
      writeFileSync(path, bytes.subarray(0, 10));
      return Promise.reject(new AppError('storage_full', 'No free space'));
    };

    await expect(addDraftDocument(context)).rejects.toMatchObject({
      code: 'storage_full',
    });

    expect(listStoredNames(context)).toEqual(expectedNames);
  });
});
