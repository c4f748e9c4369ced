import { AppError } from '../../domain/errors';
import type { Cryptography } from '../../types/cryptography';
import { concatBytes, createDataView } from '../../utils/bytes';

// docs/backup-format.md specifies this format. A released version never changes.

const VERSION = 1;
const NONCE_BYTE_COUNT = 12;
const NONCE_COUNTER_OFFSET = 8;

export const HEADER_BYTE_COUNT = 1 + NONCE_BYTE_COUNT;
export const TAG_BYTE_COUNT = 16;
/** The plaintext size of every chunk but the final one, which can be shorter. */
export const CHUNK_BYTE_COUNT = 1024 * 1024;

export interface CipherOptions {
  /** 32 bytes. */
  key: Uint8Array;
  /** Authenticated but not stored: decryption needs the same bytes. */
  associatedData: Uint8Array;
}

interface Chunk {
  bytes: Uint8Array;
  index: number;
  isFinal: boolean;
}

interface ChunkCipher {
  encryptChunk(chunk: Chunk): Promise<Uint8Array>;
  decryptChunk(chunk: Chunk): Promise<Uint8Array>;
}

/** The version and a random nonce. One header must serve only one plaintext. */
export function createHeader(cryptography: Cryptography): Uint8Array {
  return concatBytes([
    Uint8Array.of(VERSION),
    cryptography.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT)),
  ]);
}

/**
 * AES-256-GCM. Each chunk authenticates its `index` and `isFinal`, so reordered,
 * repeated and missing chunks fail with `decryption_failed`.
 */
export async function createChunkCipher(
  { subtle }: Cryptography,
  { key, associatedData }: CipherOptions,
  header: Uint8Array,
): Promise<ChunkCipher> {
  if (header.length !== HEADER_BYTE_COUNT || header[0] !== VERSION) {
    throw new AppError(
      'decryption_failed',
      `header is truncated or its version is not ${VERSION}`,
    );
  }
  const aesKey = await subtle.importKey(
    'raw',
    key,
    { name: 'AES-GCM' },
    false,
    ['encrypt', 'decrypt'],
  );

  function createParameters({ index, isFinal }: Chunk) {
    const iv = Uint8Array.from(header.subarray(1));
    const ivView = createDataView(iv);
    ivView.setUint32(
      NONCE_COUNTER_OFFSET,
      ivView.getUint32(NONCE_COUNTER_OFFSET) ^ index,
    );

    const position = Uint8Array.of(0, 0, 0, 0, Number(isFinal));
    createDataView(position).setUint32(0, index);
    const additionalData = concatBytes([header, position, associatedData]);
    return { name: 'AES-GCM', iv, additionalData } as const;
  }

  return {
    async encryptChunk(chunk) {
      return new Uint8Array(
        await subtle.encrypt(createParameters(chunk), aesKey, chunk.bytes),
      );
    },
    async decryptChunk(chunk) {
      try {
        return new Uint8Array(
          await subtle.decrypt(createParameters(chunk), aesKey, chunk.bytes),
        );
      } catch {
        throw new AppError(
          'decryption_failed',
          `The chunk at index ${chunk.index} failed authentication`,
        );
      }
    },
  };
}
