import type { CalendarDate } from '../../domain/calendarDate';
import type { Costs } from '../../domain/costs';
import { COST_COLUMNS, listColumnCents } from '../../domain/export/costColumns';
import type {
  BillRow,
  PersonSummary,
  TaxSummary,
} from '../../domain/export/taxSummary';
import { joinDetails } from '../../utils/joinDetails';
import type { Report, Table, TableColumn } from '../pdf/report/report';
import {
  buildReportFrame,
  formatCareParts,
  formatInvoiceNumber,
  type ExportTexts,
} from './exportTexts';

const COLUMN_WEIGHTS = { date: 68, provider: 150, cost: 68 };

export function buildTaxReport(
  texts: ExportTexts,
  summary: TaxSummary,
  today: CalendarDate,
): Report {
  const { t } = texts;
  const { year, dateBasis, undatedBillCount } = summary;
  const subtitles: string[] = [t(`taxSummary.subtitle.${dateBasis}`)];
  if (undatedBillCount > 0) {
    subtitles.push(t('taxSummary.undated', { count: undatedBillCount, year }));
  }
  return {
    ...buildReportFrame(texts, t('taxSummary.title', { year }), today),
    orientation: 'landscape',
    subtitle: joinDetails(subtitles),
    tables: [
      buildOverviewTable(texts, summary),
      ...summary.people.map(person => buildPersonTable(texts, person)),
    ],
    notes: [
      t(`taxSummary.basis.${dateBasis}`, { year }),
      t('taxSummary.method', { year }),
      t('taxSummary.openAmounts'),
      t('common:disclaimer'),
    ],
  };
}

function buildOverviewTable(
  texts: ExportTexts,
  { people, costs }: TaxSummary,
): Table {
  const { t } = texts;
  const widthWeight = 2 * COLUMN_WEIGHTS.date + COLUMN_WEIGHTS.provider;
  return {
    title: t('taxSummary.overview'),
    columns: [
      { title: t('column.person'), widthWeight },
      ...listCostColumns(texts),
    ],
    rows: people.map(person => [
      person.name,
      ...formatCosts(texts, person.costs),
    ]),
    totalRow: [t('report.total'), ...formatTotals(texts, costs)],
  };
}

function buildPersonTable(texts: ExportTexts, person: PersonSummary): Table {
  const { t, formatDate } = texts;
  const billRows = person.billRows.map(row => [
    formatDate(row.billDate),
    row.paidDate ? formatDate(row.paidDate) : '–',
    describeBill(texts, row),
    ...formatCosts(texts, row.costs),
  ]);
  const withholdingRows = person.withholdingRows.map(row => [
    formatDate(row.noticeDate),
    '',
    t(`taxSummary.withholding.${row.payer}`),
    ...formatCosts(texts, row.costs),
  ]);
  return {
    title: person.name,
    columns: [
      { title: t('column.date'), widthWeight: COLUMN_WEIGHTS.date },
      { title: t('column.paidDate'), widthWeight: COLUMN_WEIGHTS.date },
      { title: t('column.provider'), widthWeight: COLUMN_WEIGHTS.provider },
      ...listCostColumns(texts),
    ],
    rows: [...billRows, ...withholdingRows],
    totalRow: [t('report.total'), '', '', ...formatTotals(texts, person.costs)],
  };
}

function describeBill(texts: ExportTexts, row: BillRow): string[] {
  const details = [
    texts.t(`common:category.${row.category}`),
    formatInvoiceNumber(texts, row),
  ];
  return [row.provider, joinDetails(details), ...formatCareParts(texts, row)];
}

function listCostColumns({ t }: ExportTexts): TableColumn[] {
  return COST_COLUMNS.map(column => ({
    title: t(`column.${column}`),
    widthWeight: COLUMN_WEIGHTS.cost,
    isRightAligned: true,
  }));
}

function formatCosts({ formatAmount }: ExportTexts, costs: Costs): string[] {
  return listColumnCents(costs).map(cents =>
    cents === 0 ? '–' : formatAmount(cents),
  );
}

function formatTotals({ formatAmount }: ExportTexts, costs: Costs): string[] {
  return listColumnCents(costs).map(formatAmount);
}
