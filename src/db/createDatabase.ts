import { Kysely, Migrator, sql } from 'kysely';
import type { SqlConnection } from '../types/storage';
import { createDialect } from './dialect';
import { initialSchemaMigration } from './migrations/001-initialSchema';
import type { Database, Tables } from './schema';

/** Applied in name order. A released migration never changes. */
const MIGRATIONS = { '001-initialSchema': initialSchemaMigration };

/** Wraps `connection` and brings its schema up to date, in one transaction. */
export async function createDatabase(
  connection: SqlConnection,
): Promise<Database> {
  const database = new Kysely<Tables>({ dialect: createDialect(connection) });
  await sql`pragma foreign_keys = on`.execute(database);

  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error !== undefined) {
    await database.destroy();
    throw error instanceof Error ? error : new Error('migrateToLatest failed');
  }
  return database;
}
