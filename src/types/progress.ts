/** Lets a long-running service report progress and notice a cancellation. */
export interface ProgressOptions {
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}
