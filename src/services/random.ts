import { toHex } from '@exodus/bytes/hex.js';
import type { Cryptography } from '../types/cryptography';

const KEY_BYTE_COUNT = 32;
const UUID_BYTE_COUNT = 16;

/** Returns a random 256-bit key as 64 hexadecimal digits. */
export function createKeyHex(cryptography: Cryptography): string {
  return createRandomHex(cryptography, KEY_BYTE_COUNT);
}

/** Returns a random version 4 UUID. */
export function createId(cryptography: Cryptography): string {
  return createRandomHex(cryptography, UUID_BYTE_COUNT).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})/,
    '$1-$2-4$3-8$4-',
  );
}

function createRandomHex(
  cryptography: Cryptography,
  byteCount: number,
): string {
  return toHex(cryptography.getRandomValues(new Uint8Array(byteCount)));
}
