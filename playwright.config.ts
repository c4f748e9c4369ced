import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import type { AppOptions } from './test/e2e/fixtures';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

const SCREENSHOT_VARIANTS = ['de', 'en'].flatMap(language =>
  (['light', 'dark'] as const).flatMap(colorScheme =>
    [390, 320].map(width => ({ language, colorScheme, width })),
  ),
);

function findChromium(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser'].map(name => path.join(directory, name)),
    );
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath) {
    throw new Error('Chromium is neither on PATH nor in CHROMIUM_PATH');
  }
  return chromiumPath;
}

export default defineConfig<AppOptions>({
  testDir: 'test/e2e',
  outputDir: `build/playwright/${port}`,
  globalSetup: './test/e2e/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    actionTimeout: 20_000,
    locale: 'en',
    timezoneId: 'Europe/Berlin',
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--font-render-hinting=none',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  webServer: {
    command: `vite build --logLevel error && vite preview --host 127.0.0.1 --port ${port} --strictPort`,
    env: { VITE_SYNC_AVAILABLE: 'true' },
    port,
    // Setting PREVIEW_PORT tests a preview that is already running.
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 300_000,
  },
  projects: [
    { name: 'e2e', testMatch: /\.(spec|screens)\.ts$/ },
    ...SCREENSHOT_VARIANTS.map(({ language, colorScheme, width }) => ({
      name: `screenshots-${language}-${colorScheme}-${width}`,
      testMatch: /\.screens\.ts$/,
      use: {
        locale: language,
        colorScheme,
        viewport: { width, height: width === 320 ? 640 : 844 },
        demoSetup:
          width === 320 ? ('extreme-demo' as const) : ('demo' as const),
        screenshotDirectory: `build/screenshots/${language}-${colorScheme}-${width}`,
      },
    })),
    {
      name: 'screenshots-de-large-text',
      testMatch: /\.screens\.ts$/,
      use: {
        locale: 'de',
        fontScale: 2,
        screenshotDirectory: 'build/screenshots/de-large-text',
      },
    },
  ],
});
