import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import {
  addBillDocument,
  createBackup,
  createBytes,
  IGNORED_PROGRESS,
  PASSPHRASE,
} from '../../../test/backups';
import { openTestDevice } from '../../../test/testDevice';
import { encodeUtf8 } from '../../utils/bytes';
import type { ServiceContext } from '../context';
import { stageBackup } from './stageBackup';

// The offsets of docs/backup-format.md.
const VERSION_OFFSET = 16;
const ITERATION_COUNT_OFFSET = 17;
const SALT_OFFSET = 21;
const CHECKSUM_OFFSET = 66;
const FIRST_CHUNK_OFFSET = 83;
const CHUNK_LENGTH = 1_048_592;
const CONTENT = createBytes(3_500_000);

let context: ServiceContext;
let backupBytes: Buffer;

beforeAll(async () => {
  ({ context } = await openTestDevice());
  await addBillDocument(context, CONTENT);
  backupBytes = readFileSync((await createBackup(context)).path);
});

function stageBytes(
  bytes: Uint8Array,
  { passphrase = PASSPHRASE, progress = IGNORED_PROGRESS } = {},
) {
  const path = `${context.platform.fileSystem.cacheDirectory}/picked`;
  writeFileSync(path, bytes);
  return stageBackup(context.platform, { path, passphrase }, progress);
}

function copyWithFlippedBit(byteIndex: number): Uint8Array {
  return backupBytes.with(byteIndex, (backupBytes.at(byteIndex) ?? 0) ^ 1);
}

/** The header's checksum stays valid. */
function copyWithHeaderField(
  offset: number,
  byteCount: number,
  value: number,
): Uint8Array {
  const bytes = Buffer.from(backupBytes);
  bytes.writeUIntBE(value, offset, byteCount);
  bytes.writeUInt32BE(
    crc32(bytes.subarray(0, CHECKSUM_OFFSET)),
    CHECKSUM_OFFSET,
  );
  return bytes;
}

function copyWithChunks(indexes: number[]): Uint8Array {
  const offsets = indexes.map(
    index => FIRST_CHUNK_OFFSET + index * CHUNK_LENGTH,
  );
  return Buffer.concat([
    backupBytes.subarray(0, FIRST_CHUNK_OFFSET),
    ...offsets.map(offset =>
      backupBytes.subarray(offset, offset + CHUNK_LENGTH),
    ),
  ]);
}

describe('stageBackup', () => {
  it.each(['NFC', 'NFD'])(
    'accepts the %s form of the passphrase',
    async form => {
      const { summary } = await stageBytes(backupBytes, {
        passphrase: PASSPHRASE.normalize(form),
      });

      expect(summary).toMatchObject({
        profileCount: 1,
        billCount: 1,
        noticeCount: 0,
        documentCount: 1,
      });
    },
  );

  it('rejects a wrong passphrase', async () => {
    await expect(
      stageBytes(backupBytes, { passphrase: PASSPHRASE.toUpperCase() }),
    ).rejects.toMatchObject({
      code: 'backup_passphrase_incorrect',
    });
  });

  it.each(['', '%PDF-1.7'])(
    'rejects a file with the content "%s" as no backup',
    async content => {
      await expect(stageBytes(encodeUtf8(content))).rejects.toMatchObject({
        code: 'backup_invalid',
      });
    },
  );

  it('rejects a newer version', async () => {
    await expect(
      stageBytes(copyWithHeaderField(VERSION_OFFSET, 1, 2)),
    ).rejects.toMatchObject({
      code: 'backup_version_unsupported',
    });
  });

  it.each([0, 599_999, 10_000_001, 2 ** 32 - 1])(
    'rejects %i KDF iterations',
    async iterationCount => {
      await expect(
        stageBytes(
          copyWithHeaderField(ITERATION_COUNT_OFFSET, 4, iterationCount),
        ),
      ).rejects.toMatchObject({
        code: 'backup_damaged',
      });
    },
  );

  it.each<[string, () => Uint8Array]>([
    ['a flipped bit in the version', () => copyWithFlippedBit(VERSION_OFFSET)],
    ['a flipped bit in the salt', () => copyWithFlippedBit(SALT_OFFSET)],
    [
      'a flipped bit in the first chunk',
      () => copyWithFlippedBit(FIRST_CHUNK_OFFSET),
    ],
    ['a flipped bit in a document', () => copyWithFlippedBit(2_000_000)],
    ['a flipped bit in the last byte', () => copyWithFlippedBit(-1)],
    [
      'truncation inside the header',
      () => backupBytes.subarray(0, SALT_OFFSET),
    ],
    ['truncation before the first chunk', () => copyWithChunks([])],
    ['truncation at a chunk boundary', () => copyWithChunks([0, 1, 2])],
    ['truncation by one byte', () => backupBytes.subarray(0, -1)],
    ['an appended byte', () => Buffer.concat([backupBytes, Buffer.of(0)])],
    ['reordered chunks', () => copyWithChunks([0, 2, 1, 3])],
  ])('reports %s as damage', async (_, createDamagedCopy) => {
    await expect(stageBytes(createDamagedCopy())).rejects.toMatchObject({
      code: 'backup_damaged',
    });
  });

  it('stops when cancelled', async () => {
    const controller = new AbortController();
    const progress = {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };

    await expect(stageBytes(backupBytes, { progress })).rejects.toMatchObject({
      code: 'cancelled',
    });
  });

  it('leaves no staged file after a failure', async () => {
    const listFiles = () =>
      readdirSync(context.platform.fileSystem.dataDirectory, {
        recursive: true,
        withFileTypes: true,
      }).filter(entry => entry.isFile());
    const expectedFiles = listFiles();

    await expect(stageBytes(copyWithFlippedBit(-1))).rejects.toThrow();

    expect(listFiles()).toEqual(expectedFiles);
  });
});
