import { pathToFileURL } from 'node:url';
import { getInputPath, listCacheNames } from '../../../test/documents';
import { openTestDevice, type OpenTestDevice } from '../../../test/testDevice';
import { updateDeviceState } from '../../db/deviceState';
import { loadPdf } from '../pdf/loadPdf';
import {
  importPdfFiles,
  importPdfUrl,
  type PasswordPrompt,
} from './importPdfFiles';
import { readDocument } from './readDocument';

const cancelPrompt: PasswordPrompt = () => Promise.resolve(null);
const enterPassword: PasswordPrompt = pdf => pdf.importWithPassword('geheim');

async function importInputs(
  { context, files, platform }: OpenTestDevice,
  fileNames: string[],
  promptForPassword = cancelPrompt,
) {
  files.pickedPaths = fileNames.map(getInputPath);
  return importPdfFiles(
    context,
    await platform.filePicker.pickPdfFiles(),
    promptForPassword,
  );
}

describe('importPdfFiles', () => {
  it.each([
    'filled-form.pdf',
    'image-only.pdf',
    'owner-locked-aes256.pdf',
    'owner-locked-rc4.pdf',
    'rotated-90.pdf',
  ])('imports %s without a password', async fileName => {
    const result = await importInputs(await openTestDevice(), [fileName]);

    expect(result).toMatchObject({
      documents: [{ kind: 'pdf', fileName }],
      failures: [],
    });
  });

  it.each([
    ['not-a-pdf.pdf', 'pdf_invalid'],
    ['scan-upright.jpg', 'pdf_invalid'],
    ['truncated.pdf', 'pdf_truncated'],
  ])('rejects %s with %s', async (fileName, errorCode) => {
    const result = await importInputs(await openTestDevice(), [fileName]);

    expect(result).toEqual({
      documents: [],
      failures: [{ fileName, errorCode }],
    });
  });

  it('rejects a file over 50 MB without reading it', async () => {
    const device = await openTestDevice();
    const { fileSystem } = device.platform;
    fileSystem.getFileSize = () => Promise.resolve(50_000_001);
    const readFile = jest.spyOn(fileSystem, 'readFile');

    const { failures } = await importInputs(device, ['rotated-90.pdf']);

    expect(failures).toMatchObject([{ errorCode: 'file_too_large' }]);
    expect(readFile).not.toHaveBeenCalled();
  });

  it('keeps the valid files of a mixed selection', async () => {
    const { documents } = await importInputs(await openTestDevice(), [
      'rotated-90.pdf',
      'truncated.pdf',
      'filled-form.pdf',
    ]);

    expect(documents).toMatchObject([
      { fileName: 'rotated-90.pdf' },
      { fileName: 'filled-form.pdf' },
    ]);
  });

  it('stores a protected PDF so that it opens without its password', async () => {
    const device = await openTestDevice();

    const { documents } = await importInputs(
      device,
      ['password-geheim.pdf'],
      enterPassword,
    );

    const storedBytes = await readDocument(
      device.context,
      documents[0]?.id ?? '',
    );
    expect((await loadPdf(storedBytes)).isEncrypted).toBe(false);
  });

  it('skips a file whose password prompt is cancelled', async () => {
    const result = await importInputs(await openTestDevice(), [
      'password-geheim.pdf',
    ]);

    expect(result).toEqual({ documents: [], failures: [] });
  });

  it.each([
    ['an import', 'rotated-90.pdf'],
    ['a failure', 'truncated.pdf'],
    ['a cancelled password prompt', 'password-geheim.pdf'],
  ])('leaves no plaintext copy after %s', async (_, fileName) => {
    const device = await openTestDevice();

    await importInputs(device, [fileName]);

    expect(listCacheNames(device.context)).toEqual([]);
  });
});

describe('importPdfUrl', () => {
  it('discards the file on a viewer device', async () => {
    const { context } = await openTestDevice();
    await updateDeviceState(context.database, { syncRole: 'viewer' });
    const url = pathToFileURL(getInputPath('rotated-90.pdf')).href;

    await expect(
      importPdfUrl(context, url, cancelPrompt),
    ).rejects.toMatchObject({ code: 'read_only' });

    expect(listCacheNames(context)).toEqual([]);
  });
});
