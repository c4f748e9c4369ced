import { webcrypto } from 'node:crypto';
import { createBytes, hashBytes } from '../../../test/backups';
import { decodeUtf8, encodeUtf8 } from '../../utils/bytes';
import { decryptBytes, encryptBytes } from './buffers';
import {
  CHUNK_BYTE_COUNT,
  HEADER_BYTE_COUNT,
  TAG_BYTE_COUNT,
} from './chunkCipher';

const OPTIONS = {
  key: new Uint8Array(32).fill(1),
  associatedData: encodeUtf8('context'),
};
/** "Belegklar", encrypted with node:crypto as docs/backup-format.md specifies. */
const CIPHERTEXT = Buffer.from(
  '0102020202020202020202020245b3a52c2d3cad9ca15b18f487a4d52c21740b52e664adbd05',
  'hex',
);
const FAILURE = { code: 'decryption_failed' };

function selectChunks(ciphertext: Uint8Array, indexes: number[]): Uint8Array {
  const length = CHUNK_BYTE_COUNT + TAG_BYTE_COUNT;
  const body = ciphertext.subarray(HEADER_BYTE_COUNT);
  return Buffer.concat([
    ciphertext.subarray(0, HEADER_BYTE_COUNT),
    ...indexes.map(index =>
      body.subarray(index * length, (index + 1) * length),
    ),
  ]);
}

describe('encryptBytes', () => {
  it.each([
    0,
    1,
    CHUNK_BYTE_COUNT - 1,
    CHUNK_BYTE_COUNT,
    CHUNK_BYTE_COUNT + 1,
    2 * CHUNK_BYTE_COUNT,
  ])('round-trips %i bytes', async byteCount => {
    const plaintext = createBytes(byteCount);

    const ciphertext = await encryptBytes(webcrypto, OPTIONS, plaintext);

    expect(hashBytes(await decryptBytes(webcrypto, OPTIONS, ciphertext))).toBe(
      hashBytes(plaintext),
    );
  });

  it('uses a new nonce for each call', async () => {
    const first = await encryptBytes(webcrypto, OPTIONS, createBytes(8));
    const second = await encryptBytes(webcrypto, OPTIONS, createBytes(8));

    expect(first).not.toEqual(second);
  });

  it('uses a new nonce for each chunk', async () => {
    const ciphertext = await encryptBytes(
      webcrypto,
      OPTIONS,
      new Uint8Array(2 * CHUNK_BYTE_COUNT),
    );

    expect(selectChunks(ciphertext, [0]).subarray(0, 64)).not.toEqual(
      selectChunks(ciphertext, [1]).subarray(0, 64),
    );
  });
});

describe('decryptBytes', () => {
  it('reads a fixed version 1 ciphertext', async () => {
    expect(decodeUtf8(await decryptBytes(webcrypto, OPTIONS, CIPHERTEXT))).toBe(
      'Belegklar',
    );
  });

  it.each(['key', 'associatedData'])('rejects another %s', async optionName => {
    const options = { ...OPTIONS, [optionName]: new Uint8Array(32) };

    await expect(
      decryptBytes(webcrypto, options, CIPHERTEXT),
    ).rejects.toMatchObject(FAILURE);
  });

  it('rejects a flipped bit in any byte', async () => {
    for (const [index, byte] of CIPHERTEXT.entries()) {
      await expect(
        decryptBytes(webcrypto, OPTIONS, CIPHERTEXT.with(index, byte ^ 1)),
      ).rejects.toMatchObject(FAILURE);
    }
  });

  it('rejects truncation to any length', async () => {
    for (const length of CIPHERTEXT.keys()) {
      await expect(
        decryptBytes(webcrypto, OPTIONS, CIPHERTEXT.subarray(0, length)),
      ).rejects.toMatchObject(FAILURE);
    }
  });

  it.each([
    ['reordered chunks', [1, 0, 2]],
    ['a repeated chunk', [0, 0, 2]],
    ['a missing final chunk', [0, 1]],
    ['a chunk after the final one', [0, 1, 2, 2]],
  ])('rejects %s', async (_, indexes) => {
    const ciphertext = await encryptBytes(
      webcrypto,
      OPTIONS,
      createBytes(3 * CHUNK_BYTE_COUNT),
    );

    await expect(
      decryptBytes(webcrypto, OPTIONS, selectChunks(ciphertext, indexes)),
    ).rejects.toMatchObject(FAILURE);
  });
});
