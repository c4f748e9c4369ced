import type { Persistence } from 'firebase/auth';
import { memoizeConnector } from '../../src/platform/firebase/memoizeConnector';
import type { SyncBackend } from '../../src/types/sync';
import { DEV_PROJECT } from './emulatorProjects';

interface EmulatorConnectorOptions {
  host: string;
  /** Identifies the device: each `appName` has its own sign-in. */
  appName: string;
  /** `loadBrowserPersistence` or `loadNativePersistence`. */
  persistence: () => Promise<Persistence>;
}

/** Loads Firebase at the first call, as the release connector does. */
export function createEmulatorConnector({
  host,
  appName,
  persistence: loadPersistence,
}: EmulatorConnectorOptions): () => Promise<SyncBackend> {
  return memoizeConnector(async () => {
    const { connectEmulators } = await import('./connectEmulators');
    const { createFirebaseBackend } =
      await import('../../src/platform/firebase/createFirebaseBackend');
    const persistence = await loadPersistence();
    return createFirebaseBackend(
      connectEmulators({ host, project: DEV_PROJECT, appName, persistence }),
    );
  });
}
