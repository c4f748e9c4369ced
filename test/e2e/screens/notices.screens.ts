import { getFixturePath } from '../../fixtures/readFixture';
import { test } from '../fixtures';

test.beforeEach(async ({ app }) => {
  await app.openDemo();
  await app.pressControl(app.t('home:shortcuts.NoticeList'));
});

test('notice list and detail', async ({ app }) => {
  const { t } = app;
  await app.checkScreen('notice-list', t('notices:fullName.benefits'));
  await app.pressRow(t('notices:fullName.benefits'));
  await app.checkScreen('notice-detail', t('notices:balance.matches'));

  await app.pressRow(t('notices:correction.add'));
  await app.checkScreen(
    'notice-editor-correction',
    t('notices:correction.editorHint'),
  );
  await app.pressControl(t('common:actions.save'));
  await app.checkScreen(
    'notice-detail-correction',
    t('notices:correction.replaces'),
  );
  await app.pressControl(t('notices:correction.showReplaced'));
  await app.checkScreen(
    'notice-detail-replaced',
    t('notices:correction.showCorrection'),
  );
});

test('notice editor', async ({ app }) => {
  const { t } = app;
  await app.pressControl(t('notices:add'));
  await app.checkScreen('notice-editor', t('notices:groups.title'));

  await app.pressControl(t('notices:addBill'));
  await app.checkScreen('notice-bill-picker', 'Physio am Park');
  await app.pressRow('Labor Dr. Winter');
  await app.pressRow(t('notices:item.asExpected'));
  await app.typeText(t('notices:item.reimbursed'), '60');
  await app.checkScreen('notice-item', t('notices:item.remove'));
  await app.pressControl(t('common:actions.close'));
  await app.checkScreen('notice-item-discard', t('common:discard.title'));
  await app.pressControl(t('common:discard.cancel'));
  await app.pressControl(t('common:actions.apply'));

  await app.typeText(t('notices:totalPaid'), '60');
  await app.typeText(t('notices:withheld.benefits'), '50');
  await app.checkScreen(
    'notice-editor-unbalanced',
    t('notices:balance.paidMore'),
  );
  await app.pressControl(t('notices:withheld.changeYear'));
  await app.pressControl(t('notices:withheld.addYear'));
  await app.checkScreen('notice-editor-two-years', t('notices:withheld.year'));
  await app.pressControl(t('common:actions.save'));
  await app.checkScreen('notice-gross-proposal', t('notices:gross.title'));
});

test('notice read from a PDF', async ({ app, page }) => {
  const { t } = app;
  await app.pressControl(t('notices:add'));
  await app.pressControl(t('notices:attach'));
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.pressControl(t('documents:choosePdf')),
  ]);
  await fileChooser.setFiles(
    getFixturePath('notices/benefits-table-deductible.pdf'),
  );
  await app.checkScreen('notice-editor-read', t('common:reviewReadValues'));
  await app.scrollToText(t('notices:addBill'));
  await app.checkScreen('notice-editor-read-items', t('notices:addBill'));
});
