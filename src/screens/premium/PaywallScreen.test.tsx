import { screen } from '@testing-library/react-native';
import { addProfile } from '../../../test/household';
import { pressButton, renderApp, suspendApp } from '../../../test/renderApp';
import { openTestDevice, type OpenTestDevice } from '../../../test/testDevice';
import { updateDeviceState } from '../../db/deviceState';
import { AppError } from '../../domain/errors';
import {
  DEFAULT_PREFERENCES,
  savePreferences,
} from '../../services/preferences';

const BUY_LABEL = 'Buy for 14,99 €';

let device: OpenTestDevice;

async function openPaywall(): Promise<void> {
  renderApp(device);
  await pressButton('Settings');
  await pressButton(/Unlock Premium/);
}

function findUnlockedHeading() {
  return screen.findByRole('heading', { name: 'Premium is unlocked' });
}

beforeEach(async () => {
  device = await openTestDevice();
  await addProfile(device.context);
});

it('lists only the features that a viewer can use', async () => {
  await updateDeviceState(device.context.database, { syncRole: 'viewer' });

  await openPaywall();

  expect(await screen.findByText(/does not let you edit/)).toBeOnTheScreen();
  expect(screen.queryByText('No limits')).toBeNull();
});

describe('the price request', () => {
  it('shows a busy button until the store responds', async () => {
    device.controls.updateState({ connectivity: 'stalled' });

    await openPaywall();

    expect(
      await screen.findByRole('button', { name: /Loading the price/ }),
    ).toBeBusy();
  });

  it('reports a timeout', async () => {
    device.platform.billing.getProduct = () =>
      Promise.reject(new AppError('timeout', 'getProduct timed out'));

    await openPaywall();

    expect(
      await screen.findByText('The store is not answering'),
    ).toBeOnTheScreen();
  });

  it('reports an unreachable store', async () => {
    device.controls.updateState({ connectivity: 'offline' });

    await openPaywall();

    expect(
      await screen.findByText('The store cannot be reached'),
    ).toBeOnTheScreen();
  });

  it('can be retried', async () => {
    device.controls.updateState({ connectivity: 'offline' });
    await openPaywall();
    device.controls.updateState({ connectivity: 'online' });

    await pressButton('Try again');

    expect(await screen.findByText(BUY_LABEL)).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  async function startStalledPurchase(): Promise<void> {
    await openPaywall();
    await screen.findByText(BUY_LABEL);
    device.controls.updateState({ connectivity: 'stalled' });
    await pressButton(BUY_LABEL);
  }

  it.each([
    ['purchased', 'Premium is unlocked'],
    ['pending', 'Payment not confirmed yet'],
    ['cancelled', 'You have not been charged.'],
    ['failed', 'The purchase was not completed'],
  ] as const)(
    'with the result "%s" shows "%s"',
    async (purchaseResult, expectedText) => {
      device.controls.updateState({ purchaseResult });
      await openPaywall();

      await pressButton(BUY_LABEL);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('can be repeated after a failure', async () => {
    device.controls.updateState({ purchaseResult: 'failed' });
    await openPaywall();
    await pressButton(BUY_LABEL);
    device.controls.updateState({ purchaseResult: 'purchased' });

    await pressButton(BUY_LABEL);

    expect(await findUnlockedHeading()).toBeOnTheScreen();
  });

  it('disables both buttons while it runs', async () => {
    await startStalledPurchase();

    expect(screen.getByRole('button', { name: /Purchasing/ })).toBeDisabled();
    expect(
      screen.getByRole('button', { name: 'Restore purchase' }),
    ).toBeDisabled();
  });

  it('unlocks the open paywall when its pending payment completes', async () => {
    device.controls.updateState({ purchaseResult: 'pending' });
    await openPaywall();
    await pressButton(BUY_LABEL);

    device.controls.updateState({ purchaseId: 'purchase-1' });

    expect(await findUnlockedHeading()).toBeOnTheScreen();
  });

  it('retains the paywall through the app lock', async () => {
    await savePreferences(device.platform.keyValueStorage, {
      ...DEFAULT_PREFERENCES,
      isLockEnabled: true,
    });
    await startStalledPurchase();

    await suspendApp(device, 61);

    expect(await screen.findByText(/Purchasing/)).toBeOnTheScreen();
  });
});

describe('a restore', () => {
  it('reports an account without a purchase', async () => {
    await openPaywall();

    await pressButton('Restore purchase');

    expect(await screen.findByText('No purchase found')).toBeOnTheScreen();
  });

  it('treats a dismissed sign-in as a cancellation', async () => {
    device.platform.billing.restore = () =>
      Promise.reject(new AppError('cancelled', 'The sign-in was cancelled'));
    await openPaywall();

    await pressButton('Restore purchase');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('unlocks a purchase that the store could not report at start', async () => {
    device.controls.updateState({
      connectivity: 'offline',
      purchaseId: 'purchase-1',
    });
    await openPaywall();
    device.controls.updateState({ connectivity: 'online' });

    await pressButton('Restore purchase');

    expect(await findUnlockedHeading()).toBeOnTheScreen();
  });
});
