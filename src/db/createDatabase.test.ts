import { createTestDevice } from '../../test/testDevice';
import type { SqlConnection } from '../types/storage';
import { selectClaims } from './claims';
import { createDatabase } from './createDatabase';

function listSchemaObjects(connection: SqlConnection) {
  return connection.execute(
    "select name from sqlite_master where tbl_name not like 'kysely%'",
    [],
  );
}

describe('a migration that fails after its first tables', () => {
  let openConnection: () => Promise<SqlConnection>;

  beforeEach(async () => {
    const { databaseDriver } = createTestDevice().platform;
    openConnection = () => databaseDriver.openDatabase('ab'.repeat(32));
    const connection = await openConnection();
    const failingConnection: SqlConnection = {
      ...connection,
      execute: (sql, parameters) =>
        sql.startsWith('create table claims')
          ? Promise.reject(new Error('simulated failure'))
          : connection.execute(sql, parameters),
    };
    await expect(createDatabase(failingConnection)).rejects.toThrow(
      'simulated failure',
    );
  });

  it('leaves nothing applied', async () => {
    expect(await listSchemaObjects(await openConnection())).toHaveLength(0);
  });

  it('succeeds at the next start', async () => {
    const database = await createDatabase(await openConnection());

    expect(await selectClaims(database, [])).toHaveLength(0);
  });
});
