import type { FileSystem } from '../../types/files';

// Neither function rejects: the next start removes whatever remains.

export function discardPath(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  return fileSystem.removePath(path).catch(() => undefined);
}

export async function clearCache(fileSystem: FileSystem): Promise<void> {
  const { cacheDirectory } = fileSystem;
  const names = await fileSystem.listDirectory(cacheDirectory).catch(() => []);
  await Promise.all(
    names.map(name => discardPath(fileSystem, `${cacheDirectory}/${name}`)),
  );
}
