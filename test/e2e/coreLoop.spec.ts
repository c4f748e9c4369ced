import { expect } from '@playwright/test';
import { test } from './fixtures';

test('leads from first run to a partly reimbursed bill that survives a reload', async ({
  app,
  page,
}) => {
  await test.step('create the first profile', async () => {
    await app.openApp('empty');
    await app.pressControl('Got it, let’s start');
    await app.typeText('Name', 'Anna');
    await app.typeText('Benefit rate', '70');
    await app.pressControl('Done');
  });

  await test.step('record and submit a bill', async () => {
    await app.pressControl('Bills');
    await app.pressControl('Enter by hand');
    await app.typeText('Provider', 'Praxis Nord');
    await app.typeText('Amount', '100');
    await app.pressControl('Save');
    await app.pressControl('Mark as submitted');
    await app.pressControl('Save submission');
  });

  await test.step('log a notice that reimburses 60 €', async () => {
    await app.pressControl('Log the benefits notice');
    await app.typeText('Total paid', '60');
    await app.pressRow('Praxis Nord');
    await app.typeText('Reimbursed amount', '60');
    await app.pressControl('Apply');
    await expect(page.getByText('Matches the total paid')).toBeVisible();
    await app.pressControl('Save');
    await expect(
      page.getByText('Partly reimbursed', { exact: true }),
    ).toBeVisible();
  });

  await page.reload();
  await app.pressControl('Benefits, Outstanding: €10.00');
  await app.pressRow('Praxis Nord');

  await expect(page.getByText('€10.00 less than expected')).toBeVisible();
});
