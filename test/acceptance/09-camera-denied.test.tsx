import { screen, waitFor } from '@testing-library/react-native';
import {
  choosePdfFiles,
  findButton,
  HOME_SCAN_BUTTON,
  openHome,
} from '../documentScreens';
import { pressButton } from '../renderApp';
import { openTestDevice, type OpenTestDevice } from '../testDevice';

describe.each([
  ['camera_denied', /Allow access under Settings/],
  ['unavailable', /The scanner does not start/],
] as const)('with camera access "%s", Scan', (cameraAccess, expectedText) => {
  let device: OpenTestDevice;

  beforeEach(async () => {
    device = await openTestDevice();
    device.controls.updateState({ cameraAccess });
    await openHome(device);
    await pressButton(HOME_SCAN_BUTTON);
  });

  it('shows an explanation', async () => {
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('offers a PDF import, which opens the editor', async () => {
    await choosePdfFiles(device, 'image-only.pdf');

    expect(await findButton('View image-only.pdf')).toBeOnTheScreen();
  });

  it('offers the system settings', async () => {
    const openSystemSettings = jest.spyOn(
      device.platform.device,
      'openSystemSettings',
    );

    await pressButton('Open settings');

    await waitFor(() => expect(openSystemSettings).toHaveBeenCalled());
  });
});
