import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { addBill, addProfile } from '../../../test/household';
import { renderApp, suspendApp } from '../../../test/renderApp';
import {
  openMember,
  openOwner,
  syncDevices,
  type SyncTestDevice,
} from '../../../test/syncDevices';
import { stopSync } from '../../services/sync/endSync';

let owner: SyncTestDevice;
let viewer: SyncTestDevice;

beforeEach(async () => {
  owner = await openOwner();
  viewer = await openMember(owner, 'viewer');
  await addProfile(owner.context);
  await syncDevices(owner);
});

it.each([
  ['at foreground', () => suspendApp(viewer, 1)],
  [
    'on pull-to-refresh',
    () => fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh'),
  ],
])('syncs %s', async (_, triggerSync) => {
  renderApp(viewer);
  await screen.findByText(/^Last synced/);
  await addBill(owner.context);
  await syncDevices(owner);

  await triggerSync();

  expect(await screen.findByText('€70.00')).toBeOnTheScreen();
});

it('uploads an edit without a request', async () => {
  const pushChange = jest.spyOn(owner.backend, 'pushChange');
  renderApp(owner);
  await screen.findByRole('button', { name: 'Scan a bill' });

  await act(() => addBill(owner.context));

  await waitFor(() => expect(pushChange).toHaveBeenCalled());
});

it('tells a removed device on Home', async () => {
  await stopSync(owner.context);

  renderApp(viewer);

  expect(
    await screen.findByText(/has been removed from sync/),
  ).toBeOnTheScreen();
});
