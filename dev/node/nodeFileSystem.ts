import { existsSync, mkdirSync } from 'node:fs';
import fs from 'node:fs/promises';
import type { FileSystem } from '../../src/types/files';

/** A sandbox in `rootDirectory`, for tests, benchmarks and scripts. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const dataDirectory = `${rootDirectory}/data`;
  const cacheDirectory = `${rootDirectory}/cache`;
  mkdirSync(dataDirectory, { recursive: true });
  mkdirSync(cacheDirectory, { recursive: true });

  return {
    dataDirectory,
    cacheDirectory,
    async createDirectory(path) {
      await fs.mkdir(path, { recursive: true });
    },
    listDirectory: path => fs.readdir(path),
    hasPath: path => Promise.resolve(existsSync(path)),
    getFileSize: async path => (await fs.stat(path)).size,
    readFile: async path => readRange(path, 0, (await fs.stat(path)).size),
    readRange,
    writeFile: (path, bytes) => fs.writeFile(path, bytes),
    appendFile: (path, bytes) => fs.appendFile(path, bytes),
    movePath: (sourcePath, destinationPath) =>
      fs.rename(sourcePath, destinationPath),
    removePath: path => fs.rm(path, { recursive: true, force: true }),
  };
}

async function readRange(
  path: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const file = await fs.open(path);
  try {
    const { buffer, bytesRead } = await file.read(
      new Uint8Array(length),
      0,
      length,
      offset,
    );
    return buffer.subarray(0, bytesRead);
  } finally {
    await file.close();
  }
}
