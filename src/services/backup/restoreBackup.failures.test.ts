import { webcrypto } from 'node:crypto';
import {
  addBillDocument,
  BACKUP_FIXTURE_PATH,
  importBackup,
  readHousehold,
} from '../../../test/backups';
import { createTestDevice } from '../../../test/testDevice';
import type { Cryptography } from '../../types/cryptography';
import type { AppPlatform } from '../../types/platform';
import { openServiceContext } from '../startup';

type FailurePredicate = (writeIndex: number) => boolean;

const { subtle }: Cryptography = webcrypto;
let passphraseKey: Promise<ArrayBuffer> | undefined;

/** Every import here opens the same file, so the slow key derivation runs once. */
const cryptography: Cryptography = {
  getRandomValues: bytes => webcrypto.getRandomValues(bytes),
  subtle: {
    importKey: (...parameters) => subtle.importKey(...parameters),
    encrypt: (...parameters) => subtle.encrypt(...parameters),
    decrypt: (...parameters) => subtle.decrypt(...parameters),
    deriveBits: (...parameters) =>
      (passphraseKey ??= subtle.deriveBits(...parameters)),
  },
};

/** A new device that calls `beforeWrite` before each file or database write. */
function createInterceptedPlatform(beforeWrite: () => void): AppPlatform {
  const { platform } = createTestDevice();
  const { fileSystem, databaseDriver } = platform;
  async function runWrite<Result>(
    write: () => Promise<Result>,
  ): Promise<Result> {
    beforeWrite();
    return write();
  }

  return {
    ...platform,
    cryptography,
    fileSystem: {
      ...fileSystem,
      createDirectory: path => runWrite(() => fileSystem.createDirectory(path)),
      writeFile: (path, bytes) =>
        runWrite(() => fileSystem.writeFile(path, bytes)),
      appendFile: (path, bytes) =>
        runWrite(() => fileSystem.appendFile(path, bytes)),
      movePath: (...paths) => runWrite(() => fileSystem.movePath(...paths)),
      removePath: path => runWrite(() => fileSystem.removePath(path)),
    },
    databaseDriver: {
      ...databaseDriver,
      async openDatabase(keyHex) {
        const connection = await databaseDriver.openDatabase(keyHex);
        return {
          ...connection,
          execute(sql, parameters) {
            const executeStatement = () => connection.execute(sql, parameters);
            return sql.startsWith('select')
              ? executeStatement()
              : runWrite(executeStatement);
          },
        };
      },
    },
  };
}

/** Imports the fixture over one bill, and fails each write that `isFailing` selects. */
async function importWithFailures(isFailing: FailurePredicate) {
  let isImporting = false;
  let writeCount = 0;
  const context = await openServiceContext(
    createInterceptedPlatform(() => {
      if (isImporting && isFailing(writeCount++)) {
        throw new Error('Injected write failure');
      }
    }),
  );
  await addBillDocument(context);
  const oldHousehold = await readHousehold(context);

  isImporting = true;
  const [{ status }] = await Promise.allSettled([
    importBackup(context, BACKUP_FIXTURE_PATH),
  ]);
  isImporting = false;
  return {
    context,
    oldHousehold,
    writeCount,
    isImported: status === 'fulfilled',
  };
}

describe('an import with a failure at each write in turn', () => {
  let newHousehold: unknown;
  let writeIndexes: number[];

  beforeAll(async () => {
    const { context, writeCount } = await importWithFailures(() => false);
    newHousehold = await readHousehold(context);
    writeIndexes = Array.from({ length: writeCount }, (_, index) => index);
  });

  it('leaves the old data if it rejects and the new data if it resolves', async () => {
    const outcomes = new Set<boolean>();
    for (const failingIndex of writeIndexes) {
      const { context, oldHousehold, isImported } = await importWithFailures(
        index => index === failingIndex,
      );

      expect(await readHousehold(context)).toEqual(
        isImported ? newHousehold : oldHousehold,
      );
      outcomes.add(isImported);
    }
    expect([...outcomes]).toEqual([false, true]);
  });

  it('leaves the same after a restart when no later write succeeds, as in a crash', async () => {
    for (const failingIndex of writeIndexes) {
      const { context, oldHousehold, isImported } = await importWithFailures(
        index => index >= failingIndex,
      );

      await context.database.destroy();
      const restartedContext = await openServiceContext(context.platform);

      expect(await readHousehold(restartedContext)).toEqual(
        isImported ? newHousehold : oldHousehold,
      );
    }
  });
});
