import { spawn } from 'node:child_process';
import { TEST_PROJECT } from '../dev/firebase/emulatorProjects';
import { hasFirebaseCli, startEmulators } from './firebaseEmulators';

/** Resolves the exit code. */
function runCommand(
  command: string,
  commandArguments: string[],
): Promise<number> {
  return new Promise((resolve, reject) => {
    spawn(command, commandArguments, { stdio: 'inherit' })
      .once('error', reject)
      .once('exit', exitCode => {
        resolve(exitCode ?? 1);
      });
  });
}

async function runWithEmulators([
  command,
  ...commandArguments
]: string[]): Promise<void> {
  if (!command) {
    throw new Error('Usage: tsx scripts/runWithEmulators.ts COMMAND...');
  }
  if (!hasFirebaseCli()) {
    throw new Error('The Firebase CLI is not on PATH. See README.md.');
  }
  const emulators = await startEmulators(TEST_PROJECT);
  try {
    process.exitCode = await runCommand(command, commandArguments);
  } finally {
    await emulators.stop();
  }
}

runWithEmulators(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
