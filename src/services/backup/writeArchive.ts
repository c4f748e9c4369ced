import { getErrorCode } from '../../domain/errors';
import type { DocumentRecord } from '../../domain/records/document';
import type { AppPlatform } from '../../types/platform';
import type { ProgressOptions } from '../../types/progress';
import { getDocumentDirectory } from '../directoryFileStore';
import type { CipherOptions } from '../encryption/chunkCipher';
import { createEncryptedFile, openEncryptedFile } from '../encryption/files';
import { getDocumentCipherOptions } from '../encryption/keys';
import type { DecryptingReader } from '../encryption/streams';
import { toDocumentEntry } from './manifest';
import { createProgressReporter } from './progress';
import { createZipWriter, type ZipEntry } from './zip';

interface WriteRequest {
  path: string;
  /** Its `associatedData` is the backup's header. */
  cipherOptions: CipherOptions;
  manifestEntry: ZipEntry;
  manifestBytes: Uint8Array;
  documents: readonly DocumentRecord[];
  progress: ProgressOptions;
}

/** Skips missing and damaged files. Resolves the ids of the written `documents`. */
export async function writeArchive(
  platform: AppPlatform,
  request: WriteRequest,
): Promise<Set<string>> {
  const { path, cipherOptions, documents, progress } = request;
  const writer = await createEncryptedFile(
    platform,
    path,
    cipherOptions,
    cipherOptions.associatedData,
  );
  const zipWriter = createZipWriter(
    writer.writeBytes,
    platform.clock.getTime(),
  );
  await zipWriter.startEntry(request.manifestEntry);
  await writer.writeBytes(request.manifestBytes);

  const reportProgress = createProgressReporter(documents, progress);
  const writtenIds = new Set<string>();
  for (const document of documents) {
    const reader = await openDocument(platform, document);
    if (!reader) {
      continue;
    }
    await zipWriter.startEntry(toDocumentEntry(document));
    try {
      await reader.pipeBytes(document.sizeBytes, bytes => {
        reportProgress(bytes);
        return writer.writeBytes(bytes);
      });
    } catch (error) {
      ignoreDecryptionFailure(error);
      // A partly written entry cannot be removed, so restart without `document`.
      return writeArchive(platform, {
        ...request,
        documents: documents.filter(other => other !== document),
      });
    }
    writtenIds.add(document.id);
  }

  await zipWriter.writeCentralDirectory();
  await writer.close();
  return writtenIds;
}

/** Resolves `null` when the file is missing, has another size or fails at its first chunk. */
async function openDocument(
  platform: AppPlatform,
  document: DocumentRecord,
): Promise<DecryptingReader | null> {
  const path = `${getDocumentDirectory(platform.fileSystem)}/${document.storedName}`;
  if (!(await platform.fileSystem.hasPath(path))) {
    return null;
  }
  const reader = await openEncryptedFile(
    platform,
    path,
    getDocumentCipherOptions(document),
  ).catch(ignoreDecryptionFailure);
  return reader?.byteCount === document.sizeBytes ? reader : null;
}

/** Rethrows every other `error`. */
function ignoreDecryptionFailure(error: unknown): null {
  if (getErrorCode(error) !== 'decryption_failed') {
    throw error;
  }
  return null;
}
