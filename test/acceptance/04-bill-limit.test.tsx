import { screen } from '@testing-library/react-native';
import { addBills } from '../premium';
import { pressButton, renderApp } from '../renderApp';
import { openTestDevice } from '../testDevice';

describe('on the free tier with 10 bills', () => {
  beforeEach(async () => {
    const device = await openTestDevice();
    await addBills(device.context, 10);
    renderApp(device);
    await screen.findByRole('button', { name: 'Bills' });
  });

  it('adding a bill opens the paywall', async () => {
    await pressButton('Bills');

    await pressButton('Add bill');

    expect(
      await screen.findByText(/used your 10 free bills/),
    ).toBeOnTheScreen();
  });

  it('scanning a bill opens the paywall', async () => {
    await pressButton('Scan a bill');

    expect(
      await screen.findByText(/used your 10 free bills/),
    ).toBeOnTheScreen();
  });

  it('a purchase continues to the bill editor', async () => {
    await pressButton('Bills');
    await pressButton('Add bill');

    await pressButton(/^Buy for/);
    await pressButton('Continue');

    expect(await screen.findByText('New bill')).toBeOnTheScreen();
  });

  it('closing the paywall returns to the bill list', async () => {
    await pressButton('Bills');
    await pressButton('Add bill');

    await pressButton('Close');

    expect(await screen.findByText('Praxis 10')).toBeOnTheScreen();
  });
});
