import { Platform } from 'react-native';
import NativeScanner, {
  ResponseType,
} from 'react-native-document-scanner-plugin';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { toByteArray } from 'react-native-quick-base64';
import type { DocumentScanner, ScanResult } from '../types/files';
import { fileSystem } from './fileSystem';
import { toFilePath } from './fileUrl';
import { waitForModalDismissal } from './modalDismissal';
import { resizeJpeg } from './resizeJpeg';

const SCAN_QUALITY = 90;

async function runScanner(
  responseType: ResponseType,
  readPages: (images: string[]) => Uint8Array[] | Promise<Uint8Array[]>,
): Promise<ScanResult> {
  const response = await NativeScanner.scanDocument({
    responseType,
    croppedImageQuality: SCAN_QUALITY,
  }).catch(() => null);
  await waitForModalDismissal();
  if (response === null) {
    return { status: 'unavailable' };
  }
  const images = response.scannedImages ?? [];
  return images.length === 0
    ? { status: 'cancelled' }
    : { status: 'scanned', jpegPages: await readPages(images) };
}

async function scanOnIos(): Promise<ScanResult> {
  const permission = await request(PERMISSIONS.IOS.CAMERA);
  if (permission === RESULTS.UNAVAILABLE) {
    return { status: 'unavailable' };
  }
  if (permission !== RESULTS.GRANTED) {
    return { status: 'camera_denied' };
  }
  // The file mode would write plain JPEGs to the Documents directory.
  return runScanner(ResponseType.Base64, images =>
    images.map(image => toByteArray(image)),
  );
}

/** The scanner runs in Google Play services and needs no camera permission. */
function scanOnAndroid(): Promise<ScanResult> {
  // It writes files in both modes, and only this mode reports their URLs.
  return runScanner(ResponseType.ImageFilePath, async fileUrls => {
    const paths = fileUrls.map(toFilePath);
    try {
      return await Promise.all(paths.map(path => fileSystem.readFile(path)));
    } finally {
      await Promise.allSettled(paths.map(path => fileSystem.removePath(path)));
    }
  });
}

export const scanner: DocumentScanner = {
  scanPages: Platform.OS === 'ios' ? scanOnIos : scanOnAndroid,
  resizeJpeg,
};
