import { FirebaseError } from 'firebase/app';
import { z } from 'zod/v3';
import { AppError, type ErrorCode } from '../../domain/errors';

/** The `details` of the refusals in functions/src/errors.ts. */
const refusalSchema = z.object({
  details: z.object({
    reason: z.enum([
      'purchase_proof_invalid',
      'sync_device_removed',
      'sync_household_exists',
      'join_code_invalid',
      'join_code_expired',
      'join_code_used',
    ]),
  }),
});

// A failed connection is `unknown` in Firestore and `internal` in Functions.
const TRANSIENT_STATUSES = new Set([
  'aborted',
  'cancelled',
  'deadline-exceeded',
  'internal',
  'internal-error',
  'network-request-failed',
  'unavailable',
  'unknown',
]);

function getAppErrorCode(error: FirebaseError): ErrorCode {
  const refusal = refusalSchema.safeParse(error);
  if (refusal.success) {
    return refusal.data.details.reason;
  }
  const status = error.code.replace(/^(auth|functions)\//, '');
  return TRANSIENT_STATUSES.has(status) ? 'sync_unreachable' : 'sync_refused';
}

/** Omits the SDK's message, which can contain document paths. */
export function convertFirebaseError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) {
    return error;
  }
  return new AppError(
    getAppErrorCode(error),
    `Firebase request failed with code "${error.code}".`,
  );
}
