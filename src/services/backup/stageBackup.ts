import type { DocumentFile } from '../../domain/records/document';
import type { FileSystem, ImportedFile } from '../../types/files';
import type { AppPlatform } from '../../types/platform';
import type { ProgressOptions } from '../../types/progress';
import { discardPath } from '../documents/cache';
import { createEncryptedFile } from '../encryption/files';
import { getDocumentCipherOptions } from '../encryption/keys';
import { createId, createKeyHex } from '../random';
import { deriveBackupCipherOptions, readBackupHeader } from './header';
import type { Manifest } from './manifest';
import { readArchive } from './readArchive';
import { summarizeBackup, type BackupSummary } from './summary';

// These steps of an import need no database, so the recovery screen can run them.

export type FileReference = Pick<DocumentFile, 'storedName' | 'keyHex'>;

/** A verified backup. It holds document keys, so it must stay out of Redux. */
export interface StagedBackup {
  summary: BackupSummary;
  records: Manifest['records'];
  directory: string;
  /** The encrypted files in `directory`, by document id. */
  files: ReadonlyMap<string, FileReference>;
}

/** Resolves `null` when the user cancels. Rejects a file without a valid header. */
export async function pickBackup({
  filePicker,
  fileSystem,
}: AppPlatform): Promise<ImportedFile | null> {
  const file = await filePicker.pickBackupFile();
  if (!file) {
    return null;
  }
  try {
    await readBackupHeader(fileSystem, file.path);
    return file;
  } catch (error) {
    await discardPath(fileSystem, file.path);
    throw error;
  }
}

/** Verifies the backup at `path` and encrypts its documents into a staging directory. */
export async function stageBackup(
  platform: AppPlatform,
  { path, passphrase }: { path: string; passphrase: string },
  progress: ProgressOptions,
): Promise<StagedBackup> {
  const { cryptography, fileSystem } = platform;
  const header = await readBackupHeader(fileSystem, path);
  const cipherOptions = await deriveBackupCipherOptions(
    cryptography,
    header,
    passphrase,
  );
  const directory = `${getStagingRoot(fileSystem)}/${createId(cryptography)}`;
  const files = new Map<string, FileReference>();

  try {
    await fileSystem.createDirectory(directory);
    const manifest = await readArchive(platform, {
      path,
      cipherOptions,
      progress,
      createDocumentWriter(document) {
        const file = createFileReference(platform);
        files.set(document.id, file);
        return createEncryptedFile(
          platform,
          `${directory}/${file.storedName}`,
          getDocumentCipherOptions(file),
        );
      },
    });
    return {
      summary: summarizeBackup(manifest, files.size),
      records: manifest.records,
      directory,
      files,
    };
  } catch (error) {
    await discardPath(fileSystem, directory);
    throw error;
  }
}

export function createFileReference({
  cryptography,
}: AppPlatform): FileReference {
  return {
    storedName: createId(cryptography),
    keyHex: createKeyHex(cryptography),
  };
}

/** Removes what an interrupted import has staged. Must not run during an import. */
export function discardStagedBackups(fileSystem: FileSystem): Promise<void> {
  return discardPath(fileSystem, getStagingRoot(fileSystem));
}

/** Outside the cache, which the system can empty when storage is low. */
function getStagingRoot(fileSystem: FileSystem): string {
  return `${fileSystem.dataDirectory}/backup-staging`;
}
