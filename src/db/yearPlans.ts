import type { YearPlan } from '../domain/records/yearPlan';
import type { Database } from './schema';

export function selectYearPlans(
  database: Database,
  year: number,
): Promise<YearPlan[]> {
  return database
    .selectFrom('yearPlans')
    .selectAll()
    .where('year', '=', year)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
}
