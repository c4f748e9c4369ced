import type { PdfWriter } from './pdfWriter';

/** Evaluates the PDF and font libraries on first use, which keeps them out of startup. */
export async function openPdfWriter(): Promise<PdfWriter> {
  const { createPdfWriter } = await import('./pdfWriter');
  return createPdfWriter();
}
