import type { AppPlatform } from '../../types/platform';
import type { CipherOptions } from './chunkCipher';
import {
  createDecryptingReader,
  createEncryptingWriter,
  type DecryptingReader,
  type EncryptingWriter,
} from './streams';

/** Replaces the file at `path`. The ciphertext follows the unencrypted `prefix`. */
export async function createEncryptedFile(
  { cryptography, fileSystem }: AppPlatform,
  path: string,
  options: CipherOptions,
  prefix: Uint8Array = new Uint8Array(),
): Promise<EncryptingWriter> {
  await fileSystem.writeFile(path, prefix);
  return createEncryptingWriter(cryptography, options, bytes =>
    fileSystem.appendFile(path, bytes),
  );
}

/** Reads the ciphertext that follows the first `prefixByteCount` bytes of the file. */
export async function openEncryptedFile(
  { cryptography, fileSystem }: AppPlatform,
  path: string,
  options: CipherOptions,
  prefixByteCount = 0,
): Promise<DecryptingReader> {
  return createDecryptingReader(cryptography, options, {
    byteCount: (await fileSystem.getFileSize(path)) - prefixByteCount,
    readRange: (offset, length) =>
      fileSystem.readRange(path, prefixByteCount + offset, length),
  });
}
