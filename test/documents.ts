import { readdirSync } from 'node:fs';
import type { DocumentSummary } from '../src/domain/records/document';
import type { ServiceContext } from '../src/services/context';
import { getDocumentDirectory } from '../src/services/directoryFileStore';
import { storeDraftDocument } from '../src/services/documents/storeDocument';
import { getFixturePath, readFixture } from './fixtures/readFixture';

export function getInputPath(fileName: string): string {
  return getFixturePath(`inputs/${fileName}`);
}

/** Stores a file of `fixtures/inputs` as a one-page draft. */
export function addDraftDocument(
  context: ServiceContext,
  fileName = 'scan-upright.jpg',
): Promise<DocumentSummary> {
  return storeDraftDocument(context, {
    kind: fileName.endsWith('.pdf') ? 'pdf' : 'image',
    fileName,
    pageCount: 1,
    bytes: readFixture(`inputs/${fileName}`),
  });
}

/** The path of the encrypted file of a document that `context` stored as a draft. */
export function getStoredPath(
  context: ServiceContext,
  documentId: string,
): string {
  const file = context.draftDocuments.get(documentId);
  if (!file) {
    throw new Error(`No draft document has id ${documentId}`);
  }
  return `${getDocumentDirectory(context.platform.fileSystem)}/${file.storedName}`;
}

export function listStoredNames({ platform }: ServiceContext): string[] {
  return readdirSync(getDocumentDirectory(platform.fileSystem));
}

export function listCacheNames({ platform }: ServiceContext): string[] {
  return readdirSync(platform.fileSystem.cacheDirectory);
}
