import { fromHex } from '@exodus/bytes/hex.js';
import type { DocumentFile } from '../../domain/records/document';
import type {
  Cryptography,
  DerivationParameters,
} from '../../types/cryptography';
import { encodeUtf8 } from '../../utils/bytes';
import type { CipherOptions } from './chunkCipher';

const KEY_BIT_COUNT = 256;

export interface KdfParameters {
  salt: Uint8Array;
  iterationCount: number;
}

/** PBKDF2-SHA512. Normalizes `passphrase` to NFC, because keyboards encode "ä" in two ways. */
export function derivePassphraseKey(
  cryptography: Cryptography,
  passphrase: string,
  { salt, iterationCount }: KdfParameters,
): Promise<Uint8Array> {
  return deriveKey(cryptography, encodeUtf8(passphrase.normalize('NFC')), {
    name: 'PBKDF2',
    hash: 'SHA-512',
    salt,
    iterations: iterationCount,
  });
}

/** HKDF-SHA256: one independent key per `label`. `secret` must have at least 128 bits of entropy. */
export function deriveSubkey(
  cryptography: Cryptography,
  secret: Uint8Array,
  label: string,
): Promise<Uint8Array> {
  return deriveKey(cryptography, secret, {
    name: 'HKDF',
    hash: 'SHA-256',
    // The default salt of RFC 5869.
    salt: new Uint8Array(32),
    info: encodeUtf8(label),
  });
}

/** A key encrypts only one document, so the file needs no associated data. */
export function getDocumentCipherOptions({
  keyHex,
}: Pick<DocumentFile, 'keyHex'>): CipherOptions {
  return { key: fromHex(keyHex), associatedData: new Uint8Array() };
}

async function deriveKey(
  { subtle }: Cryptography,
  secret: Uint8Array,
  parameters: DerivationParameters,
): Promise<Uint8Array> {
  const baseKey = await subtle.importKey(
    'raw',
    secret,
    { name: parameters.name },
    false,
    ['deriveBits'],
  );
  return new Uint8Array(
    await subtle.deriveBits(parameters, baseKey, KEY_BIT_COUNT),
  );
}
