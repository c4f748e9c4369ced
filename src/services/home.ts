import { selectUnfinishedBills } from '../db/bills';
import { selectOutstandingClaims, sumClaimsByPayer } from '../db/claims';
import {
  getYear,
  getYearRange,
  type CalendarDate,
} from '../domain/calendarDate';
import type { ClaimTotals } from '../domain/claim';
import { sumCents } from '../domain/money';
import type { Payer } from '../domain/payer';
import { deriveTasks, type Task } from '../domain/tasks';
import type { ServiceContext } from './context';

export interface HomeSummary {
  year: number;
  /** For the bills dated in `year`. */
  totals: Record<Payer, ClaimTotals>;
  outstandingCents: number;
  earlierOutstandingCents: number;
  /** Both payers' open totals for the bills dated in `year - 1`. */
  previousYearOpenCents: number;
}

export async function getHomeSummary(
  { database }: ServiceContext,
  year: number,
): Promise<HomeSummary> {
  const totals = await sumClaimsByPayer(database, getYearRange(year));
  const previousYearTotals = await sumClaimsByPayer(
    database,
    getYearRange(year - 1),
  );
  const outstandingClaims = await selectOutstandingClaims(database);
  const earlierClaims = outstandingClaims.filter(
    claim => getYear(claim.billDate) < year,
  );
  return {
    year,
    totals,
    outstandingCents: sumCents(
      Object.values(totals),
      payerTotals => payerTotals.outstandingCents,
    ),
    previousYearOpenCents: sumCents(
      Object.values(previousYearTotals),
      payerTotals => payerTotals.openCents,
    ),
    earlierOutstandingCents: sumCents(
      earlierClaims,
      claim => claim.outstandingCents,
    ),
  };
}

/** The current and future tasks of all years, most urgent first. */
export async function listTasks(
  { database }: ServiceContext,
  today: CalendarDate,
): Promise<Task[]> {
  return deriveTasks(await selectUnfinishedBills(database), today);
}

export async function listActiveTasks(
  context: ServiceContext,
  today: CalendarDate,
): Promise<Task[]> {
  return (await listTasks(context, today)).filter(task => task.isActive);
}
