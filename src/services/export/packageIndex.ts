import type { CalendarDate } from '../../domain/calendarDate';
import { buildFileName } from '../../domain/export/fileName';
import type { PackageOptions } from '../../domain/export/packageOptions';
import {
  countPages,
  listDocuments,
  type PackagePart,
  type PlannedPackage,
} from '../../domain/export/planPackages';
import { sumCents } from '../../domain/money';
import { joinDetails } from '../../utils/joinDetails';
import type { Report, Table } from '../pdf/report/report';
import {
  buildReportFrame,
  createExportTexts,
  formatCareParts,
  formatEntryCounts,
  formatInvoiceNumber,
  getEntryTitle,
  type ExportTexts,
} from './exportTexts';

/** Rows of two lines: the provider and the invoice number. */
const TYPICAL_ROWS_PER_PAGE = 20;

/** Packages go to German payers, whatever the language of the UI. */
export function createPackageTexts(): ExportTexts {
  return createExportTexts('de');
}

export function getPackageFileName(
  { t }: ExportTexts,
  { serialNumber, parts }: PlannedPackage,
  { payer, year, grouping }: PackageOptions,
): string {
  const segments =
    grouping === 'combined'
      ? [year, t('index.package', { serialNumber })]
      : parts.flatMap(({ entry }) => [
          serialNumber,
          getEntryTitle(t, entry),
          entry.date,
        ]);
  return buildFileName([t(`common:payer.${payer}`), ...segments], 'pdf');
}

/** A first guess for `indexPageCount`. A wrong one costs a second layout. */
export function estimateIndexPageCount({ parts }: PlannedPackage): number {
  return Math.ceil(parts.length / TYPICAL_ROWS_PER_PAGE);
}

export function buildPackageIndex(
  texts: ExportTexts,
  { serialNumber, parts }: PlannedPackage,
  { payer, year }: PackageOptions,
  { today, indexPageCount }: { today: CalendarDate; indexPageCount: number },
): Report {
  const { t } = texts;
  const documentPageCount = countPages(listDocuments(parts));
  return {
    ...buildReportFrame(texts, t('index.title'), today, documentPageCount),
    orientation: 'portrait',
    subtitle: joinDetails([
      t(`index.recipient.${payer}`),
      year?.toString(),
      t('index.package', { serialNumber }),
    ]),
    tables: [buildIndexTable(texts, parts, indexPageCount)],
    notes: [],
  };
}

function buildIndexTable(
  texts: ExportTexts,
  parts: readonly PackagePart[],
  indexPageCount: number,
): Table {
  const { t, formatAmount, formatDate } = texts;
  const rows: Table['rows'] = [];
  let firstPage = indexPageCount + 1;
  for (const part of parts) {
    const lastPage = firstPage + countPages(part.documents) - 1;
    const amountCents = getListedCents(part);
    rows.push([
      String(rows.length + 1),
      formatDate(part.entry.date),
      part.entry.profileName,
      describePart(texts, part),
      firstPage === lastPage ? `${firstPage}` : `${firstPage}–${lastPage}`,
      amountCents === 0 ? '' : formatAmount(amountCents),
    ]);
    firstPage = lastPage + 1;
  }

  const totalCents = sumCents(parts, getListedCents);
  return {
    title: formatEntryCounts(
      t,
      parts.map(part => part.entry),
    ),
    columns: [
      { title: t('column.serialNumber'), widthWeight: 6 },
      { title: t('column.date'), widthWeight: 13 },
      { title: t('column.person'), widthWeight: 17 },
      { title: t('column.document'), widthWeight: 39 },
      { title: t('column.pages'), widthWeight: 10, isRightAligned: true },
      { title: t('column.amount'), widthWeight: 16, isRightAligned: true },
    ],
    rows,
    totalRow:
      totalCents === 0
        ? undefined
        : ['', '', '', t('index.total'), '', formatAmount(totalCents)],
  };
}

function describePart(texts: ExportTexts, part: PackagePart): string[] {
  const { entry, documents } = part;
  const lines = [getEntryTitle(texts.t, entry)];
  if (entry.type === 'bill') {
    lines.push(
      formatInvoiceNumber(texts, entry),
      ...formatCareParts(texts, entry),
    );
  }
  if (isContinuation(part)) {
    lines.push(texts.t('index.continued'));
  }
  if (documents.at(-1)?.id !== entry.documents.at(-1)?.id) {
    lines.push(texts.t('index.partial'));
  }
  return lines;
}

/** A bill that spans several packages counts only in the first one. */
function getListedCents(part: PackagePart): number {
  return part.entry.type === 'bill' && !isContinuation(part)
    ? part.entry.amountCents
    : 0;
}

function isContinuation({ entry, documents }: PackagePart): boolean {
  return documents[0]?.id !== entry.documents[0]?.id;
}
