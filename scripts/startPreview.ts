import { hasFirebaseCli, startEmulators } from './firebaseEmulators';

async function startPreview(): Promise<void> {
  const isSyncAvailable = hasFirebaseCli();
  process.env.VITE_SYNC_AVAILABLE = String(isSyncAvailable);

  const { createServer } = await import('vite');
  const server = await createServer();
  await server.listen();
  server.printUrls();

  if (!isSyncAvailable) {
    console.log(
      'The Firebase CLI is not on PATH. The preview runs without sync.',
    );
    return;
  }
  console.log(
    'Starting the Firebase emulators. The preview is usable meanwhile.',
  );
  await startEmulators();
  console.log('The Firebase emulators are ready.');
}

// A failure of the emulators leaves the preview running.
startPreview().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
