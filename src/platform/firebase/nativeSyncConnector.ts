import { APP_CONFIG, type FirebaseSettings } from '../../config';
import type { AppPlatform } from '../../types/platform';
import type { SyncBackend } from '../../types/sync';
import { loadNativePersistence } from './loadNativePersistence';
import { memoizeConnector } from './memoizeConnector';

// The dynamic imports keep Firebase unloaded until the user turns sync on.
async function connectBackend(
  settings: FirebaseSettings,
): Promise<SyncBackend> {
  const { initializeFirebase } = await import('./initializeFirebase');
  const { createFirebaseBackend } = await import('./createFirebaseBackend');
  const persistence = await loadNativePersistence();
  return createFirebaseBackend(
    initializeFirebase(settings, 'belegklar', persistence),
  );
}

const firebaseSettings = APP_CONFIG.firebase;

export const nativeSyncConnector: AppPlatform['connectSyncBackend'] =
  firebaseSettings
    ? memoizeConnector(() => connectBackend(firebaseSettings))
    : null;
