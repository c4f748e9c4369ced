import { screen } from '@testing-library/react-native';
import { openBillDetail } from '../billScreens';
import { enableLock } from '../documentScreens';
import { addBill } from '../household';
import { pressButton, suspendApp } from '../renderApp';
import { openTestDevice, type OpenTestDevice } from '../testDevice';

/** Opens a bill with the lock on. The next prompt is cancelled. */
async function openProtectedBill(): Promise<OpenTestDevice> {
  const device = await openTestDevice();
  await addBill(device.context);
  await enableLock(device);
  await openBillDetail(device);
  device.controls.updateState({ authenticationResult: 'cancelled' });
  return device;
}

describe('the app lock', () => {
  it('replaces the content after 61 s in the background', async () => {
    const device = await openProtectedBill();

    await suspendApp(device, 61);

    expect(screen.getByText('Belegklar is locked')).toBeOnTheScreen();
    expect(screen.queryByText('Praxis Nord')).not.toBeOnTheScreen();
  });

  it('leads to Home after a successful authentication', async () => {
    const device = await openProtectedBill();
    await suspendApp(device, 61);

    device.controls.updateState({ authenticationResult: 'success' });
    await pressButton('Unlock');

    expect(await screen.findByText('Outstanding for 2026')).toBeOnTheScreen();
  });

  it('does not lock after 59 s in the background', async () => {
    const device = await openProtectedBill();

    await suspendApp(device, 59);

    expect(screen.getByText('Praxis Nord')).toBeOnTheScreen();
  });
});
