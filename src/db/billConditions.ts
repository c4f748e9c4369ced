import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { BillFilter } from '../domain/billFilter';
import { getYearRange, type DateRange } from '../domain/calendarDate';
import { UNSETTLED_DISCREPANCIES } from '../domain/claim';
import { PAYERS, type Payer } from '../domain/payer';
import type { Profile } from '../domain/records/profile';
import { normalizeSearchText, parseSearchTerms } from '../domain/searchText';
import { getIds } from '../utils/collections';
import { selectProfiles } from './profiles';
import type { Database, Tables } from './schema';

export type Condition = Expression<SqlBool>;

const builder = expressionBuilder<Tables, 'bills' | 'claims'>();

/** Translates `filter` into a condition on the `bills` table. */
export async function buildBillCondition(
  database: Database,
  filter: BillFilter,
): Promise<Condition> {
  const searchTerms = parseSearchTerms(filter.searchText ?? '');
  const profiles = searchTerms.length > 0 ? await selectProfiles(database) : [];
  return builder.and([
    ...listColumnConditions(filter),
    ...searchTerms.map(term => matchesSearchTerm(term, profiles)),
    ...listClaimConditions(filter),
  ]);
}

export const TREATMENT_DATE = sql<string>`coalesce(bills.treatmentDate, bills.billDate)`;

function listColumnConditions(filter: BillFilter): Condition[] {
  const conditions: Condition[] = [];
  if (filter.profileIds) {
    conditions.push(builder('bills.profileId', 'in', filter.profileIds));
  }
  if (filter.dateRange) {
    conditions.push(isInRange(builder.ref('bills.billDate'), filter.dateRange));
  }
  if (filter.paidDateRange) {
    conditions.push(
      isInRange(builder.ref('bills.paidDate'), filter.paidDateRange),
    );
  }
  if (filter.treatmentYear) {
    conditions.push(
      isInRange(TREATMENT_DATE, getYearRange(filter.treatmentYear)),
    );
  }
  if (filter.isUnpaid) {
    conditions.push(
      builder('bills.paidDate', 'is', null),
      builder('bills.dueDate', 'is not', null),
    );
  }
  return conditions;
}

function listClaimConditions({
  benefitStatus,
  insurerStatus,
  total,
  hasDiscrepancy,
}: BillFilter): Condition[] {
  const conditions: Condition[] = [];
  if (benefitStatus) {
    conditions.push(
      hasClaim(builder('claims.status', '=', benefitStatus), 'benefits'),
    );
  }
  if (insurerStatus === 'held_back') {
    conditions.push(
      builder('bills.holdForRefund', '=', 1),
      hasClaim(builder('claims.status', '=', 'not_submitted'), 'insurer'),
    );
  } else if (insurerStatus) {
    conditions.push(
      hasClaim(builder('claims.status', '=', insurerStatus), 'insurer'),
    );
  }
  if (total) {
    conditions.push(
      hasClaim(builder(`claims.${total.name}`, '>', 0), total.payer),
    );
  }
  if (hasDiscrepancy) {
    conditions.push(
      hasClaim(builder('claims.discrepancy', 'in', UNSETTLED_DISCREPANCIES)),
    );
  }
  return conditions;
}

function isInRange(
  date: Expression<string | null>,
  { startDate = '0000-01-01', endDate = '9999-12-31' }: Partial<DateRange>,
): Condition {
  return builder.between(date, startDate, endDate);
}

/** Without `payer`, the claim of either payer can match. */
function hasClaim(condition: Condition, payer?: Payer): Condition {
  return builder.exists(
    builder
      .selectFrom('claims')
      .select('claims.billId')
      .whereRef('claims.billId', '=', 'bills.id')
      .where('claims.payer', 'in', payer ? [payer] : PAYERS)
      .where(condition),
  );
}

/** Uses `instr`, because `like` would treat "%" and "_" as wildcards. */
function matchesSearchTerm(
  term: string,
  profiles: readonly Profile[],
): Condition {
  const namedProfiles = profiles.filter(profile =>
    normalizeSearchText(profile.name).includes(term),
  );
  return builder.or([
    sql<SqlBool>`instr(bills.searchText, ${term}) > 0`,
    builder('bills.profileId', 'in', getIds(namedProfiles)),
  ]);
}
