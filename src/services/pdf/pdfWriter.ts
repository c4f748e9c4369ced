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

interface ReportOptions {
  /** The first `reportPageCount` to try. */
  estimatedPageCount?: number;
  progress?: ProgressOptions;
}

export interface PdfWriter {
  /**
   * `buildReport` receives the report's own page count, for page references.
   * If it returns the same object for every count, that is laid out only once.
   */
  appendReport: (
    buildReport: (reportPageCount: number) => Report,
    loadFont: AppPlatform['loadFont'],
    options?: ReportOptions,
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
    async appendReport(buildReport, loadFont, options = {}) {
      const { estimatedPageCount = 1, progress } = options;
      const fonts = await embedReportFonts(output, loadFont);
      const report = buildReport(estimatedPageCount);
      let pages = layoutReport(report, fonts);
      const finalReport =
        pages.length === estimatedPageCount
          ? report
          : buildReport(pages.length);
      // Page references never wrap, so correcting them keeps the page count.
      if (finalReport !== report) {
        pages = layoutReport(finalReport, fonts);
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
