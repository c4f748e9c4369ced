import { arrayAsString, parseToUnicode, PDFArray } from '@cantoo/pdf-lib';
import {
  decodeStream,
  getElements,
  getEntry,
  getNumber,
  getNumbers,
  type OptionalObject,
} from './pdfObjects';

// A range of a few bytes can name billions of codes, so both tables are bounded.

const MAX_CHARACTER_CODE = 0xffff;
const MAX_CODE_COUNT = MAX_CHARACTER_CODE + 1;
const MAX_UNICODE_MAP_BYTE_COUNT = 250_000;

const RANGE_SECTION_PATTERN = /beginbfrange[\s\S]*?endbfrange/g;
/** `<firstCode> <lastCode>`, then the first text or an array of texts. */
const RANGE_PATTERN =
  /<([\da-f]+)>\s*<([\da-f]+)>\s*(?:<[\da-f]+>|\[[^\]]*\])/gi;

/** Returns an empty map for a `ToUnicode` stream that is missing or exceeds a limit. */
export function readUnicodeMap(font: OptionalObject): Map<number, string> {
  const source = arrayAsString(
    decodeStream(getEntry(font, 'ToUnicode'), MAX_UNICODE_MAP_BYTE_COUNT),
  );
  return hasBoundedRanges(source)
    ? parseToUnicode(source)
    : new Map<number, string>();
}

function hasBoundedRanges(source: string): boolean {
  let codeCount = 0;
  for (const section of source.match(RANGE_SECTION_PATTERN) ?? []) {
    for (const [, firstHex = '', lastHex = ''] of section.matchAll(
      RANGE_PATTERN,
    )) {
      const lastCode = Number.parseInt(lastHex, 16);
      codeCount += Math.max(lastCode - Number.parseInt(firstHex, 16) + 1, 0);
      if (lastCode > MAX_CHARACTER_CODE || codeCount > MAX_CODE_COUNT) {
        return false;
      }
    }
  }
  return true;
}

/**
 * `W` mixes the forms `firstCode [width ...]` and `firstCode lastCode width`.
 * Entries after the first `MAX_CODE_COUNT` codes are ignored.
 */
export function readCompositeWidths(font: OptionalObject): Map<number, number> {
  const elements = getElements(getEntry(font, 'W'));
  const widthByCode = new Map<number, number>();
  let index = 0;
  let codeCount = 0;
  while (index < elements.length && codeCount < MAX_CODE_COUNT) {
    const [first, second, third] = elements.slice(index, index + 3);
    const firstCode = Math.max(getNumber(first) ?? 0, 0);
    if (second instanceof PDFArray) {
      getNumbers(second).forEach((width, offset) => {
        widthByCode.set(firstCode + offset, width);
        codeCount += 1;
      });
      index += 2;
    } else {
      const lastCode = Math.min(getNumber(second) ?? 0, MAX_CHARACTER_CODE);
      for (let code = firstCode; code <= lastCode; code += 1) {
        widthByCode.set(code, getNumber(third) ?? 0);
        codeCount += 1;
      }
      index += 3;
    }
  }
  return widthByCode;
}
