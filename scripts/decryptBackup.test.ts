import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import {
  addBillDocument,
  createBackup,
  createBytes,
  hashBytes,
  PASSPHRASE,
} from '../test/backups';
import { openTestDevice } from '../test/testDevice';

const CONTENT = createBytes(2_500_000);

let backupPath: string;
let outputPath: string;
let documentId: string;

beforeAll(async () => {
  const { context } = await openTestDevice();
  documentId = await addBillDocument(context, CONTENT);
  backupPath = (await createBackup(context)).path;
  outputPath = `${backupPath}.zip`;
});

afterEach(() => rmSync(outputPath, { force: true }));

function runScript(passphrase: string) {
  return spawnSync(
    process.execPath,
    [`${__dirname}/decryptBackup.mjs`, backupPath, outputPath],
    {
      input: `${passphrase}\n`,
      encoding: 'utf8',
    },
  );
}

describe('decryptBackup.mjs', () => {
  it.each(['NFC', 'NFD'])(
    'recovers the document with the %s form of the passphrase',
    form => {
      runScript(PASSPHRASE.normalize(form));

      const content = unzipSync(readFileSync(outputPath))[
        `documents/${documentId}.pdf`
      ];
      expect(content && hashBytes(content)).toBe(hashBytes(CONTENT));
    },
  );

  it('fails without output for a wrong passphrase', () => {
    const { status, stderr } = runScript('wrong passphrase');

    expect(status).toBe(1);
    expect(stderr).toContain('Cannot decrypt backup');
    expect(existsSync(outputPath)).toBe(false);
  });

  it('keeps an existing output file', () => {
    writeFileSync(outputPath, 'existing');

    runScript(PASSPHRASE);

    expect(readFileSync(outputPath, 'utf8')).toBe('existing');
  });
});
