import { mkdirSync, readdirSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { updateDeviceState } from '../../src/db/deviceState';
import { getAccess } from '../../src/services/access';
import {
  addBillDocument,
  BACKUP_FIXTURE_PATH,
  createBackup,
  PASSPHRASE,
  readHousehold,
} from '../backups';
import { getInputPath, listCacheNames, listStoredNames } from '../documents';
import { pressButton, renderApp, typeText } from '../renderApp';
import { openTestDevice, type OpenTestDevice } from '../testDevice';

let device: OpenTestDevice;

beforeEach(async () => {
  device = await openTestDevice();
  device.files.pickedPaths = [BACKUP_FIXTURE_PATH];
});

async function openBackup(passphrase = PASSPHRASE): Promise<void> {
  await pressButton('Choose file');
  await typeText('Passphrase', passphrase);
  await pressButton('Open backup');
}

function listDataNames(relativePath = ''): string[] {
  return readdirSync(
    `${device.platform.fileSystem.dataDirectory}/${relativePath}`,
  );
}

describe('an import from Settings', () => {
  async function openImportScreen(): Promise<void> {
    renderApp(device);
    await pressButton('Settings');
    await pressButton('Import backup');
  }

  beforeEach(() => addBillDocument(device.context));

  it('shows "Cannot decrypt backup" for a wrong passphrase and leaves the data unchanged', async () => {
    const { context: source } = await openTestDevice();
    device.files.pickedPaths = [(await createBackup(source)).path];
    const expectedHousehold = await readHousehold(device.context);
    await openImportScreen();

    await openBackup('wrong passphrase');

    expect(await screen.findByText('Cannot decrypt backup')).toBeOnTheScreen();
    expect(await readHousehold(device.context)).toEqual(expectedHousehold);
  });

  it('rejects a file that is no backup before it asks for a passphrase', async () => {
    device.files.pickedPaths = [getInputPath('filled-form.pdf')];
    await openImportScreen();

    await pressButton('Choose file');

    expect(
      await screen.findByText('This file is not a Belegklar backup.'),
    ).toBeOnTheScreen();
  });

  it("shows the backup's date and counts before it changes anything", async () => {
    await openImportScreen();

    await openBackup();

    expect(await screen.findByText('Backup of 23 Nov 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bills: 2')).toBeOnTheScreen();
    expect(await getAccess(device.context)).toMatchObject({ billCount: 1 });
  });

  it('replaces the data after a confirmation', async () => {
    await openImportScreen();
    await openBackup();

    await pressButton('Restore data');
    await pressButton('Replace data');

    await screen.findByRole('button', { name: 'Settings' });
    expect(await getAccess(device.context)).toMatchObject({ billCount: 2 });
  });

  it('says that it turns sync off', async () => {
    await updateDeviceState(device.context.database, { syncRole: 'owner' });
    await openImportScreen();
    await openBackup();

    await pressButton('Restore data');

    expect(
      await screen.findByText('Sync will be turned off'),
    ).toBeOnTheScreen();
  });

  it('removes its temporary files when the user leaves', async () => {
    await openImportScreen();
    await openBackup();
    await screen.findByText('Restore data');

    await pressButton('Back');

    await waitFor(() =>
      expect([
        ...listDataNames('backup-staging'),
        ...listCacheNames(device.context),
      ]).toEqual([]),
    );
  });

  it('is not offered to a viewer', async () => {
    await updateDeviceState(device.context.database, { syncRole: 'viewer' });
    renderApp(device);

    await pressButton('Settings');

    await screen.findByText('Leave household');
    expect(screen.queryByText('Import backup')).toBeNull();
  });
});

describe('an import at first run', () => {
  beforeEach(async () => {
    device.controls.updateState({ notificationPermission: 'granted' });
    renderApp(device);
    await pressButton('Import a backup');
    await openBackup();
    await pressButton('Restore data');
  });

  it('leads to Home', async () => {
    expect(
      await screen.findByRole('button', { name: 'Settings' }),
    ).toBeOnTheScreen();
  });

  it('schedules the reminders of the restored bills', async () => {
    await screen.findByRole('button', { name: 'Settings' });

    await waitFor(() =>
      expect(device.controls.getState().scheduledNotifications).not.toEqual([]),
    );
  });
});

describe('an import from the recovery screen', () => {
  const listArchivedNames = () =>
    listDataNames().filter(name => name.includes('.archived-'));

  beforeEach(async () => {
    await addBillDocument(device.context);
    await device.context.database.destroy();
    device.secrets.clear();
    renderApp(device);
    await pressButton('Import a backup');
    await openBackup();
    await pressButton('Restore data');
  });

  it('moves nothing aside before the confirmation', async () => {
    await screen.findByText('Continue with the backup?');

    expect(listArchivedNames()).toEqual([]);
  });

  it('archives the unreadable database and documents', async () => {
    await pressButton('Replace data');

    await screen.findByRole('button', { name: 'Settings' });
    expect(listArchivedNames()).toHaveLength(2);
  });

  it('leads to Home with the restored documents', async () => {
    await pressButton('Replace data');

    await screen.findByRole('button', { name: 'Settings' });
    expect(listStoredNames(device.context)).toHaveLength(2);
  });
});

describe('the launch after an interrupted import', () => {
  it('removes the staged files', async () => {
    mkdirSync(`${device.platform.fileSystem.dataDirectory}/backup-staging`);

    renderApp(device);

    await screen.findByText('Import a backup');
    expect(listDataNames()).not.toContain('backup-staging');
  });
});
