import { version } from '../../package.json';
import type { Cryptography } from '../../src/types/cryptography';
import type { AppPlatform } from '../../src/types/platform';
import { createEmulatorConnector } from '../firebase/createEmulatorConnector';
import { EMULATOR_HOST } from '../firebase/emulatorProjects';
import { loadBrowserPersistence } from '../firebase/loadBrowserPersistence';
import {
  createControls,
  simulateConnection,
  type Controls,
  type StandInState,
} from '../standIns/controls';
import { createFakeSystem, type SystemEvents } from '../standIns/system';
import { createSqlJsDriver } from './databaseDriver';
import {
  createBrowserFilePicker,
  createBrowserScanner,
  createBrowserShareSheet,
} from './fileExchange';
import {
  createBrowserCloudDirectory,
  createBrowserFileSystem,
} from './fileSystem';
import { loadFont } from './fonts';
import { BrowserDatePicker, createBrowserPdfView } from './nativeViews';
import { createBrowserKeystore, createBrowserKeyValueStorage } from './storage';

export interface BrowserDevice {
  platform: AppPlatform;
  controls: Controls;
  events: SystemEvents;
}

declare global {
  interface Window {
    /** Lets the control panel and the end-to-end tests reach the stand-ins. */
    previewDevice?: BrowserDevice;
  }
}

export function createBrowserDevice(deviceName: string): BrowserDevice {
  const controls = createPersistentControls(`${deviceName}/controls`);
  const { adapters, events } = createFakeSystem(controls, () => Date.now());
  const fileSystem = createBrowserFileSystem(deviceName);
  applyConnectivityToFetch(controls);

  const platform: AppPlatform = {
    ...adapters,
    device: {
      appVersion: version,
      modelName: 'iPhone',
      getLocale: () => navigator.language,
      openSystemSettings: () => Promise.resolve(),
    },
    // The DOM's types exclude views of a SharedArrayBuffer, which the app never creates.
    cryptography: crypto as Cryptography,
    databaseDriver: createSqlJsDriver(fileSystem),
    keystore: createBrowserKeystore(deviceName),
    keyValueStorage: createBrowserKeyValueStorage(deviceName),
    fileSystem,
    filePicker: createBrowserFilePicker(fileSystem),
    scanner: createBrowserScanner(controls),
    shareSheet: createBrowserShareSheet(fileSystem, controls),
    cloudDirectory: createBrowserCloudDirectory(controls),
    connectSyncBackend:
      import.meta.env.VITE_SYNC_AVAILABLE === 'true'
        ? createEmulatorConnector({
            host: EMULATOR_HOST,
            appName: deviceName,
            persistence: loadBrowserPersistence,
          })
        : null,
    loadFont,
    DatePicker: BrowserDatePicker,
    PdfView: createBrowserPdfView(fileSystem),
  };
  return { platform, controls, events };
}

function createPersistentControls(storageKey: string): Controls {
  const controls = createControls(
    JSON.parse(
      localStorage.getItem(storageKey) ?? '{}',
    ) as Partial<StandInState>,
  );
  controls.subscribe(() =>
    localStorage.setItem(storageKey, JSON.stringify(controls.getState())),
  );
  return controls;
}

/** Makes requests to the emulators fail or stall as `connectivity` says. */
function applyConnectivityToFetch(controls: Controls): void {
  const fetchResource = window.fetch.bind(window);
  window.fetch = async (resource, options) => {
    const { origin } = new URL(
      resource instanceof Request ? resource.url : resource,
      location.href,
    );
    if (origin !== location.origin) {
      await simulateConnection(controls);
    }
    return fetchResource(resource, options);
  };
}
