import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { getDeviceUrl, type DeviceSetup } from '../../dev/preview/deviceUrl';
import type { StandInState } from '../../dev/standIns/controls';
import { getLocaleLanguage } from '../../src/domain/language';
import { createI18n } from '../../src/i18n/createI18n';
import { ENGLISH_TEXTS } from '../../src/i18n/locales/en';

type Name = string | RegExp;
type ControlRole = 'button' | 'checkbox' | 'radio' | 'switch';
type Namespace = keyof typeof ENGLISH_TEXTS;

interface DriverOptions {
  locale: string;
  demoSetup: DeviceSetup;
  fontScale: number;
  screenshotDirectory: string | null;
}

export type AppDriver = ReturnType<typeof createAppDriver>;

const DEFAULT_TODAY = '2026-11-23';
const NAMESPACES = Object.keys(ENGLISH_TEXTS) as [Namespace, ...Namespace[]];
const TRANSITION_MS = 300;

export function createAppDriver(
  page: Page,
  { locale, demoSetup, fontScale, screenshotDirectory }: DriverOptions,
) {
  /** The open sheet, if there is one, else the screen. */
  const activeLayer = page.locator(
    '[role=dialog], body:not(:has([aria-modal])) > main',
  );

  function getControl(name: Name, role: ControlRole = 'button'): Locator {
    return activeLayer.getByRole(role, { name, exact: true }).first();
  }

  async function openApp(
    setup?: DeviceSetup,
    today = DEFAULT_TODAY,
  ): Promise<void> {
    await page.clock.setSystemTime(`${today}T10:00:00Z`);
    await page.goto(
      getDeviceUrl({ deviceName: 'first', isFramed: true, setup, fontScale }),
    );
    await page.getByRole('heading').first().waitFor({ timeout: 90_000 });
  }

  async function findSeriousViolations(): Promise<string[]> {
    const { violations } = await new AxeBuilder({ page })
      .exclude('iframe')
      .analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  }

  return {
    /** Translates a key such as "common:actions.save" into the page's language. */
    t: createI18n(getLocaleLanguage(locale)).getFixedT(null, NAMESPACES),
    getControl,
    openApp,
    openDemo: () => openApp(demoSetup),
    pressControl: (name: Name, role?: ControlRole) =>
      getControl(name, role).click(),
    /** For a row or field whose accessible name contains more than `text`. */
    pressRow: (text: string, role: ControlRole = 'button') =>
      activeLayer.getByRole(role, { name: text }).first().click(),
    scrollToText: (text: string) =>
      page
        .getByText(text, { exact: true })
        .filter({ visible: true })
        .last()
        .evaluate(element => element.scrollIntoView({ block: 'center' })),
    async pickDate(fieldLabel: string, date: string): Promise<void> {
      await activeLayer.getByRole('button', { name: `${fieldLabel}:` }).click();
      await page.getByLabel('Picked date').fill(date);
      await page.getByLabel('Picked date').press('Enter');
    },
    typeText: (label: string, text: string) =>
      activeLayer
        .getByLabel(label, { exact: true })
        .and(page.locator('input:visible, textarea:visible'))
        .last()
        .fill(text),
    setStandIns: (changes: Partial<StandInState>) =>
      page.evaluate(
        state => window.previewDevice?.controls.updateState(state),
        changes,
      ),

    /** Waits for `expectedText`, then checks accessibility or saves a screenshot. */
    async checkScreen(screenName: string, expectedText: Name): Promise<void> {
      await expect(
        page.getByText(expectedText).filter({ visible: true }).first(),
      ).toBeVisible();
      await page.waitForTimeout(TRANSITION_MS);
      if (screenshotDirectory) {
        await page.screenshot({
          path: `${screenshotDirectory}/${screenName}.png`,
        });
      } else {
        expect.soft(await findSeriousViolations(), screenName).toEqual([]);
      }
    },
  };
}
