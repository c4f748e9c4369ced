import { expect, type Page } from '@playwright/test';
import { getFixturePath, readFixture } from '../../fixtures/readFixture';
import type { AppDriver } from '../appDriver';
import { test } from '../fixtures';

const SCAN = { fileName: 'Scan 2026-11-23 (1).jpg' };
/** Chromium's PDF viewer has no event for its first paint. */
const PDF_RENDER_MS = 2_000;

async function openEditorWithScan(app: AppDriver): Promise<void> {
  await app.openDemo();
  await app.pressControl(app.t('home:scanBill'));
  await app.getControl(app.t('documents:view', SCAN)).waitFor();
}

function changeStoredFiles(
  page: Page,
  change: 'truncate' | 'remove',
): Promise<void> {
  return page.evaluate(async isRemoval => {
    const fileSystem = window.previewDevice?.platform.fileSystem;
    if (!fileSystem) {
      throw new Error('window.previewDevice is not set');
    }
    const directory = `${fileSystem.dataDirectory}/documents`;
    for (const name of await fileSystem.listDirectory(directory)) {
      const path = `${directory}/${name}`;
      await (isRemoval
        ? fileSystem.removePath(path)
        : fileSystem.writeFile(path, new Uint8Array()));
    }
  }, change === 'remove');
}

test('scanner failures', async ({ app }) => {
  const { t } = app;
  await app.openDemo();
  for (const [cameraAccess, screenName] of [
    ['camera_denied', 'camera-denied'],
    ['unavailable', 'scanner-unavailable'],
  ] as const) {
    await app.setStandIns({ cameraAccess });
    await app.pressControl(t('home:scanBill'));
    await app.checkScreen(
      screenName,
      t(`documents:scanner.${cameraAccess}.title`),
    );
    await app.pressControl(t('common:actions.close'));
  }
});

test('PDF import', async ({ app, page }) => {
  const { t } = app;
  const pdf = { fileName: 'surgeon-carry-overs.pdf' };
  await openEditorWithScan(app);
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressControl(t('documents:choosePdf'));
  await (
    await fileChooser
  ).setFiles(
    [
      `bills/${pdf.fileName}`,
      'inputs/password-geheim.pdf',
      'inputs/truncated.pdf',
      'inputs/not-a-pdf.pdf',
    ].map(getFixturePath),
  );

  await app.typeText(t('documents:password.label'), 'incorrect');
  await app.pressControl(t('documents:password.submit'));
  await app.checkScreen(
    'document-password',
    t('errors:pdf_password_incorrect'),
  );

  await app.typeText(t('documents:password.label'), 'geheim');
  await app.pressControl(t('documents:password.submit'));
  await app.checkScreen('document-import-failures', t('errors:pdf_truncated'));

  await app.pressControl(t('documents:failures.confirm'));
  await app.checkScreen('document-strip', /^PDF$/);

  await app.pressControl(t('documents:remove.label', pdf));
  await app.checkScreen('document-removal', t('documents:remove.title'));

  await app.pressControl(t('common:actions.cancel'));
  await app.pressControl(t('documents:view', pdf));
  await page.waitForTimeout(PDF_RENDER_MS);
  await app.checkScreen(
    'document-viewer-pdf',
    t('documents:viewer.page', { number: 1, total: 3 }),
  );
});

test('image viewer', async ({ app, page }) => {
  const { t } = app;
  await openEditorWithScan(app);
  await app.pressControl(t('documents:view', SCAN));
  await app.checkScreen('document-viewer-image', SCAN.fileName);

  await page.getByLabel(SCAN.fileName, { exact: true }).dblclick({ delay: 40 });
  await expect(app.getControl(t('documents:viewer.zoomOut'))).toBeVisible();
  await app.checkScreen('document-viewer-zoomed', SCAN.fileName);
});

for (const [state, change] of [
  ['damaged', 'truncate'],
  ['missing', 'remove'],
] as const) {
  test(`${state} document`, async ({ app, page }) => {
    await openEditorWithScan(app);
    await changeStoredFiles(page, change);
    await app.pressControl(app.t('documents:view', SCAN));
    await app.checkScreen(
      `document-${state}`,
      app.t(`documents:viewer.${state}.title`),
    );
  });
}

test('PDF from another app', async ({ app, page }) => {
  await app.openDemo();
  await page.evaluate(
    bytes => {
      const blobUrl = URL.createObjectURL(new Blob([Uint8Array.from(bytes)]));
      window.previewDevice?.events.openUrl(`content:${blobUrl}`);
    },
    [...readFixture('bills/gp-goae.pdf')],
  );
  await app.checkScreen('document-incoming', app.t('documents:incoming.title'));
});
