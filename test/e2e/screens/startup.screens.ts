import { test } from '../fixtures';

test('first run and empty states', async ({ app }) => {
  const { t } = app;
  await app.openApp('empty');
  await app.checkScreen('welcome', t('onboarding:headline'));

  await app.pressControl(t('onboarding:start'));
  await app.checkScreen('first-profile', t('onboarding:profile.message'));
  await app.typeText(t('profiles:benefitRate'), '170');
  await app.pressControl(t('onboarding:profile.submit'));
  await app.checkScreen(
    'first-profile-errors',
    t('validation:rate_out_of_range'),
  );

  await app.typeText(t('profiles:name'), 'Anna');
  await app.typeText(t('profiles:benefitRate'), '70');
  await app.pressControl(t('onboarding:profile.submit'));
  await app.checkScreen('home-empty', t('home:tasks.firstBillTitle'));

  await app.pressControl(t('home:shortcuts.BillList'));
  await app.checkScreen('bill-list-empty', t('billList:empty.title'));
  await app.pressControl(t('common:actions.back'));
  await app.pressControl(t('home:shortcuts.NoticeList'));
  await app.checkScreen('notice-list-empty', t('notices:empty.title'));
  await app.pressControl(t('notices:empty.add'));
  await app.checkScreen('notice-editor-empty', t('notices:groups.empty'));

  await app.openApp('lost-key');
  await app.checkScreen('recovery', t('startup:recovery.title'));
});

test('startup failure', async ({ app, page }) => {
  await page.addInitScript(() => {
    const getItem = localStorage.getItem.bind(localStorage);
    Storage.prototype.getItem = key => {
      if (key.endsWith('/preferences')) {
        throw new Error(`Cannot read key "${key}"`);
      }
      return getItem(key);
    };
  });
  await app.openApp('empty');
  await app.checkScreen('startup-failure', app.t('startup:failureTitle'));
});

test('an old bill in January, before a filing deadline is chosen', async ({
  app,
}) => {
  const { t } = app;
  await app.openApp('empty', '2027-01-09');
  await app.pressControl(t('onboarding:start'));
  await app.typeText(t('profiles:name'), 'Anna');
  await app.pressRow('70', 'radio');
  await app.pressControl(t('onboarding:profile.submit'));
  await app.pressControl(t('home:enterBill'));
  await app.typeText(t('billEditor:provider'), 'Hausarztpraxis Nord');
  await app.typeText(t('billEditor:amount'), '93');
  await app.pickDate(t('billEditor:billDate'), '2026-02-02');
  await app.pressControl(t('common:actions.save'));
  await app.scrollToText(t('billDetail:deadline.assumedTitle'));
  await app.checkScreen(
    'bill-detail-assumed-deadline',
    t('billDetail:deadline.choose'),
  );

  await app.pressControl(t('common:actions.back'));
  await app.checkScreen('home-january', t('home:tasks.assumedDeadline'));
});

test('Home, settings and lock', async ({ app, page }) => {
  const { t } = app;
  await app.openDemo();
  await app.checkScreen('home', t('home:tasks.title'));
  await app.scrollToText(t('home:outstanding'));
  await app.checkScreen('home-totals', t('home:outstanding'));
  await app.pressRow(t('home:tasks.showAll', { taskCount: '' }));
  await app.checkScreen('home-tasks', t('home:tasks.action.pay'));
  await app.pressControl(t('common:actions.back'));

  await app.pressControl(t('settings:title'));
  await app.pressControl(t('settings:lock.title'), 'switch');
  await app.checkScreen('settings', t('settings:lock.hint'));
  await app.pressRow(t('settings:theme.title'));
  await app.checkScreen('settings-theme', t('settings:theme.dark'));
  await app.pressControl(t('common:actions.close'));
  await app.pressControl(t('settings:about.title'));
  await app.checkScreen('settings-about', t('settings:about.privacy'));

  await app.setStandIns({ authenticationResult: 'cancelled' });
  await page.evaluate(() => window.previewDevice?.events.suspendApp(61));
  await app.checkScreen('lock', t('lock:title'));
  await app.setStandIns({ authenticationResult: 'failed' });
  await app.pressControl(t('lock:unlock'));
  await app.checkScreen('lock-failed', t('lock:failed'));
});
