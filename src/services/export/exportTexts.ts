import type { CalendarDate } from '../../domain/calendarDate';
import type {
  BillReference,
  PackageEntry,
} from '../../domain/export/packageEntry';
import type { Language } from '../../domain/language';
import { createI18n } from '../../i18n/createI18n';
import { FORMATS, type Formats } from '../../i18n/formats';
import type { Report } from '../pdf/report/report';
import type { TFunction } from 'i18next';

export const EXPORT_NAMESPACES = ['export', 'common'] as const;

type Translate = TFunction<typeof EXPORT_NAMESPACES>;

/** The texts and formats of an exported file, whose language can differ from the UI's. */
export interface ExportTexts extends Formats {
  language: Language;
  t: Translate;
}

export function createExportTexts(language: Language): ExportTexts {
  const t = createI18n(language).getFixedT(language, EXPORT_NAMESPACES);
  return { ...FORMATS[language], language, t };
}

export function getEntryTitle(t: Translate, entry: PackageEntry): string {
  return entry.type === 'bill' ? entry.provider : t(`notice.${entry.payer}`);
}

/** "3 bills, 1 notice". */
export function formatEntryCounts(
  t: Translate,
  entries: readonly PackageEntry[],
): string {
  const notices = entries.filter(entry => entry.type === 'notice');
  const billCount = entries.length - notices.length;
  return [
    billCount > 0 && t('common:billCount', { count: billCount }),
    notices[0] &&
      t(`noticeCount.${notices[0].payer}`, { count: notices.length }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** The prefix also keeps Excel from converting "0042" or "3/26". */
export function formatInvoiceNumber(
  { t }: ExportTexts,
  { invoiceNumber }: BillReference,
): string {
  return invoiceNumber === '' ? '' : t('invoiceNumber', { invoiceNumber });
}

/** One line per part of a care bill. */
export function formatCareParts(
  { t, formatAmount }: ExportTexts,
  { careHealthCents, careCareCents }: BillReference,
): string[] {
  if (careHealthCents === null && careCareCents === null) {
    return [];
  }
  return [
    `${t('common:carePart.health')}: ${formatAmount(careHealthCents ?? 0)}`,
    `${t('common:carePart.care')}: ${formatAmount(careCareCents ?? 0)}`,
  ];
}

/** `attachedPageCount` is the number of pages that follow the report in its file. */
export function buildReportFrame(
  { t, formatDate, language }: ExportTexts,
  title: string,
  today: CalendarDate,
  attachedPageCount = 0,
): Omit<Report, 'orientation' | 'subtitle' | 'tables' | 'notes'> {
  return {
    language,
    title,
    footer: t('report.footer', { title, date: formatDate(today) }),
    continuationLabel: t('report.continued'),
    notesTitle: t('report.notes'),
    substitutionNote: t('report.substitutionNote'),
    formatPageNumber: (pageNumber, pageCount) =>
      t('report.pageNumber', {
        pageNumber,
        pageCount: pageCount + attachedPageCount,
      }),
  };
}
