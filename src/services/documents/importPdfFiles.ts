import { AppError, getErrorCode } from '../../domain/errors';
import type { DocumentSummary } from '../../domain/records/document';
import type { FileSystem, ImportedFile } from '../../types/files';
import { getAccess } from '../access';
import type { ServiceContext } from '../context';
import { discardPath } from './cache';
import { collectImportResult, type ImportResult } from './importResult';
import { storeDraftDocument } from './storeDocument';

export interface ProtectedPdf {
  fileName: string;
  /** Can be called again after it rejects with `pdf_password_incorrect`. */
  importWithPassword: (password: string) => Promise<DocumentSummary>;
}

/** Resolves the result of `importWithPassword`, or `null` when the user cancels. */
export type PasswordPrompt = (
  pdf: ProtectedPdf,
) => Promise<DocumentSummary | null>;

const MAX_FILE_BYTES = 50_000_000;

/** Stores each valid PDF as a draft document, and removes all `files` from the cache. */
export function importPdfFiles(
  context: ServiceContext,
  files: readonly ImportedFile[],
  promptForPassword: PasswordPrompt,
): Promise<ImportResult> {
  return collectImportResult(files, file =>
    importPdfFile(context, file, promptForPassword),
  );
}

/** Imports the file that another app opened with this one. Rejects with `read_only` on a viewer. */
export async function importPdfUrl(
  context: ServiceContext,
  url: string,
  promptForPassword: PasswordPrompt,
): Promise<ImportResult> {
  const { filePicker, fileSystem } = context.platform;
  const { syncRole } = await getAccess(context);
  // Also on a viewer, because this takes the plaintext copy out of the iOS inbox.
  const file = await filePicker.importFile(url);
  if (syncRole === 'viewer') {
    await discardPath(fileSystem, file.path);
    throw new AppError('read_only', 'syncRole "viewer" cannot import files');
  }
  return importPdfFiles(context, [file], promptForPassword);
}

async function importPdfFile(
  context: ServiceContext,
  { path, fileName }: ImportedFile,
  promptForPassword: PasswordPrompt,
): Promise<DocumentSummary | null> {
  const fileBytes = await readAndRemoveFile(context.platform.fileSystem, path);
  // Loading the PDF library on demand keeps it out of startup.
  const { preparePdf } = await import('../pdf/preparePdf');

  async function importWithPassword(
    password: string,
  ): Promise<DocumentSummary> {
    const pdf = await preparePdf(fileBytes, password);
    return storeDraftDocument(context, { kind: 'pdf', fileName, ...pdf });
  }

  try {
    return await importWithPassword('');
  } catch (error) {
    if (getErrorCode(error) !== 'pdf_password_required') {
      throw error;
    }
    return promptForPassword({ fileName, importWithPassword });
  }
}

async function readAndRemoveFile(
  fileSystem: FileSystem,
  path: string,
): Promise<Uint8Array> {
  try {
    const sizeBytes = await fileSystem.getFileSize(path);
    if (sizeBytes > MAX_FILE_BYTES) {
      throw new AppError(
        'file_too_large',
        `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_BYTES}`,
      );
    }
    return await fileSystem.readFile(path);
  } finally {
    await discardPath(fileSystem, path);
  }
}
