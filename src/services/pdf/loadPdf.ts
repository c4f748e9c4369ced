import { arrayAsString, PDFDocument } from '@cantoo/pdf-lib';
import { AppError } from '../../domain/errors';

/** PDF readers accept the header and the end marker within this distance. */
const MARKER_SEARCH_BYTE_COUNT = 1024;

/** pdf-lib reports both cases as a plain `Error`. */
const PASSWORD_ERROR_MESSAGES = ['NEEDS PASSWORD', 'Password incorrect'];

/**
 * Parses and decrypts `bytes`. The empty password opens a file that has only an
 * owner password. Every failure is an `AppError` with a `pdf_*` code.
 */
export async function loadPdf(
  bytes: Uint8Array,
  password = '',
): Promise<PDFDocument> {
  assertPdfMarkers(bytes);
  try {
    const document = await PDFDocument.load(bytes, {
      password,
      updateMetadata: false,
    });
    if (document.getPageCount() > 0) {
      return document;
    }
  } catch (error) {
    throw convertLoadError(error, password);
  }
  throw new AppError('pdf_damaged', 'The PDF page tree has no pages');
}

/** pdf-lib accepts a truncated file and silently drops the missing objects. */
function assertPdfMarkers(bytes: Uint8Array): void {
  const head = arrayAsString(bytes.subarray(0, MARKER_SEARCH_BYTE_COUNT));
  if (!head.includes('%PDF-')) {
    throw new AppError(
      'pdf_invalid',
      `Not a PDF: no %PDF- header in the first ${MARKER_SEARCH_BYTE_COUNT} bytes`,
    );
  }
  const tail = arrayAsString(bytes.subarray(-MARKER_SEARCH_BYTE_COUNT));
  if (!tail.includes('%%EOF')) {
    throw new AppError(
      'pdf_truncated',
      `Truncated PDF: no %%EOF marker in the last ${MARKER_SEARCH_BYTE_COUNT} bytes`,
    );
  }
}

function convertLoadError(error: unknown, password: string): AppError {
  const message = error instanceof Error ? error.message : String(error);
  if (!PASSWORD_ERROR_MESSAGES.includes(message)) {
    return new AppError('pdf_damaged', `Cannot parse the PDF: ${message}`);
  }
  return password === ''
    ? new AppError('pdf_password_required', 'The PDF requires a password')
    : new AppError('pdf_password_incorrect', 'The PDF password is incorrect');
}
