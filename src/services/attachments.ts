import { selectDocuments } from '../db/documents';
import { selectRecords } from '../db/records';
import type { Database } from '../db/schema';
import { AppError } from '../domain/errors';
import {
  toDocumentSummary,
  type DocumentOwner,
  type DocumentRecord,
  type DocumentSummary,
} from '../domain/records/document';
import { indexById } from '../utils/collections';
import type { ServiceContext } from './context';
import { createMetadata, markDeleted } from './editRecords';

export interface AttachmentChanges {
  /** The documents to attach or keep, in display order. */
  documentIds: readonly string[];
  /** Explicit, so that a document that arrived by sync during the edit stays. */
  removedDocumentIds?: readonly string[];
}

export async function listAttachments(
  database: Database,
  ownerId: string,
): Promise<DocumentSummary[]> {
  return (await selectDocuments(database, [ownerId])).map(toDocumentSummary);
}

export async function buildAttachmentRecords(
  context: ServiceContext,
  transaction: Database,
  owner: DocumentOwner,
  { documentIds, removedDocumentIds = [] }: AttachmentChanges,
): Promise<DocumentRecord[]> {
  const storedDocuments = indexById(
    await selectRecords(transaction, 'documents', documentIds),
  );
  const attachedDocuments = documentIds.map((documentId, sortIndex) => ({
    ...(storedDocuments.get(documentId) ??
      createRecordFromDraft(context, documentId)),
    ...owner,
    sortIndex,
    deletedAt: null,
  }));

  const currentDocuments = await selectDocuments(transaction, [owner.ownerId]);
  const removedDocuments = currentDocuments
    .filter(document => removedDocumentIds.includes(document.id))
    .map(document => markDeleted(context, document));
  return [...attachedDocuments, ...removedDocuments];
}

function createRecordFromDraft(context: ServiceContext, documentId: string) {
  const draft = context.draftDocuments.get(documentId);
  if (!draft) {
    throw new AppError(
      'document_missing',
      `No draft document has id ${documentId}`,
    );
  }
  return { ...createMetadata(context), ...draft };
}
