import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { fromHex } from '@exodus/bytes/hex.js';
import { getErrorCode } from '../../domain/errors';
import { parseChange, type Change } from '../../domain/sync/change';
import type { Cryptography } from '../../types/cryptography';
import type { EncryptedChange } from '../../types/sync';
import { decodeUtf8, encodeUtf8 } from '../../utils/bytes';
import { decryptBytes, encryptBytes } from '../encryption/buffers';
import { deriveSubkey } from '../encryption/keys';

// docs/sync.md specifies the labels in this file. A released label never changes.

interface Household {
  householdId: string;
  householdKeyHex: string;
}

/** Converts between text and base64 ciphertext. */
interface TextCipher {
  encryptText(text: string): Promise<string>;
  decryptText(ciphertext: string): Promise<string>;
}

interface JoinSecrets {
  /** Proves to the server that the device knows the join code. */
  joinToken: string;
  /** Wraps the household key. It cannot be derived from `joinToken`. */
  keyCipher: TextCipher;
}

export async function deriveJoinSecrets(
  cryptography: Cryptography,
  joinCode: string,
): Promise<JoinSecrets> {
  const secret = encodeUtf8(joinCode);
  const tokenBytes = await deriveSubkey(
    cryptography,
    secret,
    'belegklar/join-token',
  );
  const wrappingKey = await deriveSubkey(
    cryptography,
    secret,
    'belegklar/wrapping-key',
  );
  return {
    joinToken: toBase64(tokenBytes),
    keyCipher: createTextCipher(cryptography, wrappingKey, 'household-key'),
  };
}

export function createDeviceNameCipher(
  cryptography: Cryptography,
  householdKeyHex: string,
): TextCipher {
  return createTextCipher(
    cryptography,
    fromHex(householdKeyHex),
    'device-name',
  );
}

/** Its ciphertext does not decrypt under another household or `changeId`. */
export function createChangeCipher(
  cryptography: Cryptography,
  { householdId, householdKeyHex }: Household,
  changeId: string,
): TextCipher {
  return createTextCipher(
    cryptography,
    fromHex(householdKeyHex),
    `change/${householdId}/${changeId}`,
  );
}

/** Resolves `null` for a damaged change. Rejects with `sync_update_required` only. */
export async function decryptChange(
  cryptography: Cryptography,
  household: Household,
  { changeId, ciphertext }: EncryptedChange,
): Promise<Change | null> {
  const cipher = createChangeCipher(cryptography, household, changeId);
  try {
    return parseChange(await cipher.decryptText(ciphertext));
  } catch (error) {
    if (getErrorCode(error) === 'sync_update_required') {
      throw error;
    }
    return null;
  }
}

function createTextCipher(
  cryptography: Cryptography,
  key: Uint8Array,
  label: string,
): TextCipher {
  const options = { key, associatedData: encodeUtf8(label) };
  return {
    encryptText: async text =>
      toBase64(await encryptBytes(cryptography, options, encodeUtf8(text))),
    decryptText: async ciphertext =>
      decodeUtf8(
        await decryptBytes(cryptography, options, fromBase64(ciphertext)),
      ),
  };
}
