import { getErrorCode, type ErrorCode } from '../../domain/errors';
import type { DocumentSummary } from '../../domain/records/document';

export interface ImportResult {
  /** The stored drafts, in the order of their files. */
  documents: DocumentSummary[];
  failures: { fileName: string; errorCode: ErrorCode }[];
}

/**
 * Imports one file at a time to bound memory use. A failure does not affect
 * the other `files`. `importFile` resolves `null` for a file that the user skips.
 */
export async function collectImportResult<File extends { fileName: string }>(
  files: readonly File[],
  importFile: (file: File) => Promise<DocumentSummary | null>,
): Promise<ImportResult> {
  const result: ImportResult = { documents: [], failures: [] };
  for (const file of files) {
    try {
      const document = await importFile(file);
      if (document) {
        result.documents.push(document);
      }
    } catch (error) {
      result.failures.push({
        fileName: file.fileName,
        errorCode: getErrorCode(error),
      });
    }
  }
  return result;
}
