// Builds a PDF with embedded fonts on a Hermes VM. Node cannot replace this
// check, because it has globals that the phone gets only from the polyfills.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parsePdf } from '../test/export/parsePdf';
import type { HermesInput } from './hermes/entry';

const OUTPUT_DIRECTORY = 'build/hermes';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/bundle.js`;
const TITLE = 'Şahin-Łukasz';
const EXPECTED_PAGE_COUNT = 3;
const HERMES_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

function buildBundle(): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      '--platform=android',
      '--dev=false',
      '--minify=false',
      '--entry-file=scripts/hermes/entry.ts',
      `--bundle-output=${BUNDLE_PATH}`,
      `--assets-dest=${OUTPUT_DIRECTORY}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

/** The VM cannot read files, so its input precedes the bundle. */
function prependInput(): void {
  const input: HermesInput = {
    title: TITLE,
    base64Files: {
      'Figtree-Regular': readFileSync(
        'assets/fonts/Figtree-Regular.ttf',
        'base64',
      ),
      'Figtree-SemiBold': readFileSync(
        'assets/fonts/Figtree-SemiBold.ttf',
        'base64',
      ),
      pdf: readFileSync('test/fixtures/inputs/filled-form.pdf', 'base64'),
      image: readFileSync('test/fixtures/inputs/scan-upright.jpg', 'base64'),
    },
  };
  const bundle = readFileSync(BUNDLE_PATH, 'utf8');
  writeFileSync(
    BUNDLE_PATH,
    `var hermesInput = ${JSON.stringify(input)};\n${bundle}`,
  );
}

function runBundle(): Uint8Array {
  const binary = HERMES_BINARIES[process.platform];
  assert.ok(binary, `hermes-engine-cli has no binary for ${process.platform}`);
  const output = execFileSync(
    `node_modules/hermes-engine-cli/${binary}`,
    ['-w', BUNDLE_PATH],
    { encoding: 'utf8' },
  );
  const result = JSON.parse(output) as
    { base64Pdf: string } | { error: string };
  if ('error' in result) {
    throw new Error(`The bundle failed on Hermes: ${result.error}`);
  }
  return Buffer.from(result.base64Pdf, 'base64');
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle();
prependInput();
const { pages } = parsePdf(runBundle());
assert.equal(pages.length, EXPECTED_PAGE_COUNT);
assert.ok(pages[0]?.text.includes(TITLE), `Page 1 lacks the title "${TITLE}"`);
console.log(`Hermes built a PDF of ${pages.length} pages with embedded fonts.`);
