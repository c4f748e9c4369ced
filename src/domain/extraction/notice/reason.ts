import { joinCells, type Line, MIN_TABLE_COLUMN_COUNT } from '../layout';
import type { Match } from '../matches';
import { joinWrappedText } from '../words';

const MAX_REASON_LENGTH = 500;
const MAX_CONTINUATION_LINE_COUNT = 3;

/** "A", "K2", "101" or "*". */
const CODE_PATTERN = /^([A-Z]{0,2}\d{1,4}|[A-Za-z]|\*+)$/;
/** Captures the code and the text of "K2 Text", "1) Text" or "Hinweis A: Text". */
const FOOTNOTE_PATTERN =
  /^(?:Hinweis |Zu |Nr\. )*[([]?([A-Za-z\d*]+)[)\].:]*(?: [=-])? (\D.*)$/;
const INLINE_REASON_PATTERN =
  /^(?:Hinweis|Grund|Begründung|Erläuterung|Anmerkung): (.+)$/;
const UP_TO_LAST_AMOUNT_PATTERN = /^.*\d,\d\d ?(€|EUR|Euro)?/;

/**
 * Returns the explanation beside `reimbursed`, in the line below it or in the
 * footnotes that its row refers to. Empty without one.
 */
export function findReason(
  lines: readonly Line[],
  { line, cell }: Match<number>,
): string {
  const laterLines = lines.slice(line.index + 1);
  const remark = joinCells(line.cells.slice(line.cells.indexOf(cell)))
    .replace(UP_TO_LAST_AMOUNT_PATTERN, '')
    .replace(/^[-,]+/, '')
    .trim();
  const codes = remark.split(/[ ,;()[\]]+/).filter(code => code !== '');

  let reason = '';
  if (codes.length === 0) {
    reason = findInlineReason(laterLines);
  } else if (codes.every(code => CODE_PATTERN.test(code))) {
    reason = codes.map(code => findFootnote(laterLines, code)).join(' ');
  } else if (!cell.text.endsWith(remark)) {
    reason = remark;
  }
  return reason.trim().slice(0, MAX_REASON_LENGTH);
}

function findInlineReason([line, ...laterLines]: Line[]): string {
  const text = INLINE_REASON_PATTERN.exec(joinCells(line?.cells ?? []))?.[1];
  return text === undefined ? '' : completeSentence(text, laterLines);
}

function findFootnote(lines: Line[], code: string): string {
  for (const [index, { cells }] of lines.entries()) {
    // A table row can start with a row number that equals `code`.
    if (cells.length >= MIN_TABLE_COLUMN_COUNT) {
      continue;
    }
    const [, lineCode, text = ''] =
      FOOTNOTE_PATTERN.exec(joinCells(cells)) ?? [];
    if (lineCode === code) {
      return completeSentence(text, lines.slice(index + 1));
    }
  }
  return '';
}

function completeSentence(start: string, laterLines: Line[]): string {
  let sentence = start;
  for (const { cells } of laterLines.slice(0, MAX_CONTINUATION_LINE_COUNT)) {
    const text = joinCells(cells);
    const isFootnote = CODE_PATTERN.test(
      FOOTNOTE_PATTERN.exec(text)?.[1] ?? '',
    );
    if (sentence.endsWith('.') || cells.length > 1 || isFootnote) {
      break;
    }
    sentence = joinWrappedText(sentence, text);
  }
  return sentence.endsWith('.') ? sentence : start;
}
