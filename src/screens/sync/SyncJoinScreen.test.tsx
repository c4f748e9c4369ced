import { act, screen } from '@testing-library/react-native';
import { addBill } from '../../../test/household';
import {
  pressButton,
  renderApp,
  typeText,
  waitUntilSheetCloses,
} from '../../../test/renderApp';
import {
  createJoinCode,
  openOwner,
  openSyncDevice,
  syncDevices,
  type SyncTestDevice,
} from '../../../test/syncDevices';
import { rejectWithTimeout, runDuringNextPull } from '../../../test/syncFaults';
import { createTestDevice } from '../../../test/testDevice';
import { AppError } from '../../domain/errors';
import { createJoinLink } from '../../domain/sync/joinCode';
import { listBillIds } from '../../services/billQueries';

let owner: SyncTestDevice;
let device: SyncTestDevice;
let joinCode: string;

beforeEach(async () => {
  owner = await openOwner();
  await addBill(owner.context);
  await syncDevices(owner);
  joinCode = await createJoinCode(owner);
  device = await openSyncDevice(owner.server);
});

async function submitCode(code: string): Promise<void> {
  await typeText('Invitation code', code);
  await pressButton('Join');
}

it('joins at first run and shows the read-only indicator', async () => {
  renderApp(device);
  await pressButton('Join your family');

  await submitCode(joinCode.toLowerCase());

  expect(await screen.findByText(/^Last synced today/)).toBeOnTheScreen();
  expect(screen.getByText('Read-only')).toBeOnTheScreen();
});

it('joins with a link that arrives during startup', async () => {
  renderApp(device);
  await act(() =>
    Promise.resolve(createJoinLink(joinCode)).then(device.events.openUrl),
  );

  await pressButton('Join');

  expect(await screen.findByText(/^Last synced today/)).toBeOnTheScreen();
});

it('tells a connected device that opens a link that it cannot join', async () => {
  renderApp(owner);

  await act(() =>
    Promise.resolve(createJoinLink(joinCode)).then(owner.events.openUrl),
  );

  expect(await screen.findByText('Already connected')).toBeOnTheScreen();
});

it.each([
  ['join_code_invalid', /is not known/],
  ['join_code_expired', /has expired/],
  ['join_code_used', /already been used/],
] as const)('explains the refusal %s', async (errorCode, expectedText) => {
  jest
    .spyOn(device.backend, 'joinHousehold')
    .mockRejectedValue(new AppError(errorCode, 'Refused'));
  renderApp(device);
  await pressButton('Join your family');

  await submitCode(joinCode);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('lets a second owner device retry its first download', async () => {
  const ownerCode = await createJoinCode(owner, 'owner');
  runDuringNextPull(device, rejectWithTimeout);
  renderApp(device);
  await pressButton('Join your family');
  await submitCode(ownerCode);

  await pressButton('Try again');

  expect(
    await screen.findByRole('button', { name: 'Scan a bill' }),
  ).toBeOnTheScreen();
});

it('says that sync is unavailable in a build without Firebase settings', async () => {
  renderApp(createTestDevice());

  await pressButton('Join your family');

  expect(await screen.findByText(/^Sync is unavailable/)).toBeOnTheScreen();
});

describe('on a device that holds data', () => {
  let localBillId: string;

  beforeEach(async () => {
    localBillId = await addBill(device.context);
    renderApp(device);
    await pressButton('Settings');
    await pressButton(/^Join a household/);
    await submitCode(joinCode);
  });

  it('keeps the data when the user cancels', async () => {
    await pressButton('Cancel');
    await waitUntilSheetCloses();

    expect(await listBillIds(device.context, {})).toEqual([localBillId]);
  });

  it('returns to Home as a viewer when the user confirms', async () => {
    await pressButton('Delete and join');

    expect(await screen.findByText(/^Last synced today/)).toBeOnTheScreen();
    expect(screen.getByText('Read-only')).toBeOnTheScreen();
  });
});
