import { expect, type Locator } from '@playwright/test';
import jsQR from 'jsqr';
import { test } from './fixtures';

/** Decodes the pixels that the browser draws for `element`. */
async function decodeQrCode(element: Locator): Promise<string | undefined> {
  const pngBytes = [...(await element.screenshot())];
  const { pixels, width, height } = await element
    .page()
    .evaluate(async bytes => {
      const bitmap = await createImageBitmap(
        new Blob([Uint8Array.from(bytes)]),
      );
      const context = new OffscreenCanvas(
        bitmap.width,
        bitmap.height,
      ).getContext('2d');
      if (!context) {
        throw new Error('OffscreenCanvas has no 2d context');
      }
      context.drawImage(bitmap, 0, 0);
      const image = context.getImageData(0, 0, bitmap.width, bitmap.height);
      return { pixels: image.data, width: image.width, height: image.height };
    }, pngBytes);
  return jsQR(pixels, width, height)?.data;
}

test.use({ colorScheme: 'dark', deviceScaleFactor: 2 });

test('renders a GiroCode with the edited amount that an independent reader decodes', async ({
  app,
  page,
}) => {
  await app.openDemo();
  await app.pressRow('Pay the bill');
  await app.pressControl('Transfer');

  await app.typeText('Amount to transfer', '92,35');

  const payload = await decodeQrCode(
    page.getByRole('img', { name: 'GiroCode' }),
  );
  expect(payload?.split('\n')).toEqual([
    'BCD',
    '002',
    '1',
    'SCT',
    '',
    'Kinderarztpraxis Süd',
    'DE89370400440532013000',
    'EUR92.35',
    '',
    '',
    'R-47966',
  ]);
});
