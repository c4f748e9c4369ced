import { sql } from 'kysely';
import type { BillFilter } from '../domain/billFilter';
import type { Bill } from '../domain/records/bill';
import { getIds } from '../utils/collections';
import { buildBillCondition } from './billConditions';
import type { Database } from './schema';

export type KnownProvider = Pick<Bill, 'provider' | 'category' | 'profileId'>;

function selectFromBills(database: Database) {
  return database.selectFrom('bills').where('bills.deletedAt', 'is', null);
}

export async function countBills(
  database: Database,
  filter: BillFilter = {},
): Promise<number> {
  const { billCount } = await selectFromBills(database)
    .select(database.fn.countAll<number>().as('billCount'))
    .where(await buildBillCondition(database, filter))
    .executeTakeFirstOrThrow();
  return billCount;
}

export async function selectBillIds(
  database: Database,
  filter: BillFilter,
): Promise<string[]> {
  const condition = await buildBillCondition(database, filter);
  return getIds(
    await selectFromBills(database).select('id').where(condition).execute(),
  );
}

/** Sums the matching bills per `YYYY-MM`, from `firstMonth` to `lastMonth`. */
export async function sumBillsByMonth(
  database: Database,
  filter: BillFilter,
  firstMonth: string,
  lastMonth: string,
): Promise<Record<string, number>> {
  const rows = await selectFromBills(database)
    .select([
      sql<string>`substr(billDate, 1, 7)`.as('month'),
      database.fn.sum<number>('amountCents').as('totalCents'),
    ])
    .where('billDate', '>=', `${firstMonth}-01`)
    .where('billDate', '<=', `${lastMonth}-31`)
    .where(await buildBillCondition(database, filter))
    .groupBy('month')
    .execute();
  return Object.fromEntries(rows.map(row => [row.month, row.totalCents]));
}

/** Each provider with the category and person of its latest bill, latest first. */
export function selectKnownProviders(
  database: Database,
): Promise<KnownProvider[]> {
  // SQLite takes the bare columns from the row that holds the maximum.
  return selectFromBills(database)
    .select([
      'provider',
      'category',
      'profileId',
      database.fn.max('billDate').as('latestDate'),
    ])
    .groupBy('provider')
    .orderBy('latestDate', 'desc')
    .execute();
}
