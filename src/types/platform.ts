import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { Cryptography } from './cryptography';
import type {
  AppLifecycle,
  Authenticator,
  Clock,
  DeviceInfo,
  Links,
} from './device';
import type {
  CloudDirectory,
  DocumentScanner,
  FilePicker,
  FileSystem,
  ShareSheet,
} from './files';
import type { DatePickerProps, PdfViewProps } from './nativeViews';
import type { Notifications } from './notifications';
import type { DatabaseDriver, Keystore, KeyValueStorage } from './storage';
import type { SyncBackend } from './sync';

export type PdfFontName = 'Figtree-Regular' | 'Figtree-SemiBold';

/** Everything native. The entry point builds it and passes it to `App`. */
export interface AppPlatform {
  clock: Clock;
  device: DeviceInfo;
  lifecycle: AppLifecycle;
  links: Links;
  cryptography: Cryptography;
  databaseDriver: DatabaseDriver;
  keystore: Keystore;
  keyValueStorage: KeyValueStorage;
  fileSystem: FileSystem;
  filePicker: FilePicker;
  scanner: DocumentScanner;
  shareSheet: ShareSheet;
  authenticator: Authenticator;
  notifications: Notifications;
  billing: Billing;
  cloudDirectory: CloudDirectory;
  /** Loads and initializes Firebase. `null` in a build without its settings. */
  connectSyncBackend: (() => Promise<SyncBackend>) | null;
  /** Reads a file of assets/fonts, for embedding in a PDF. */
  loadFont: (name: PdfFontName) => Promise<Uint8Array>;
  DatePicker: ComponentType<DatePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
}
