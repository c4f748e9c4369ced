import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createRedundantKeystore } from './redundantKeystore';

function getServiceName(name: string): string {
  return `de.belegklar.app.${name}`;
}

export const keystore = createRedundantKeystore({
  async getSecret(name) {
    const entry = await getGenericPassword({ service: getServiceName(name) });
    return entry === false ? null : entry.password;
  },
  async setSecret(name, secret) {
    // Not bound to authentication: both systems destroy such entries when the
    // user removes the passcode.
    await setGenericPassword(name, secret, {
      service: getServiceName(name),
      accessible: ACCESSIBLE.WHEN_UNLOCKED,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
});
