import { webcrypto } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { createNodeFileSystem } from '../dev/node/nodeFileSystem';
import { createSqlCipherDriver } from '../dev/node/sqlCipherDriver';
import { createPurchaseId } from '../dev/standIns/billing';
import { createControls, type Controls } from '../dev/standIns/controls';
import { createFakeSystem, type SystemEvents } from '../dev/standIns/system';
import { updateDeviceState } from '../src/db/deviceState';
import type { CalendarDate } from '../src/domain/calendarDate';
import type { ServiceContext } from '../src/services/context';
import { openServiceContext } from '../src/services/startup';
import type { AppPlatform } from '../src/types/platform';
import {
  createFakeFileAdapters,
  type FileExchange,
} from './fakes/fileExchange';
import { createFakeFileStore, type FakeFileStore } from './fakes/fileStore';
import { createFakeKeystore, createFakeKeyValueStorage } from './fakes/storage';

export const TODAY = '2026-11-23';

export interface TestDeviceOptions {
  today?: CalendarDate;
  locale?: string;
  isPremium?: boolean;
  /** Pass one store to several devices to let them share a cloud directory. */
  cloudStore?: FakeFileStore;
  connectSyncBackend?: AppPlatform['connectSyncBackend'];
}

export interface TestDevice {
  platform: AppPlatform;
  controls: Controls;
  events: SystemEvents;
  files: FileExchange;
  cloudStore: FakeFileStore;
  /** The content of the keystore. */
  secrets: Map<string, string>;
  databasePath: string;
}

export interface OpenTestDevice extends TestDevice {
  context: ServiceContext;
}

const rootDirectories: string[] = [];

/** A fresh install, on real SQLCipher, real ciphers and a temporary directory. */
export function createTestDevice(options: TestDeviceOptions = {}): TestDevice {
  const {
    today = TODAY,
    locale = 'en-GB',
    cloudStore = createFakeFileStore(),
    connectSyncBackend = null,
  } = options;
  const rootDirectory = mkdtempSync(`${tmpdir()}/belegklar-`);
  rootDirectories.push(rootDirectory);

  // One millisecond per reading keeps creation order without depending on real time.
  let time = new Date(`${today}T12:00`).getTime();
  const controls = createControls({
    purchaseId: options.isPremium ? createPurchaseId() : null,
  });
  const { adapters, events } = createFakeSystem(controls, () => time++);
  const fileSystem = createNodeFileSystem(rootDirectory);
  const files: FileExchange = {
    pickedPaths: [],
    scannedPaths: [],
    sharedPaths: [],
    sharedTexts: [],
  };
  const secrets = new Map<string, string>();
  const databasePath = `${fileSystem.dataDirectory}/belegklar.db`;

  const platform: AppPlatform = {
    ...adapters,
    ...createFakeFileAdapters(files, fileSystem, controls),
    device: {
      appVersion: '1.0.0',
      modelName: 'Test phone',
      getLocale: () => locale,
      openSystemSettings: () => Promise.resolve(),
    },
    cryptography: webcrypto,
    databaseDriver: createSqlCipherDriver(databasePath),
    keystore: createFakeKeystore(secrets),
    keyValueStorage: createFakeKeyValueStorage(),
    fileSystem,
    cloudDirectory: {
      pickDirectory: () =>
        Promise.resolve({ uri: 'cloud:test', displayName: 'Test cloud' }),
      openFileStore: () => cloudStore,
    },
    connectSyncBackend,
    loadFont: name => fileSystem.readFile(`assets/fonts/${name}.ttf`),
    DatePicker: () => null,
    PdfView: () => null,
  };
  return {
    platform,
    controls,
    events,
    files,
    cloudStore,
    secrets,
    databasePath,
  };
}

/** A test device with its database open, ready for service calls. */
export async function openTestDevice(
  options: TestDeviceOptions = {},
): Promise<OpenTestDevice> {
  const device = createTestDevice(options);
  const context = await openServiceContext(device.platform);
  await updateDeviceState(context.database, {
    isPremium: options.isPremium ?? false,
  });
  return { ...device, context };
}

export function removeTestDevices(): void {
  for (const rootDirectory of rootDirectories.splice(0)) {
    rmSync(rootDirectory, { recursive: true, force: true });
  }
}
