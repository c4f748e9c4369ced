import { act, screen } from '@testing-library/react-native';
import { openBillDetail, openNewBill } from '../../../test/billScreens';
import { enableLock } from '../../../test/documentScreens';
import { addBill, submitBill } from '../../../test/household';
import {
  pressButton,
  renderApp,
  suspendApp,
  typeText,
} from '../../../test/renderApp';
import { openTestDevice, type OpenTestDevice } from '../../../test/testDevice';
import type { LifecycleState } from '../../types/device';
import { createEmitter } from '../../utils/emitter';

let device: OpenTestDevice;

async function lockApp(): Promise<void> {
  device.controls.updateState({ authenticationResult: 'cancelled' });
  await suspendApp(device, 61);
}

async function unlockApp(): Promise<void> {
  device.controls.updateState({ authenticationResult: 'success' });
  await pressButton('Unlock');
}

beforeEach(async () => {
  device = await openTestDevice();
  await submitBill(device.context, await addBill(device.context));
  await enableLock(device);
});

describe('LockScreen', () => {
  it('does not read the database key before the prompt succeeds', async () => {
    const getSecret = jest.spyOn(device.platform.keystore, 'getSecret');
    device.controls.updateState({ authenticationResult: 'cancelled' });
    renderApp(device);

    await pressButton('Unlock');

    expect(getSecret).not.toHaveBeenCalled();
  });

  it('returns to a draft with its text', async () => {
    await openNewBill(device);
    await typeText('Provider', 'Praxis Süd');

    await lockApp();
    await unlockApp();

    expect(await screen.findByLabelText('Provider')).toHaveDisplayValue(
      'Praxis Süd',
    );
  });

  it('returns to a sheet with its text', async () => {
    await openBillDetail(device);
    await pressButton('Benefits: Log the answer');
    await pressButton('Praxis Nord');
    await typeText('Reason', 'Capped');

    await lockApp();
    await unlockApp();

    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Capped');
  });

  it('removes an open sheet, which would be drawn above it', async () => {
    await openNewBill(device);
    await typeText('Provider', 'Praxis Süd');
    await pressButton('Close');
    await screen.findByText('Discard changes?');

    await lockApp();

    expect(
      screen.queryByText('Discard changes?', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  it('conceals the content as soon as the app is in the background', async () => {
    const lifecycleStates = createEmitter<LifecycleState>();
    device.platform.lifecycle = { subscribe: lifecycleStates.subscribe };
    await openBillDetail(device);

    await act(() =>
      Promise.resolve('background' as const).then(lifecycleStates.emit),
    );

    expect(screen.getByText('Praxis Nord')).not.toBeVisible();
  });

  it('leaves only the unlock button to a screen reader', async () => {
    await openBillDetail(device);

    await lockApp();

    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
  });

  it('reports a failed authentication', async () => {
    device.controls.updateState({ authenticationResult: 'failed' });

    renderApp(device);

    expect(
      await screen.findByText(/^Unlocking did not work/),
    ).toBeOnTheScreen();
  });

  it('reports a prompt that cannot be shown', async () => {
    jest
      .spyOn(device.platform.authenticator, 'authenticateUser')
      .mockRejectedValue(new Error('No activity'));

    renderApp(device);

    expect(
      await screen.findByText(/^Unlocking did not work/),
    ).toBeOnTheScreen();
  });

  it('opens Home on a device without a passcode, and says that the lock is off', async () => {
    device.controls.updateState({ authenticationResult: 'no_passcode' });

    renderApp(device);

    expect(await screen.findByText(/^The app lock is off/)).toBeOnTheScreen();
    expect(await screen.findByText('Outstanding for 2026')).toBeOnTheScreen();
  });

  it("returns to the recovery's backup import", async () => {
    device.secrets.clear();
    renderApp(device);
    await pressButton('Import a backup');
    const getSecret = jest.spyOn(device.platform.keystore, 'getSecret');

    await lockApp();
    await unlockApp();

    expect(
      await screen.findByRole('button', { name: 'Back' }),
    ).toBeOnTheScreen();
    expect(getSecret).not.toHaveBeenCalled();
  });
});
