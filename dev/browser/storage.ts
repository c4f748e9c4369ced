import { createStore } from 'idb-keyval';
import type { Keystore, KeyValueStorage } from '../../src/types/storage';

/** One IndexedDB database for each preview device, and one for the cloud directory. */
export function openIndexedDb(name: string) {
  return createStore(`belegklar-${name}`, 'files');
}

export function createBrowserKeyValueStorage(
  deviceName: string,
): KeyValueStorage {
  return {
    getItem: key =>
      Promise.resolve(localStorage.getItem(`${deviceName}/${key}`)),
    setItem(key, value) {
      localStorage.setItem(`${deviceName}/${key}`, value);
      return Promise.resolve();
    },
    removeItem(key) {
      localStorage.removeItem(`${deviceName}/${key}`);
      return Promise.resolve();
    },
  };
}

export function createBrowserKeystore(deviceName: string): Keystore {
  const storage = createBrowserKeyValueStorage(`${deviceName}/keystore`);
  return {
    getSecret: name => storage.getItem(name),
    setSecret: (name, secret) => storage.setItem(name, secret),
  };
}

export function removeLocalStorageItems(keyPrefix: string): void {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(keyPrefix)) {
      localStorage.removeItem(key);
    }
  }
}
