import type { CalendarDate, DateRange } from '../domain/calendarDate';
import type { Claim, ClaimTotals } from '../domain/claim';
import { mapPayers, type Payer } from '../domain/payer';
import { splitIntoBatches } from '../utils/collections';
import { ROWS_PER_STATEMENT } from './records';
import type { Database } from './schema';
import { selectValues } from './selectValues';

interface OutstandingClaim {
  profileId: string;
  billDate: CalendarDate;
  outstandingCents: number;
}

const ZERO_TOTALS: ClaimTotals = {
  openCents: 0,
  submittedCents: 0,
  reimbursedCents: 0,
  outstandingCents: 0,
};

export function selectClaims(
  database: Database,
  billIds: readonly string[],
): Promise<Claim[]> {
  return database
    .selectFrom('claims')
    .selectAll()
    .where('billId', 'in', selectValues(billIds))
    .execute();
}

/** Deletes the claims of `billIds` and inserts `claims`. */
export async function replaceClaims(
  database: Database,
  billIds: readonly string[],
  claims: readonly Claim[],
): Promise<void> {
  await database
    .deleteFrom('claims')
    .where('billId', 'in', selectValues(billIds))
    .execute();
  for (const batch of splitIntoBatches(claims, ROWS_PER_STATEMENT)) {
    await database.insertInto('claims').values(batch).execute();
  }
}

/** Sums the claims of the bills dated in `range`. */
export async function sumClaimsByPayer(
  database: Database,
  range: DateRange,
): Promise<Record<Payer, ClaimTotals>> {
  const rows = await database
    .selectFrom('bills')
    .innerJoin('claims', 'claims.billId', 'bills.id')
    .select(({ fn }) => [
      'payer',
      fn.sum<number>('openCents').as('openCents'),
      fn.sum<number>('submittedCents').as('submittedCents'),
      fn.sum<number>('reimbursedCents').as('reimbursedCents'),
      fn.sum<number>('outstandingCents').as('outstandingCents'),
    ])
    .where('deletedAt', 'is', null)
    .where('billDate', '>=', range.startDate)
    .where('billDate', '<=', range.endDate)
    .groupBy('payer')
    .execute();
  const totalsByPayer = new Map(
    rows.map(({ payer, ...totals }) => [payer, totals]),
  );
  return mapPayers(payer => totalsByPayer.get(payer) ?? ZERO_TOTALS);
}

export function selectOutstandingClaims(
  database: Database,
): Promise<OutstandingClaim[]> {
  return database
    .selectFrom('claims')
    .innerJoin('bills', 'bills.id', 'claims.billId')
    .select(['profileId', 'billDate', 'outstandingCents'])
    .where('outstandingCents', '>', 0)
    .execute();
}
