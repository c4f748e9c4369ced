import {
  getNativeErrorCode,
  isOutOfSpaceError,
  isPasscodeNotSetError,
  isSystemCancelError,
} from './nativeErrors';

function buildNativeError(code: string | number, message = 'failed'): Error {
  return Object.assign(new Error(message), { code });
}

function formatAuthenticationError(code: number): string {
  return `Error Domain=com.apple.LocalAuthentication Code=${code} "Failed."`;
}

describe('getNativeErrorCode', () => {
  it.each([
    [buildNativeError('ENOENT'), 'ENOENT'],
    [buildNativeError(13), '13'],
    [new Error('no code'), null],
    [null, null],
  ])('maps %p to %p', (error, expectedCode) => {
    expect(getNativeErrorCode(error)).toBe(expectedCode);
  });
});

describe('isOutOfSpaceError', () => {
  it.each([
    ['NSCocoaErrorDomain:640', 'Nicht genügend Speicher', true],
    ['RNFS', 'write failed: ENOSPC (No space left on device)', true],
    ['ENOENT', 'ENOENT: no such file or directory', false],
  ])('maps code %p with message %p to %p', (code, message, expected) => {
    expect(isOutOfSpaceError(buildNativeError(code, message))).toBe(expected);
  });
});

describe('isPasscodeNotSetError', () => {
  it.each([formatAuthenticationError(-5), 'BIOMETRIC_ERROR_NONE_ENROLLED'])(
    'matches %p',
    error => {
      expect(isPasscodeNotSetError(error)).toBe(true);
    },
  );

  it.each([
    formatAuthenticationError(-8),
    formatAuthenticationError(-50),
    'BIOMETRIC_ERROR_HW_UNAVAILABLE',
    undefined,
  ])('does not match %p', error => {
    expect(isPasscodeNotSetError(error)).toBe(false);
  });
});

describe('isSystemCancelError', () => {
  it.each([
    [-4, true],
    [-1, false],
  ])('maps code %p to %p', (code, expected) => {
    const error = new Error(formatAuthenticationError(code));

    expect(isSystemCancelError(error)).toBe(expected);
  });
});
