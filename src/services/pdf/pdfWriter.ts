import { PDFDocument, waitForTick } from '@cantoo/pdf-lib';
import { AppError } from '../../domain/errors';
import type { DocumentSummary } from '../../domain/records/document';
import type { AppPlatform } from '../../types/platform';
import type { ProgressOptions } from '../../types/progress';
import { assertNotCancelled } from '../../utils/cancellation';
import { appendJpeg } from './appendJpeg';
import { appendPdf } from './appendPdf';
import { drawPage } from './report/drawPage';
import { layoutReport } from './report/layoutReport';
import type { Report } from './report/report';
import { embedReportFonts } from './report/reportFonts';

/** Saving waits for a timer after this many objects. */
const OBJECTS_PER_TICK = 200;

export interface PdfWriter {
  /** `buildReport` receives the report's own page count, for page references. */
  appendReport: (
    buildReport: (reportPageCount: number) => Report,
    loadFont: AppPlatform['loadFont'],
    progress?: ProgressOptions,
  ) => Promise<void>;
  /** Rejects with `document_damaged` when `bytes` cannot be parsed. */
  appendDocument: (
    kind: DocumentSummary['kind'],
    bytes: Uint8Array,
  ) => Promise<void>;
  saveBytes: () => Promise<Uint8Array>;
}

/** Services call it through `openPdfWriter`. */
export async function createPdfWriter(): Promise<PdfWriter> {
  const output = await PDFDocument.create({ updateMetadata: false });
  output.setCreator('Belegklar');

  return {
    async appendReport(buildReport, loadFont, progress) {
      const fonts = await embedReportFonts(output, loadFont);
      let assumedPageCount = 1;
      const report = buildReport(assumedPageCount);
      let pages = layoutReport(report, fonts);
      while (pages.length > assumedPageCount) {
        assumedPageCount = pages.length;
        pages = layoutReport(buildReport(assumedPageCount), fonts);
      }
      output.setTitle(report.title);
      output.setLanguage(report.language);

      for (const [pageIndex, page] of pages.entries()) {
        if (progress) {
          progress.onProgress(pageIndex / pages.length);
          await waitForTick();
          assertNotCancelled(progress.signal);
        }
        drawPage(output, page, fonts);
      }
    },

    async appendDocument(kind, bytes) {
      try {
        await (kind === 'pdf'
          ? appendPdf(output, bytes)
          : appendJpeg(output, bytes));
      } catch (error) {
        throw new AppError(
          'document_damaged',
          `Cannot append the ${kind} document: ${String(error)}`,
        );
      }
    },

    saveBytes() {
      // Compressing object streams is slow, and saves little beside scans and fonts.
      return output.save({
        useObjectStreams: false,
        objectsPerTick: OBJECTS_PER_TICK,
        updateFieldAppearances: false,
      });
    },
  };
}
