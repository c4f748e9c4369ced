import { useRef } from 'react';
import { usePremiumGuard } from '../../hooks/useAccess';
import { useProgress } from '../../hooks/useProgress';
import { useToast } from '../../hooks/useToast';
import type { ProgressOptions } from '../../types/progress';

export interface ExportOperation {
  /** From 0 to 1, or `null` while no export runs. */
  fraction: number | null;
  /** Without Premium, opens the paywall and continues after the purchase. */
  startExport: (
    runExport: (progress: ProgressOptions) => Promise<void>,
  ) => void;
  cancelExport: () => void;
}

export function useExportOperation(): ExportOperation {
  const guardFeature = usePremiumGuard();
  const { fraction, runOperation, cancelOperation } = useProgress();
  const { showError } = useToast();
  const isRunningRef = useRef(false);

  return {
    fraction,
    cancelExport: cancelOperation,
    startExport: runExport =>
      guardFeature('export', () => {
        // A second tap can arrive before the progress replaces the button.
        if (!isRunningRef.current) {
          isRunningRef.current = true;
          void runOperation(runExport)
            .catch(showError)
            .finally(() => {
              isRunningRef.current = false;
            });
        }
      }),
  };
}
