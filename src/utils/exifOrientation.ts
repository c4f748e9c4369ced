/** To display the pixels upright, mirror horizontally first, then rotate. */
interface ExifOrientation {
  isMirrored: boolean;
  clockwiseDegrees: 0 | 90 | 180 | 270;
}

const UPRIGHT: ExifOrientation = { isMirrored: false, clockwiseDegrees: 0 };
const ORIENTATIONS_BY_TAG_VALUE: Record<number, ExifOrientation> = {
  2: { isMirrored: true, clockwiseDegrees: 0 },
  3: { isMirrored: false, clockwiseDegrees: 180 },
  4: { isMirrored: true, clockwiseDegrees: 180 },
  5: { isMirrored: true, clockwiseDegrees: 270 },
  6: { isMirrored: false, clockwiseDegrees: 90 },
  7: { isMirrored: true, clockwiseDegrees: 90 },
  8: { isMirrored: false, clockwiseDegrees: 270 },
};

const MARKER_BYTES = 2;
const APP1_MARKER = 0xffe1;
const START_OF_SCAN_MARKER = 0xffda;
/** "Exif" in ASCII. */
const EXIF_SIGNATURE = 0x45786966;
const EXIF_SIGNATURE_OFFSET = 4;
const TIFF_HEADER_OFFSET = 10;
const LITTLE_ENDIAN_MARK = 0x4949;
const ENTRY_BYTES = 12;
const ENTRY_VALUE_OFFSET = 8;
const ORIENTATION_TAG = 0x0112;

function findTiffOffset(view: DataView): number | null {
  let offset = MARKER_BYTES;
  while (view.getUint16(offset) !== START_OF_SCAN_MARKER) {
    if (
      view.getUint16(offset) === APP1_MARKER &&
      view.getUint32(offset + EXIF_SIGNATURE_OFFSET) === EXIF_SIGNATURE
    ) {
      return offset + TIFF_HEADER_OFFSET;
    }
    const segmentLength = view.getUint16(offset + MARKER_BYTES);
    offset += MARKER_BYTES + segmentLength;
  }
  return null;
}

function readOrientationTag(
  view: DataView,
  tiffOffset: number,
): ExifOrientation {
  const isLittleEndian = view.getUint16(tiffOffset) === LITTLE_ENDIAN_MARK;
  const directoryOffset =
    tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex += 1) {
    const offset = directoryOffset + 2 + entryIndex * ENTRY_BYTES;
    if (view.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      const value = view.getUint16(offset + ENTRY_VALUE_OFFSET, isLittleEndian);
      return ORIENTATIONS_BY_TAG_VALUE[value] ?? UPRIGHT;
    }
  }
  return UPRIGHT;
}

/** Missing or malformed EXIF data counts as upright, as in image viewers. */
export function readExifOrientation(jpegBytes: Uint8Array): ExifOrientation {
  const { buffer, byteOffset, byteLength } = jpegBytes;
  const view = new DataView(buffer, byteOffset, byteLength);
  try {
    const tiffOffset = findTiffOffset(view);
    return tiffOffset === null ? UPRIGHT : readOrientationTag(view, tiffOffset);
  } catch {
    // DataView throws for an offset beyond the end of `jpegBytes`.
    return UPRIGHT;
  }
}
