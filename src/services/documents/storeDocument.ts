import {
  toDocumentSummary,
  type DocumentFile,
  type DocumentSummary,
} from '../../domain/records/document';
import { calculateCrc32 } from '../../utils/crc32';
import type { ServiceContext } from '../context';
import { encryptBytes } from '../encryption/buffers';
import { getDocumentCipherOptions } from '../encryption/keys';
import { createId, createKeyHex } from '../random';

interface DocumentContent extends Pick<
  DocumentSummary,
  'kind' | 'fileName' | 'pageCount'
> {
  bytes: Uint8Array;
}

/** Saving a bill or notice attaches the draft. If none does, the next start removes its file. */
export async function storeDraftDocument(
  context: ServiceContext,
  { kind, fileName, pageCount, bytes }: DocumentContent,
): Promise<DocumentSummary> {
  const { cryptography } = context.platform;
  const file: DocumentFile = {
    id: createId(cryptography),
    kind,
    fileName,
    pageCount,
    sizeBytes: bytes.length,
    storedName: createId(cryptography),
    keyHex: createKeyHex(cryptography),
    checksum: await calculateCrc32(bytes),
  };
  const ciphertext = await encryptBytes(
    cryptography,
    getDocumentCipherOptions(file),
    bytes,
  );
  await context.documentStore.put(file.storedName, ciphertext);
  context.draftDocuments.set(file.id, file);
  return toDocumentSummary(file);
}
