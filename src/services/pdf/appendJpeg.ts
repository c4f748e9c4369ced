import { degrees, PageSizes, type PDFDocument } from '@cantoo/pdf-lib';
import { readExifOrientation } from '../../utils/exifOrientation';

/** Adds an A4 page that shows `jpegBytes` upright, without recompressing it. */
export async function appendJpeg(
  output: PDFDocument,
  jpegBytes: Uint8Array,
): Promise<void> {
  const image = await output.embedJpg(jpegBytes);
  // Creates the image stream now, so that `replaceRawStreams` finds it.
  await image.embed();
  const [shortEdge, longEdge] = PageSizes.A4;
  const page = output.addPage(
    image.width > image.height ? [longEdge, shortEdge] : [shortEdge, longEdge],
  );

  // PDF viewers ignore EXIF data, so the page applies the orientation.
  const { isMirrored, clockwiseDegrees } = readExifOrientation(jpegBytes);
  const { width, height } = image.scaleToFit(page.getWidth(), page.getHeight());
  const signedWidth = isMirrored ? -width : width;
  page.drawImage(image, {
    x: (page.getWidth() - signedWidth) / 2,
    y: (page.getHeight() - height) / 2,
    width: signedWidth,
    height,
  });
  page.setRotation(degrees(clockwiseDegrees));
}
