import { memo } from 'react';
import type { DocumentSummary } from '../../domain/records/document';
import { DocumentStrip } from '../documents/DocumentStrip';

interface Props {
  documents: DocumentSummary[];
  updateValues: (
    update: (values: Pick<Props, 'documents'>) => Pick<Props, 'documents'>,
  ) => void;
}

export const DocumentsField = memo(function DocumentsField({
  documents,
  updateValues,
}: Props) {
  return (
    <DocumentStrip
      documents={documents}
      onAdd={newDocuments =>
        updateValues(values => ({
          documents: [...values.documents, ...newDocuments],
        }))
      }
      onRemove={documentId =>
        updateValues(values => ({
          documents: values.documents.filter(({ id }) => id !== documentId),
        }))
      }
    />
  );
});
