import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { openBillList, openNewBill } from '../../test/billScreens';
import { enableLock } from '../../test/documentScreens';
import { addBill, addProfile } from '../../test/household';
import { pressButton, renderApp, typeText } from '../../test/renderApp';
import { openTestDevice } from '../../test/testDevice';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const listeners = new Set<BackListener>();

/** Calls the newest listener first, until one handles the press, as Android does. */
async function pressBackButton(): Promise<void> {
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  await act(() =>
    Promise.resolve([...listeners].reverse().some(listener => listener(event))),
  );
}

beforeEach(() => {
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    });
});

describe("Android's back button", () => {
  it('ends the selection and stays on the bill list', async () => {
    const device = await openTestDevice();
    await addBill(device.context);
    await openBillList(device);
    await pressButton('Select');

    await pressBackButton();

    expect(
      await screen.findByRole('button', { name: 'Add bill' }),
    ).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    const device = await openTestDevice();
    await addProfile(device.context);
    await openNewBill(device);
    await typeText('Provider', 'Praxis Süd');

    await pressBackButton();

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('leaves the app from the lock screen', async () => {
    const device = await openTestDevice();
    await enableLock(device);
    device.controls.updateState({ authenticationResult: 'cancelled' });
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    const operatingSystem = jest.replaceProperty(Platform, 'OS', 'android');
    renderApp(device);
    await screen.findByText('Belegklar is locked');

    await pressBackButton();

    operatingSystem.restore();
    expect(exitApp).toHaveBeenCalled();
  });
});
