import { getErrorCode, type ErrorCode } from '../../domain/errors';
import type { PackageEntry } from '../../domain/export/packageEntry';
import type { PackagePart } from '../../domain/export/planPackages';
import { assertNotCancelled } from '../../utils/cancellation';
import type { ServiceContext } from '../context';
import { readDocument } from '../documents/readDocument';
import { openPdfWriter } from '../pdf/openPdfWriter';

export interface UnreadableDocument {
  id: string;
  fileName: string;
  entry: PackageEntry;
  errorCode: ErrorCode;
}

export function isDocumentError(error: unknown): boolean {
  const errorCode = getErrorCode(error);
  return errorCode === 'document_missing' || errorCode === 'document_damaged';
}

/** Tries every document of `parts`, so that the user learns of all failures at once. */
export async function findUnreadableDocuments(
  context: ServiceContext,
  parts: readonly PackagePart[],
  signal: AbortSignal,
): Promise<UnreadableDocument[]> {
  const unreadableDocuments: UnreadableDocument[] = [];
  for (const { entry, documents } of parts) {
    for (const { id, kind, fileName } of documents) {
      assertNotCancelled(signal);
      try {
        const writer = await openPdfWriter();
        await writer.appendDocument(kind, await readDocument(context, id));
      } catch (error) {
        unreadableDocuments.push({
          id,
          fileName,
          entry,
          errorCode: getErrorCode(error),
        });
      }
    }
  }
  return unreadableDocuments;
}
