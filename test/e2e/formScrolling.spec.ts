import { expect } from '@playwright/test';
import { test } from './fixtures';

// Jest has no layout, so these run in the browser.

test.beforeEach(async ({ app }) => {
  await app.openApp('empty');
  await app.pressControl('Got it, let’s start');
});

/** What a keyboard leaves of the screen. */
const REDUCED_VIEWPORT = { width: 390, height: 420 };

test('keeps the focused field visible when the viewport shrinks', async ({
  page,
}) => {
  await page.getByLabel('Insurer name').focus();

  await page.setViewportSize(REDUCED_VIEWPORT);

  await expect(page.getByLabel('Insurer name')).toBeInViewport({ ratio: 1 });
});

test('scrolls to the first error', async ({ app, page }) => {
  await page.setViewportSize(REDUCED_VIEWPORT);
  await app.scrollToText('Filing deadline for benefits');

  await app.pressControl('Done');

  await expect(page.getByLabel('Name', { exact: true })).toBeInViewport();
});

test('moves the focus to the next field with the return key', async ({
  page,
}) => {
  await page.getByLabel('Benefit rate', { exact: true }).press('Enter');

  await expect(page.getByLabel('Insurer rate')).toBeFocused();
});
