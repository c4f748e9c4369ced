import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, typeText } from '../renderApp';
import { createTestDevice } from '../testDevice';

async function completeFirstRun(): Promise<void> {
  await pressButton('Got it, let’s start');
  await typeText('Name', 'Anna');
  await typeText('Benefit rate', '70');
  await pressButton('Done');
}

describe('a fresh install', () => {
  it('starts with the privacy note and the disclaimer', async () => {
    renderApp(createTestDevice());

    expect(
      await screen.findByText('No account, no tracking'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/no legal or tax advice/)).toBeOnTheScreen();
  });

  it('shows zero for the four totals of both payers', async () => {
    renderApp(createTestDevice());

    await completeFirstRun();

    expect(
      await screen.findAllByRole('button', {
        name: /^(Benefits|Insurer), \w+: €0\.00$/,
      }),
    ).toHaveLength(8);
  });

  it('has no bills', async () => {
    renderApp(createTestDevice());
    await completeFirstRun();

    await pressButton('Bills');

    expect(await screen.findByText('No bills yet')).toBeOnTheScreen();
  });
});
