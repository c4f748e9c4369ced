// Checks a new backup with an independent ZIP reader, which also verifies each CRC-32.
import { execFileSync } from 'node:child_process';
import {
  addBillDocument,
  createBackup,
  createBytes,
  PASSPHRASE,
} from '../test/backups';
import { openTestDevice, removeTestDevices } from '../test/testDevice';

async function checkBackupZip(): Promise<void> {
  const { context } = await openTestDevice();
  await addBillDocument(context, createBytes(2_500_000));
  const { path } = await createBackup(context);
  const zipPath = `${path}.zip`;

  execFileSync(process.execPath, ['scripts/decryptBackup.mjs', path, zipPath], {
    input: `${PASSPHRASE}\n`,
  });
  execFileSync('unzip', ['-t', zipPath], { stdio: 'inherit' });
}

void checkBackupZip().finally(removeTestDevices);
