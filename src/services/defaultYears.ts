import { countBills } from '../db/billAggregates';
import { getYear, getYearRange } from '../domain/calendarDate';
import { getToday, type ServiceContext } from './context';

export interface DefaultYears {
  /** The previous year until the current one has a bill. */
  overviewYear: number;
  /** The previous year at least until its tax return is due. */
  taxYear: number;
}

/** The month and day by which a German tax return is due (AO § 149). */
const TAX_RETURN_DEADLINE = '07-31';

/** The years that the screens open with. The previous year needs a bill to qualify. */
export async function getDefaultYears(
  context: ServiceContext,
): Promise<DefaultYears> {
  const today = getToday(context);
  const currentYear = getYear(today);
  const previousYear = currentYear - 1;

  if (!(await hasBills(context, previousYear))) {
    return { overviewYear: currentYear, taxYear: currentYear };
  }
  if (!(await hasBills(context, currentYear))) {
    return { overviewYear: previousYear, taxYear: previousYear };
  }
  const isBeforeDeadline = today <= `${currentYear}-${TAX_RETURN_DEADLINE}`;
  return {
    overviewYear: currentYear,
    taxYear: isBeforeDeadline ? previousYear : currentYear,
  };
}

async function hasBills(
  { database }: ServiceContext,
  year: number,
): Promise<boolean> {
  return (await countBills(database, { dateRange: getYearRange(year) })) > 0;
}
