import { type Cell, joinCells, type Line } from './layout';
import { normalizeLabel } from './normalizeLabel';
import { joinWrappedText, matchesAny } from './words';

/** A value in the document, with the normalized text around it. */
export interface Match<Value> {
  value: Value;
  line: Line;
  cell: Cell;
  /** The text before the value in its cell or, without any, in the cell to its left. */
  label: string;
  /** The cell above and the text before the value: a heading or a wrapped sentence. */
  wrappedLabel: string;
  /** The rest of the line, followed by the cell below. */
  textAfter: string;
}

/** Alternative wordings of one label. A final `$` means directly before the value. */
export type LabelRule = readonly RegExp[];

/** `pattern` must be global. `parseValue` returns `undefined` to skip a match. */
export function findMatches<Value>(
  lines: readonly Line[],
  pattern: RegExp,
  parseValue: (result: RegExpExecArray, cell: Cell) => Value | undefined,
): Match<Value>[] {
  const matches: Match<Value>[] = [];
  for (const line of lines) {
    for (const cell of line.cells) {
      for (const result of cell.text.matchAll(pattern)) {
        const value = parseValue(result, cell);
        if (value !== undefined) {
          matches.push({
            value,
            line,
            cell,
            ...readContext(line, cell, result),
          });
        }
      }
    }
  }
  return matches;
}

/**
 * Returns the matches of the first rule that has any. A label beside the value
 * takes precedence over one above it.
 */
export function selectByLabel<Value>(
  matches: readonly Match<Value>[],
  rules: readonly LabelRule[],
): Match<Value>[] {
  const groups = rules.flatMap(rule => [
    matches.filter(match => matchesAny(match.label, rule)),
    matches.filter(match => matchesAny(match.wrappedLabel, rule)),
  ]);
  return groups.find(group => group.length > 0) ?? [];
}

/** Like `selectByLabel`, for values that the earliest page states most reliably. */
export function findFirstByLabel<Value>(
  matches: readonly Match<Value>[],
  rules: readonly LabelRule[],
): Value | null {
  const labels = rules.flat();
  const pageIndex = matches.find(match => hasLabel(match, labels))?.line
    .pageIndex;
  const pageMatches = matches.filter(
    ({ line }) => line.pageIndex === pageIndex,
  );
  return selectByLabel(pageMatches, rules)[0]?.value ?? null;
}

export function hasLabel(match: Match<unknown>, rule: LabelRule): boolean {
  return matchesAny(match.label, rule) || matchesAny(match.wrappedLabel, rule);
}

export function getDistinctValues<Value>(
  matches: readonly Match<Value>[],
): Value[] {
  return [...new Set(matches.map(match => match.value))];
}

/** Returns `null` if there is no match or the matches disagree. */
export function getUniqueValue<Value>(
  matches: readonly Match<Value>[],
): Value | null {
  const [value = null, ...otherValues] = getDistinctValues(matches);
  return otherValues.length === 0 ? value : null;
}

function readContext(line: Line, cell: Cell, result: RegExpExecArray) {
  const cellIndex = line.cells.indexOf(cell);
  const prefix = cell.text.slice(0, result.index);
  const suffix = cell.text.slice(result.index + result[0].length);
  const cellToLeft = line.cells
    .slice(0, cellIndex)
    .filter(({ labelText }) => labelText !== '')
    .pop();
  const textToRight = joinCells(line.cells.slice(cellIndex + 1));
  return {
    label: normalizeLabel(prefix) || (cellToLeft?.labelText ?? ''),
    wrappedLabel: normalizeLabel(joinWrappedText(cell.textAbove, prefix)),
    textAfter: normalizeLabel(`${suffix} ${textToRight} ${cell.textBelow}`),
  };
}
