import { Platform } from 'react-native';
import { Images, type Image } from 'react-native-nitro-image';
import type { JpegOptions } from '../types/files';
import { readExifOrientation } from '../utils/exifOrientation';

function decodeJpeg(jpegBytes: Uint8Array): Promise<Image> {
  return Images.loadFromEncodedImageDataAsync({
    // A copy, because `jpegBytes` can be a view of a larger buffer.
    buffer: new Uint8Array(jpegBytes).buffer,
    imageFormat: 'jpg',
    // The type requires a size, which both decoders ignore.
    width: 0,
    height: 0,
  });
}

function downscaleImage(image: Image, maxEdgePixels: number): Promise<Image> {
  const { width, height } = image;
  const scale = Math.min(1, maxEdgePixels / Math.max(width, height));
  return image.resizeAsync(
    Math.max(1, Math.round(width * scale)),
    Math.max(1, Math.round(height * scale)),
  );
}

export async function resizeJpeg(
  jpegBytes: Uint8Array,
  { maxEdgePixels, quality }: JpegOptions,
): Promise<Uint8Array> {
  const originalImage = await decodeJpeg(jpegBytes);
  try {
    let image = await downscaleImage(originalImage, maxEdgePixels);
    // iOS applies the EXIF orientation when it resizes. Android drops it.
    if (Platform.OS === 'android') {
      const { isMirrored, clockwiseDegrees } = readExifOrientation(jpegBytes);
      if (isMirrored) {
        image = await image.mirrorHorizontallyAsync();
      }
      if (clockwiseDegrees !== 0) {
        image = await image.rotateAsync(clockwiseDegrees);
      }
    }
    const { buffer } = await image.toEncodedImageDataAsync('jpg', quality);
    return new Uint8Array(buffer);
  } finally {
    // A decoded scan takes about 50 MB, too much to leave to garbage collection.
    originalImage.dispose();
  }
}
