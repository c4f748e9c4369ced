import { expressionBuilder, sql } from 'kysely';
import type { BillFilter } from '../domain/billFilter';
import { UNSETTLED_DISCREPANCIES, type BillWithClaims } from '../domain/claim';
import { mapPayers, type Payer } from '../domain/payer';
import { getTreatmentDate } from '../domain/rates';
import type { BillInput } from '../domain/records/bill';
import { getIds, groupBy } from '../utils/collections';
import {
  buildBillCondition,
  TREATMENT_DATE,
  type Condition,
} from './billConditions';
import { selectClaims } from './claims';
import { ROW_MAPPERS } from './rowMappers';
import type { Database, PageRange, Tables } from './schema';
import { selectValues } from './selectValues';

export type DuplicateCriteria = Pick<
  BillInput,
  'profileId' | 'amountCents' | 'billDate' | 'treatmentDate' | 'invoiceNumber'
>;

const builder = expressionBuilder<Tables, 'bills'>();

export async function selectBills(
  database: Database,
  filter: BillFilter,
  page?: PageRange,
): Promise<BillWithClaims[]> {
  return selectMatchingBills(
    database,
    await buildBillCondition(database, filter),
    page,
  );
}

export function selectBillsByIds(
  database: Database,
  billIds: readonly string[],
): Promise<BillWithClaims[]> {
  return selectMatchingBills(
    database,
    builder('bills.id', 'in', selectValues(billIds)),
  );
}

/** Bills whose submission or objection `payer` has not answered. */
export function selectAwaitingBills(
  database: Database,
  payer: Payer,
): Promise<BillWithClaims[]> {
  const claimIds = database
    .selectFrom('claims')
    .select('billId')
    .where('payer', '=', payer);
  const billIds = claimIds
    .where('status', '=', 'submitted')
    .unionAll(claimIds.where('discrepancy', '=', 'objected'));
  return selectMatchingBills(database, builder('bills.id', 'in', billIds));
}

/** Every bill for which `deriveTasks` can return a task, found by index. */
export function selectUnfinishedBills(
  database: Database,
): Promise<BillWithClaims[]> {
  const claimIds = database.selectFrom('claims').select('billId');
  const billIds = claimIds
    .where('status', '=', 'submitted')
    .unionAll(
      claimIds
        .where('status', '=', 'not_submitted')
        .where('payer', '=', 'benefits'),
    )
    .unionAll(claimIds.where('discrepancy', 'in', UNSETTLED_DISCREPANCIES))
    .unionAll(
      database
        .selectFrom('bills')
        .select('id as billId')
        .where('paidDate', 'is', null)
        .where('dueDate', 'is not', null),
    );
  return selectMatchingBills(database, builder('bills.id', 'in', billIds));
}

export function selectSimilarBills(
  database: Database,
  criteria: DuplicateCriteria,
): Promise<BillWithClaims[]> {
  const hasSameInvoiceNumber = builder('bills.invoiceNumber', '!=', '').and(
    sql<string>`bills.invoiceNumber collate nocase`,
    '=',
    criteria.invoiceNumber.trim(),
  );
  return selectMatchingBills(
    database,
    builder.and([
      builder('bills.profileId', '=', criteria.profileId),
      builder('bills.amountCents', '=', criteria.amountCents),
      builder.or([
        builder('bills.billDate', '=', criteria.billDate),
        builder(TREATMENT_DATE, '=', getTreatmentDate(criteria)),
        hasSameInvoiceNumber,
      ]),
    ]),
  );
}

/** Newest first, without deleted bills. */
async function selectMatchingBills(
  database: Database,
  condition: Condition,
  page?: PageRange,
): Promise<BillWithClaims[]> {
  const query = database
    .selectFrom('bills')
    .leftJoin('profiles', 'profiles.id', 'bills.profileId')
    .selectAll('bills')
    .select(['profiles.name as profileName', 'profiles.filingDeadlineMonths'])
    .where('bills.deletedAt', 'is', null)
    .where(condition)
    .orderBy('bills.billDate', 'desc')
    .orderBy('bills.createdAt', 'desc')
    .orderBy('bills.id', 'desc');
  const rows = await (
    page ? query.limit(page.limit).offset(page.offset) : query
  ).execute();
  const claimsByBillId = groupBy(
    await selectClaims(database, getIds(rows)),
    claim => claim.billId,
  );

  return rows.flatMap(row => {
    const { benefits, insurer } = mapPayers(payer =>
      claimsByBillId.get(row.id)?.find(claim => claim.payer === payer),
    );
    // A bill that was deleted between the two queries has no claims.
    if (!benefits || !insurer) {
      return [];
    }
    return {
      ...ROW_MAPPERS.bills.toRecord(row),
      profileName: row.profileName ?? '',
      filingDeadlineMonths: row.filingDeadlineMonths,
      claims: { benefits, insurer },
    };
  });
}
