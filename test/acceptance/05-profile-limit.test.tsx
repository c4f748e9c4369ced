import { screen } from '@testing-library/react-native';
import { addProfile } from '../household';
import { pressButton, renderApp } from '../renderApp';
import { openTestDevice } from '../testDevice';

describe('on the free tier, adding a third profile', () => {
  beforeEach(async () => {
    const device = await openTestDevice();
    await addProfile(device.context, { name: 'Anna' });
    await addProfile(device.context, { name: 'Jonas', relation: 'spouse' });
    renderApp(device);
    await pressButton('Profiles');
    await pressButton('Add profile');
  });

  it('opens the paywall', async () => {
    expect(
      await screen.findByText(/used your 2 free profiles/),
    ).toBeOnTheScreen();
  });

  it('continues to the profile editor after a purchase', async () => {
    await pressButton(/^Buy for/);
    await pressButton('Continue');

    expect(await screen.findByText('New profile')).toBeOnTheScreen();
  });
});
