import { expect, test, type FrameLocator } from '@playwright/test';
import { DEV_PROJECT } from '../../dev/firebase/emulatorProjects';
import { warmUpFunctions } from '../firebase/sync/warmUpFunctions';

/** Covers the start of an app and a first sync of the demo household. */
const STEP_TIMEOUT_MS = 120_000;

test.use({
  viewport: { width: 1600, height: 950 },
  actionTimeout: STEP_TIMEOUT_MS,
});
test.beforeAll(() => warmUpFunctions(DEV_PROJECT));

function pressButton(device: FrameLocator, name: string): Promise<void> {
  return device.getByRole('button', { name }).click();
}

async function createJoinCode(owner: FrameLocator): Promise<string> {
  await pressButton(owner, 'Settings');
  await pressButton(owner, 'Set up sync');
  await pressButton(owner, 'Turn on sync');
  await pressButton(owner, 'Continue to invitations');
  await pressButton(owner, 'Invite a device');
  await owner.getByLabel('Device name').fill('Tablet');
  await pressButton(owner, 'Create invitation');
  return owner.getByText(/^(\w{4}-){6}\w{4}$/).innerText();
}

test("the preview's second device syncs with the first", async ({ page }) => {
  const firstDevice = page.locator('iframe').nth(0).contentFrame();
  const secondDevice = page.locator('iframe').nth(1).contentFrame();
  await page.goto('/');
  await firstDevice.getByText('Join your family').waitFor();
  await page.getByRole('button', { name: 'Load demo household' }).click();
  const joinCode = await createJoinCode(firstDevice);

  await page.getByRole('button', { name: 'Open second device' }).click();
  await pressButton(secondDevice, 'Join your family');
  await secondDevice.getByLabel('Invitation code').fill(joinCode);
  await pressButton(secondDevice, 'Join');

  await expect(secondDevice.getByText(/^Last synced/)).toBeVisible({
    timeout: STEP_TIMEOUT_MS,
  });
});
