import { sql } from 'kysely';
import {
  ENTITIES,
  type Entity,
  type EntityRecords,
} from '../domain/records/entities';
import { ROW_MAPPERS } from './rowMappers';
import type { Database, Tables } from './schema';

/** Includes deleted records. Ordered by `id`. */
export async function selectAllRecords<Name extends Entity>(
  database: Database,
  entity: Name,
): Promise<EntityRecords[Name][]> {
  const { rows } = await sql<
    Tables[Name]
  >`select * from ${sql.table(entity)} order by id`.execute(database);
  return rows.map(ROW_MAPPERS[entity].toRecord);
}

/** Removes the rows themselves instead of setting `deletedAt`. Claims cascade. */
export async function deleteAllRecords(transaction: Database): Promise<void> {
  for (const entity of ENTITIES) {
    await transaction.deleteFrom(entity).execute();
  }
}
