import { AppError, getErrorCode } from '../../domain/errors';
import type { AppPlatform } from '../../types/platform';
import type { ProgressOptions } from '../../types/progress';
import { assertNotCancelled } from '../../utils/cancellation';
import type { CipherOptions } from '../encryption/chunkCipher';
import { openEncryptedFile } from '../encryption/files';
import type { DecryptingReader, EncryptingWriter } from '../encryption/streams';
import { BACKUP_HEADER_BYTE_COUNT } from './header';
import {
  MANIFEST_ENTRY_NAME,
  parseManifest,
  toDocumentEntry,
  type Manifest,
  type ManifestDocument,
} from './manifest';
import { createProgressReporter } from './progress';
import { createZipEntryReader } from './zip';

interface ReadRequest {
  path: string;
  cipherOptions: CipherOptions;
  progress: ProgressOptions;
  /** Without it, each document is authenticated and discarded. */
  createDocumentWriter?: (
    document: ManifestDocument,
  ) => Promise<EncryptingWriter>;
}

/** Resolves only after every byte of the backup at `path` has been authenticated. */
export async function readArchive(
  platform: AppPlatform,
  request: ReadRequest,
): Promise<Manifest> {
  const { path, cipherOptions } = request;
  try {
    const reader = await openEncryptedFile(
      platform,
      path,
      cipherOptions,
      BACKUP_HEADER_BYTE_COUNT,
    );
    return await readEntries(reader, request);
  } catch (error) {
    throw getErrorCode(error) === 'decryption_failed'
      ? new AppError('backup_damaged', String(error))
      : error;
  }
}

async function readEntries(
  reader: DecryptingReader,
  { progress, createDocumentWriter }: ReadRequest,
): Promise<Manifest> {
  const readEntry = createZipEntryReader(reader);
  const firstEntry = await readEntry();
  if (firstEntry?.name !== MANIFEST_ENTRY_NAME) {
    throw new AppError(
      'backup_damaged',
      `The first ZIP entry is not ${MANIFEST_ENTRY_NAME}`,
    );
  }
  const manifest = parseManifest(await reader.readBytes(firstEntry.sizeBytes));

  const { documents } = manifest.records;
  const reportProgress = createProgressReporter(documents, progress);
  // An entry name is only ever a key of this map, never part of a path.
  const unreadDocuments = new Map(
    documents.map(document => [toDocumentEntry(document).name, document]),
  );
  for (let entry = await readEntry(); entry; entry = await readEntry()) {
    const document = unreadDocuments.get(entry.name);
    if (
      document?.sizeBytes !== entry.sizeBytes ||
      document.checksum !== entry.checksum
    ) {
      throw new AppError(
        'backup_damaged',
        'A ZIP entry matches no document record',
      );
    }
    unreadDocuments.delete(entry.name);

    const writer = await createDocumentWriter?.(document);
    await reader.pipeBytes(entry.sizeBytes, async bytes => {
      reportProgress(bytes);
      await writer?.writeBytes(bytes);
    });
    await writer?.close();
  }
  assertNotCancelled(progress.signal);
  return manifest;
}
