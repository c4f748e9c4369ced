import type { CalendarDate } from '../calendarDate';
import { formatDecimalAmount } from '../money';

/** Without it, Excel reads the file as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
/** Text that Excel would convert to a number, a date or a time. */
const NUMERIC_PATTERN = /^\d[\d\s.,:/%€e+-]*$/i;

/** A string is text. A `null` value leaves the cell empty. */
export type CsvCell =
  string | { cents: number | null } | { date: CalendarDate | null };

/** The dialect of German Excel: semicolons, decimal commas and `DD.MM.YYYY`. */
export function formatCsv(rows: readonly CsvCell[][]): string {
  const lines = rows.map(cells => `${cells.map(formatCell).join(';')}\r\n`);
  return BYTE_ORDER_MARK + lines.join('');
}

function formatCell(cell: CsvCell): string {
  if (typeof cell === 'string') {
    return formatText(cell);
  }
  if ('cents' in cell) {
    return cell.cents === null ? '' : formatDecimalAmount(cell.cents, 'de');
  }
  return cell.date?.split('-').reverse().join('.') ?? '';
}

function formatText(text: string): string {
  const isInterpreted =
    FORMULA_PATTERN.test(text) || NUMERIC_PATTERN.test(text);
  const literalText = isInterpreted ? `'${text}` : text;
  return `"${literalText.replaceAll('"', '""')}"`;
}
