/** Returns the `code` that a native module attached to its rejection. */
export function getNativeErrorCode(error: unknown): string | null {
  return typeof error === 'object' && error !== null && 'code' in error
    ? String(error.code)
    : null;
}

/** Matches `NSFileWriteOutOfSpaceError` on iOS and `ENOSPC` on Android. */
export function isOutOfSpaceError(error: unknown): boolean {
  return (
    getNativeErrorCode(error) === 'NSCocoaErrorDomain:640' ||
    String(error).includes('ENOSPC')
  );
}

/**
 * Matches `LAErrorPasscodeNotSet` on iOS and its Android counterpart.
 * react-native-biometrics reports both only as text.
 */
export function isPasscodeNotSetError(error: unknown): boolean {
  return /Code=-5\b|BIOMETRIC_ERROR_NONE_ENROLLED/.test(String(error));
}

/** Matches `LAErrorSystemCancel`: iOS closed the prompt, as for a phone call. */
export function isSystemCancelError(error: unknown): boolean {
  return /Code=-4\b/.test(String(error));
}
