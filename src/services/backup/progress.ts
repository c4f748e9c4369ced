import type { ProgressOptions } from '../../types/progress';
import { assertNotCancelled } from '../../utils/cancellation';

/** Returns a function that reports `bytes` of `documents` as processed, and throws once cancelled. */
export function createProgressReporter(
  documents: readonly { sizeBytes: number }[],
  { signal, onProgress }: ProgressOptions,
): (bytes: Uint8Array) => void {
  const totalByteCount = documents.reduce(
    (sum, { sizeBytes }) => sum + sizeBytes,
    0,
  );
  let processedByteCount = 0;
  return bytes => {
    assertNotCancelled(signal);
    processedByteCount += bytes.length;
    onProgress(processedByteCount / totalByteCount);
  };
}

/** Maps the progress of one phase to the range from `start` to `end`. */
export function scaleProgress(
  { signal, onProgress }: ProgressOptions,
  start: number,
  end: number,
): ProgressOptions {
  return {
    signal,
    onProgress: fraction => onProgress(start + fraction * (end - start)),
  };
}
