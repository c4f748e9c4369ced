import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The React Native build exports this function, but the typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}

export async function loadNativePersistence(): Promise<Persistence> {
  const { getReactNativePersistence } = await import('firebase/auth');
  return getReactNativePersistence(createAsyncStorage('firebase-auth'));
}
