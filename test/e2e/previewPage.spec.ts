import { expect, test } from '@playwright/test';

test.use({ viewport: { width: 1280, height: 900 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page
    .frameLocator('iframe')
    .getByText('Got it, let’s start')
    .waitFor({ timeout: 90_000 });
});

test('the control panel locks the demo household', async ({ page }) => {
  const phone = page.frameLocator('iframe');
  await page.getByRole('button', { name: 'Load demo household' }).click();
  await phone
    .getByRole('button', { name: 'Settings' })
    .click({ timeout: 90_000 });
  await phone.getByRole('switch', { name: 'App lock' }).click();
  await expect(phone.getByRole('switch', { name: 'App lock' })).toBeChecked();

  await page.getByLabel('Unlock').selectOption('cancelled');
  await page.getByRole('button', { name: 'Background for 61 s' }).click();

  await expect(phone.getByText('Belegklar is locked')).toBeVisible();
});

test('the control panel is hidden at phone width', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });

  await expect(page.getByRole('complementary')).toBeHidden();
});
