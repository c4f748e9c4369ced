import type { FileStore } from '../../src/types/files';

export interface FakeFileStore extends FileStore {
  files: Map<string, Uint8Array>;
  /** While set, every method rejects with it. */
  error: Error | null;
}

export function createFakeFileStore(): FakeFileStore {
  const getFiles = () =>
    store.error ? Promise.reject(store.error) : Promise.resolve(store.files);

  const store: FakeFileStore = {
    files: new Map(),
    error: null,
    async put(name, bytes) {
      (await getFiles()).set(name, bytes);
    },
    get: async name => (await getFiles()).get(name) ?? null,
    async remove(name) {
      (await getFiles()).delete(name);
    },
  };
  return store;
}
