import { readFileSync, rmSync, truncateSync } from 'node:fs';
import {
  addBillDocument,
  createBackup,
  createBytes,
  flipBit,
  IGNORED_PROGRESS,
  PASSPHRASE,
} from '../../../test/backups';
import {
  addDraftDocument,
  getStoredPath,
  listCacheNames,
} from '../../../test/documents';
import { addNotice } from '../../../test/household';
import { openTestDevice } from '../../../test/testDevice';
import { updateDeviceState } from '../../db/deviceState';
import { AppError } from '../../domain/errors';
import type { ServiceContext } from '../context';
import { exportBackup } from './exportBackup';

let context: ServiceContext;
let documentId: string;

beforeEach(async () => {
  ({ context } = await openTestDevice());
  documentId = await addBillDocument(context, createBytes(2_500_000));
});

describe('exportBackup', () => {
  it('writes no readable record', async () => {
    const { path } = await createBackup(context);

    expect(readFileSync(path).includes('Praxis Nord')).toBe(false);
  });

  it.each(['123456789', 'äääää'.normalize('NFD'), '🔑🔑🔑🔑🔑'])(
    'rejects the short passphrase %s',
    async passphrase => {
      await expect(createBackup(context, passphrase)).rejects.toMatchObject({
        code: 'invalid_input',
      });
    },
  );

  it('is refused on a viewer', async () => {
    await updateDeviceState(context.database, { syncRole: 'viewer' });

    await expect(createBackup(context)).rejects.toMatchObject({
      code: 'read_only',
    });
  });

  it('accepts a passphrase of 10 characters', async () => {
    await expect(createBackup(context, '1234567890')).resolves.toBeDefined();
  });

  it.each<[string, (path: string) => void]>([
    ['missing', path => rmSync(path)],
    ['truncated', path => truncateSync(path, 2_000_000)],
    ['damaged in its first chunk', path => flipBit(path, 100)],
    ['damaged in its final chunk', path => flipBit(path, -100)],
  ])('finishes and names a document that is %s', async (_, damageFile) => {
    await addBillDocument(context);
    damageFile(getStoredPath(context, documentId));

    const backup = await createBackup(context);

    expect(backup).toMatchObject({
      summary: { billCount: 2, documentCount: 1 },
      missingDocuments: [
        {
          id: documentId,
          fileName: 'Rechnung.pdf',
          provider: 'Praxis Nord',
          ownerDate: '2026-10-01',
        },
      ],
    });
  });

  it('names the date of the notice that a missing document belongs to', async () => {
    const { id } = await addDraftDocument(context);
    await addNotice(context, { noticeDate: '2026-11-12', documentIds: [id] });
    rmSync(getStoredPath(context, id));

    const { missingDocuments } = await createBackup(context);

    expect(missingDocuments).toMatchObject([
      { provider: null, ownerDate: '2026-11-12' },
    ]);
  });

  it('reports progress that rises to 1', async () => {
    const fractions: number[] = [];

    await exportBackup(context, PASSPHRASE, {
      ...IGNORED_PROGRESS,
      onProgress: fraction => fractions.push(fraction),
    });

    expect(fractions).toEqual(
      fractions.toSorted((left, right) => left - right),
    );
    expect(fractions.at(-1)).toBe(1);
  });

  it.each([
    ['writing', 0.1],
    ['verifying', 0.75],
  ])('leaves no file when cancelled while %s', async (_, cancelFraction) => {
    const controller = new AbortController();
    function onProgress(fraction: number) {
      if (fraction > cancelFraction) {
        controller.abort();
      }
    }

    const result = exportBackup(context, PASSPHRASE, {
      signal: controller.signal,
      onProgress,
    });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(listCacheNames(context)).toEqual([]);
  });

  it('reports a full disk instead of skipping the current document', async () => {
    context.platform.fileSystem.appendFile = (_, bytes) =>
      bytes.length > 1000
        ? Promise.reject(new AppError('storage_full', 'No free space'))
        : Promise.resolve();

    await expect(createBackup(context)).rejects.toMatchObject({
      code: 'storage_full',
    });
  });

  it('detects a file that was not written correctly', async () => {
    const { fileSystem } = context.platform;
    context.platform.fileSystem = {
      ...fileSystem,
      appendFile: (path, bytes) =>
        fileSystem.appendFile(path, bytes.subarray(0, 1_000_000)),
    };

    await expect(createBackup(context)).rejects.toMatchObject({
      code: 'backup_verification_failed',
    });
  });

  it('refuses 4 GiB of documents', async () => {
    await context.database
      .updateTable('documents')
      .set({ sizeBytes: 2 ** 32 })
      .execute();

    await expect(createBackup(context)).rejects.toMatchObject({
      code: 'backup_too_large',
    });
  });
});
