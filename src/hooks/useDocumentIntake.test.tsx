import { screen, waitFor } from '@testing-library/react-native';
import {
  enableLock,
  findButton,
  openHome,
  SCAN_THUMBNAIL,
} from '../../test/documentScreens';
import { pressButton, suspendApp } from '../../test/renderApp';
import { openTestDevice } from '../../test/testDevice';
import type { ScanResult } from '../types/files';
import { createEmitter } from '../utils/emitter';

describe('useDocumentIntake', () => {
  it('keeps a scan during which the app locks', async () => {
    const device = await openTestDevice();
    const scanResults = createEmitter<ScanResult>();
    const scanPages = jest
      .spyOn(device.platform.scanner, 'scanPages')
      .mockReturnValue(new Promise(scanResults.subscribe));
    await enableLock(device);
    await openHome(device);
    await pressButton('Bills');
    await screen.findByText('No bills yet');
    await pressButton('Scan a bill');
    await waitFor(() => expect(scanPages).toHaveBeenCalled());

    await suspendApp(device, 61);
    scanResults.emit({ status: 'scanned', jpegPages: [Uint8Array.of(1)] });

    expect(await findButton(SCAN_THUMBNAIL)).toBeOnTheScreen();
  });
});
