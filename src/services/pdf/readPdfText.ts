import { type PDFPage, waitForTick } from '@cantoo/pdf-lib';
import type {
  DocumentText,
  TextLine,
  TextPage,
} from '../../domain/extraction/documentText';
import { loadPdf } from './loadPdf';
import { groupGlyphs } from './text/groupGlyphs';
import { readPageGlyphs } from './text/readPageGlyphs';

const MAX_PAGE_COUNT = 20;

/**
 * Returns the text layer of the first `MAX_PAGE_COUNT` pages. A page without
 * readable text has no lines. Throws the errors of `loadPdf`.
 */
export async function readPdfText(bytes: Uint8Array): Promise<DocumentText> {
  const document = await loadPdf(bytes);
  const pages: TextPage[] = [];
  for (const page of document.getPages().slice(0, MAX_PAGE_COUNT)) {
    await waitForTick();
    pages.push({ lines: readPageLines(page) });
  }
  return { pages };
}

function readPageLines(page: PDFPage): TextLine[] {
  try {
    return groupGlyphs(readPageGlyphs(page));
  } catch {
    // pdf-lib throws on a malformed stream or an unsupported filter. Reading
    // is optional, so such a page counts as a page without text.
    return [];
  }
}
