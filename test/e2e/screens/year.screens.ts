import { test } from '../fixtures';

const SECONDS_UNTIL_JANUARY = 47 * 24 * 60 * 60;

test.beforeEach(async ({ app }) => {
  await app.openDemo();
  await app.pressControl(app.t('home:shortcuts.YearOverview'));
});

test('year overview', async ({ app }) => {
  const { t } = app;
  await app.checkScreen('year', t('year:recommendation.wait.title'));

  await app.scrollToText(t('year:deductible.title'));
  await app.checkScreen('year-deductible', t('year:costs.title'));

  await app.scrollToText(t('year:costs.showTaxSummary'));
  await app.checkScreen('year-costs', t('year:costs.title'));

  await app.scrollToText(t('year:refund.title'));
  await app.setStandIns({ purchaseId: null });
  await app.checkScreen('year-free', t('year:recommendation.unlock'));

  await app.pressControl('2024', 'radio');
  await app.checkScreen('year-empty', t('year:empty.message'));
});

test('year plan editor', async ({ app }) => {
  const { t } = app;
  await app.pressControl(t('year:editAmounts', { year: 2026 }));
  await app.checkScreen('year-plan', t('year:editor.deductibleHint'));

  await app.pressControl(t('common:actions.close'));
  await app.pressControl(new RegExp(t('year:personalPlan.add')));
  await app.checkScreen('year-plan-people', t('year:personalPlan.chooseTitle'));

  await app.pressControl(/^Anna/, 'radio');
  await app.typeText(t('year:refund.expected'), '600');
  await app.typeText(t('year:refund.insurerDeductible'), '300');
  await app.pressControl(
    new RegExp(`^${t('year:editor.decisions.wait.title')}`),
    'radio',
  );
  await app.checkScreen('year-plan-personal', t('year:editor.decision'));

  await app.pressControl(t('common:actions.save'));
  await app.getControl('2026', 'radio').scrollIntoViewIfNeeded();
  await app.checkScreen('year-personal-plans', t('year:refund.decided.wait'));
});

test('year overview in January', async ({ app, page }) => {
  const { t } = app;
  await page.evaluate(
    seconds => window.previewDevice?.events.suspendApp(seconds),
    SECONDS_UNTIL_JANUARY,
  );
  await app.pressControl('2027', 'radio');
  await app.checkScreen(
    'year-january',
    t('year:openDecision.show', { year: 2026 }),
  );
});
