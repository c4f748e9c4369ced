import { screen } from '@testing-library/react-native';
import type { StandInState } from '../../../dev/standIns/controls';
import { addBills } from '../../../test/premium';
import { pressButton, renderApp, suspendApp } from '../../../test/renderApp';
import { openTestDevice } from '../../../test/testDevice';

async function openSettings({
  isPremium = false,
  ...standInState
}: Partial<StandInState> & { isPremium?: boolean } = {}) {
  const device = await openTestDevice({ isPremium });
  device.controls.updateState(standInState);
  await addBills(device.context, 3);
  renderApp(device);
  await pressButton('Settings');
  return device;
}

it('shows how much of the free tier is used', async () => {
  await openSettings();

  expect(
    await screen.findByText('3 of 10 bills, 1 of 2 profiles'),
  ).toBeOnTheScreen();
});

it('restores a purchase', async () => {
  const { controls } = await openSettings({
    connectivity: 'offline',
    purchaseId: 'purchase-1',
  });
  controls.updateState({ connectivity: 'online' });

  await pressButton('Restore purchase');

  expect(await screen.findByText('Premium is unlocked')).toBeOnTheScreen();
});

it('reports a restore that cannot reach the store', async () => {
  await openSettings({ connectivity: 'offline' });

  await pressButton('Restore purchase');

  expect(
    await screen.findByText('The store cannot be reached'),
  ).toBeOnTheScreen();
});

describe('the Premium status', () => {
  it.each(['offline', 'stalled'] as const)(
    'persists through a start while the store is %s',
    async connectivity => {
      await openSettings({ isPremium: true, connectivity });

      expect(await screen.findByText('Premium is unlocked')).toBeOnTheScreen();
    },
  );

  it('is refreshed at start', async () => {
    await openSettings({ isPremium: false, purchaseId: 'purchase-1' });

    expect(await screen.findByText('Premium is unlocked')).toBeOnTheScreen();
  });

  it('is refreshed at foreground', async () => {
    const device = await openSettings({
      connectivity: 'offline',
      purchaseId: 'purchase-1',
    });
    device.controls.updateState({ connectivity: 'online' });

    await suspendApp(device, 5);

    expect(await screen.findByText('Premium is unlocked')).toBeOnTheScreen();
  });

  it('is withdrawn when the store reports a refund', async () => {
    const { controls } = await openSettings({ isPremium: true });

    controls.updateState({ purchaseId: null });

    expect(await screen.findByText('Unlock Premium')).toBeOnTheScreen();
  });
});
