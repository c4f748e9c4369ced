import { Encodings, Font, FontNames } from '@cantoo/pdf-lib/standard-fonts';
import { readCompositeWidths, readUnicodeMap } from './fontTables';
import {
  getElements,
  getEntry,
  getName,
  getNumber,
  getNumbers,
  type OptionalObject,
} from './pdfObjects';

interface FontCharacter {
  text: string;
  /** As a fraction of the font size. */
  width: number;
  /** Word spacing applies to the single-byte code 32 only. */
  hasWordSpacing: boolean;
}

export type FontDecoder = (bytes: Uint8Array) => FontCharacter[];

const GLYPH_SPACE_SCALE = 0.001;
const DEFAULT_SIMPLE_WIDTH = 500;
const DEFAULT_COMPOSITE_WIDTH = 1000;
const SPACE_CODE = 32;

/** Keeps a number with an undecodable digit from being read as a shorter one. */
const REPLACEMENT_CHARACTER = '\uFFFD';

const MAC_ROMAN_FIRST_CODE = 128;
const MAC_ROMAN_CHARACTERS =
  'ÄÅÇÉÑÖÜáàâäãåçéèêëíìîïñóòôöõúùûü†°¢£§•¶ß®©™´¨≠ÆØ∞±≤≥¥µ∂∑∏π∫ªºΩæø' +
  '¿¡¬√ƒ≈∆«»… ÀÃÕŒœ–—“”‘’÷◊ÿŸ⁄€‹›ﬁﬂ‡·‚„‰';

const WIN_ANSI_CHARACTERS = Encodings.WinAnsi.supportedCodePoints.map(
  codePoint => ({
    ...Encodings.WinAnsi.encodeUnicodeCodePoint(codePoint),
    text: String.fromCodePoint(codePoint),
  }),
);
const GLYPH_NAME_BY_TEXT = new Map(
  WIN_ANSI_CHARACTERS.map(({ text, name }) => [text, name]),
);
const TEXT_BY_GLYPH_NAME = new Map([
  ...WIN_ANSI_CHARACTERS.map(({ name, text }) => [name, text] as const),
  ...Object.entries({
    space: ' ',
    hyphen: '-',
    minus: '-',
    ff: 'ff',
    fi: 'fi',
    fl: 'fl',
    ffi: 'ffi',
    ffl: 'ffl',
  }),
]);

/** The standard fonts may omit `Widths`. The first matching pattern applies. */
const STANDARD_FONTS: [RegExp, FontNames][] = [
  [/courier/i, FontNames.Courier],
  [/times.*bold/i, FontNames.TimesRomanBold],
  [/times/i, FontNames.TimesRoman],
  [/bold/i, FontNames.HelveticaBold],
];

export function createFontDecoder(font: OptionalObject): FontDecoder {
  const textByCode = readUnicodeMap(font);
  return getName(getEntry(font, 'Subtype')) === 'Type0'
    ? createCompositeDecoder(font, textByCode)
    : createSimpleDecoder(
        font,
        new Map([...readEncoding(font), ...textByCode]),
      );
}

function createSimpleDecoder(
  font: OptionalObject,
  textByCode: Map<number, string>,
): FontDecoder {
  const firstCode = getNumber(getEntry(font, 'FirstChar')) ?? 0;
  const widths = getNumbers(getEntry(font, 'Widths'));
  const [scale = GLYPH_SPACE_SCALE] = getNumbers(getEntry(font, 'FontMatrix'));
  const standardFont = selectStandardFont(font);

  return bytes =>
    Array.from(bytes, code => {
      const text = textByCode.get(code) ?? REPLACEMENT_CHARACTER;
      const width =
        widths[code - firstCode] ?? getStandardWidth(standardFont, text);
      return {
        text,
        width: width * scale,
        hasWordSpacing: code === SPACE_CODE,
      };
    });
}

function selectStandardFont(font: OptionalObject): FontNames {
  const baseName = getName(getEntry(font, 'BaseFont')) ?? '';
  return (
    STANDARD_FONTS.find(([pattern]) => pattern.test(baseName))?.[1] ??
    FontNames.Helvetica
  );
}

function getStandardWidth(fontName: FontNames, text: string): number {
  const width = Font.load(fontName).getWidthOfGlyph(
    GLYPH_NAME_BY_TEXT.get(text) ?? '',
  );
  return typeof width === 'number' ? width : DEFAULT_SIMPLE_WIDTH;
}

function readEncoding(font: OptionalObject): Map<number, string> {
  const encoding = getEntry(font, 'Encoding');
  const textByCode = new Map(
    WIN_ANSI_CHARACTERS.map(({ code, text }) => [code, text]),
  );
  if (
    getName(getEntry(encoding, 'BaseEncoding') ?? encoding) ===
    'MacRomanEncoding'
  ) {
    Array.from(MAC_ROMAN_CHARACTERS).forEach((text, index) => {
      textByCode.set(MAC_ROMAN_FIRST_CODE + index, text);
    });
  }
  // `Differences` lists a start code followed by the glyph names from that code on.
  let code = 0;
  for (const element of getElements(getEntry(encoding, 'Differences'))) {
    const glyphName = getName(element);
    if (glyphName === undefined) {
      code = getNumber(element) ?? code;
    } else {
      textByCode.set(code, decodeGlyphName(glyphName));
      code += 1;
    }
  }
  return textByCode;
}

function decodeGlyphName(glyphName: string): string {
  const hexDigits = /^uni([\dA-F]{4})$/.exec(glyphName)?.[1];
  return hexDigits === undefined
    ? (TEXT_BY_GLYPH_NAME.get(glyphName) ?? REPLACEMENT_CHARACTER)
    : String.fromCharCode(Number.parseInt(hexDigits, 16));
}

/** Assumes the two-byte `Identity-H` encoding, which Latin text uses in practice. */
function createCompositeDecoder(
  font: OptionalObject,
  textByCode: Map<number, string>,
): FontDecoder {
  const [descendantFont] = getElements(getEntry(font, 'DescendantFonts'));
  const defaultWidth =
    getNumber(getEntry(descendantFont, 'DW')) ?? DEFAULT_COMPOSITE_WIDTH;
  const widthByCode = readCompositeWidths(descendantFont);

  return bytes =>
    Array.from({ length: Math.floor(bytes.length / 2) }, (_, index) => {
      const code = (bytes[2 * index] ?? 0) * 256 + (bytes[2 * index + 1] ?? 0);
      return {
        text: textByCode.get(code) ?? REPLACEMENT_CHARACTER,
        width: (widthByCode.get(code) ?? defaultWidth) * GLYPH_SPACE_SCALE,
        hasWordSpacing: false,
      };
    });
}
