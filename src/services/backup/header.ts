import { AppError } from '../../domain/errors';
import type { Cryptography } from '../../types/cryptography';
import type { FileSystem } from '../../types/files';
import { areBytesEqual, createDataView, encodeUtf8 } from '../../utils/bytes';
import { calculateCrc32 } from '../../utils/crc32';
import { decryptBytes, encryptBytes } from '../encryption/buffers';
import type { CipherOptions } from '../encryption/chunkCipher';
import { derivePassphraseKey, type KdfParameters } from '../encryption/keys';

// docs/backup-format.md specifies this layout.

const MAGIC = encodeUtf8('BELEGKLAR BACKUP');
const VERSION = 1;
const OFFSETS = {
  version: 16,
  iterationCount: 17,
  salt: 21,
  keyCheck: 37,
  checksum: 66,
};
const MIN_ITERATION_COUNT = 600_000;
/** Bounds the time for which a crafted file can occupy the device. */
const MAX_ITERATION_COUNT = 10_000_000;

export const BACKUP_HEADER_BYTE_COUNT = 70;

/** Resolves the key for `passphrase`, with a new header as its `associatedData`. */
export async function createBackupCipherOptions(
  cryptography: Cryptography,
  passphrase: string,
): Promise<CipherOptions> {
  const header = new Uint8Array(BACKUP_HEADER_BYTE_COUNT);
  const view = createDataView(header);
  const salt = new Uint8Array(OFFSETS.keyCheck - OFFSETS.salt);
  header.set(MAGIC);
  view.setUint8(OFFSETS.version, VERSION);
  view.setUint32(OFFSETS.iterationCount, MIN_ITERATION_COUNT);
  header.set(cryptography.getRandomValues(salt), OFFSETS.salt);

  const key = await derivePassphraseKey(
    cryptography,
    passphrase,
    getKdfParameters(header),
  );
  const keyCheck = await encryptBytes(
    cryptography,
    { key, associatedData: MAGIC },
    new Uint8Array(),
  );
  header.set(keyCheck, OFFSETS.keyCheck);
  view.setUint32(OFFSETS.checksum, await calculateHeaderChecksum(header));
  return { key, associatedData: header };
}

/** Rejects every file whose fault shows without the passphrase. */
export async function readBackupHeader(
  fileSystem: FileSystem,
  path: string,
): Promise<Uint8Array> {
  const header = await fileSystem.readRange(path, 0, BACKUP_HEADER_BYTE_COUNT);
  if (!areBytesEqual(header.subarray(0, MAGIC.length), MAGIC)) {
    throw new AppError('backup_invalid', 'header lacks the magic bytes');
  }

  // Without the checksum, a damaged salt would look like a wrong passphrase.
  const view = createDataView(header);
  if (
    header.length < BACKUP_HEADER_BYTE_COUNT ||
    view.getUint32(OFFSETS.checksum) !== (await calculateHeaderChecksum(header))
  ) {
    throw new AppError(
      'backup_damaged',
      'header is truncated or fails its checksum',
    );
  }

  const version = view.getUint8(OFFSETS.version);
  if (version !== VERSION) {
    throw new AppError(
      'backup_version_unsupported',
      `version is ${version}, expected ${VERSION}`,
    );
  }

  const { iterationCount } = getKdfParameters(header);
  if (
    iterationCount < MIN_ITERATION_COUNT ||
    iterationCount > MAX_ITERATION_COUNT
  ) {
    throw new AppError(
      'backup_damaged',
      `iterationCount ${iterationCount} is outside ${MIN_ITERATION_COUNT} to ${MAX_ITERATION_COUNT}`,
    );
  }
  return header;
}

/** Rejects with `backup_passphrase_incorrect` unless `passphrase` created `header`. */
export async function deriveBackupCipherOptions(
  cryptography: Cryptography,
  header: Uint8Array,
  passphrase: string,
): Promise<CipherOptions> {
  const key = await derivePassphraseKey(
    cryptography,
    passphrase,
    getKdfParameters(header),
  );
  const keyCheck = header.subarray(OFFSETS.keyCheck, OFFSETS.checksum);
  try {
    await decryptBytes(cryptography, { key, associatedData: MAGIC }, keyCheck);
  } catch {
    throw new AppError(
      'backup_passphrase_incorrect',
      'passphrase does not decrypt keyCheck',
    );
  }
  return { key, associatedData: header };
}

function getKdfParameters(header: Uint8Array): KdfParameters {
  return {
    iterationCount: createDataView(header).getUint32(OFFSETS.iterationCount),
    salt: header.slice(OFFSETS.salt, OFFSETS.keyCheck),
  };
}

function calculateHeaderChecksum(header: Uint8Array): Promise<number> {
  return calculateCrc32(header.subarray(0, OFFSETS.checksum));
}
