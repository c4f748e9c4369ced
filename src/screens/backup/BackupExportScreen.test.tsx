import { screen, waitFor } from '@testing-library/react-native';
import { rmSync } from 'node:fs';
import {
  addBillDocument,
  importBackup,
  PASSPHRASE,
  readHousehold,
} from '../../../test/backups';
import { getStoredPath } from '../../../test/documents';
import {
  pressButton,
  renderApp,
  suspendApp,
  typeText,
} from '../../../test/renderApp';
import {
  openTestDevice,
  TODAY,
  type OpenTestDevice,
} from '../../../test/testDevice';
import { AppError } from '../../domain/errors';
import { getBackupStatus } from '../../services/backup/backupStatus';

const DAY_SECONDS = 24 * 60 * 60;

let device: OpenTestDevice;
let documentId: string;

beforeEach(async () => {
  device = await openTestDevice();
  documentId = await addBillDocument(device.context);
  renderApp(device);
  await screen.findByRole('button', { name: 'Settings' });
});

async function submitPassphrase(
  passphrase = PASSPHRASE,
  confirmation = passphrase,
): Promise<void> {
  await pressButton('Settings');
  await pressButton(/^Export backup/);
  await typeText('Passphrase', passphrase);
  await typeText('Repeat passphrase', confirmation);
  await pressButton('Create backup');
}

describe('an export', () => {
  it.each([
    ['too short', 'too short', 'Use at least 10 characters.'],
    [PASSPHRASE, `${PASSPHRASE}!`, 'The two entries do not match.'],
  ])(
    'rejects "%s" with the confirmation "%s"',
    async (passphrase, confirmation, expectedError) => {
      await submitPassphrase(passphrase, confirmation);

      expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    },
  );

  it('shares a file that restores on another device', async () => {
    const { context: target } = await openTestDevice();
    await submitPassphrase();

    await pressButton('Save or send the file');
    await screen.findByText('Did the file arrive?');
    await importBackup(target, device.files.sharedPaths[0] ?? '');

    expect(await readHousehold(target)).toEqual(
      await readHousehold(device.context),
    );
  });

  it('shows its date in Settings', async () => {
    await submitPassphrase();

    await pressButton('Save or send the file');
    await pressButton('Yes, it is saved');

    expect(await screen.findByText('Last on 23 Nov 2026')).toBeOnTheScreen();
  });

  it('does not count unless the user confirms that the file is saved', async () => {
    await submitPassphrase();

    await pressButton('Save or send the file');
    await screen.findByText('Did the file arrive?');

    expect(await getBackupStatus(device.context, TODAY)).toMatchObject({
      lastBackupDate: null,
    });
  });

  it('asks before discarding a file that is not saved yet', async () => {
    await submitPassphrase();
    await screen.findByText('Now save the file');

    await pressButton('Back');

    expect(await screen.findByText('Discard the backup?')).toBeOnTheScreen();
  });

  it('names a missing document', async () => {
    rmSync(getStoredPath(device.context, documentId));

    await submitPassphrase();

    expect(
      await screen.findByText('1 document is not in the backup'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Rechnung.pdf')).toBeOnTheScreen();
  });

  it('shows a failure and keeps the input', async () => {
    device.platform.fileSystem.appendFile = () =>
      Promise.reject(new AppError('storage_full', 'No free space'));

    await submitPassphrase();

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue(PASSPHRASE);
  });
});

describe('the hint after 90 days without a backup', () => {
  beforeEach(async () => {
    await suspendApp(device, 90 * DAY_SECONDS);
    await screen.findByText('Time for a backup');
  });

  it('leads to the export', async () => {
    await pressButton('Export backup');

    expect(await screen.findByLabelText('Repeat passphrase')).toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    await pressButton('Close');

    await waitFor(() =>
      expect(screen.queryByText('Time for a backup')).not.toBeOnTheScreen(),
    );
  });
});
