import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import {
  DEV_PROJECT,
  EMULATOR_HOST,
  type EmulatorProject,
} from '../dev/firebase/emulatorProjects';
import deployConfig from '../firebase.json';

export interface RunningEmulators {
  /** Resolves when the ports are free again. */
  stop(): Promise<void>;
}

const READY_MESSAGE = 'Running script';
const FUNCTIONS_LOADED_MESSAGE = 'Loaded functions definitions';

export function hasFirebaseCli(): boolean {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .some(directory => existsSync(path.join(directory, 'firebase')));
}

async function writeJsonFile(filePath: string, content: object): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(content, null, 2));
}

/** Writes a Firebase project with the real rules and the dev functions. */
async function buildProject(
  outputDirectory: string,
  { ports }: EmulatorProject,
): Promise<void> {
  await build({
    entryPoints: ['dev/functions/index.ts'],
    outfile: path.join(outputDirectory, 'functions/index.js'),
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  await writeJsonFile(path.join(outputDirectory, 'functions/package.json'), {
    main: 'index.js',
    dependencies: { 'firebase-admin': '*', 'firebase-functions': '*' },
  });
  await writeJsonFile(path.join(outputDirectory, 'firebase.json'), {
    firestore: { rules: path.resolve(deployConfig.firestore.rules) },
    functions: { source: 'functions', runtime: deployConfig.functions.runtime },
    emulators: {
      auth: { host: EMULATOR_HOST, port: ports.auth },
      firestore: { host: EMULATOR_HOST, port: ports.firestore },
      functions: { host: EMULATOR_HOST, port: ports.functions },
      ui: { enabled: false },
    },
  });
}

/** Returns environment variables under which the CLI contacts no other host. */
async function createOfflineEnvironment(
  configDirectory: string,
): Promise<NodeJS.ProcessEnv> {
  // The message-of-the-day request has no switch. A recent `fetched` skips it.
  await writeJsonFile(
    path.join(configDirectory, 'configstore/firebase-tools.json'),
    {
      usage: false,
      motd: { fetched: Date.now() },
    },
  );
  return {
    ...process.env,
    XDG_CONFIG_HOME: configDirectory,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
  };
}

/** Resolves the CLI's output up to `READY_MESSAGE`. */
function waitUntilReady(
  cliProcess: ChildProcessWithoutNullStreams,
): Promise<string> {
  return new Promise((resolve, reject) => {
    let output = '';
    function appendOutput(chunk: Buffer): void {
      output += chunk.toString();
      if (output.includes(READY_MESSAGE)) {
        cliProcess.stdout.off('data', appendOutput).resume();
        cliProcess.stderr.off('data', appendOutput).resume();
        resolve(output);
      }
    }
    cliProcess.stdout.on('data', appendOutput);
    cliProcess.stderr.on('data', appendOutput);
    cliProcess.once('error', reject);
    cliProcess.once('close', () => {
      reject(new Error(`The Firebase emulators did not start:\n${output}`));
    });
  });
}

/**
 * Starts empty Auth, Firestore and Functions emulators from the repository
 * root. Their logs are in build/emulators/<projectId>.
 */
export async function startEmulators(
  project = DEV_PROJECT,
): Promise<RunningEmulators> {
  const projectDirectory = path.resolve('build/emulators', project.projectId);
  await buildProject(projectDirectory, project);
  const environment = await createOfflineEnvironment(
    path.join(projectDirectory, 'config'),
  );

  // The emulators run until `cat` reaches the end of its input, so they also
  // stop when this process is killed. `detached` keeps Ctrl-C from
  // interrupting that shutdown.
  const cliProcess = spawn(
    'firebase',
    [
      'emulators:exec',
      '--only=auth,firestore,functions',
      `--project=${project.projectId}`,
      'cat',
    ],
    {
      cwd: projectDirectory,
      // The default of 10 seconds is too short on a busy machine.
      env: { ...environment, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
      detached: true,
    },
  );
  const exitPromise = new Promise(resolve => cliProcess.once('exit', resolve));
  async function stopEmulators(): Promise<void> {
    cliProcess.stdin.end();
    await exitPromise;
  }

  const output = await waitUntilReady(cliProcess);
  if (!output.includes(FUNCTIONS_LOADED_MESSAGE)) {
    await stopEmulators();
    throw new Error(`The dev functions did not load:\n${output}`);
  }
  return { stop: stopEmulators };
}
