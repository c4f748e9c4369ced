import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

const STATUS_BY_REASON = {
  purchase_proof_invalid: 'permission-denied',
  sync_device_removed: 'permission-denied',
  sync_household_exists: 'already-exists',
  join_code_invalid: 'not-found',
  join_code_expired: 'failed-precondition',
  join_code_used: 'failed-precondition',
} satisfies Record<string, FunctionsErrorCode>;

/** A refusal with its own message in the app. `reason` is the app's error code. */
export function createRefusal(
  reason: keyof typeof STATUS_BY_REASON,
  message: string,
): HttpsError {
  return new HttpsError(STATUS_BY_REASON[reason], message, { reason });
}
