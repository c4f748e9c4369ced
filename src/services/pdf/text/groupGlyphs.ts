import type {
  TextCell,
  TextLine,
} from '../../../domain/extraction/documentText';
import type { Glyph } from './glyph';

type GlyphGroup = [Glyph, ...Glyph[]];

// Distances as fractions of the font size.
const MIN_LINE_DISTANCE = 0.3;
const MIN_CELL_GAP = 0.95;
const MIN_WORD_GAP = 0.14;
const MAX_OVERPRINT_OFFSET = 0.1;

/** The narrowest gap between columns, in widths of a space. */
const MIN_COLUMN_GAP_SPACE_COUNT = 1.5;

const MIN_LETTER_SPACED_GLYPH_COUNT = 5;
const LETTER_SPACED_WORD_PATTERN =
  /(?<!\S)(?:[a-zäöüß] ){4,}[a-zäöüß](?![a-zäöüß])/gi;

/** Groups `glyphs` into lines and cells by position, whatever their paint order. */
export function groupGlyphs(glyphs: Glyph[]): TextLine[] {
  const visibleGlyphs = glyphs.filter(glyph => glyph.text.trim() !== '');
  const sortedGlyphs = selectMainDirection(visibleGlyphs).sort(
    (first, second) => first.baseline - second.baseline,
  );
  const spaces = glyphs.filter(
    glyph => glyph.text.trim() === '' && measureWidth(glyph) > MIN_WORD_GAP,
  );
  return splitGlyphs(sortedGlyphs, isLineBreak).map(lineGlyphs =>
    createLine(lineGlyphs, spaces),
  );
}

/** Drops watermarks and margin notes that run across the body text. */
function selectMainDirection(glyphs: Glyph[]): Glyph[] {
  const glyphsByAngle = new Map<number, Glyph[]>();
  for (const glyph of glyphs) {
    const group = glyphsByAngle.get(glyph.angleDegrees) ?? [];
    group.push(glyph);
    glyphsByAngle.set(glyph.angleDegrees, group);
  }
  const [largestGroup = []] = [...glyphsByAngle.values()].sort(
    (first, second) => second.length - first.length,
  );
  return largestGroup;
}

function splitGlyphs(
  glyphs: Glyph[],
  isBreak: (previous: Glyph, next: Glyph) => boolean,
): GlyphGroup[] {
  const groups: GlyphGroup[] = [];
  glyphs.forEach((glyph, index) => {
    const previous = glyphs[index - 1];
    if (previous === undefined || isBreak(previous, glyph)) {
      groups.push([glyph]);
    } else {
      groups[groups.length - 1]?.push(glyph);
    }
  });
  return groups;
}

function isLineBreak(previous: Glyph, next: Glyph): boolean {
  const fontSize = Math.min(previous.fontSize, next.fontSize);
  return next.baseline - previous.baseline > MIN_LINE_DISTANCE * fontSize;
}

/** In a line with painted spaces, even a narrow gap without one separates columns. */
function isCellBreak(previous: Glyph, next: Glyph, spaces: Glyph[]): boolean {
  const gap = measureGap(previous, next);
  const [space] = spaces;
  const isNarrowColumnGap =
    space !== undefined &&
    gap > MIN_COLUMN_GAP_SPACE_COUNT * measureWidth(space) &&
    !spaces.some(({ left }) => left > previous.left && left < next.left);
  return isNarrowColumnGap || gap > MIN_CELL_GAP;
}

/** Some producers simulate bold type by painting each glyph several times. */
function isDistinctGlyph(previous: Glyph, next: Glyph): boolean {
  return (
    previous.text !== next.text ||
    next.left - previous.left > MAX_OVERPRINT_OFFSET * next.fontSize
  );
}

function measureWidth({ left, right, fontSize }: Glyph): number {
  return (right - left) / fontSize;
}

function measureGap(previous: Glyph, next: Glyph): number {
  return (
    (next.left - previous.right) / Math.max(previous.fontSize, next.fontSize)
  );
}

function createLine(glyphs: GlyphGroup, pageSpaces: Glyph[]): TextLine {
  const { baseline, fontSize } = glyphs[0];
  const spaces = pageSpaces.filter(
    space =>
      Math.abs(space.baseline - baseline) <= MIN_LINE_DISTANCE * fontSize,
  );
  const sortedGlyphs = [...glyphs].sort(
    (first, second) => first.left - second.left,
  );
  const distinctGlyphs = splitGlyphs(sortedGlyphs, isDistinctGlyph).map(
    ([glyph]) => glyph,
  );
  return {
    baseline,
    cells: splitGlyphs(distinctGlyphs, (previous, next) =>
      isCellBreak(previous, next, spaces),
    ).map(createCell),
  };
}

function createCell(glyphs: GlyphGroup): TextCell {
  return {
    text: joinGlyphs(glyphs),
    left: glyphs[0].left,
    right: Math.max(...glyphs.map(glyph => glyph.right)),
    fontSize: glyphs[0].fontSize,
  };
}

/** A gap is a space if it exceeds the cell's letter spacing, which is its median gap. */
function joinGlyphs(glyphs: Glyph[]): string {
  const gaps = glyphs.map((glyph, index) =>
    measureGap(glyphs[index - 1] ?? glyph, glyph),
  );
  const medianGap =
    [...gaps].sort((first, second) => first - second)[
      Math.floor(gaps.length / 2)
    ] ?? 0;
  const letterSpacing =
    glyphs.length >= MIN_LETTER_SPACED_GLYPH_COUNT ? medianGap : 0;
  return glyphs
    .map(({ text }, index) =>
      (gaps[index] ?? 0) > letterSpacing + MIN_WORD_GAP ? ` ${text}` : text,
    )
    .join('')
    .normalize('NFKC')
    .replace(/[\u00AD\u2010-\u2015\u2212]/g, '-')
    .replace(LETTER_SPACED_WORD_PATTERN, word => word.replace(/ /g, ''));
}
