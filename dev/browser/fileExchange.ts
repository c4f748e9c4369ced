import type {
  DocumentScanner,
  FilePicker,
  FileSystem,
  ImportedFile,
  JpegOptions,
  ShareSheet,
} from '../../src/types/files';
import samplePageUrl from '../../test/fixtures/inputs/scan-upright.jpg?url';
import type { Controls } from '../standIns/controls';

/** Marks a blob URL as a file that another app opened with this one. */
export const OPENED_FILE_PREFIX = 'content:';

export function chooseFiles(accept: string): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: true,
  });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function readBytes(source: Blob | Response): Promise<Uint8Array> {
  return new Uint8Array(await source.arrayBuffer());
}

export function createBrowserFilePicker(fileSystem: FileSystem): FilePicker {
  async function copyToCache(
    source: Blob | Response,
    fileName: string,
  ): Promise<ImportedFile> {
    const path = `${fileSystem.cacheDirectory}/${crypto.randomUUID()}`;
    await fileSystem.writeFile(path, await readBytes(source));
    return { path, fileName };
  }

  return {
    pickPdfFiles: async () =>
      Promise.all(
        (await chooseFiles('.pdf')).map(file => copyToCache(file, file.name)),
      ),
    async pickBackupFile() {
      const [file] = await chooseFiles('');
      return file ? copyToCache(file, file.name) : null;
    },
    importFile: async url =>
      copyToCache(
        await fetch(url.slice(OPENED_FILE_PREFIX.length)),
        'Anhang.pdf',
      ),
  };
}

export function createBrowserScanner(controls: Controls): DocumentScanner {
  return {
    async scanPages() {
      const { cameraAccess, scanSource } = controls.getState();
      if (cameraAccess !== 'granted') {
        return { status: cameraAccess };
      }
      const images =
        scanSource === 'sample'
          ? [await (await fetch(samplePageUrl)).blob()]
          : await chooseFiles('image/*');
      const jpegPages = await Promise.all(
        images.map(image =>
          encodeJpeg(image, { maxEdgePixels: Infinity, quality: 90 }),
        ),
      );
      return jpegPages.length > 0
        ? { status: 'scanned', jpegPages }
        : { status: 'cancelled' };
    },
    resizeJpeg: (jpegBytes, options) =>
      encodeJpeg(new Blob([jpegBytes.slice()]), options),
  };
}

async function encodeJpeg(
  image: Blob,
  { maxEdgePixels, quality }: JpegOptions,
): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(image);
  const scale = Math.min(
    1,
    maxEdgePixels / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    bitmap.width * scale,
    bitmap.height * scale,
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return readBytes(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 }),
  );
}

/** Downloads shared files, and shows shared text in the control panel. */
export function createBrowserShareSheet(
  fileSystem: FileSystem,
  controls: Controls,
): ShareSheet {
  return {
    async shareFiles(paths, mimeType) {
      for (const path of paths) {
        const href = await createFileUrl(fileSystem, path, mimeType);
        Object.assign(document.createElement('a'), {
          href,
          download: path.replace(/.*\//, ''),
        }).click();
      }
    },
    shareText(sharedText) {
      controls.updateState({ sharedText });
      return Promise.resolve();
    },
  };
}

export async function createFileUrl(
  fileSystem: FileSystem,
  path: string,
  mimeType: string,
): Promise<string> {
  const bytes = await fileSystem.readFile(path);
  return URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
}
