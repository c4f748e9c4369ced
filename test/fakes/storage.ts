import type { Keystore, KeyValueStorage } from '../../src/types/storage';

export function createFakeKeyValueStorage(
  items = new Map<string, string>(),
): KeyValueStorage {
  return {
    getItem: key => Promise.resolve(items.get(key) ?? null),
    setItem(key, value) {
      items.set(key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      items.delete(key);
      return Promise.resolve();
    },
  };
}

export function createFakeKeystore(secrets: Map<string, string>): Keystore {
  const storage = createFakeKeyValueStorage(secrets);
  return {
    getSecret: name => storage.getItem(name),
    setSecret: (name, secret) => storage.setItem(name, secret),
  };
}
