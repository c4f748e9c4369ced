import { AppError } from '../../domain/errors';
import type { Cryptography } from '../../types/cryptography';
import { concatBytes } from '../../utils/bytes';
import {
  CHUNK_BYTE_COUNT,
  createChunkCipher,
  createHeader,
  HEADER_BYTE_COUNT,
  TAG_BYTE_COUNT,
  type CipherOptions,
} from './chunkCipher';

const ENCRYPTED_CHUNK_BYTE_COUNT = CHUNK_BYTE_COUNT + TAG_BYTE_COUNT;

/** Receives the next bytes of a stream. */
export type ByteSink = (bytes: Uint8Array) => Promise<void> | void;

export interface ByteSource {
  byteCount: number;
  /** Resolves fewer than `length` bytes only at the end of the source. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export interface EncryptingWriter {
  writeBytes: (plaintext: Uint8Array) => Promise<void>;
  /** Writes the final chunk. Without it, the output does not decrypt. */
  close: () => Promise<void>;
}

/** Yields authenticated bytes only. Rejects a read beyond the end. */
export interface DecryptingReader {
  /** The size of the plaintext. */
  byteCount: number;
  readBytes(length: number): Promise<Uint8Array>;
  /** Passes the next `length` bytes to `sink`, at most one chunk at a time. */
  pipeBytes(length: number, sink: ByteSink): Promise<void>;
}

/** Encrypts into `sink` and holds at most one chunk in memory. */
export async function createEncryptingWriter(
  cryptography: Cryptography,
  options: CipherOptions,
  sink: ByteSink,
): Promise<EncryptingWriter> {
  const header = createHeader(cryptography);
  const cipher = await createChunkCipher(cryptography, options, header);
  const pendingParts: Uint8Array[] = [];
  let pendingByteCount = 0;
  let index = 0;

  async function writeChunk(isFinal: boolean): Promise<void> {
    const bytes = concatBytes(pendingParts.splice(0));
    await sink(await cipher.encryptChunk({ bytes, index, isFinal }));
    pendingByteCount = 0;
    index += 1;
  }

  async function writeBytes(plaintext: Uint8Array): Promise<void> {
    let offset = 0;
    while (offset < plaintext.length) {
      // A full chunk stays pending until more bytes prove that it is not final.
      if (pendingByteCount === CHUNK_BYTE_COUNT) {
        await writeChunk(false);
      }
      const part = plaintext.subarray(
        offset,
        offset + CHUNK_BYTE_COUNT - pendingByteCount,
      );
      pendingParts.push(part);
      pendingByteCount += part.length;
      offset += part.length;
    }
  }

  await sink(header);
  return { writeBytes, close: () => writeChunk(true) };
}

/** Decrypts `source` in order and holds at most one chunk in memory. */
export async function createDecryptingReader(
  cryptography: Cryptography,
  options: CipherOptions,
  source: ByteSource,
): Promise<DecryptingReader> {
  const header = await source.readRange(0, HEADER_BYTE_COUNT);
  const cipher = await createChunkCipher(cryptography, options, header);
  const bodyByteCount = source.byteCount - HEADER_BYTE_COUNT;
  const chunkCount = Math.ceil(bodyByteCount / ENCRYPTED_CHUNK_BYTE_COUNT);
  let nextIndex = 0;

  async function readChunk(): Promise<Uint8Array> {
    const index = nextIndex;
    if (index >= chunkCount) {
      throw new AppError(
        'decryption_failed',
        `source ends after ${chunkCount} chunks`,
      );
    }
    nextIndex += 1;
    const bytes = await source.readRange(
      HEADER_BYTE_COUNT + index * ENCRYPTED_CHUNK_BYTE_COUNT,
      ENCRYPTED_CHUNK_BYTE_COUNT,
    );
    return cipher.decryptChunk({
      bytes,
      index,
      isFinal: index === chunkCount - 1,
    });
  }

  // Reading the first chunk here also authenticates an empty plaintext.
  let unreadBytes = await readChunk();

  function takeUnreadBytes(maxLength: number): Uint8Array {
    const part = unreadBytes.subarray(0, maxLength);
    unreadBytes = unreadBytes.subarray(part.length);
    return part;
  }

  async function pipeBytes(length: number, sink: ByteSink): Promise<void> {
    let remainingByteCount = length;
    while (remainingByteCount > 0) {
      if (unreadBytes.length === 0) {
        unreadBytes = await readChunk();
      }
      const part = takeUnreadBytes(remainingByteCount);
      remainingByteCount -= part.length;
      await sink(part);
    }
  }

  async function readBytes(length: number): Promise<Uint8Array> {
    if (length <= unreadBytes.length) {
      return takeUnreadBytes(length);
    }
    const bytes = new Uint8Array(length);
    let offset = 0;
    await pipeBytes(length, part => {
      bytes.set(part, offset);
      offset += part.length;
    });
    return bytes;
  }

  return {
    byteCount: bodyByteCount - chunkCount * TAG_BYTE_COUNT,
    readBytes,
    pipeBytes,
  };
}
