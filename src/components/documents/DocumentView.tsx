import { useState } from 'react';
import type { DocumentSummary } from '../../domain/records/document';
import { useDocumentSource } from '../../hooks/useDocumentSource';
import { Spinner } from '../common/QueryState';
import { ScrollContent } from '../common/ScrollContent';
import { DocumentFailure } from './DocumentFailure';
import { PdfPages } from './PdfPages';
import { ZoomableImage, type ZoomProps } from './ZoomableImage';

interface Props extends ZoomProps {
  document: DocumentSummary;
}

/** One document of the viewer. A retry remounts its content. */
export function DocumentView(props: Props) {
  const [retryCount, setRetryCount] = useState(0);
  return (
    <DocumentContent
      key={retryCount}
      {...props}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}

function DocumentContent({
  document,
  onRetry,
  ...zoomProps
}: Props & { onRetry: () => void }) {
  const source = useDocumentSource(document);
  const [hasPdfError, setHasPdfError] = useState(false);

  if (source.status === 'loading') {
    return <Spinner />;
  }
  if (source.status === 'failed' || hasPdfError) {
    return (
      <ScrollContent>
        <DocumentFailure
          errorCode={
            source.status === 'failed' ? source.errorCode : 'pdf_damaged'
          }
          onRetry={onRetry}
        />
      </ScrollContent>
    );
  }
  return document.kind === 'pdf' ? (
    <PdfPages
      path={source.location}
      pageCount={document.pageCount}
      onError={() => setHasPdfError(true)}
    />
  ) : (
    <ZoomableImage
      uri={source.location}
      label={document.fileName}
      {...zoomProps}
    />
  );
}
