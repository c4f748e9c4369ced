import { arrayAsString, decodeFromBase64 } from '@cantoo/pdf-lib';
import { TextEncoder } from '@exodus/bytes/encoding-lite.js';

// The phone's Hermes has both globals. The older command-line VM lacks them.
Object.assign(globalThis, {
  TextEncoder,
  // Not `fromBase64` of @exodus/bytes, which calls `atob` if it exists.
  atob: (base64: string) => arrayAsString(decodeFromBase64(base64)),
});
