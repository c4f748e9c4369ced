import { test } from '../fixtures';

test.beforeEach(async ({ app }) => {
  await app.openDemo();
  await app.pressControl(app.t('home:shortcuts.BillList'));
});

test('bill list', async ({ app }) => {
  const { t } = app;
  await app.checkScreen('bill-list', 'November 2026');

  await app.pressControl(t('billList:period.title'));
  await app.checkScreen('bill-list-period', t('billList:period.lastYear'));
  await app.pressControl(t('billList:period.custom'), 'radio');
  await app.checkScreen('bill-list-range', t('billList:period.confirm'));
  await app.pressControl(t('common:actions.cancel'));

  await app.pressControl(t('billList:search.start'));
  await app.typeText(t('common:searchText'), 'Tierarzt');
  await app.checkScreen('bill-list-no-results', t('billList:noResults.title'));
  await app.pressControl(t('billList:noResults.clear'));

  await app.pressControl(t('billList:selection.start'));
  await app.pressRow('Kinderarztpraxis', 'checkbox');
  await app.checkScreen('bill-list-selection', t('billList:submit.action'));
  await app.pressControl(t('billList:selection.all'));
  await app.pressControl(t('billList:pay.action'));
  await app.checkScreen('bill-list-pay', t('billList:pay.title'));
  await app.pressControl(t('common:actions.cancel'));
  await app.pressControl(t('billList:submit.action'));
  await app.checkScreen('bill-list-submit', t('billList:submit.title'));
  await app.pressRow(t('billList:submit.includeHeld', { count: 4 }), 'switch');
  await app.checkScreen(
    'bill-list-submit-held',
    t('billList:submit.holdEnds', { count: 4 }),
  );
});

test('bill detail', async ({ app }) => {
  const { t } = app;
  await app.pressRow('Kinderarztpraxis');
  await app.checkScreen('bill-detail-unpaid', t('billDetail:payment.unpaid'));
  await app.pressControl(t('billDetail:payment.transfer'));
  await app.checkScreen(
    'bill-detail-transfer',
    t('billDetail:payment.recipient'),
  );
  await app.pressControl(t('common:actions.close'));
  await app.pressControl(t('common:actions.back'));

  await app.pressRow('Zahnarztpraxis');
  await app.checkScreen('bill-detail', t('billDetail:discrepancy.accept'));
  await app.pressControl(t('billDetail:objection.benefits.action'));
  await app.checkScreen(
    'bill-detail-objection',
    t('billDetail:objection.message'),
  );
  await app.pressControl(t('billDetail:objection.confirm'));
  await app.checkScreen(
    'bill-detail-objected',
    t('billDetail:objection.benefits.recorded', { date: '' }),
  );
  await app.pressControl(t('billDetail:discrepancy.accept'));
  await app.checkScreen(
    'bill-detail-accepted',
    t('billDetail:discrepancy.accepted'),
  );
  await app.scrollToText(t('billDetail:copy.title'));
  await app.checkScreen('bill-detail-timeline', t('billDetail:timeline.title'));
  await app.pressControl(t('common:actions.delete'));
  await app.checkScreen('bill-detail-delete', t('billDetail:delete.title'));
});

test('bill editor', async ({ app }) => {
  const { t } = app;
  await app.pressControl(t('billList:add'));
  await app.checkScreen('bill-editor', t('billEditor:profile'));
  await app.pressControl(t('common:actions.save'));
  await app.checkScreen('bill-editor-errors', t('billEditor:profileRequired'));

  await app.pressRow('Kinderarztpraxis');
  await app.typeText(t('billEditor:amount'), '200');
  await app.pickDate(t('billEditor:billDate'), '2024-12-20');
  await app.pressControl(t('common:category.care'), 'radio');
  await app.typeText(t('common:carePart.health'), '120');
  await app.typeText(t('common:carePart.care'), '70');
  await app.pressControl(t('common:actions.save'));
  await app.checkScreen(
    'bill-editor-care',
    t('validation:care_parts_mismatch'),
  );
  await app.typeText(t('common:carePart.care'), '80');

  await app.pressControl(t('billEditor:paymentSection'));
  await app.scrollToText(t('billEditor:iban'));
  await app.checkScreen('bill-editor-payment', t('billEditor:invoiceNumber'));
  await app.pressControl(t('billEditor:shareSection'));
  await app.pressControl(t('billEditor:rateOverride'), 'switch');
  await app.scrollToText(t('billEditor:rateOverride'));
  await app.checkScreen('bill-editor-rates', t('profiles:usualRates'));

  await app.pressControl(t('common:actions.close'));
  await app.checkScreen('bill-editor-discard', t('common:discard.title'));
  await app.pressControl(t('common:discard.cancel'));
  await app.pressControl(t('common:actions.save'));
  await app.checkScreen(
    'bill-detail-deadline',
    t('billDetail:deadline.near', { date: '' }),
  );

  await app.pressRow(t('billDetail:copy.title'));
  await app.pickDate(t('billEditor:billDate'), '2024-12-20');
  await app.scrollToText(t('billEditor:duplicate.title'));
  await app.checkScreen(
    'bill-editor-duplicate',
    t('billEditor:duplicate.title'),
  );
});
