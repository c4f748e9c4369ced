import { pathToFileURL } from 'node:url';
import { act, screen } from '@testing-library/react-native';
import {
  DEFAULT_PREFERENCES,
  savePreferences,
} from '../src/services/preferences';
import { getInputPath } from './documents';
import { addProfile } from './household';
import { pressButton, renderApp } from './renderApp';
import type { OpenTestDevice } from './testDevice';

export const HOME_SCAN_BUTTON = 'Scan a bill';
export const SCAN_THUMBNAIL = /^View Scan /;

export function enableLock({ platform }: OpenTestDevice): Promise<void> {
  return savePreferences(platform.keyValueStorage, {
    ...DEFAULT_PREFERENCES,
    isLockEnabled: true,
  });
}

export async function openHome(device: OpenTestDevice): Promise<void> {
  await addProfile(device.context);
  renderApp(device);
  await findButton(HOME_SCAN_BUTTON);
}

/** Scans one page from Home, which opens the bill editor. */
export async function openEditorWithScan(
  device: OpenTestDevice,
): Promise<void> {
  device.files.scannedPaths = [getInputPath('scan-upright.jpg')];
  await openHome(device);
  await pressButton(HOME_SCAN_BUTTON);
  await findButton(SCAN_THUMBNAIL);
}

export async function choosePdfFiles(
  { files }: OpenTestDevice,
  ...fileNames: string[]
): Promise<void> {
  files.pickedPaths = fileNames.map(getInputPath);
  await pressButton('Choose PDF');
}

export async function openFileFromOtherApp(
  { events }: OpenTestDevice,
  fileName: string,
): Promise<void> {
  const url = pathToFileURL(getInputPath(fileName)).href;
  await act(() => Promise.resolve(url).then(events.openUrl));
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}
