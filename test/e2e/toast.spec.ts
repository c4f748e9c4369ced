import { expect } from '@playwright/test';
import { test } from './fixtures';

test('hides a confirmation before it can cover the next sheet', async ({
  app,
  page,
}) => {
  await app.openDemo();
  await app.pressControl('Enter a bill');
  await app.pressRow('Kinderarztpraxis');
  await app.typeText('Amount', '100');
  await app.pressControl('Save');
  await page.getByText('Bill saved').waitFor();

  await app.pressControl('Mark as submitted');

  // A retrying assertion would also pass when the toast's duration ends.
  expect(await page.getByText('Bill saved').count()).toBe(0);
});
