import type { DocumentSummary } from '../../domain/records/document';
import type { AttachmentChanges } from '../../services/attachments';
import { getIds } from '../../utils/collections';

interface DocumentValues {
  documents: readonly DocumentSummary[];
}

export function getAttachmentChanges(
  initialValues: DocumentValues,
  values: DocumentValues,
): AttachmentChanges {
  const documentIds = getIds(values.documents);
  return {
    documentIds,
    removedDocumentIds: getIds(initialValues.documents).filter(
      id => !documentIds.includes(id),
    ),
  };
}
