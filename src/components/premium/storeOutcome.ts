import { getErrorCode } from '../../domain/errors';

const STORE_ERROR_CODES = [
  'store_unreachable',
  'timeout',
  'cancelled',
  'purchase_failed',
] as const;

/** How a store request ended without unlocking Premium. */
export type StoreOutcome =
  | (typeof STORE_ERROR_CODES)[number]
  | 'pending'
  | 'nothing_to_restore'
  | 'unexpected';

export function getErrorOutcome(error: unknown): StoreOutcome {
  const errorCode = getErrorCode(error);
  return STORE_ERROR_CODES.find(code => code === errorCode) ?? 'unexpected';
}
