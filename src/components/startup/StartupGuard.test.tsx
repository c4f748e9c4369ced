import { screen } from '@testing-library/react-native';
import { addBill } from '../../../test/household';
import { pressButton, renderApp } from '../../../test/renderApp';
import { openTestDevice, type OpenTestDevice } from '../../../test/testDevice';

let device: OpenTestDevice;

beforeEach(async () => {
  device = await openTestDevice();
  await addBill(device.context);
});

describe('StartupGuard', () => {
  it('offers recovery when the database key is missing', async () => {
    device.secrets.clear();

    renderApp(device);

    expect(
      await screen.findByText('Your data cannot be opened'),
    ).toBeOnTheScreen();
  });

  it('opens the existing data when a retry can read the key', async () => {
    const getSecret = jest
      .spyOn(device.platform.keystore, 'getSecret')
      .mockRejectedValue(new Error('Keystore is unavailable'));
    renderApp(device);
    await screen.findByText('Your data cannot be opened');

    getSecret.mockRestore();
    await pressButton('Try again');

    expect(
      await screen.findByLabelText('Benefits, Open: €70.00'),
    ).toBeOnTheScreen();
  });

  it('starts over at first run after a confirmation', async () => {
    device.secrets.clear();
    renderApp(device);

    await pressButton('Start over');
    await pressButton('Start empty');

    expect(await screen.findByText('Got it, let’s start')).toBeOnTheScreen();
  });

  it('offers a retry when the settings cannot be read', async () => {
    jest
      .spyOn(device.platform.keyValueStorage, 'getItem')
      .mockRejectedValueOnce(new Error('Storage is unavailable'));
    renderApp(device);

    await pressButton('Try again');

    expect(await screen.findByText('Outstanding for 2026')).toBeOnTheScreen();
  });
});
