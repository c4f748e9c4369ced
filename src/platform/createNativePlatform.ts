import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AppPlatform } from '../types/platform';
import { authenticator } from './authenticator';
import { billing } from './billing';
import { cloudDirectory } from './cloudDirectory';
import { cryptography } from './cryptography';
import { databaseDriver } from './databaseDriver';
import { DatePicker } from './DatePicker';
import { device } from './device';
import { filePicker } from './filePicker';
import { fileSystem } from './fileSystem';
import { nativeSyncConnector } from './firebase/nativeSyncConnector';
import { keystore } from './keystore';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { loadFont } from './loadFont';
import { createNotifications } from './notifications';
import { PdfView } from './PdfView';
import { scanner } from './scanner';
import { shareSheet } from './shareSheet';

/** Call once, while the bundle loads: it registers the notification handlers. */
export function createNativePlatform(): AppPlatform {
  return {
    clock: { getTime: () => Date.now() },
    device,
    lifecycle,
    links,
    cryptography,
    databaseDriver,
    keystore,
    keyValueStorage: createAsyncStorage('settings'),
    fileSystem,
    filePicker,
    scanner,
    shareSheet,
    authenticator,
    notifications: createNotifications(),
    billing,
    cloudDirectory,
    connectSyncBackend: nativeSyncConnector,
    loadFont,
    DatePicker,
    PdfView,
  };
}
