import { screen } from '@testing-library/react-native';
import { addProfile } from '../../../test/household';
import { pressButton, renderApp } from '../../../test/renderApp';
import { openTestDevice } from '../../../test/testDevice';

/** Opens About, which throws while it renders the version. */
async function causeRenderError(): Promise<void> {
  const device = await openTestDevice();
  await addProfile(device.context);
  renderApp(device);
  await pressButton('Settings');
  Object.defineProperty(device.platform.device, 'appVersion', {
    get() {
      throw new Error('appVersion is unavailable');
    },
  });
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation();
  await pressButton('About Belegklar');
  logError.mockRestore();
}

describe('RenderErrorBoundary', () => {
  it('replaces a screen that throws with a message', async () => {
    await causeRenderError();

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  it('restarts at Home', async () => {
    await causeRenderError();

    await pressButton('Try again');

    expect(await screen.findByText('Outstanding for 2026')).toBeOnTheScreen();
  });
});
