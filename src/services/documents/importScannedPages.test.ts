import { readFileSync } from 'node:fs';
import { getInputPath } from '../../../test/documents';
import { openTestDevice } from '../../../test/testDevice';
import { importScannedPages } from './importScannedPages';

const PAGE_BYTES = Uint8Array.of(1);

describe('importScannedPages', () => {
  it('stores one numbered document per page', async () => {
    const { context } = await openTestDevice({ today: '2026-03-04' });

    const { documents } = await importScannedPages(context, [
      PAGE_BYTES,
      PAGE_BYTES,
    ]);

    expect(documents).toMatchObject([
      { kind: 'image', fileName: 'Scan 2026-03-04 (1).jpg' },
      { kind: 'image', fileName: 'Scan 2026-03-04 (2).jpg' },
    ]);
  });

  it.each(['scan-upright.jpg', 'scan-exif-orientation-6.jpg'])(
    'limits %s to A4 at 200 dpi',
    async fileName => {
      const { context, platform } = await openTestDevice();
      const resizeJpeg = jest.spyOn(platform.scanner, 'resizeJpeg');

      await importScannedPages(context, [readFileSync(getInputPath(fileName))]);

      expect(resizeJpeg.mock.lastCall?.[1].maxEdgePixels).toBe(2339);
    },
  );

  it.each([
    { bytesPerQualityPoint: 5_000, expectedSizeBytes: 350_000 },
    { bytesPerQualityPoint: 7_000, expectedSizeBytes: 385_000 },
    { bytesPerQualityPoint: 20_000, expectedSizeBytes: 800_000 },
  ])(
    'lowers the quality towards 400 KB, but not below 40: $expectedSizeBytes bytes',
    async ({ bytesPerQualityPoint, expectedSizeBytes }) => {
      const { context, platform } = await openTestDevice();
      platform.scanner.resizeJpeg = (_, { quality }) =>
        Promise.resolve(new Uint8Array(quality * bytesPerQualityPoint));

      const { documents } = await importScannedPages(context, [PAGE_BYTES]);

      expect(documents).toMatchObject([{ sizeBytes: expectedSizeBytes }]);
    },
  );

  it('keeps the other pages when one fails', async () => {
    const { context, platform } = await openTestDevice();
    jest
      .spyOn(platform.scanner, 'resizeJpeg')
      .mockRejectedValueOnce(new Error('Decoding failed'));

    const result = await importScannedPages(context, [PAGE_BYTES, PAGE_BYTES]);

    expect(result).toMatchObject({
      documents: [{ kind: 'image' }],
      failures: [{ errorCode: 'unexpected' }],
    });
  });
});
