import type { Page } from '@playwright/test';
import { buildTextPdf } from '../../export/exportDocuments';
import type { AppDriver } from '../appDriver';
import { test } from '../fixtures';
import { removeDocumentFiles, stallFileReads } from '../storedFiles';

/** Attaches a PDF of 2.4 MB to the first bill that has no document. */
async function attachLargePdf(app: AppDriver, page: Page): Promise<void> {
  const { t } = app;
  const fileName = 'Rechnung.pdf';
  const buffer = Buffer.from(await buildTextPdf('Rechnung', 2_400_000));
  await app.pressControl(t('export:withoutDocument.complete'));
  await app.pressControl(/€/);
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressControl(t('documents:choosePdf'));
  await (
    await fileChooser
  ).setFiles({ name: fileName, mimeType: 'application/pdf', buffer });
  await app.getControl(t('documents:view', { fileName })).waitFor();
  await app.pressControl(t('common:actions.save'));
}

async function selectInsurer(app: AppDriver): Promise<void> {
  await app.pressRow(app.t('export:options.payer'));
  await app.pressControl(app.t('common:payer.insurer'), 'radio');
}

test.beforeEach(async ({ app }) => {
  await app.openDemo();
  await app.pressControl(app.t('home:shortcuts.Export'));
});

test('package options', async ({ app }) => {
  const { t } = app;
  await app.pressControl(t('export:withoutDocument.complete'));
  await app.checkScreen(
    'export-without-document',
    t('export:withoutDocument.message'),
  );

  await app.pressControl(t('common:actions.close'));
  await app.pressRow(t('export:options.people'));
  await app.checkScreen('export-people', t('common:actions.apply'));

  await app.pressControl(t('common:actions.close'));
  await app.pressRow(t('export:options.year'));
  await app.pressControl('2025', 'radio');
  await app.scrollToText(t('export:packages.empty.title'));
  await app.checkScreen('export-empty', t('export:packages.empty.title'));
});

test('packages for the insurer', async ({ app }) => {
  const { t } = app;
  await selectInsurer(app);
  await app.checkScreen(
    'export-insurer',
    t('export:packages.heldBack', { count: 4 }),
  );
});

test('refund warning', async ({ app }) => {
  const { t } = app;
  await app.pressControl(t('common:actions.back'));
  await app.pressControl(t('home:shortcuts.BillList'));
  await app.pressRow('Optik Seeberg');
  await app.pressControl(t('common:actions.edit'));
  await app.pressRow(t('billEditor:hold'), 'switch');
  await app.pressControl(t('common:actions.save'));
  await app.pressControl(t('common:actions.back'));
  await app.pressControl(t('common:actions.back'));

  await app.pressControl(t('home:shortcuts.Export'));
  await selectInsurer(app);
  await app.checkScreen(
    'export-refund-warning',
    t('billList:submit.refundTitle', { year: 2026 }),
  );
});

test('export progress', async ({ app, page }) => {
  const { t } = app;
  await stallFileReads(page);
  await app.pressControl(t('export:packages.share.combined', { count: 1 }));
  await app.checkScreen('export-progress', t('export:packages.progress'));
});

test('packages', async ({ app, page }) => {
  const { t } = app;
  await attachLargePdf(app, page);
  await app.checkScreen('export', 'Beihilfe-Paket-1.pdf');

  await app.pressRow(t('export:options.limit'));
  await app.pressControl(/^2\sMB$/, 'radio');
  await app.checkScreen('export-size-limit', t('export:options.limitMessage'));

  await app.pressControl(t('common:actions.apply'));
  await app.checkScreen(
    'export-oversized',
    t('export:packages.oversized', { count: 1, limit: 2 }),
  );

  await app.pressControl(t('export:packages.select'));
  await app.pressControl(/€/, 'checkbox');
  await app.checkScreen(
    'export-selection',
    t('export:packages.finishSelection'),
  );
});

test('sharing a package', async ({ app, page }) => {
  const { t } = app;
  await attachLargePdf(app, page);
  await app.pressRow('Beihilfe-Paket-1.pdf');
  await app.checkScreen('export-package', t('export:packages.shareOne'));

  await app.pressControl(t('export:packages.shareOne'));
  await app.checkScreen('export-shared', t('export:packages.submitMessage'));

  await app.pressControl(t('common:actions.close'));
  await removeDocumentFiles(page);
  await app.pressControl(t('export:packages.share.combined', { count: 1 }));
  await app.checkScreen('export-unreadable', t('export:unreadable.message'));
});

test('tax summary', async ({ app }) => {
  const { t } = app;
  await app.pressControl(t('export:output.taxSummary'), 'radio');
  await app.checkScreen('export-tax-summary', t('export:taxSummary.sharePdf'));

  await app.scrollToText(t('export:taxSummary.withheld'));
  await app.checkScreen('export-tax-totals', t('export:taxSummary.perPerson'));

  await app.setStandIns({ purchaseId: null });
  await app.pressRow(t('export:options.dateBasis'));
  await app.pressRow(t('export:dateBasis.paidDate.label'), 'radio');
  await app.getControl(t('export:taxSummary.sharePdf')).waitFor();
  await app.checkScreen('export-tax-summary-free', t('export:premiumHint'));
});
