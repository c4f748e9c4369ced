import { readFileSync } from 'node:fs';
import { readExifOrientation } from './exifOrientation';

const UPRIGHT = { isMirrored: false, clockwiseDegrees: 0 };
const ROTATED_JPEG = readFileSync(
  'test/fixtures/inputs/scan-exif-orientation-6.jpg',
);

function buildJpeg(tiffHex: string): Uint8Array {
  const headerHex = 'ffd8 ffe1 001e 457869660000';
  return Buffer.from((headerHex + tiffHex).replaceAll(' ', ''), 'hex');
}

describe('readExifOrientation', () => {
  it('reads the rotation of a scan', () => {
    expect(readExifOrientation(ROTATED_JPEG)).toEqual({
      isMirrored: false,
      clockwiseDegrees: 90,
    });
  });

  it.each([
    ['big-endian', '4d4d 002a 00000008 0001 0112 0003 00000001 00050000'],
    ['little-endian', '4949 2a00 08000000 0100 1201 0300 01000000 05000000'],
  ])('reads a %s tag', (_byteOrder, tiffHex) => {
    expect(readExifOrientation(buildJpeg(tiffHex))).toEqual({
      isMirrored: true,
      clockwiseDegrees: 270,
    });
  });

  it('returns upright for a JPEG without the tag', () => {
    const jpegBytes = readFileSync('test/fixtures/inputs/scan-upright.jpg');

    expect(readExifOrientation(jpegBytes)).toEqual(UPRIGHT);
  });

  it('returns upright for truncated EXIF data', () => {
    expect(readExifOrientation(ROTATED_JPEG.subarray(0, 16))).toEqual(UPRIGHT);
  });
});
