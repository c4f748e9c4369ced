import { expect, test as baseTest } from '@playwright/test';
import { createAppDriver, type AppDriver } from './appDriver';

export interface AppOptions {
  demoSetup: 'demo' | 'extreme-demo';
  fontScale: number;
  /** When set, `checkScreen` saves a screenshot there instead of running axe. */
  screenshotDirectory: string | null;
  /** Allows requests to the Firebase emulators, and their logged failures. */
  isSyncOn: boolean;
}

/** Each test fails on a console error and on a request beyond the preview's server. */
export const test = baseTest.extend<AppOptions & { app: AppDriver }>({
  demoSetup: ['demo', { option: true }],
  fontScale: [1, { option: true }],
  screenshotDirectory: [null, { option: true }],
  isSyncOn: [false, { option: true }],

  app: async (
    {
      page,
      baseURL,
      locale,
      demoSetup,
      fontScale,
      screenshotDirectory,
      isSyncOn,
    },
    provideFixture,
  ) => {
    const violations: string[] = [];
    page.on('pageerror', error => violations.push(String(error)));
    page.on('console', message => {
      const isFailedSyncRequest =
        isSyncOn && message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isFailedSyncRequest) {
        violations.push(message.text());
      }
    });
    page.on('request', request => {
      const { protocol, origin } = new URL(request.url());
      if (!isSyncOn && protocol.startsWith('http') && origin !== baseURL) {
        violations.push(`Request to ${request.url()}`);
      }
    });

    await provideFixture(
      createAppDriver(page, {
        locale: locale ?? 'en',
        demoSetup,
        fontScale,
        screenshotDirectory,
      }),
    );

    expect(violations).toEqual([]);
  },
});
