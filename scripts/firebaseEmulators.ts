import { type ChildProcess, spawn } from 'node:child_process';
import { closeSync, existsSync, openSync, rmSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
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

const POLL_INTERVAL_MILLISECONDS = 200;
const READY_MESSAGE = 'Running script';
const FUNCTIONS_LOADED_MESSAGE = 'Loaded functions definitions';

export function hasFirebaseCli(): boolean {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .some(directory => existsSync(path.join(directory, 'firebase')));
}

/** Whether the emulators of `DEV_PROJECT` already answer. */
export function areEmulatorsRunning(): Promise<boolean> {
  return fetch(`http://${EMULATOR_HOST}:${DEV_PROJECT.ports.auth}`).then(
    response => response.ok,
    () => false,
  );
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

/**
 * The emulators run until `cat` reaches the end of its input, so they also stop
 * when this process is killed. That shutdown needs `detached`, which shields it
 * from Ctrl-C, and a file as output, because the CLI crashes on a closed pipe.
 */
function spawnCli(
  projectId: string,
  logPath: string,
  environment: NodeJS.ProcessEnv,
): ChildProcess {
  // An instance that is still running must not write into the new log.
  rmSync(logPath, { force: true });
  const logDescriptor = openSync(logPath, 'w');
  const cliProcess = spawn(
    'firebase',
    [
      'emulators:exec',
      '--only=auth,firestore,functions',
      `--project=${projectId}`,
      'cat',
    ],
    {
      cwd: path.dirname(logPath),
      // The default of 10 seconds is too short on a busy machine.
      env: { ...environment, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
      stdio: ['pipe', logDescriptor, logDescriptor],
      detached: true,
    },
  );
  closeSync(logDescriptor);
  return cliProcess;
}

async function waitUntilReady(
  cliProcess: ChildProcess,
  logPath: string,
): Promise<void> {
  let output = '';
  let hasExited = false;
  while (!hasExited && !output.includes(READY_MESSAGE)) {
    await setTimeout(POLL_INTERVAL_MILLISECONDS);
    hasExited = cliProcess.exitCode !== null || cliProcess.signalCode !== null;
    output = await readFile(logPath, 'utf8');
  }
  if (hasExited || !output.includes(FUNCTIONS_LOADED_MESSAGE)) {
    throw new Error(`The Firebase emulators did not start:\n${output}`);
  }
}

/**
 * Starts empty Auth, Firestore and Functions emulators. Requires
 * `hasFirebaseCli()` and the repository root as working directory.
 */
export async function startEmulators(
  project = DEV_PROJECT,
): Promise<RunningEmulators> {
  const projectDirectory = path.resolve('build/emulators', project.projectId);
  const logPath = path.join(projectDirectory, 'emulators.log');
  await buildProject(projectDirectory, project);
  const environment = await createOfflineEnvironment(
    path.join(projectDirectory, 'config'),
  );

  const cliProcess = spawnCli(project.projectId, logPath, environment);
  const exitPromise = new Promise(resolve => cliProcess.once('exit', resolve));
  async function stopEmulators(): Promise<void> {
    cliProcess.stdin?.end();
    await exitPromise;
  }

  try {
    await waitUntilReady(cliProcess, logPath);
  } catch (error) {
    await stopEmulators();
    throw error;
  }
  return { stop: stopEmulators };
}
