import { test } from '../fixtures';

test('paywall', async ({ app }) => {
  const { t } = app;
  const buyLabel = t('premium:buy', { priceText: '14,99 €' });
  await app.openDemo();
  await app.setStandIns({ purchaseId: null });
  await app.pressControl(t('settings:title'));
  await app.pressControl(t('premium:restore'));
  await app.checkScreen(
    'settings-no-purchase',
    t('premium:outcome.nothing_to_restore.title'),
  );

  await app.setStandIns({ connectivity: 'offline' });
  await app.pressControl(new RegExp(t('premium:settings.unlock')));
  await app.checkScreen(
    'paywall-offline',
    t('premium:outcome.store_unreachable.title'),
  );

  await app.setStandIns({ connectivity: 'online' });
  await app.pressControl(t('common:actions.retry'));
  await app.checkScreen('paywall', buyLabel);

  for (const [purchaseResult, outcome] of [
    ['failed', 'purchase_failed'],
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
  ] as const) {
    await app.setStandIns({ purchaseResult });
    await app.pressControl(buyLabel);
    await app.checkScreen(
      `paywall-${purchaseResult}`,
      t(`premium:outcome.${outcome}.title`),
    );
  }

  await app.setStandIns({ purchaseId: 'purchase-1' });
  await app.checkScreen('paywall-unlocked', t('premium:unlocked.message'));
});
