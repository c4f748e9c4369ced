/** Stable codes. The `errors` text namespace translates each of them. */
export type ErrorCode =
  | 'unexpected'
  | 'cancelled'
  | 'timeout'
  | 'invalid_input'
  | 'not_found'
  | 'storage_full'
  | 'read_only'
  | 'premium_required'
  | 'database_key_unavailable'
  | 'profile_has_bills'
  | 'notice_already_replaced'
  | 'submission_before_bill_date'
  | 'file_too_large'
  | 'file_unreadable'
  | 'pdf_invalid'
  | 'pdf_truncated'
  | 'pdf_damaged'
  | 'pdf_password_required'
  | 'pdf_password_incorrect'
  | 'decryption_failed'
  | 'document_missing'
  | 'document_damaged'
  | 'backup_invalid'
  | 'backup_damaged'
  | 'backup_too_large'
  | 'backup_passphrase_incorrect'
  | 'backup_version_unsupported'
  | 'backup_verification_failed'
  | 'store_unreachable'
  | 'purchase_failed'
  | 'purchase_proof_invalid'
  | 'sync_unavailable'
  | 'sync_unreachable'
  | 'sync_refused'
  | 'sync_device_removed'
  | 'sync_update_required'
  | 'sync_change_damaged'
  | 'sync_household_exists'
  | 'sync_device_not_empty'
  | 'cloud_directory_unreachable'
  | 'join_code_invalid'
  | 'join_code_expired'
  | 'join_code_used';

/** `message` is for developers and must not contain personal data or keys. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}
