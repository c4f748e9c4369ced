import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';

/** Returns a single part itself, without a copy. */
export function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  if (parts.length === 1 && parts[0]) {
    return parts[0];
  }
  const bytes = new Uint8Array(
    parts.reduce((byteCount, part) => byteCount + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Not constant-time, so neither argument may be a secret. */
export function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  return (
    first.length === second.length &&
    first.every((byte, index) => byte === second[index])
  );
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function encodeUtf8(text: string): Uint8Array {
  return utf8fromStringLoose(text);
}

/** Throws when `bytes` is not valid UTF-8. */
export function decodeUtf8(bytes: Uint8Array): string {
  return utf8toString(bytes);
}
