/** Crockford's base 32, which omits the letters that resemble digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const LINK_PREFIX = 'belegklar://join/';

/** Five bits per character make 140 random bits. */
export const JOIN_CODE_LENGTH = 28;

const CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${JOIN_CODE_LENGTH}}$`);
const LINK_PATTERN = new RegExp(`${LINK_PREFIX}([\\w-]*)`, 'i');

/** Encodes each of the `JOIN_CODE_LENGTH` bytes in `randomBytes` as one character. */
export function encodeJoinCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, byte =>
    ALPHABET.charAt(byte % ALPHABET.length),
  ).join('');
}

/** Separates groups of four characters with hyphens. */
export function formatJoinCode(joinCode: string): string {
  return joinCode.replace(/.{4}(?=.)/g, '$&-');
}

export function createJoinLink(joinCode: string): string {
  return LINK_PREFIX + formatJoinCode(joinCode);
}

/** Returns the unvalidated code of the first join link in `text`. */
export function findLinkedCode(text: string): string | undefined {
  return LINK_PATTERN.exec(text)?.[1];
}

/**
 * Accepts a code in any case and spacing, or any `text` that contains a join
 * link. Returns the canonical code, or `undefined` for a malformed one.
 */
export function parseJoinCode(text: string): string | undefined {
  const joinCode = (findLinkedCode(text) ?? text)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE_PATTERN.test(joinCode) ? joinCode : undefined;
}
