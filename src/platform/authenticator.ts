import Biometrics from 'react-native-biometrics';
import type { Authenticator } from '../types/device';
import { device } from './device';
import { isPasscodeNotSetError, isSystemCancelError } from './nativeErrors';

const BIOMETRY_TYPES = {
  FaceID: 'face_id',
  TouchID: 'touch_id',
  Biometrics: 'generic',
} as const;

// `allowDeviceCredentials` also makes a passcode count as an available sensor.
const biometricsOnly = new Biometrics();
const biometricsOrPasscode = new Biometrics({ allowDeviceCredentials: true });

/** The library replaces the iOS prompt's localized button with an English one. */
function getPasscodeButtonLabel(): string {
  return device.getLocale().startsWith('de')
    ? 'Code eingeben'
    : 'Enter Passcode';
}

export const authenticator: Authenticator = {
  async getBiometryType() {
    const { biometryType } = await biometricsOnly.isSensorAvailable();
    return biometryType === undefined ? null : BIOMETRY_TYPES[biometryType];
  },

  async authenticateUser(promptMessage) {
    try {
      const sensor = await biometricsOrPasscode.isSensorAvailable();
      if (isPasscodeNotSetError(sensor.error)) {
        return 'no_passcode';
      }
      const result = await biometricsOrPasscode.simplePrompt({
        promptMessage,
        fallbackPromptMessage: getPasscodeButtonLabel(),
      });
      return result.success ? 'success' : 'cancelled';
    } catch (error) {
      return isSystemCancelError(error) ? 'cancelled' : 'failed';
    }
  },
};
