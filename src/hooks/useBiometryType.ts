import { useState } from 'react';
import type { BiometryType } from '../types/device';
import { useForegroundEffect } from './useForegroundEffect';
import { usePlatform } from './useRuntime';

/** `undefined` until known, and `null` when no biometric is enrolled. */
export function useBiometryType(): BiometryType | null | undefined {
  const { authenticator } = usePlatform();
  const [biometryType, setBiometryType] = useState<BiometryType | null>();
  useForegroundEffect(() => {
    void authenticator.getBiometryType().then(setBiometryType);
  });
  return biometryType;
}
