import { useEffect, useRef, useState } from 'react';
import type { ProgressOptions } from '../types/progress';
import { useRetainedScreen } from './useRetainedScreen';

interface Progress {
  /** From 0 to 1, or `null` while no operation runs. */
  fraction: number | null;
  /** Settles as `operation` does, which rejects with `cancelled` when aborted. */
  runOperation: <Result>(
    operation: (options: ProgressOptions) => Promise<Result>,
  ) => Promise<Result>;
  cancelOperation: () => void;
}

/** Tracks one long-running operation, and cancels it on unmount. */
export function useProgress(): Progress {
  const [percent, setPercent] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useRetainedScreen(percent !== null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    fraction: percent === null ? null : percent / 100,
    runOperation: async operation => {
      controllerRef.current = new AbortController();
      setPercent(0);
      try {
        return await operation({
          signal: controllerRef.current.signal,
          // Whole percents limit an operation to 100 renders.
          onProgress: fraction => setPercent(Math.floor(fraction * 100)),
        });
      } finally {
        setPercent(null);
      }
    },
    cancelOperation: () => controllerRef.current?.abort(),
  };
}
