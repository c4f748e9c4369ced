import { selectBills } from '../db/bills';
import { selectWithholdingNotices } from '../db/notices';
import { selectProfiles } from '../db/profiles';
import type { Database } from '../db/schema';
import { selectYearsWithData } from '../db/years';
import { canUseFeature } from '../domain/access';
import type { BillFilter } from '../domain/billFilter';
import { getYear, getYearRange } from '../domain/calendarDate';
import {
  attributeWithholdings,
  calculateTotalCosts,
  type AttributedWithholding,
  type Costs,
} from '../domain/costs';
import {
  calculateRefundStatus,
  getRefundRecommendation,
  type RefundRecommendation,
  type RefundStatus,
} from '../domain/refund';
import { getAccess } from './access';
import { getToday, type ServiceContext } from './context';
import {
  countInsurerSubmissions,
  getHeldBillFilter,
  listPlanCoverages,
  type PlanCoverage,
} from './refundPlans';

export interface RefundOverview extends PlanCoverage, RefundStatus {
  /** `null` without Premium. */
  recommendation: RefundRecommendation | null;
  heldBillFilter: BillFilter;
  /** The plan's bills that the insurer has already received. */
  submittedBillCount: number;
}

export interface YearOverview {
  year: number;
  /** Whether the year has a bill, a treatment, a withholding or a plan. */
  hasData: boolean;
  billCount: number;
  costs: Costs;
  /** The annual amount that `costs.withheldCents.benefits` counts towards. */
  deductibleCents: number;
  /** What the benefits office withheld towards it, oldest notice first. */
  deductibleWithholdings: AttributedWithholding[];
  /** The household's plan first. */
  refunds: RefundOverview[];
}

export async function getYearOverview(
  { database }: ServiceContext,
  year: number,
): Promise<YearOverview> {
  const hasRecommendation = canUseFeature(
    await getAccess({ database }),
    'recommendation',
  );
  const bills = await selectBills(database, { dateRange: getYearRange(year) });
  const coverages = await listPlanCoverages(database, year);
  const withholdings = await listWithholdings(database, year);
  return {
    year,
    hasData: (await selectYearsWithData(database)).includes(year),
    billCount: bills.length,
    costs: calculateTotalCosts(bills, withholdings),
    deductibleCents: coverages[0].plan.deductibleCents,
    deductibleWithholdings: withholdings.filter(
      ({ payer }) => payer === 'benefits',
    ),
    refunds: await Promise.all(
      coverages.map(coverage =>
        getRefundOverview(database, coverage, hasRecommendation),
      ),
    ),
  };
}

/** The last three years and every other year with data, newest first. */
export async function listOverviewYears(
  context: ServiceContext,
): Promise<number[]> {
  const currentYear = getYear(getToday(context));
  const years = new Set([
    currentYear,
    currentYear - 1,
    currentYear - 2,
    ...(await selectYearsWithData(context.database)),
  ]);
  return [...years].sort((left, right) => right - left);
}

/** What both payers withheld towards the deductibles of `year`. */
export async function listWithholdings(
  database: Database,
  year: number,
): Promise<AttributedWithholding[]> {
  const notices = await selectWithholdingNotices(database, year);
  const withholdings = attributeWithholdings(
    notices,
    await selectProfiles(database),
  );
  return withholdings.filter(withholding => withholding.year === year);
}

async function getRefundOverview(
  database: Database,
  coverage: PlanCoverage,
  hasRecommendation: boolean,
): Promise<RefundOverview> {
  const heldBillFilter = getHeldBillFilter(coverage);
  const status = calculateRefundStatus(
    coverage.plan,
    await selectBills(database, heldBillFilter),
  );
  const recommendation = hasRecommendation
    ? getRefundRecommendation(coverage.plan, status)
    : null;
  return {
    ...coverage,
    ...status,
    recommendation,
    heldBillFilter,
    submittedBillCount: await countInsurerSubmissions(database, coverage),
  };
}
