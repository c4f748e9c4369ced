import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ImportFailureSheet } from '../components/documents/ImportFailureSheet';
import { PdfPasswordSheet } from '../components/documents/PdfPasswordSheet';
import { ScannerFailureSheet } from '../components/documents/ScannerFailureSheet';
import type { DocumentSummary } from '../domain/records/document';
import {
  importPdfFiles,
  importPdfUrl,
  type ProtectedPdf,
} from '../services/documents/importPdfFiles';
import type { ImportResult } from '../services/documents/importResult';
import { importScannedPages } from '../services/documents/importScannedPages';
import { useDocumentSheet } from './useDocumentSheet';
import { useRetainedScreen } from './useRetainedScreen';
import { useServiceContext } from './useRuntime';
import { useToast } from './useToast';

type ImportListener = (documents: DocumentSummary[]) => void;

/** The start functions do nothing while `isBusy`. */
interface DocumentIntake {
  startScan: () => void;
  startPdfImport: () => void;
  /** `url` is a file that another app opened with this one. */
  startUrlImport: (url: string) => void;
  isBusy: boolean;
  /** The caller renders it. `null` while no sheet is open. */
  intakeSheet: ReactNode;
}

/** Scans and imports draft documents. `onImported` receives at least one. */
export function useDocumentIntake(onImported: ImportListener): DocumentIntake {
  const context = useServiceContext();
  const { filePicker, scanner } = context.platform;
  const { showError } = useToast();
  const { sheetElement, showSheet } = useDocumentSheet();
  const [isBusy, setIsBusy] = useState(false);
  const isBusyRef = useRef(false);
  useRetainedScreen(isBusy);

  // An import outlasts the render that started it, and can outlast the screen.
  const listenerRef = useRef<ImportListener>(null);
  useEffect(() => {
    listenerRef.current = onImported;
    return () => {
      listenerRef.current = null;
    };
  }, [onImported]);

  function promptForPassword(pdf: ProtectedPdf) {
    return showSheet<DocumentSummary>(onClose => (
      <PdfPasswordSheet pdf={pdf} onClose={onClose} />
    ));
  }

  async function reportResult(result: ImportResult): Promise<void> {
    // Failures come first, because `onImported` can navigate to another screen.
    if (result.failures.length > 0) {
      await showSheet(onClose => (
        <ImportFailureSheet result={result} onClose={() => onClose(null)} />
      ));
    }
    if (result.documents.length > 0) {
      listenerRef.current?.(result.documents);
    }
  }

  function startImport(runImport: () => Promise<void>) {
    // A second tap can arrive before `isBusy` has disabled the button.
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setIsBusy(true);
    void runImport()
      .catch(showError)
      .finally(() => {
        isBusyRef.current = false;
        setIsBusy(false);
      });
  }

  function startScan() {
    startImport(async () => {
      const scan = await scanner.scanPages();
      if (scan.status === 'scanned') {
        await reportResult(await importScannedPages(context, scan.jpegPages));
      } else if (scan.status !== 'cancelled') {
        const { status } = scan;
        // Not awaited: this import must end before the sheet can start another.
        void showSheet(onClose => (
          <ScannerFailureSheet
            status={status}
            onChoosePdf={startPdfImport}
            onClose={() => onClose(null)}
          />
        ));
      }
    });
  }

  function startPdfImport() {
    startImport(async () => {
      const files = await filePicker.pickPdfFiles();
      await reportResult(
        await importPdfFiles(context, files, promptForPassword),
      );
    });
  }

  function startUrlImport(url: string) {
    startImport(() =>
      importPdfUrl(context, url, promptForPassword).then(reportResult),
    );
  }

  return {
    startScan,
    startPdfImport,
    startUrlImport,
    isBusy,
    intakeSheet: sheetElement,
  };
}
