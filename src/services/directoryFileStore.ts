import type { FileStore, FileSystem } from '../types/files';

/** A `FileStore` on the existing sandbox directory at `directoryPath`. */
export function createDirectoryFileStore(
  fileSystem: FileSystem,
  directoryPath: string,
): FileStore {
  return {
    async put(name, bytes) {
      // An interrupted write must not leave a truncated file under `name`.
      const path = `${directoryPath}/${name}`;
      const partialPath = `${path}.partial`;
      try {
        await fileSystem.writeFile(partialPath, bytes);
        await fileSystem.removePath(path);
        await fileSystem.movePath(partialPath, path);
      } catch (error) {
        await fileSystem.removePath(partialPath);
        throw error;
      }
    },
    async get(name) {
      const path = `${directoryPath}/${name}`;
      return (await fileSystem.hasPath(path))
        ? fileSystem.readFile(path)
        : null;
    },
    remove: name => fileSystem.removePath(`${directoryPath}/${name}`),
  };
}

export function getDocumentDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.dataDirectory}/documents`;
}
