import { useEffect, useState } from 'react';
import { getErrorCode, type ErrorCode } from '../domain/errors';
import type { DocumentSummary } from '../domain/records/document';
import {
  openDocumentSource,
  type DocumentSource,
} from '../services/documents/documentSource';
import { useServiceContext } from './useRuntime';

type SourceState =
  | { status: 'loading' }
  | { status: 'ready'; location: string }
  | { status: 'failed'; errorCode: ErrorCode };

/** Keeps a document decrypted until unmount. Key the component by the document's id. */
export function useDocumentSource({ id, kind }: DocumentSummary): SourceState {
  const context = useServiceContext();
  const [state, setState] = useState<SourceState>({ status: 'loading' });

  useEffect(() => {
    let source: DocumentSource | undefined;

    async function openSource(): Promise<void> {
      if (source) {
        return;
      }
      try {
        source = await openDocumentSource(context, { id, kind });
        setState({ status: 'ready', location: source.location });
      } catch (error) {
        setState({ status: 'failed', errorCode: getErrorCode(error) });
      }
    }

    let lastAttempt = openSource();
    // Sync can deliver a missing file later.
    const unsubscribe = context.commits.subscribe(() => {
      lastAttempt = lastAttempt.then(openSource);
    });
    return () => {
      unsubscribe();
      void lastAttempt.then(() => source?.close());
    };
  }, [context, id, kind]);

  return state;
}
