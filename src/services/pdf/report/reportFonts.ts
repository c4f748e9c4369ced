import * as fontkit from '@cantoo/fontkit';
import { PDFHexString, type PDFDocument, type PDFRef } from '@cantoo/pdf-lib';
import type { AppPlatform } from '../../../types/platform';
import { memoize } from '../../../utils/memoize';

const REPLACEMENT_CHARACTER = '?';
const COMBINING_MARK_PATTERN = /[\u0300-\u036F]/g;
/** Soft hyphens, zero-width characters and direction marks. */
const INVISIBLE_PATTERN = /[\u00AD\u200B-\u200F\u202A-\u202E]/g;
/** All white space except the no-break space. */
const WHITE_SPACE_PATTERN = /[^\S\u00A0]+/g;

interface ReportFont {
  reference: PDFRef;
  canPrint: (text: string) => boolean;
  /** Replaces each character that the font lacks with its base letter or "?". */
  toPrintableText: (text: string) => string;
  measureWidth: (printableText: string, fontSize: number) => number;
  encodeText: (printableText: string) => PDFHexString;
}

export type ReportFonts = Record<'regular' | 'semiBold', ReportFont>;

export async function embedReportFonts(
  output: PDFDocument,
  loadFont: AppPlatform['loadFont'],
): Promise<ReportFonts> {
  return {
    regular: await embedFont(output, await loadFont('Figtree-Regular')),
    semiBold: await embedFont(output, await loadFont('Figtree-SemiBold')),
  };
}

async function embedFont(
  output: PDFDocument,
  fontBytes: Uint8Array,
): Promise<ReportFont> {
  output.registerFontkit(fontkit);
  const pdfFont = await output.embedFont(fontBytes, {
    subset: true,
    // Tabular digits align amounts. The disabled features only cost time here.
    features: {
      tnum: true,
      kern: false,
      mark: false,
      mkmk: false,
      ccmp: false,
      liga: false,
      calt: false,
      locl: false,
    },
  });
  const supportedCharacters = new Set(
    pdfFont.getCharacterSet().map(codePoint => String.fromCodePoint(codePoint)),
  );
  // Shaping is slow without a JIT compiler, and Latin text needs no context.
  const getGlyph = memoize((character: string) => ({
    hexCode: pdfFont.encodeText(character).asString(),
    unitWidth: pdfFont.widthOfTextAtSize(character, 1),
  }));

  // Names, dates and titles repeat, and most texts are measured more than once.
  const getGlyphRun = memoize((text: string) => {
    const run = { hexCodes: '', unitWidth: 0 };
    for (const character of text) {
      const { hexCode, unitWidth } = getGlyph(character);
      run.hexCodes += hexCode;
      run.unitWidth += unitWidth;
    }
    return run;
  });

  function isSupported(text: string): boolean {
    return Array.from(text).every(character =>
      supportedCharacters.has(character),
    );
  }

  function toPrintableCharacter(character: string): string {
    if (supportedCharacters.has(character)) {
      return character;
    }
    const baseLetters = character
      .normalize('NFKD')
      .replace(COMBINING_MARK_PATTERN, '');
    return baseLetters !== '' && isSupported(baseLetters)
      ? baseLetters
      : REPLACEMENT_CHARACTER;
  }

  return {
    reference: pdfFont.ref,
    canPrint: text => isSupported(normalizeText(text)),
    toPrintableText: text =>
      Array.from(normalizeText(text), toPrintableCharacter).join(''),
    measureWidth: (text, fontSize) => getGlyphRun(text).unitWidth * fontSize,
    encodeText: text => PDFHexString.of(getGlyphRun(text).hexCodes),
  };
}

function normalizeText(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '').replace(WHITE_SPACE_PATTERN, ' ');
}
