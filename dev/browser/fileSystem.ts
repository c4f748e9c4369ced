import { del, delMany, get, keys, set } from 'idb-keyval';
import type { CloudDirectory, FileSystem } from '../../src/types/files';
import type { Controls } from '../standIns/controls';
import { openIndexedDb } from './storage';

/** Files in IndexedDB, keyed by path. A directory exists while it holds a file. */
export function createBrowserFileSystem(deviceName: string): FileSystem {
  const store = openIndexedDb(deviceName);
  const writeFile = (path: string, bytes: Uint8Array) =>
    set(path, bytes.slice(), store);

  async function listTree(rootPath: string): Promise<string[]> {
    return (await keys<string>(store)).filter(
      path => path === rootPath || path.startsWith(`${rootPath}/`),
    );
  }

  async function readFile(path: string): Promise<Uint8Array> {
    const bytes = await get<Uint8Array>(path, store);
    if (!bytes) {
      throw new Error(`No file at path ${path}`);
    }
    return bytes;
  }

  return {
    dataDirectory: '/data',
    cacheDirectory: '/cache',
    createDirectory: () => Promise.resolve(),
    async listDirectory(directoryPath) {
      const paths = await listTree(directoryPath);
      return [
        ...new Set(
          paths.map(path =>
            path.slice(directoryPath.length + 1).replace(/\/.*/, ''),
          ),
        ),
      ];
    },
    hasPath: async path => (await listTree(path)).length > 0,
    getFileSize: async path => (await readFile(path)).length,
    readFile,
    readRange: async (path, offset, length) =>
      (await readFile(path)).slice(offset, offset + length),
    writeFile,
    async appendFile(path, bytes) {
      const storedBytes =
        (await get<Uint8Array>(path, store)) ?? new Uint8Array();
      const joinedBytes = new Uint8Array(storedBytes.length + bytes.length);
      joinedBytes.set(storedBytes);
      joinedBytes.set(bytes, storedBytes.length);
      await writeFile(path, joinedBytes);
    },
    async movePath(sourcePath, destinationPath) {
      for (const path of await listTree(sourcePath)) {
        await writeFile(
          destinationPath + path.slice(sourcePath.length),
          await readFile(path),
        );
        await del(path, store);
      }
    },
    removePath: async path => delMany(await listTree(path), store),
  };
}

/** One directory that all preview devices share while they are online. */
export function createBrowserCloudDirectory(
  controls: Controls,
): CloudDirectory {
  const cloudStore = openIndexedDb('cloud');
  const getStore = () =>
    controls.getState().connectivity === 'online'
      ? Promise.resolve(cloudStore)
      : Promise.reject(new Error('connectivity is not "online"'));

  return {
    pickDirectory: () =>
      Promise.resolve({
        uri: 'cloud:preview',
        displayName: 'iCloud Drive › Belegklar',
      }),
    openFileStore: () => ({
      put: async (name, bytes) => set(name, bytes, await getStore()),
      get: async name =>
        (await get<Uint8Array>(name, await getStore())) ?? null,
      remove: async name => del(name, await getStore()),
    }),
  };
}
