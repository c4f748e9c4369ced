import { readdirSync, readFileSync } from 'node:fs';
import { addBill } from '../../test/household';
import { createTestDevice, openTestDevice } from '../../test/testDevice';
import { getAccess } from './access';
import { archiveUnreadableData, openServiceContext } from './startup';

const KEY_UNAVAILABLE = { code: 'database_key_unavailable' };

describe('openServiceContext', () => {
  it('gives each installation its own random key', async () => {
    const firstDevice = await openTestDevice();
    const secondDevice = await openTestDevice();

    expect(firstDevice.secrets.get('database-key')).toMatch(/^[0-9a-f]{64}$/);
    expect(firstDevice.secrets).not.toEqual(secondDevice.secrets);
  });

  it('finds the saved data after a restart', async () => {
    const { context, platform } = await openTestDevice();
    await addBill(context);

    const restartedContext = await openServiceContext(platform);

    expect(await getAccess(restartedContext)).toMatchObject({ billCount: 1 });
  });

  it('keeps the device id after a restart', async () => {
    const { context, platform } = await openTestDevice();

    const restartedContext = await openServiceContext(platform);

    expect(restartedContext.deviceId).toBe(context.deviceId);
  });

  it('writes no plain text to the database file', async () => {
    const { context, databasePath } = await openTestDevice();

    await addBill(context, { provider: 'Radiologie am Markt' });

    expect(readFileSync(databasePath, 'latin1')).not.toMatch(
      /Radiologie|SQLite format|amountCents/,
    );
  });

  it('creates no key for an existing database whose key is missing', async () => {
    const { platform, secrets } = await openTestDevice();
    secrets.clear();

    await expect(openServiceContext(platform)).rejects.toMatchObject(
      KEY_UNAVAILABLE,
    );

    expect(secrets.size).toBe(0);
  });

  it('keeps the key when the keystore fails to read it', async () => {
    const { platform, secrets } = await openTestDevice();
    const expectedSecrets = new Map(secrets);
    platform.keystore.getSecret = () =>
      Promise.reject(new Error('Keystore is busy'));

    await expect(openServiceContext(platform)).rejects.toMatchObject(
      KEY_UNAVAILABLE,
    );

    expect(secrets).toEqual(expectedSecrets);
  });

  it('reports a key that does not decrypt the database', async () => {
    const { platform, secrets } = await openTestDevice();
    secrets.set('database-key', '0'.repeat(64));

    await expect(openServiceContext(platform)).rejects.toMatchObject(
      KEY_UNAVAILABLE,
    );
  });

  it('creates no database when the key cannot be stored', async () => {
    const { platform } = createTestDevice();
    platform.keystore.setSecret = () =>
      Promise.reject(new Error('Keystore is busy'));

    await expect(openServiceContext(platform)).rejects.toThrow(
      'Keystore is busy',
    );

    expect(await platform.databaseDriver.hasDatabase()).toBe(false);
  });
});

describe('archiveUnreadableData', () => {
  it('lets the next start begin with an empty database', async () => {
    const { context, platform, secrets } = await openTestDevice();
    await addBill(context);
    secrets.clear();

    await archiveUnreadableData(platform);

    expect(await getAccess(await openServiceContext(platform))).toMatchObject({
      billCount: 0,
    });
  });

  it('keeps the old database and documents under new names', async () => {
    const { platform } = await openTestDevice();

    await archiveUnreadableData(platform);

    expect(readdirSync(platform.fileSystem.dataDirectory)).toEqual([
      expect.stringMatching(/^belegklar\.db\.archived-\d+$/),
      expect.stringMatching(/^documents\.archived-\d+$/),
    ]);
  });
});
