import { test } from '../fixtures';

test('profiles', async ({ app }) => {
  const { t } = app;
  await app.openDemo();
  await app.pressControl(t('home:shortcuts.ProfileList'));
  await app.checkScreen('profile-list', t('profiles:relation.spouse'));

  await app.pressRow('Anna');
  await app.checkScreen('profile-editor', t('profiles:relationLabel'));
  await app.pressControl(t('common:actions.delete'));
  await app.checkScreen(
    'profile-delete-blocked',
    t('profiles:delete.blockedTitle'),
  );
  await app.pressControl(t('common:actions.cancel'));
  await app.pressRow(t('profiles:deadline.label'));
  await app.checkScreen('profile-deadline', t('profiles:deadline.statutes36'));
  await app.pressControl(t('common:actions.close'));

  await app.typeText(t('profiles:insurerRate'), '50');
  await app.checkScreen('profile-rate-warning', t('profiles:ratesAbove100'));
  await app.pressControl(t('common:actions.save'));
  await app.pickDate(t('profiles:change.date'), '2026-11-01');
  await app.checkScreen(
    'profile-rate-change',
    t('profiles:change.affected', { count: 3 }),
  );
  await app.pressControl(t('profiles:change.confirm'));
  await app.pressRow('Anna');
  await app.scrollToText(t('profiles:history.title'));
  await app.checkScreen('profile-rate-history', t('profiles:history.title'));
});
