import type { Page } from '@playwright/test';
import { BACKUP_FIXTURE_PATH, PASSPHRASE } from '../../backups';
import { getFixturePath } from '../../fixtures/readFixture';
import type { AppDriver } from '../appDriver';
import { test } from '../fixtures';
import { removeDocumentFiles, stallFileReads } from '../storedFiles';

const DAY_SECONDS = 24 * 60 * 60;

async function chooseFile(
  app: AppDriver,
  page: Page,
  path: string,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressControl(app.t('backup:import.pick'));
  await (await fileChooser).setFiles(path);
}

async function openBackup(app: AppDriver, passphrase: string): Promise<void> {
  await app.typeText(app.t('backup:passphrase'), passphrase);
  await app.pressControl(app.t('backup:import.submit'));
}

async function createBackup(
  app: AppDriver,
  passphrase: string,
  confirmation = passphrase,
): Promise<void> {
  await app.typeText(app.t('backup:passphrase'), passphrase);
  await app.typeText(app.t('backup:export.confirmation'), confirmation);
  await app.pressControl(app.t('backup:export.submit'));
}

test('backup export', async ({ app, page }) => {
  const { t } = app;
  await app.openDemo();
  await page.evaluate(
    seconds => window.previewDevice?.events.suspendApp(seconds),
    90 * DAY_SECONDS,
  );
  await app.getControl(t('backup:export.title')).scrollIntoViewIfNeeded();
  await app.checkScreen('backup-hint', t('backup:hint.title'));

  await app.pressControl(t('backup:export.title'));
  await app.checkScreen('backup-export', t('backup:export.introTitle'));

  await createBackup(app, 'short', 'other');
  await app.checkScreen(
    'backup-export-errors',
    t('validation:passphrase_mismatch'),
  );

  await createBackup(app, PASSPHRASE);
  await app.checkScreen('backup-export-ready', t('backup:export.readyTitle'));

  await app.pressControl(t('common:actions.back'));
  await app.checkScreen(
    'backup-export-discard',
    t('backup:export.discard.title'),
  );

  await app.pressControl(t('backup:export.discard.cancel'));
  await app.pressControl(t('backup:export.share'));
  await app.checkScreen('backup-export-shared', t('backup:export.sharedTitle'));
});

test('backup progress', async ({ app, page }) => {
  const { t } = app;
  await app.openDemo();
  await app.pressControl(t('settings:title'));
  await app.pressRow(t('backup:export.title'));
  await stallFileReads(page);
  await createBackup(app, PASSPHRASE);
  await app.checkScreen('backup-export-progress', t('backup:export.progress'));
});

test('backup import', async ({ app, page }) => {
  const { t } = app;
  await app.openDemo();
  await app.pressControl(t('settings:title'));
  await app.pressControl(t('backup:import.title'));
  await app.checkScreen('backup-import', t('backup:import.pickTitle'));

  await chooseFile(app, page, getFixturePath('inputs/filled-form.pdf'));
  await app.checkScreen('backup-import-invalid', t('errors:backup_invalid'));

  await chooseFile(app, page, BACKUP_FIXTURE_PATH);
  await openBackup(app, 'wrong passphrase');
  await app.checkScreen(
    'backup-import-wrong-passphrase',
    t('errors:backup_passphrase_incorrect'),
  );

  await openBackup(app, PASSPHRASE);
  await app.checkScreen(
    'backup-import-review',
    t('backup:import.readable.warning'),
  );

  await app.pressControl(t('backup:import.restore'));
  await app.checkScreen(
    'backup-import-confirmation',
    t('backup:import.readable.confirmTitle'),
  );
});

test('backup export with missing documents', async ({ app, page }) => {
  const { t } = app;
  await app.openApp();
  await app.pressControl(t('onboarding:importBackup'));
  await chooseFile(app, page, BACKUP_FIXTURE_PATH);
  await openBackup(app, PASSPHRASE);
  await app.pressControl(t('backup:import.restore'));
  await app.pressControl(t('settings:title'));
  await removeDocumentFiles(page);

  await app.pressRow(t('backup:export.title'));
  await createBackup(app, PASSPHRASE);
  await page.getByText('scan-upright.jpg').scrollIntoViewIfNeeded();
  await app.checkScreen(
    'backup-export-incomplete',
    t('backup:export.missingMessage'),
  );
});

test('recovery', async ({ app, page }) => {
  const { t } = app;
  await app.openDemo();
  await app.openApp('lost-key');
  await app.checkScreen('recovery', t('startup:recovery.title'));

  await app.pressControl(t('startup:recovery.importBackup'));
  await chooseFile(app, page, BACKUP_FIXTURE_PATH);
  await openBackup(app, PASSPHRASE);
  await app.pressControl(t('backup:import.restore'));
  await app.checkScreen(
    'recovery-import-confirmation',
    t('backup:import.unreadable.confirmTitle'),
  );
});
