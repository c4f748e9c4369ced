import type { ErrorCode } from '../errors';

/** Holds no free text, so it cannot contain personal data. */
export interface SyncLogEntry {
  /** Epoch milliseconds. */
  occurredAt: number;
  errorCode: ErrorCode;
  /** The random id of the skipped change. `null` for every other error. */
  changeId: string | null;
}
