import { selectBills } from '../db/bills';
import { selectWithholdingNotices } from '../db/notices';
import { selectProfiles } from '../db/profiles';
import type { Database } from '../db/schema';
import { canUseFeature } from '../domain/access';
import type { BillFilter } from '../domain/billFilter';
import { getYearRange } from '../domain/calendarDate';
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
import type { ServiceContext } from './context';
import {
  getHeldBillFilter,
  listPlanCoverages,
  type PlanCoverage,
} from './refundPlans';

export interface RefundOverview extends PlanCoverage, RefundStatus {
  /** `null` without Premium. */
  recommendation: RefundRecommendation | null;
  heldBillFilter: BillFilter;
}

export interface YearOverview {
  year: number;
  costs: Costs;
  /** The annual amount that `costs.withheldCents.benefits` counts towards. */
  deductibleCents: number;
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
  return {
    year,
    costs: calculateTotalCosts(bills, await listWithholdings(database, year)),
    deductibleCents: coverages[0].plan.deductibleCents,
    refunds: await Promise.all(
      coverages.map(coverage =>
        getRefundOverview(database, coverage, hasRecommendation),
      ),
    ),
  };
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
  return { ...coverage, ...status, recommendation, heldBillFilter };
}
