import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { DocumentSummary } from '../domain/records/document';
import type { ServiceContext } from '../services/context';
import { getIds } from '../utils/collections';
import { useServiceContext } from './useRuntime';

interface PdfReadingOptions<Values> {
  documents: readonly DocumentSummary[];
  /** The documents that were saved earlier, which are not read again. */
  storedDocuments: readonly DocumentSummary[];
  readValues: (context: ServiceContext, documentId: string) => Promise<Values>;
  onRead: (values: Values) => void;
}

/** Reads each newly attached PDF once, in order, while the editor stays usable. */
export function usePdfReading<Values>({
  documents,
  storedDocuments,
  readValues,
  onRead,
}: PdfReadingOptions<Values>): void {
  const context = useServiceContext();
  const [seenIds] = useState(() => new Set(getIds(storedDocuments)));
  const lastReadingRef = useRef(Promise.resolve());
  const handleRead = useEffectEvent(onRead);

  useEffect(() => {
    for (const { id, kind } of documents) {
      if (kind === 'pdf' && !seenIds.has(id)) {
        seenIds.add(id);
        lastReadingRef.current = lastReadingRef.current
          .then(async () => handleRead(await readValues(context, id)))
          // A PDF whose text cannot be read stays attached, like one without text.
          .catch(() => undefined);
      }
    }
  }, [context, documents, readValues, seenIds]);
}
