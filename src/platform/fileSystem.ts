import * as nativeFs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { AppError } from '../domain/errors';
import type { FileSystem } from '../types/files';
import { isOutOfSpaceError } from './nativeErrors';

/** Bounds the base64 string that one native call holds in memory. */
const CHUNK_BYTES = 4 * 1024 * 1024;
/** Both systems refuse writes before their free space reaches zero. */
const MIN_FREE_BYTES = 50 * 1024 * 1024;

const LIBRARY_DIRECTORY = nativeFs.LibraryDirectoryPath;
// Only iOS has a Library directory. AppSandbox.swift excludes its Application
// Support from backups, and data_extraction_rules.xml does so on Android.
const PERSISTENT_DIRECTORY = LIBRARY_DIRECTORY
  ? `${LIBRARY_DIRECTORY}/Application Support`
  : nativeFs.DocumentDirectoryPath;

async function isStorageFull(writeError: unknown): Promise<boolean> {
  // On iOS the library reports most failed writes as ENOENT.
  return (
    isOutOfSpaceError(writeError) ||
    (await nativeFs.getFSInfo()).freeSpace < MIN_FREE_BYTES
  );
}

async function runWrite(
  destinationPath: string,
  write: () => Promise<void>,
): Promise<void> {
  try {
    // The system can remove `cacheDirectory` at any time.
    await nativeFs.mkdir(
      destinationPath.slice(0, destinationPath.lastIndexOf('/')),
    );
    await write();
  } catch (error) {
    if (await isStorageFull(error)) {
      throw new AppError('storage_full', 'File write failed: no free space');
    }
    throw error;
  }
}

async function appendChunks(path: string, bytes: Uint8Array): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
    await nativeFs.appendFile(path, fromByteArray(chunk), 'base64');
  }
}

async function getFileSize(path: string): Promise<number> {
  return (await nativeFs.stat(path)).size;
}

async function readRange(
  path: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  // On Android a read can return fewer bytes, and rejects at the end of the file.
  const remainingByteCount = Math.max(0, (await getFileSize(path)) - offset);
  const bytes = new Uint8Array(Math.min(length, remainingByteCount));
  let readByteCount = 0;
  while (readByteCount < bytes.length) {
    const base64Chunk = await nativeFs.read(
      path,
      Math.min(CHUNK_BYTES, bytes.length - readByteCount),
      offset + readByteCount,
      'base64',
    );
    if (base64Chunk === '') {
      throw new AppError(
        'file_unreadable',
        `File ended after ${readByteCount} of ${bytes.length} bytes`,
      );
    }
    const chunk = toByteArray(base64Chunk);
    bytes.set(chunk, readByteCount);
    readByteCount += chunk.length;
  }
  return bytes;
}

/** Copies the content behind an Android `content:` URL into the sandbox. */
export function copyContent(
  contentUrl: string,
  destinationPath: string,
): Promise<void> {
  return runWrite(destinationPath, () =>
    nativeFs.copyFile(contentUrl, destinationPath),
  );
}

export const fileSystem: FileSystem = {
  dataDirectory: `${PERSISTENT_DIRECTORY}/belegklar`,
  cacheDirectory: `${nativeFs.CachesDirectoryPath}/belegklar`,
  createDirectory: path => runWrite(path, () => nativeFs.mkdir(path)),
  listDirectory: async path =>
    (await nativeFs.exists(path)) ? nativeFs.readdir(path) : [],
  hasPath: nativeFs.exists,
  getFileSize,
  readFile: path => readRange(path, 0, Infinity),
  readRange,
  writeFile: (path, bytes) =>
    runWrite(path, async () => {
      await nativeFs.writeFile(path, '', 'base64');
      await appendChunks(path, bytes);
    }),
  appendFile: (path, bytes) => runWrite(path, () => appendChunks(path, bytes)),
  movePath: (sourcePath, destinationPath) =>
    runWrite(destinationPath, () =>
      nativeFs.moveFile(sourcePath, destinationPath),
    ),
  async removePath(path) {
    if (await nativeFs.exists(path)) {
      await nativeFs.unlink(path);
    }
  },
};
