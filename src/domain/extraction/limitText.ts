import type { TextLine, TextPage } from './documentText';

// The rules run synchronously, so these limits bound their time on the JS thread.
const MAX_CHARACTER_COUNT = 30_000;
const MAX_LINE_LENGTH = 300;
/** A shorter line counts as this long, which also bounds the number of lines. */
const MIN_LINE_LENGTH = 60;

/**
 * Drops overlong lines and the middle of a long document. Its start holds the
 * letterhead and its end the total.
 */
export function limitText(pages: readonly TextPage[]): TextPage[] {
  const lines = pages
    .flatMap(page => page.lines)
    .filter(line => measureLine(line) <= MAX_LINE_LENGTH);
  const keptLines = new Set([
    ...takeLines(lines, MAX_CHARACTER_COUNT / 2),
    ...takeLines([...lines].reverse(), MAX_CHARACTER_COUNT / 2),
  ]);
  return pages.map(page => ({
    lines: page.lines.filter(line => keptLines.has(line)),
  }));
}

function takeLines(lines: TextLine[], maxCharacterCount: number): TextLine[] {
  let characterCount = 0;
  for (const [index, line] of lines.entries()) {
    characterCount += measureLine(line);
    if (characterCount > maxCharacterCount) {
      return lines.slice(0, index);
    }
  }
  return lines;
}

function measureLine({ cells }: TextLine): number {
  const length = cells.reduce((sum, cell) => sum + cell.text.length + 1, 0);
  return Math.max(length, MIN_LINE_LENGTH);
}
