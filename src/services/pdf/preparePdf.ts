import { loadPdf } from './loadPdf';

export interface PreparedPdf {
  bytes: Uint8Array;
  pageCount: number;
}

/**
 * Validates an imported file by its content and returns it without PDF
 * encryption, so that viewing and exporting never need `password` again.
 * Throws the errors of `loadPdf`.
 */
export async function preparePdf(
  bytes: Uint8Array,
  password = '',
): Promise<PreparedPdf> {
  const document = await loadPdf(bytes, password);
  return {
    bytes: document.context.isDecrypted
      ? await document.save({ updateFieldAppearances: false })
      : bytes,
    pageCount: document.getPageCount(),
  };
}
