import type { DocumentText, TextCell, TextLine } from './documentText';
import { limitText } from './limitText';
import { normalizeLabel } from './normalizeLabel';
import { matchesAny, normalizeText } from './words';

export interface Cell extends TextCell {
  /** `text` after `normalizeLabel`. */
  labelText: string;
  /** The text of the neighbour in the same column, empty without one. */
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
const MAX_NEIGHBOUR_DISTANCE = 3.5;
const MAX_TITLE_OFFSET = 20;

/** Lines of other columns can lie between a cell and its neighbour. */
const NEIGHBOUR_LINE_COUNT = 4;

export const MIN_TABLE_COLUMN_COUNT = 3;

const ITEM_COLUMN_TITLES = [
  /^leistung(en|stext|sbeschreibung)?\b/,
  /^(bezeichnung|beschreibung|artikel|pos|position)\b/,
  /^(ziffer|goae|goz|faktor)\b/,
  /^(anz|anzahl|menge|einzelpreis)\b/,
];

/** Returns the lines of all pages in reading order, within the limits of `limitText`. */
export function analyzeLayout({ pages }: DocumentText): Line[] {
  return limitText(pages)
    .flatMap(({ lines }, pageIndex) => {
      const itemHeaders = lines.filter(line => isItemHeader(line.cells));
      return lines.map(line => ({
        pageIndex,
        cells: linkCells(line, lines, itemHeaders),
        text: normalizeText(joinCells(line.cells)),
      }));
    })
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
    cells.some(cell => matchesAny(normalizeText(cell.text), ITEM_COLUMN_TITLES))
  );
}

function linkCells(
  line: TextLine,
  lines: TextLine[],
  itemHeaders: TextLine[],
): Cell[] {
  const lineIndex = lines.indexOf(line);
  // "Datum" or "Gesamt" above the first service does not label the whole bill.
  const linesAbove = lines
    .slice(Math.max(lineIndex - NEIGHBOUR_LINE_COUNT, 0), lineIndex)
    .filter(other => !itemHeaders.includes(other))
    .reverse();
  const linesBelow = lines.slice(
    lineIndex + 1,
    lineIndex + 1 + NEIGHBOUR_LINE_COUNT,
  );
  return line.cells.map(cell => ({
    ...cell,
    labelText: normalizeLabel(cell.text),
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
  const overlappingCell = otherLine.cells.find(
    other => measureOverlap(cell, other) > 0,
  );
  if (overlappingCell !== undefined) {
    return overlappingCell;
  }
  // A left-aligned title can end before its right-aligned value begins.
  const columnLeft = cells[cells.indexOf(cell) - 1]?.right ?? -Infinity;
  return otherLine.cells
    .filter(
      other =>
        other.left > columnLeft &&
        other.right < cell.left &&
        cell.left - other.right <= MAX_TITLE_OFFSET * cell.fontSize,
    )
    .pop();
}
