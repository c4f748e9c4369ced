import type { DocumentScanner } from '../../types/files';
import { getToday, type ServiceContext } from '../context';
import { collectImportResult, type ImportResult } from './importResult';
import { storeDraftDocument } from './storeDocument';

/** The height of an A4 page at 200 dpi. */
const MAX_EDGE_PIXELS = 2339;
const TARGET_PAGE_BYTES = 400_000;
/** Tried in order. The last one is the limit that keeps small print legible. */
const JPEG_QUALITIES = [70, 55, 40];

/** Stores each page as a draft document. */
export function importScannedPages(
  context: ServiceContext,
  jpegPages: readonly Uint8Array[],
): Promise<ImportResult> {
  const pages = jpegPages.map((jpegBytes, pageIndex) => ({
    jpegBytes,
    fileName: `Scan ${getToday(context)} (${pageIndex + 1}).jpg`,
  }));
  return collectImportResult(pages, async ({ jpegBytes, fileName }) =>
    storeDraftDocument(context, {
      kind: 'image',
      fileName,
      pageCount: 1,
      bytes: await compressPage(context.platform.scanner, jpegBytes),
    }),
  );
}

async function compressPage(
  scanner: DocumentScanner,
  jpegBytes: Uint8Array,
): Promise<Uint8Array> {
  let compressedBytes = jpegBytes;
  for (const quality of JPEG_QUALITIES) {
    compressedBytes = await scanner.resizeJpeg(jpegBytes, {
      maxEdgePixels: MAX_EDGE_PIXELS,
      quality,
    });
    if (compressedBytes.length <= TARGET_PAGE_BYTES) {
      break;
    }
  }
  return compressedBytes;
}
