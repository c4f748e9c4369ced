import type { DocumentText, TextCell, TextLine } from './documentText';
import { normalizeText } from './words';

/** A cell with the text of its vertical neighbours, which is empty without one. */
export interface Cell extends TextCell {
  textAbove: string;
  textBelow: string;
}

export interface Line {
  /** Counts through all pages. */
  index: number;
  pageIndex: number;
  cells: Cell[];
  /** The normalized text of all cells. */
  text: string;
}

// Distances as multiples of the font size.
const MAX_NEIGHBOUR_DISTANCE = 2.8;
const MAX_TITLE_OFFSET = 20;

/** Lines of other columns can lie between a cell and its neighbour. */
const NEIGHBOUR_LINE_COUNT = 4;

export const MIN_TABLE_COLUMN_COUNT = 3;

const ITEM_COLUMN_PATTERN =
  /^(leistung(en|stext|sbeschreibung)?|ziffer|faktor|anz(ahl)?|menge|bezeichnung|beschreibung|artikel|goae|goz|einzelpreis|pos(ition)?)\b/;

/** Returns the lines of all pages in reading order. */
export function analyzeLayout({ pages }: DocumentText): Line[] {
  return pages
    .flatMap(({ lines }, pageIndex) =>
      lines.map((line, lineIndex) => ({
        pageIndex,
        cells: linkCells(line, lineIndex, lines),
        text: normalizeText(joinCells(line.cells)),
      })),
    )
    .map((line, index) => ({ ...line, index }));
}

export function joinCells(cells: readonly TextCell[]): string {
  return cells.map(cell => cell.text).join(' ');
}

/** Returns the text of `cell` from `startIndex` on, continued in the line below. */
export function getTextFrom(cell: Cell, startIndex: number): string {
  return `${cell.text.slice(startIndex)} ${cell.textBelow}`;
}

/** Returns the horizontal overlap in points, which is negative for a gap. */
export function measureOverlap(first: TextCell, second: TextCell): number {
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left)
  );
}

/** Whether `cells` are the column titles of a bill's list of services. */
export function isItemHeader(cells: readonly TextCell[]): boolean {
  return (
    cells.length >= MIN_TABLE_COLUMN_COUNT &&
    cells.some(cell => ITEM_COLUMN_PATTERN.test(normalizeText(cell.text)))
  );
}

function linkCells(
  line: TextLine,
  lineIndex: number,
  lines: TextLine[],
): Cell[] {
  // "Datum" or "Gesamt" above the first service does not label the whole bill.
  const linesAbove = lines
    .slice(Math.max(lineIndex - NEIGHBOUR_LINE_COUNT, 0), lineIndex)
    .filter(other => !isItemHeader(other.cells))
    .reverse();
  const linesBelow = lines.slice(
    lineIndex + 1,
    lineIndex + 1 + NEIGHBOUR_LINE_COUNT,
  );
  return line.cells.map(cell => ({
    ...cell,
    textAbove: findNeighbourText(cell, line, linesAbove),
    textBelow: findNeighbourText(cell, line, linesBelow),
  }));
}

function findNeighbourText(
  cell: TextCell,
  line: TextLine,
  otherLines: TextLine[],
): string {
  const maxDistance = MAX_NEIGHBOUR_DISTANCE * cell.fontSize;
  const neighbour = otherLines
    .filter(other => Math.abs(other.baseline - line.baseline) <= maxDistance)
    .map(other => findCellInColumn(cell, line, other))
    .find(other => other !== undefined);
  return neighbour?.text ?? '';
}

function findCellInColumn(
  cell: TextCell,
  { cells }: TextLine,
  otherLine: TextLine,
): TextCell | undefined {
  // A left-aligned title can end before its right-aligned value begins.
  const offsetCells = otherLine.cells.filter(
    other =>
      other.right < cell.left &&
      cell.left - other.right <= MAX_TITLE_OFFSET * cell.fontSize &&
      cells.every(
        sibling => sibling.right < other.left || sibling.left >= cell.left,
      ),
  );
  return (
    otherLine.cells.find(other => measureOverlap(cell, other) > 0) ??
    offsetCells.pop()
  );
}
