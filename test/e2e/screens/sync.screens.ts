import type { Page } from '@playwright/test';
import { DEV_PROJECT } from '../../../dev/firebase/emulatorProjects';
import { getDeviceUrl } from '../../../dev/preview/deviceUrl';
import type { MemberRole } from '../../../src/types/sync';
import { warmUpFunctions } from '../../firebase/sync/warmUpFunctions';
import type { AppDriver } from '../appDriver';
import { test } from '../fixtures';

const DEVICE_NAME = 'Handy von Jonas';
/** Covers the functions' cold start and one request per demo record. */
const FIRST_UPLOAD_TIMEOUT_MS = 120_000;

test.use({ isSyncOn: true });
// Concurrent calls would each start a cold functions process.
test.describe.configure({ mode: 'default' });
test.beforeAll(() => warmUpFunctions(DEV_PROJECT));

/** Restarts the app as `deviceName`, which keeps its stored data. */
async function switchDevice(
  page: Page,
  deviceName: 'first' | 'second',
  fontScale: number,
): Promise<void> {
  await page.goto(getDeviceUrl({ deviceName, isFramed: true, fontScale }));
}

async function turnOnSync(app: AppDriver, page: Page): Promise<void> {
  await app.pressControl(app.t('sync:setup.submit'));
  await page
    .getByText(app.t('sync:setup.done.title'))
    .waitFor({ timeout: FIRST_UPLOAD_TIMEOUT_MS });
}

async function createJoinCode(
  app: AppDriver,
  page: Page,
  role: MemberRole,
): Promise<string> {
  const { t } = app;
  await app.openDemo();
  await app.pressControl(t('settings:title'));
  await app.pressRow(t('sync:setup.title'));
  await turnOnSync(app, page);
  await app.pressRow(t('sync:directory.title'));
  await app.pressControl(t('sync:setup.done.next'));
  await app.pressControl(t('sync:invite.title'));
  await app.pressRow(t(`sync:invite.${role}.title`), 'radio');
  await app.typeText(t('sync:invite.deviceName'), DEVICE_NAME);
  await app.pressControl(t('sync:invite.submit'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  return page.getByText(/^(\w{4}-){6}\w{4}$/).innerText();
}

async function submitJoinCode(app: AppDriver, joinCode: string): Promise<void> {
  await app.typeText(app.t('sync:join.code'), joinCode);
  await app.pressControl(app.t('sync:join.submit'));
}

/** Starts and ends on Home. */
async function checkViewerBill(app: AppDriver, page: Page): Promise<void> {
  const { t } = app;
  await app.pressControl(t('home:shortcuts.BillList'));
  await app.pressRow('Kinderarztpraxis Süd');
  await app.checkScreen('sync-viewer-bill', t('billDetail:timeline.title'));

  await app.pressControl(t('documents:viewAll', { count: 1 }));
  await app.checkScreen(
    'sync-viewer-document-missing',
    t('documents:viewer.missing.noDirectory'),
  );

  await app.pressControl(t('documents:viewer.missing.pickDirectory'));
  await page.locator('iframe').waitFor();
  await app.pressControl(t('common:actions.close'));
  await app.pressControl(t('common:actions.back'));
  await app.pressControl(t('common:actions.back'));
}

test('sync as the owner', async ({ app, page }) => {
  const { t } = app;
  await app.openDemo();
  await app.pressControl(t('settings:title'));
  await app.pressRow(t('sync:setup.title'));
  await app.checkScreen('sync-setup', t('sync:setup.headline'));

  await turnOnSync(app, page);
  await app.checkScreen('sync-setup-done', t('sync:setup.done.title'));

  await app.pressControl(t('sync:setup.done.next'));
  await app.checkScreen('sync-devices-empty', t('sync:devices.empty.title'));

  await app.pressControl(t('sync:invite.title'));
  await app.checkScreen('sync-invite-form', t('sync:invite.deviceName'));

  await app.pressControl(t('common:actions.close'));
  await app.pressControl(t('common:actions.back'));
  await app.pressRow(t('sync:log.title'));
  await app.checkScreen('sync-log-empty', t('sync:log.empty.title'));

  await app.pressControl(t('common:actions.back'));
  await app.setStandIns({ connectivity: 'offline' });
  await app.pressControl(t('sync:status.syncNow'));
  await app.checkScreen('sync-settings-paused', t('sync:status.paused'));

  await app.pressRow(t('sync:log.title'));
  await app.checkScreen('sync-log', t('sync:log.privacy'));

  await app.pressControl(t('common:actions.back'));
  await app.pressRow(t('sync:devices.title'));
  await app.checkScreen('sync-devices-offline', t('sync:devices.loadFailed'));

  await app.pressControl(t('common:actions.back'));
  await app.pressControl(t('sync:end.stop.action'));
  await app.checkScreen('sync-stop', t('sync:end.stop.title'));

  await app.pressControl(t('common:actions.cancel'));
  await app.pressControl(t('common:actions.back'));
  await app.checkScreen('sync-home-paused', t('sync:status.paused'));
});

test('sync as a viewer', async ({ app, page, fontScale }) => {
  const { t } = app;
  const joinCode = await createJoinCode(app, page, 'viewer');
  await app.checkScreen('sync-invite', t('sync:invite.validity'));

  await switchDevice(page, 'second', fontScale);
  await app.pressControl(t('onboarding:joinFamily'));
  await app.checkScreen('sync-join', t('sync:join.headline'));

  await submitJoinCode(app, '0000-'.repeat(7));
  await app.checkScreen('sync-join-wrong-code', t('errors:join_code_invalid'));

  await submitJoinCode(app, joinCode);
  await app.checkScreen(
    'sync-viewer-home',
    t('sync:status.lastSync', { time: '' }),
  );

  await checkViewerBill(app, page);

  await app.pressControl(t('settings:title'));
  await app.checkScreen('sync-viewer-settings', t('sync:status.synced'));

  await app.pressRow(t('premium:settings.unlock'));
  await app.checkScreen('sync-viewer-paywall', t('premium:reason.viewer'));

  await switchDevice(page, 'first', fontScale);
  await app.pressControl(t('settings:title'));
  await app.pressRow(t('sync:devices.title'));
  await app.checkScreen('sync-devices', DEVICE_NAME);

  await app.pressControl(t('sync:remove.label', { name: DEVICE_NAME }));
  await app.checkScreen('sync-remove-device', t('sync:remove.message'));

  await app.pressControl(t('sync:remove.confirm'));
  await page.getByText(t('sync:devices.empty.title')).waitFor();
  await switchDevice(page, 'second', fontScale);
  await app.checkScreen('sync-viewer-removed', t('sync:status.removed'));
});

test('sync on a second owner device', async ({ app, page }) => {
  const { t } = app;
  const joinCode = await createJoinCode(app, page, 'owner');
  await app.openDemo();
  await app.pressControl(t('settings:title'));
  await app.pressRow(t('sync:join.title'));
  await submitJoinCode(app, joinCode);
  await app.checkScreen('sync-join-erase', t('sync:join.erase.title'));

  // Firestore's reads stall, so the first download runs into its timeout.
  await page.route(/:runQuery/, () => undefined);
  await app.pressControl(t('sync:join.erase.confirm'));
  await app.checkScreen('sync-first-download', t('sync:firstSync.title'));
  await app.checkScreen('sync-first-download-paused', t('errors:timeout'));
});
