import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 7_000_000;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { stdio: 'inherit' });
}

function assertOnlyReleaseModules(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const forbiddenPaths = sources
    .map(source => path.relative('.', source))
    .filter(source =>
      /^(bench|dev|scripts|test)\/|^src\/.*\.test\./.test(source),
    );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The release bundle contains ${forbiddenPaths.join(', ')}`);
  }
}

function buildBundle(platform: 'android' | 'ios'): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As the Gradle and Xcode builds do.
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  assertOnlyReleaseModules(sourceMapPath);
  // The flags of React Native's release build, plus -w to omit warnings about libraries.
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const { size } = statSync(bytecodePath);
  console.log(`${bytecodePath}: ${(size / 1_000_000).toFixed(2)} MB`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${bytecodePath} has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('android');
buildBundle('ios');
