import { arrayAsString, ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { AppError } from '../../domain/errors';
import { getEntry, getNumber } from './text/pdfObjects';

/** PDF readers accept the header and the end marker within this distance. */
const MARKER_SEARCH_BYTE_COUNT = 1024;
/** Download portals can append padding or an HTML page after the end marker. */
const MAX_TRAILING_BYTE_COUNT = 65_536;
const OBJECT_HEADER_PATTERN = /\d \d+ obj\b/;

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
      parseSpeed: ParseSpeeds.Fast,
      updateMetadata: false,
    });
    if (hasAllPages(document)) {
      return document;
    }
  } catch (error) {
    throw convertLoadError(error, password);
  }
  throw new AppError(
    'pdf_damaged',
    'The PDF page tree is empty or has an unreadable page',
  );
}

/** pdf-lib silently skips a page whose object is missing or malformed. */
function hasAllPages(document: PDFDocument): boolean {
  const pageCount = document.getPageCount();
  const declaredPageCount = getNumber(
    getEntry(document.catalog.Pages(), 'Count'),
  );
  return pageCount > 0 && pageCount >= (declaredPageCount ?? 0);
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
  if (
    !hasFinalMarker(bytes, MARKER_SEARCH_BYTE_COUNT) &&
    !hasFinalMarker(bytes, MAX_TRAILING_BYTE_COUNT)
  ) {
    throw new AppError(
      'pdf_truncated',
      `Truncated PDF: no final %%EOF marker in the last ${MAX_TRAILING_BYTE_COUNT} bytes`,
    );
  }
}

/** Ignores the earlier marker of a linearized or updated file, which objects follow. */
function hasFinalMarker(bytes: Uint8Array, searchByteCount: number): boolean {
  const tail = arrayAsString(bytes.subarray(-searchByteCount));
  const markerIndex = tail.lastIndexOf('%%EOF');
  return (
    markerIndex !== -1 && !OBJECT_HEADER_PATTERN.test(tail.slice(markerIndex))
  );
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
