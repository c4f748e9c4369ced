import { initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import {
  type Firestore,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';
import type { FirebaseSettings } from '../../config';

const FUNCTIONS_REGION = 'europe-west3';

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** Each `appName` has its own sign-in in `persistence`. */
export function initializeFirebase(
  settings: FirebaseSettings,
  appName: string,
  persistence: Persistence,
): FirebaseServices {
  // Firestore would log the body of every failed request, also when offline.
  setLogLevel('silent');
  const app = initializeApp(settings, {
    name: appName,
    automaticDataCollectionEnabled: false,
  });
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
