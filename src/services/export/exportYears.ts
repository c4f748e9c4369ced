import { selectBillingYears } from '../../db/exportQueries';
import { getYear } from '../../domain/calendarDate';
import { getToday, type ServiceContext } from '../context';

/** The current year and each year with a bill or a payment, latest first. */
export async function listExportYears(
  context: ServiceContext,
): Promise<number[]> {
  const years = new Set(await selectBillingYears(context.database));
  years.add(getYear(getToday(context)));
  return [...years].sort((left, right) => right - left);
}
