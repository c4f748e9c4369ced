import { screen } from '@testing-library/react-native';
import { addProfile } from '../../../test/household';
import {
  pressButton,
  renderApp,
  suspendApp,
  typeText,
  waitUntilSheetCloses,
} from '../../../test/renderApp';
import {
  joinWithCode,
  openMember,
  openOwner,
  openSyncDevice,
  type SyncTestDevice,
} from '../../../test/syncDevices';
import { rejectWithTimeout } from '../../../test/syncFaults';

let owner: SyncTestDevice;

beforeEach(async () => {
  owner = await openOwner();
  await addProfile(owner.context);
});

async function openDeviceList(): Promise<void> {
  renderApp(owner);
  await pressButton('Settings');
  await pressButton(/^Devices and family/);
}

it('replaces an invite with the device that used it', async () => {
  const viewer = await openSyncDevice(owner.server);
  await openDeviceList();
  await pressButton('Invite a device');
  await typeText('Device name', 'Mia');
  await pressButton('Create invitation');
  await waitUntilSheetCloses();
  await pressButton('Share invitation');

  await joinWithCode(viewer, owner.files.sharedTexts.join());
  await suspendApp(owner, 1);

  expect(await screen.findByText('Mia')).toBeOnTheScreen();
  expect(screen.queryByLabelText('QR code of the invitation')).toBeNull();
});

it('removes a device after a confirmation', async () => {
  await openMember(owner, 'viewer');
  await openDeviceList();

  await pressButton('Remove Kitchen tablet');
  await pressButton('Remove device');

  expect(await screen.findByText('No one else yet')).toBeOnTheScreen();
});

it('disconnects this device while another owner device remains', async () => {
  await openMember(owner, 'owner');
  await openDeviceList();

  await pressButton('Disconnect this device');
  await pressButton('Disconnect');

  expect(await screen.findByText('Set up sync')).toBeOnTheScreen();
});

it('warns about a pending change before it disconnects this device', async () => {
  await openMember(owner, 'owner');
  owner.backend.pushChange = rejectWithTimeout;
  await openDeviceList();

  await pressButton('Disconnect this device');

  expect(
    await screen.findByText(/^1 change has not been uploaded/),
  ).toBeOnTheScreen();
});
