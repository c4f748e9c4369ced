import type { FileStore, FileSystem } from '../types/files';

export interface DirectoryFileStore extends FileStore {
  listNames(): Promise<string[]>;
  /** Skips a `name` that `put` has reserved: its record may not be committed yet. */
  removeUnreserved(name: string): Promise<void>;
}

const PARTIAL_SUFFIX = '.partial';

/** A `FileStore` on the existing sandbox directory at `directoryPath`. */
export function createDirectoryFileStore(
  fileSystem: FileSystem,
  directoryPath: string,
): DirectoryFileStore {
  const reservedNames = new Set<string>();
  const removalsByName = new Map<string, Promise<void>>();
  const getPath = (name: string) => `${directoryPath}/${name}`;

  async function reserveName(name: string): Promise<void> {
    reservedNames.add(name);
    // A removal that has already started would otherwise delete the new file.
    await removalsByName.get(name)?.catch(() => undefined);
  }

  return {
    async put(name, bytes) {
      await reserveName(name);
      await reserveName(name + PARTIAL_SUFFIX);
      // An interrupted write must not leave a truncated file under `name`.
      const partialPath = getPath(name + PARTIAL_SUFFIX);
      try {
        await fileSystem.writeFile(partialPath, bytes);
        await fileSystem.removePath(getPath(name));
        await fileSystem.movePath(partialPath, getPath(name));
      } catch (error) {
        await fileSystem.removePath(partialPath);
        throw error;
      }
    },
    async get(name) {
      return (await fileSystem.hasPath(getPath(name)))
        ? fileSystem.readFile(getPath(name))
        : null;
    },
    remove: name => fileSystem.removePath(getPath(name)),
    listNames: () => fileSystem.listDirectory(directoryPath),
    async removeUnreserved(name) {
      if (!reservedNames.has(name)) {
        const removal = fileSystem.removePath(getPath(name));
        removalsByName.set(name, removal);
        await removal;
      }
    },
  };
}

export function getDocumentDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.dataDirectory}/documents`;
}
