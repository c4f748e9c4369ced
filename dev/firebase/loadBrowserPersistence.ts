import type { Persistence } from 'firebase/auth';

export async function loadBrowserPersistence(): Promise<Persistence> {
  const { browserLocalPersistence } = await import('firebase/auth');
  return browserLocalPersistence;
}
