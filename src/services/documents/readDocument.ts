import { selectRecords } from '../../db/records';
import { AppError, getErrorCode } from '../../domain/errors';
import type { DocumentFile } from '../../domain/records/document';
import type { ServiceContext } from '../context';
import { decryptBytes } from '../encryption/buffers';
import { getDocumentCipherOptions } from '../encryption/keys';

/** Resolves the plaintext of a saved or draft document. Rejects as `readDocumentFile` does. */
export async function readDocument(
  context: ServiceContext,
  documentId: string,
): Promise<Uint8Array> {
  const [record] = await selectRecords(context.database, 'documents', [
    documentId,
  ]);
  const file = record ?? context.draftDocuments.get(documentId);
  if (!file) {
    throw new AppError('document_missing', `No document has id ${documentId}`);
  }
  return readDocumentFile(context, file);
}

/** Resolves the plaintext, or rejects with `document_missing` or `document_damaged`. */
export async function readDocumentFile(
  { platform, documentStore }: ServiceContext,
  file: DocumentFile,
): Promise<Uint8Array> {
  const ciphertext = await documentStore.get(file.storedName);
  if (ciphertext === null) {
    throw new AppError(
      'document_missing',
      `documentStore has no file named ${file.storedName}`,
    );
  }
  try {
    return await decryptBytes(
      platform.cryptography,
      getDocumentCipherOptions(file),
      ciphertext,
    );
  } catch (error) {
    throw getErrorCode(error) === 'decryption_failed'
      ? new AppError(
          'document_damaged',
          `The file named ${file.storedName} failed authentication`,
        )
      : error;
  }
}
