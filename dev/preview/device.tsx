import { clear } from 'idb-keyval';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createBrowserDevice } from '../browser/createBrowserDevice';
import { simulateFontScale } from '../browser/fontScale';
import { openIndexedDb, removeLocalStorageItems } from '../browser/storage';
import { loadDemoHousehold } from '../demo/loadDemoHousehold';
import { createPurchaseId } from '../standIns/billing';

/**
 * The browser's entry point. Query parameters: `device` names the storage,
 * `framed` adds safe-area insets, `fontScale` enlarges the text, and `setup`
 * (see `DeviceSetup`) runs once.
 */
async function startDevice(): Promise<void> {
  const url = new URL(location.href);
  const deviceName = url.searchParams.get('device') ?? 'first';
  const setup = url.searchParams.get('setup');
  url.searchParams.delete('setup');
  history.replaceState(null, '', url);
  document.body.classList.toggle('framed', url.searchParams.has('framed'));
  if (url.searchParams.has('fontScale')) {
    simulateFontScale(Number(url.searchParams.get('fontScale')));
  }

  if (setup === 'lost-key') {
    removeLocalStorageItems(`${deviceName}/keystore/`);
  } else if (setup !== null) {
    removeLocalStorageItems(`${deviceName}/`);
    await clear(openIndexedDb(deviceName));
  }

  const device = createBrowserDevice(deviceName);
  if (setup === 'demo' || setup === 'extreme-demo') {
    device.controls.updateState({
      purchaseId: createPurchaseId(),
      notificationPermission: 'granted',
    });
    await loadDemoHousehold(device.platform, {
      isExtreme: setup === 'extreme-demo',
    });
  }

  window.previewDevice = device;
  window.parent.postMessage('device-ready', location.origin);
  const rootElement = document.body.appendChild(document.createElement('main'));
  createRoot(rootElement).render(<App platform={device.platform} />);
}

void startDevice();
