import { screen } from '@testing-library/react-native';
import { createFakeSyncServer } from '../../../test/fakes/syncBackend';
import { addProfile } from '../../../test/household';
import { pressButton, renderApp } from '../../../test/renderApp';
import {
  openMember,
  openOwner,
  openSyncDevice,
  type SyncTestDevice,
} from '../../../test/syncDevices';
import { AppError } from '../../domain/errors';

async function openSettings(device: SyncTestDevice): Promise<void> {
  await addProfile(device.context);
  renderApp(device);
  await pressButton('Settings');
}

it('opens the paywall for a set-up without Premium', async () => {
  await openSettings(await openSyncDevice());

  await pressButton(/^Set up sync/);

  expect(
    await screen.findByRole('button', { name: /14,99/ }),
  ).toBeOnTheScreen();
});

it("asks before it replaces the purchase's household", async () => {
  const device = await openSyncDevice(createFakeSyncServer(), {
    isPremium: true,
  });
  const createHousehold = jest
    .spyOn(device.backend, 'createHousehold')
    .mockRejectedValueOnce(new AppError('sync_household_exists', 'Refused'));
  await openSettings(device);
  await pressButton(/^Set up sync/);
  await pressButton('Turn on sync');

  await pressButton('Replace');

  expect(await screen.findByText('Sync is on')).toBeOnTheScreen();
  expect(createHousehold.mock.calls).toMatchObject([
    [{ shouldReplaceHousehold: false }],
    [{ shouldReplaceHousehold: true }],
  ]);
});

it('shows "Sync paused" with its cause when the cloud directory is unreachable', async () => {
  const owner = await openOwner();
  owner.cloudStore.error = new Error('The provider is offline');
  await openSettings(owner);

  await pressButton(/^Cloud folder/);

  expect(await screen.findByText('Sync paused')).toBeOnTheScreen();
  expect(screen.getByText(/cloud folder cannot be reached/)).toBeOnTheScreen();
});

it('lists a failed sync in the error log', async () => {
  const owner = await openOwner();
  owner.controls.updateState({ connectivity: 'offline' });
  await openSettings(owner);

  await pressButton('Error log');

  expect(await screen.findByText(/sync_unreachable/)).toBeOnTheScreen();
});

it('offers the set-up again after sync has stopped', async () => {
  await openSettings(await openOwner());

  await pressButton('Stop sync');
  await pressButton('Stop and delete the copy');

  expect(await screen.findByText('Set up sync')).toBeOnTheScreen();
});

it('returns a viewer that leaves to the first run', async () => {
  renderApp(await openMember(await openOwner(), 'viewer'));
  await pressButton('Settings');

  await pressButton('Leave household');
  await pressButton('Leave and delete');

  expect(
    await screen.findByRole('button', { name: 'Join your family' }),
  ).toBeOnTheScreen();
});
