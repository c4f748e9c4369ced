import { selectBills } from '../../db/bills';
import { selectProfiles } from '../../db/profiles';
import { getYearRange } from '../../domain/calendarDate';
import { calculateTotalCosts } from '../../domain/costs';
import { buildFileName } from '../../domain/export/fileName';
import {
  summarizePerson,
  type TaxSummary,
  type TaxSummaryOptions,
} from '../../domain/export/taxSummary';
import type { Language } from '../../domain/language';
import type { ProgressOptions } from '../../types/progress';
import { encodeUtf8 } from '../../utils/bytes';
import { assertNotCancelled } from '../../utils/cancellation';
import { getIds } from '../../utils/collections';
import { assertFeatureAvailable } from '../access';
import { getToday, type ServiceContext } from '../context';
import { openPdfWriter } from '../pdf/openPdfWriter';
import { listWithholdings } from '../yearOverview';
import { createExportTexts, type ExportTexts } from './exportTexts';
import { writeToOutputDirectory } from './outputDirectory';
import { buildTaxCsv } from './taxCsv';
import { buildTaxReport } from './taxReport';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

export type TaxSummaryFormat = keyof typeof MIME_TYPES;

interface ShareRequest {
  options: TaxSummaryOptions;
  format: TaxSummaryFormat;
  language: Language;
}

/** Needs no Premium. */
export async function getTaxSummary(
  { database }: ServiceContext,
  { year, profileIds, dateBasis }: TaxSummaryOptions,
): Promise<TaxSummary> {
  const profiles = (await selectProfiles(database)).filter(
    ({ id }) => profileIds?.includes(id) ?? true,
  );
  const selectYearBills = (rangeName: 'dateRange' | 'paidDateRange') =>
    selectBills(database, {
      profileIds: getIds(profiles),
      [rangeName]: getYearRange(year),
    });

  const datedBills = await selectYearBills('dateRange');
  const isByPayment = dateBasis === 'paidDate';
  const bills = isByPayment
    ? await selectYearBills('paidDateRange')
    : datedBills;
  const withholdings = (await listWithholdings(database, year)).filter(
    withholding => profiles.some(({ id }) => id === withholding.profileId),
  );
  return {
    year,
    dateBasis,
    people: profiles
      .map(profile => summarizePerson(profile, bills, withholdings, dateBasis))
      .filter(
        person => person.billRows.length + person.withholdingRows.length > 0,
      ),
    costs: calculateTotalCosts(bills, withholdings),
    billCount: bills.length,
    undatedBillCount: isByPayment
      ? datedBills.filter(bill => bill.paidDate === null).length
      : 0,
  };
}

export async function shareTaxSummary(
  context: ServiceContext,
  { options, format, language }: ShareRequest,
  progress: ProgressOptions,
): Promise<void> {
  const { database, platform } = context;
  await assertFeatureAvailable(database, 'export');
  const summary = await getTaxSummary(context, options);
  const texts = createExportTexts(language);
  const bytes =
    format === 'pdf'
      ? await buildTaxPdf(context, texts, summary, progress)
      : encodeUtf8(buildTaxCsv(texts, summary));
  assertNotCancelled(progress.signal);

  const title = texts.t('taxSummary.title', { year: options.year });
  await writeToOutputDirectory(platform, async outputDirectory => {
    const path = `${outputDirectory}/${buildFileName([title], format)}`;
    await platform.fileSystem.writeFile(path, bytes);
    progress.onProgress(1);
    await platform.shareSheet.shareFiles([path], MIME_TYPES[format]);
  });
}

async function buildTaxPdf(
  context: ServiceContext,
  texts: ExportTexts,
  summary: TaxSummary,
  progress: ProgressOptions,
): Promise<Uint8Array> {
  const report = buildTaxReport(texts, summary, getToday(context));
  const writer = await openPdfWriter();
  await writer.appendReport(() => report, context.platform.loadFont, {
    progress,
  });
  return writer.saveBytes();
}
