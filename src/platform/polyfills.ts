import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import structuredClone from '@ungap/structured-clone';

// Hermes has neither global, and embedding a font in a PDF needs both.
if (!('TextDecoder' in globalThis)) {
  Object.assign(globalThis, { TextDecoder });
}
if (!('structuredClone' in globalThis)) {
  Object.assign(globalThis, { structuredClone });
}
