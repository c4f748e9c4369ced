import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from './renderApp';
import type { TestDevice } from './testDevice';

/** Starts the app and resolves when the year overview has loaded. */
export async function openYearOverview(device: TestDevice): Promise<void> {
  renderApp(device);
  await pressButton('Year');
  await screen.findByRole('radio', { checked: true });
}
