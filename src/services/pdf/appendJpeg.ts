import {
  concatTransformationMatrix,
  degrees,
  drawObject,
  PageSizes,
  type PDFDocument,
} from '@cantoo/pdf-lib';
import { readExifOrientation } from '../../utils/exifOrientation';
import { addContent } from './addContent';

/** Adds an A4 page that shows `jpegBytes` upright, without recompressing it. */
export async function appendJpeg(
  output: PDFDocument,
  jpegBytes: Uint8Array,
): Promise<void> {
  const image = await output.embedJpg(jpegBytes);
  const [shortEdge, longEdge] = PageSizes.A4;
  const page = output.addPage(
    image.width > image.height ? [longEdge, shortEdge] : [shortEdge, longEdge],
  );

  // PDF viewers ignore EXIF data, so the page applies the orientation.
  const { isMirrored, clockwiseDegrees } = readExifOrientation(jpegBytes);
  const { width, height } = image.scaleToFit(page.getWidth(), page.getHeight());
  const signedWidth = isMirrored ? -width : width;
  const left = (page.getWidth() - signedWidth) / 2;
  const bottom = (page.getHeight() - height) / 2;
  addContent(page, [
    concatTransformationMatrix(signedWidth, 0, 0, height, left, bottom),
    drawObject(page.node.newXObject('Scan', image.ref)),
  ]);
  page.setRotation(degrees(clockwiseDegrees));
}
