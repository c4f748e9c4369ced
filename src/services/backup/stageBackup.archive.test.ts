import { writeFileSync } from 'node:fs';
import { zipSync } from 'fflate';
import {
  addBillDocument,
  createBytes,
  IGNORED_PROGRESS,
  PASSPHRASE,
} from '../../../test/backups';
import { openTestDevice } from '../../../test/testDevice';
import { decodeUtf8, encodeUtf8 } from '../../utils/bytes';
import type { ServiceContext } from '../context';
import { encryptBytes } from '../encryption/buffers';
import { createBackupCipherOptions } from './header';
import { encodeManifest, selectBackupRecords } from './manifest';
import { stageBackup } from './stageBackup';

const CONTENT = createBytes(100);

let context: ServiceContext;
let documentId: string;
let manifestText: string;

beforeAll(async () => {
  ({ context } = await openTestDevice());
  documentId = await addBillDocument(context, CONTENT);
  manifestText = decodeUtf8(
    encodeManifest(0, await selectBackupRecords(context.database)),
  );
});

function stageBytes(bytes: Uint8Array) {
  const path = `${context.platform.fileSystem.cacheDirectory}/picked`;
  writeFileSync(path, bytes);
  return stageBackup(
    context.platform,
    { path, passphrase: PASSPHRASE },
    IGNORED_PROGRESS,
  );
}

/** A correctly encrypted backup with arbitrary content. */
async function encryptArchive(
  manifest: string,
  entries: Record<string, Uint8Array> = {},
): Promise<Uint8Array> {
  const { cryptography } = context.platform;
  const options = await createBackupCipherOptions(cryptography, PASSPHRASE);
  const archive = zipSync(
    { 'manifest.json': encodeUtf8(manifest), ...entries },
    { level: 0 },
  );
  return Buffer.concat([
    options.associatedData,
    await encryptBytes(cryptography, options, archive),
  ]);
}

describe('stageBackup with a crafted archive', () => {
  it('accepts a valid one', async () => {
    const bytes = await encryptArchive(manifestText, {
      [`documents/${documentId}.pdf`]: CONTENT,
    });

    await expect(stageBytes(bytes)).resolves.toMatchObject({
      summary: { documentCount: 1 },
    });
  });

  it.each([
    '../../belegklar.db',
    '/belegklar.db',
    'documents/../../a.pdf',
    '..\\a.pdf',
  ])('rejects the entry name %s', async name => {
    const bytes = await encryptArchive(manifestText, { [name]: CONTENT });

    await expect(stageBytes(bytes)).rejects.toMatchObject({
      code: 'backup_damaged',
    });
  });

  it('rejects content that differs from its record', async () => {
    const bytes = await encryptArchive(manifestText, {
      [`documents/${documentId}.pdf`]: CONTENT.toReversed(),
    });

    await expect(stageBytes(bytes)).rejects.toMatchObject({
      code: 'backup_damaged',
    });
  });

  it.each<[string, () => string]>([
    ['invalid JSON', () => manifestText.slice(0, -1)],
    [
      'a negative amount',
      () => manifestText.replace('"amountCents":', '"amountCents":-'),
    ],
    [
      'a path as a document id',
      () => manifestText.replace(documentId, '../../a'),
    ],
  ])('rejects a manifest with %s', async (_, createManifest) => {
    const bytes = await encryptArchive(createManifest());

    await expect(stageBytes(bytes)).rejects.toMatchObject({
      code: 'backup_damaged',
    });
  });
});
