import type { Costs } from '../../domain/costs';
import { COST_COLUMNS, listColumnCents } from '../../domain/export/costColumns';
import { formatCsv, type CsvCell } from '../../domain/export/csv';
import type {
  BillRow,
  TaxSummary,
  WithholdingRow,
} from '../../domain/export/taxSummary';
import { formatInvoiceNumber, type ExportTexts } from './exportTexts';

/** Has no total rows, so that the sum of a column is its total. */
export function buildTaxCsv(
  texts: ExportTexts,
  { people }: TaxSummary,
): string {
  const { t } = texts;
  const header = [
    t('column.person'),
    t('column.date'),
    t('column.paidDate'),
    t('column.provider'),
    t('column.category'),
    t('column.invoiceNumber'),
    ...COST_COLUMNS.map(column => t(`column.${column}`)),
    t('common:carePart.health'),
    t('common:carePart.care'),
  ];
  const rows = people.flatMap(({ name, billRows, withholdingRows }) => [
    ...billRows.map(row => [name, ...listBillCells(texts, row)]),
    ...withholdingRows.map(row => [name, ...listWithholdingCells(texts, row)]),
  ]);
  return formatCsv([header, ...rows]);
}

function listBillCells(texts: ExportTexts, row: BillRow): CsvCell[] {
  return [
    { date: row.billDate },
    { date: row.paidDate },
    row.provider,
    texts.t(`common:category.${row.category}`),
    formatInvoiceNumber(texts, row),
    ...listCostCells(row.costs),
    { cents: row.careHealthCents },
    { cents: row.careCareCents },
  ];
}

function listWithholdingCells(
  { t }: ExportTexts,
  row: WithholdingRow,
): CsvCell[] {
  return [
    { date: row.noticeDate },
    { date: null },
    t(`taxSummary.withholding.${row.payer}`),
    t('column.withheld'),
    '',
    ...listCostCells(row.costs),
    { cents: null },
    { cents: null },
  ];
}

function listCostCells(costs: Costs): CsvCell[] {
  return listColumnCents(costs).map(cents => ({ cents }));
}
