import { sql } from 'kysely';
import { TREATMENT_DATE } from './billConditions';
import { IS_EFFECTIVE_NOTICE } from './notices';
import type { Database } from './schema';

/** Each year that has a bill, a treatment, a withholding or a plan. */
export async function selectYearsWithData(
  database: Database,
): Promise<number[]> {
  const { rows } = await sql<{ year: number }>`
    select cast(substr(billDate, 1, 4) as integer) as year
      from bills where deletedAt is null
    union select cast(substr(${TREATMENT_DATE}, 1, 4) as integer)
      from bills where deletedAt is null
    union select value ->> 'year'
      from notices, json_each(withholdings) where ${IS_EFFECTIVE_NOTICE}
    union select year
      from yearPlans where deletedAt is null`.execute(database);
  return rows.map(row => row.year);
}
