import {
  pick,
  types,
  type DocumentPickerOptionsBase,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { randomUUID } from 'react-native-quick-crypto';
import { AppError } from '../domain/errors';
import type { FilePicker, ImportedFile } from '../types/files';
import { copyContent, fileSystem } from './fileSystem';
import { getPdfFileName, toFilePath } from './fileUrl';
import { waitForModalDismissal } from './modalDismissal';
import { getNativeErrorCode } from './nativeErrors';
import { ignorePickerCancellation } from './pickerCancellation';

interface FileTransfer {
  sourceUrl: string;
  file: ImportedFile;
}

// iOS passes its own copy in an inbox directory of the sandbox, which must not
// stay there. Android passes the URL of the user's original.
const IS_SOURCE_A_COPY = Platform.OS === 'ios';

function createTransfer(
  sourceUrl: string,
  fileName: string | null,
): FileTransfer {
  return {
    sourceUrl,
    file: {
      path: `${fileSystem.cacheDirectory}/import-${randomUUID()}`,
      fileName: fileName ?? getPdfFileName(sourceUrl),
    },
  };
}

function runTransfer({ sourceUrl, file }: FileTransfer): Promise<void> {
  // The picker's `keepLocalCopy` is unused: it writes outside `cacheDirectory`.
  return IS_SOURCE_A_COPY
    ? fileSystem.movePath(toFilePath(sourceUrl), file.path)
    : copyContent(sourceUrl, file.path);
}

async function removeCopies({ sourceUrl, file }: FileTransfer): Promise<void> {
  await fileSystem.removePath(file.path);
  if (IS_SOURCE_A_COPY) {
    await fileSystem.removePath(toFilePath(sourceUrl));
  }
}

/** When one transfer fails, no copy of any of the files remains. */
async function runTransfers(transfers: FileTransfer[]): Promise<void> {
  try {
    for (const transfer of transfers) {
      await runTransfer(transfer);
    }
  } catch (error) {
    await Promise.allSettled(transfers.map(removeCopies));
    if (error instanceof AppError) {
      throw error;
    }
    // The native message contains the file name, which is personal data.
    throw new AppError(
      'file_unreadable',
      `File import failed with code ${getNativeErrorCode(error) ?? 'unknown'}`,
    );
  }
}

async function pickFiles(
  options: DocumentPickerOptionsBase,
): Promise<ImportedFile[]> {
  const documents = await pick({ ...options, mode: 'import' }).catch(
    ignorePickerCancellation,
  );
  if (documents === null) {
    return [];
  }
  await waitForModalDismissal();
  const transfers = documents.map(({ uri, name }) => createTransfer(uri, name));
  await runTransfers(transfers);
  return transfers.map(transfer => transfer.file);
}

export const filePicker: FilePicker = {
  pickPdfFiles: () => pickFiles({ type: types.pdf, allowMultiSelection: true }),

  async pickBackupFile() {
    // Neither system knows a type for the backup's file extension.
    const [file] = await pickFiles({ type: types.allFiles });
    return file ?? null;
  },

  async importFile(url) {
    const transfer = createTransfer(url, null);
    await runTransfers([transfer]);
    return transfer.file;
  },
};
