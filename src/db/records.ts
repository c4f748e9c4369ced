import { sql } from 'kysely';
import { AppError } from '../domain/errors';
import type { Entity, EntityRecords } from '../domain/records/entities';
import { splitIntoBatches } from '../utils/collections';
import { ROW_MAPPERS } from './rowMappers';
import type { Database, Tables } from './schema';
import { selectValues } from './selectValues';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
export const ROWS_PER_STATEMENT = 500;

/** Includes deleted records. */
export async function selectRecords<Name extends Entity>(
  database: Database,
  entity: Name,
  ids: readonly string[],
): Promise<EntityRecords[Name][]> {
  const { rows } = await sql<
    Tables[Name]
  >`select * from ${sql.table(entity)} where id in ${selectValues(ids)}`.execute(
    database,
  );
  return rows.map(ROW_MAPPERS[entity].toRecord);
}

/** Includes a deleted record. Throws `not_found` for an unknown `id`. */
export async function selectRecord<Name extends Entity>(
  database: Database,
  entity: Name,
  id: string,
): Promise<EntityRecords[Name]> {
  const [record] = await selectRecords(database, entity, [id]);
  if (!record) {
    throw new AppError('not_found', `No row in ${entity} has id ${id}`);
  }
  return record;
}

export async function upsertRecords<Name extends Entity>(
  database: Database,
  entity: Name,
  records: readonly EntityRecords[Name][],
): Promise<void> {
  const rows: Tables[Entity][] = records.map(ROW_MAPPERS[entity].toRow);
  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    await database.replaceInto<Entity>(entity).values(batch).execute();
  }
}
