import {
  connectAuthEmulator,
  inMemoryPersistence,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import {
  type FirebaseServices,
  initializeFirebase,
} from '../../src/platform/firebase/initializeFirebase';
import type { EmulatorProject } from './emulatorProjects';

interface EmulatorOptions {
  host: string;
  project: EmulatorProject;
  appName: string;
  persistence?: Persistence;
}

export function connectEmulators({
  host,
  project: { projectId, ports },
  appName,
  persistence = inMemoryPersistence,
}: EmulatorOptions): FirebaseServices {
  const services = initializeFirebase(
    { projectId, apiKey: 'emulator' },
    appName,
    persistence,
  );
  connectAuthEmulator(services.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(services.firestore, host, ports.firestore);
  connectFunctionsEmulator(services.functions, host, ports.functions);
  return services;
}
