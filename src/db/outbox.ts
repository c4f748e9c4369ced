import { sql } from 'kysely';
import { splitIntoBatches } from '../utils/collections';
import { ROWS_PER_STATEMENT } from './records';
import type { Database, OutboxRow } from './schema';
import { selectValues } from './selectValues';

const INSERTION_ORDER = sql`rowid`;

/** Replaces an earlier entry for the same record. */
export async function upsertOutboxRows(
  database: Database,
  rows: readonly OutboxRow[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    await database.replaceInto('outbox').values(batch).execute();
  }
}

/** Oldest first. */
export function selectOutboxRows(
  database: Database,
  limit: number,
): Promise<OutboxRow[]> {
  return database
    .selectFrom('outbox')
    .selectAll()
    .orderBy(INSERTION_ORDER)
    .limit(limit)
    .execute();
}

export async function selectNewestChangeId(
  database: Database,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('outbox')
    .select('changeId')
    .orderBy(INSERTION_ORDER, 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.changeId;
}

export async function countOutboxRows(database: Database): Promise<number> {
  const { rowCount } = await database
    .selectFrom('outbox')
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}

export async function deleteOutboxRows(
  database: Database,
  changeIds: readonly string[],
): Promise<void> {
  await database
    .deleteFrom('outbox')
    .where('changeId', 'in', selectValues(changeIds))
    .execute();
}
