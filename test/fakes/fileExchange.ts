import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Controls } from '../../dev/standIns/controls';
import type { FileSystem, ImportedFile } from '../../src/types/files';
import type { AppPlatform } from '../../src/types/platform';

/** What the user hands to the app, and what the app hands to the share sheet. */
export interface FileExchange {
  /** The files that the picker returns. Empty means that the user cancels. */
  pickedPaths: string[];
  /** The JPEG files that the scanner returns. Empty means that the user cancels. */
  scannedPaths: string[];
  sharedPaths: string[];
  sharedTexts: string[];
}

export function createFakeFileAdapters(
  exchange: FileExchange,
  fileSystem: FileSystem,
  controls: Controls,
): Pick<AppPlatform, 'filePicker' | 'scanner' | 'shareSheet'> {
  async function copyToCache(sourcePath: string): Promise<ImportedFile> {
    const path = `${fileSystem.cacheDirectory}/${randomUUID()}`;
    await fileSystem.writeFile(path, await readFile(sourcePath));
    return { path, fileName: basename(sourcePath) };
  }
  const pickFiles = () => Promise.all(exchange.pickedPaths.map(copyToCache));

  return {
    filePicker: {
      pickPdfFiles: pickFiles,
      pickBackupFile: async () => (await pickFiles())[0] ?? null,
      importFile: url => copyToCache(fileURLToPath(url)),
    },
    scanner: {
      async scanPages() {
        const { cameraAccess } = controls.getState();
        if (cameraAccess !== 'granted') {
          return { status: cameraAccess };
        }
        const jpegPages = await Promise.all(
          exchange.scannedPaths.map(path => fileSystem.readFile(path)),
        );
        return jpegPages.length > 0
          ? { status: 'scanned', jpegPages }
          : { status: 'cancelled' };
      },
      resizeJpeg: jpegBytes => Promise.resolve(jpegBytes),
    },
    shareSheet: {
      shareFiles(paths) {
        exchange.sharedPaths.push(...paths);
        return Promise.resolve();
      },
      shareText(text) {
        exchange.sharedTexts.push(text);
        return Promise.resolve();
      },
    },
  };
}
