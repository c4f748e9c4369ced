import {
  areEmulatorsRunning,
  startEmulators,
} from '../../scripts/firebaseEmulators';

/** Starts the emulators for the sync screens, unless `npm run dev` has. Resolves the teardown. */
export default async function setUpEmulators(): Promise<() => Promise<void>> {
  const emulators =
    process.env.PREVIEW_PORT || (await areEmulatorsRunning())
      ? undefined
      : await startEmulators();
  return async () => emulators?.stop();
}
