import { findAmounts } from '../amounts';
import {
  type Cell,
  type Line,
  measureOverlap,
  MIN_TABLE_COLUMN_COUNT,
} from '../layout';
import { joinWrappedText, type Match, normalizeLabel } from '../matches';

type AmountRole = 'claimed' | 'reimbursed' | 'deductible' | 'other';

export interface NoticeAmount extends Match<number> {
  /** `undefined` if neither a label nor a column title names the role. */
  role: AmountRole | undefined;
  isTableRow: boolean;
}

/** Labels and column titles. The first matching pattern applies. */
const ROLE_PATTERNS: [RegExp, AmountRole][] = [
  [/selbstbe(halt|teil)|kostendaempf|^(sb|kdp)$/, 'deductible'],
  [/^(?!.*faehig).*\d ?(%|v\. ?h\.)( (von|aus) [\d.,]+)?$/, 'reimbursed'],
  [
    /faehig|anerkannt|beruecksichtig|nicht |kuerzung|abzug|eigen(anteil|behalt)|satz$|% (von|aus)$/,
    'other',
  ],
  [/(kassen|fremd|vor|pkv-)leistung|leistung (der )?(pkv|dritter)/, 'other'],
  [
    /rechnung|rechn\.|aufwendung|aufwand|eingereicht|beantragt|geltend|belegbetrag|^(gesamt)?(betrag|kosten)$/,
    'claimed',
  ],
  [
    /beihilfe|erstatt|\b(tarif|versicherungs)?leistung(sbetrag)?\b|zahlung|zahlbetrag|wir zahlen|bewilligt/,
    'reimbursed',
  ],
];

/** Returns all amounts, each with the role that its column title or label gives it. */
export function classifyAmounts(lines: readonly Line[]): NoticeAmount[] {
  const classifiedAmounts: NoticeAmount[] = [];
  let titleCells: Cell[] = [];
  let titleLineIndex = -Infinity;
  for (const line of lines) {
    const amounts = findAmounts([line]);
    const isTitleContinuation =
      line.index === titleLineIndex + 1 && line.cells.length > 1;
    if (amounts.length === 0 && (isTitleContinuation || isTitleLine(line))) {
      titleCells = isTitleContinuation
        ? [...titleCells, ...line.cells]
        : line.cells;
      titleLineIndex = line.index;
    }
    const isTableRow =
      amounts.length > 1 &&
      line.cells.length >= MIN_TABLE_COLUMN_COUNT &&
      titleCells.length > 0;
    for (const amount of amounts) {
      const role = isTableRow
        ? getColumnRole(amount.cell, titleCells)
        : getRole(amount.label);
      classifiedAmounts.push({ ...amount, role, isTableRow });
    }
  }
  return classifiedAmounts;
}

function isTitleLine({ cells, text }: Line): boolean {
  const roleCount = cells.filter(
    cell => getTitleRole(cell) !== undefined,
  ).length;
  return roleCount >= 2 && !/\d{3}/.test(text);
}

function getColumnRole(cell: Cell, titleCells: Cell[]): AmountRole | undefined {
  // A left-aligned title can end before its right-aligned amounts begin.
  const titleCell =
    titleCells.find(title => measureOverlap(cell, title) > 0) ??
    titleCells
      .filter(title => title.left < cell.left)
      .sort((first, second) => second.left - first.left)[0];
  return titleCell === undefined ? undefined : getTitleRole(titleCell);
}

function getTitleRole({ text, textBelow }: Cell): AmountRole | undefined {
  const secondLine = /\d/.test(textBelow) ? '' : textBelow;
  return getRole(normalizeLabel(joinWrappedText(text, secondLine)));
}

function getRole(label: string): AmountRole | undefined {
  return ROLE_PATTERNS.find(([pattern]) => pattern.test(label))?.[1];
}
