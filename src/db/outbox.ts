import { splitIntoBatches } from '../utils/collections';
import { ROWS_PER_STATEMENT } from './records';
import type { Database, OutboxRow } from './schema';

/** Replaces an earlier entry for the same record. */
export async function upsertOutboxRows(
  database: Database,
  rows: readonly OutboxRow[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    await database.replaceInto('outbox').values(batch).execute();
  }
}
