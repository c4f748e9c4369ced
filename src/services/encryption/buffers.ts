import type { Cryptography } from '../../types/cryptography';
import { concatBytes } from '../../utils/bytes';
import type { CipherOptions } from './chunkCipher';
import { createDecryptingReader, createEncryptingWriter } from './streams';

export async function encryptBytes(
  cryptography: Cryptography,
  options: CipherOptions,
  plaintext: Uint8Array,
): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  const writer = await createEncryptingWriter(cryptography, options, part => {
    parts.push(part);
  });
  await writer.writeBytes(plaintext);
  await writer.close();
  return concatBytes(parts);
}

/** Rejects with `decryption_failed` for other `options` or a modified `ciphertext`. */
export async function decryptBytes(
  cryptography: Cryptography,
  options: CipherOptions,
  ciphertext: Uint8Array,
): Promise<Uint8Array> {
  const reader = await createDecryptingReader(cryptography, options, {
    byteCount: ciphertext.length,
    readRange: (offset, length) =>
      Promise.resolve(ciphertext.subarray(offset, offset + length)),
  });
  return reader.readBytes(reader.byteCount);
}
