import { findAmounts } from '../amounts';
import {
  type Cell,
  type Line,
  measureOverlap,
  MIN_TABLE_COLUMN_COUNT,
} from '../layout';
import { findMatches, type Match } from '../matches';
import { normalizeLabel } from '../normalizeLabel';
import { joinWrappedText } from '../words';

type AmountRole = 'claimed' | 'reimbursed' | 'deductible' | 'other';

export interface NoticeAmount extends Match<number> {
  /** `undefined` if neither a label nor a column title names the role. */
  role: AmountRole | undefined;
  isTableRow: boolean;
}

interface ColumnTitle {
  cell: Cell;
  role: AmountRole | undefined;
}

/** Labels and column titles. The first matching pattern applies. */
const ROLE_PATTERNS: [RegExp, AmountRole][] = [
  [/selbstbe(halt|teil)|kostendaempf|^(sb|kdp)$/, 'deductible'],
  [/faehig/, 'other'], // "beihilfefähig"
  [/\d ?(%|v\. ?h\.)( (von|aus) [\d.,]+)?$/, 'reimbursed'], // "80 % von 93,30"
  [/anerkannt|beruecksichtig|% (von|aus)$/, 'other'], // the base of the rate
  [/satz$/, 'other'], // the rate
  [/nicht |kuerzung|abzug|eigen(anteil|behalt)/, 'other'], // what is not reimbursed
  [/(kassen|fremd|vor|pkv-)leistung|leistung (der )?(pkv|dritter)/, 'other'], // the other payer
  [/rechnung|rechn\.|belegbetrag|^(gesamt)?(betrag|kosten)$/, 'claimed'],
  [/aufwendung|aufwand|eingereicht|beantragt|geltend/, 'claimed'],
  [/beihilfe|erstatt|bewilligt/, 'reimbursed'],
  [/\b(tarif|versicherungs)?leistung(sbetrag)?\b/, 'reimbursed'],
  [/zahlung|zahlbetrag|wir zahlen/, 'reimbursed'],
];

const DASH_CELL_PATTERN = /^-+(,-+)?$/g;

/** Returns all amounts, each with the role that its column title or label gives it. */
export function classifyAmounts(lines: readonly Line[]): NoticeAmount[] {
  const classifiedAmounts: NoticeAmount[] = [];
  let titles: ColumnTitle[] = [];
  let titleLineIndex = -Infinity;
  for (const line of lines) {
    const amounts = findAmounts([line]);
    if (amounts.length > 0) {
      classifiedAmounts.push(...classifyLine(line, amounts, titles));
    } else if (line.index === titleLineIndex + 1 && line.cells.length > 1) {
      titles = [...titles, ...line.cells.map(readTitle)];
      titleLineIndex = line.index;
    } else if (isTitleLine(line)) {
      titles = line.cells.map(readTitle);
      titleLineIndex = line.index;
    }
  }
  return classifiedAmounts;
}

function classifyLine(
  line: Line,
  printedAmounts: Match<number>[],
  titles: ColumnTitle[],
): NoticeAmount[] {
  const amounts = [...printedAmounts, ...findRejections(line, titles)];
  const isTableRow =
    amounts.length > 1 &&
    line.cells.length >= MIN_TABLE_COLUMN_COUNT &&
    titles.length > 0;
  return amounts.map(amount => ({
    ...amount,
    role: isTableRow
      ? getColumnRole(amount.cell, titles)
      : getRole(amount.label),
    isTableRow,
  }));
}

/** A rejected row can have a dash instead of 0,00 in the column of the result. */
function findRejections(line: Line, titles: ColumnTitle[]): Match<number>[] {
  return findMatches([line], DASH_CELL_PATTERN, (_, cell) =>
    findTitleAbove(cell, titles)?.role === 'reimbursed' ? 0 : undefined,
  );
}

function isTitleLine({ cells, text }: Line): boolean {
  const titles = cells.map(readTitle).filter(({ role }) => role !== undefined);
  return titles.length >= 2 && !/\d{3}/.test(text);
}

function readTitle(cell: Cell): ColumnTitle {
  const secondLine = /\d/.test(cell.textBelow) ? '' : cell.textBelow;
  const label = normalizeLabel(joinWrappedText(cell.text, secondLine));
  return { cell, role: getRole(label) };
}

function findTitleAbove(
  cell: Cell,
  titles: ColumnTitle[],
): ColumnTitle | undefined {
  return titles.find(title => measureOverlap(cell, title.cell) > 0);
}

function getColumnRole(
  cell: Cell,
  titles: ColumnTitle[],
): AmountRole | undefined {
  // A left-aligned title can end before its right-aligned amounts begin.
  const title =
    findTitleAbove(cell, titles) ??
    titles
      .filter(other => other.cell.left < cell.left)
      .sort((first, second) => second.cell.left - first.cell.left)[0];
  return title?.role;
}

function getRole(label: string): AmountRole | undefined {
  return ROLE_PATTERNS.find(([pattern]) => pattern.test(label))?.[1];
}
