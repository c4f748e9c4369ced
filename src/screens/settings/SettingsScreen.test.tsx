import { screen } from '@testing-library/react-native';
import { addProfile } from '../../../test/household';
import {
  chooseOption,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { openTestDevice, type OpenTestDevice } from '../../../test/testDevice';
import { DARK_COLORS } from '../../constants/colors';

let device: OpenTestDevice;

async function openSettings(): Promise<void> {
  renderApp(device);
  await pressButton('Settings');
}

beforeEach(async () => {
  device = await openTestDevice();
  await addProfile(device.context);
});

describe('the language', () => {
  it.each([
    ['de-AT', 'Rechnungen'],
    ['fr-FR', 'Bills'],
  ])('follows the locale %s', async (locale, expectedText) => {
    jest.spyOn(device.platform.device, 'getLocale').mockReturnValue(locale);

    renderApp(device);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('changes at once', async () => {
    await openSettings();

    await chooseOption('Language', 'Deutsch');

    expect(await screen.findByText('Einstellungen')).toBeOnTheScreen();
  });

  it('stays chosen after a restart', async () => {
    await openSettings();
    await chooseOption('Language', 'Deutsch');
    await screen.findByText('Einstellungen');

    screen.unmount();
    renderApp(device);

    expect(await screen.findByText('Rechnungen')).toBeOnTheScreen();
  });
});

describe('the theme', () => {
  it('changes at once', async () => {
    await openSettings();

    await chooseOption('Appearance', 'Dark');

    expect(await screen.findByText('Dark')).toHaveStyle({
      color: DARK_COLORS.textSecondary,
    });
  });
});

describe('the lock switch', () => {
  it.each([
    ['success', true],
    ['cancelled', false],
  ] as const)(
    'after the authentication result "%s", is on: %s',
    async (authenticationResult, checked) => {
      device.controls.updateState({ authenticationResult });
      await openSettings();

      await pressControl('switch', 'App lock');

      expect(
        await screen.findByRole('switch', { name: 'App lock', checked }),
      ).toBeOnTheScreen();
    },
  );

  it('reports a failed authentication', async () => {
    device.controls.updateState({ authenticationResult: 'failed' });
    await openSettings();

    await pressControl('switch', 'App lock');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /^That did not work/,
    );
  });

  it('is disabled with a hint when no biometric is enrolled', async () => {
    device.controls.updateState({ hasBiometrics: false });

    await openSettings();

    expect(
      await screen.findByText(/set up fingerprint or face recognition/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'App lock' })).toBeDisabled();
  });
});

describe('About', () => {
  it('shows the version and the disclaimer', async () => {
    await openSettings();

    await pressButton('About Belegklar');

    expect(await screen.findByText('Version 1.0.0')).toBeOnTheScreen();
    expect(screen.getByText(/no legal or tax advice/)).toBeOnTheScreen();
  });
});
