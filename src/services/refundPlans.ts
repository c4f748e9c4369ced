import { countBills, selectBillIds } from '../db/billAggregates';
import { selectProfiles } from '../db/profiles';
import { selectRecord, selectRecords } from '../db/records';
import type { Database } from '../db/schema';
import { selectYearPlans } from '../db/yearPlans';
import type { BillFilter } from '../domain/billFilter';
import { getYear } from '../domain/calendarDate';
import { getTreatmentDate } from '../domain/rates';
import type { Bill } from '../domain/records/bill';
import type { Profile } from '../domain/records/profile';
import {
  getYearPlanId,
  yearPlanInputSchema,
  type YearPlanInput,
} from '../domain/records/yearPlan';
import {
  createEmptyYearPlan,
  isPlanOpen,
  isReleasingHeldBills,
  listCoveredProfiles,
} from '../domain/refund';
import { parseInput } from '../domain/validation';
import { getIds, groupBy } from '../utils/collections';
import type { ServiceContext } from './context';
import { createMetadata, editRecords, markDeleted } from './editRecords';

export interface PlanCoverage {
  plan: YearPlanInput;
  /** The people whose bills count under `plan`. */
  profiles: Profile[];
}

export interface YearPlanDetail {
  plan: YearPlanInput;
  isStored: boolean;
  /** `null` for the household's plan. */
  profile: Profile | null;
  heldBillCount: number;
}

export interface RefundAtRisk {
  year: number;
  /** `null` for the household's plan. */
  profileName: string | null;
  expectedRefundCents: number;
}

/** The household's plan, stored or empty, followed by the personal plans. */
export async function listPlanCoverages(
  database: Database,
  year: number,
): Promise<[PlanCoverage, ...PlanCoverage[]]> {
  const plans = await selectYearPlans(database, year);
  const profiles = await selectProfiles(database);
  const toCoverage = (plan: YearPlanInput) => ({
    plan,
    profiles: listCoveredProfiles(plan, plans, profiles),
  });

  const householdPlan =
    plans.find(plan => plan.profileId === null) ??
    createEmptyYearPlan(year, null);
  const personalPlans = profiles.flatMap(profile =>
    plans.filter(plan => plan.profileId === profile.id),
  );
  return [toCoverage(householdPlan), ...personalPlans.map(toCoverage)];
}

export function getHeldBillFilter(coverage: PlanCoverage): BillFilter {
  return { ...getCoverageFilter(coverage), insurerStatus: 'held_back' };
}

export function countInsurerSubmissions(
  database: Database,
  coverage: PlanCoverage,
): Promise<number> {
  return countBills(database, {
    ...getCoverageFilter(coverage),
    total: { name: 'submittedCents', payer: 'insurer' },
  });
}

/** The stored plan, else an empty one. */
export async function getYearPlanDetail(
  { database }: ServiceContext,
  { year, profileId }: Pick<YearPlanInput, 'year' | 'profileId'>,
): Promise<YearPlanDetail> {
  const plans = await selectYearPlans(database, year);
  const storedPlan = plans.find(plan => plan.profileId === profileId);
  const plan = storedPlan ?? createEmptyYearPlan(year, profileId);
  const profiles = listCoveredProfiles(
    plan,
    plans,
    await selectProfiles(database),
  );
  return {
    plan,
    isStored: storedPlan !== undefined,
    profile:
      profileId === null
        ? null
        : await selectRecord(database, 'profiles', profileId),
    heldBillCount: await countBills(
      database,
      getHeldBillFilter({ plan, profiles }),
    ),
  };
}

/** The open plans under which `bills` would be the first insurer submission. */
export async function listRefundsAtRisk(
  database: Database,
  bills: readonly Bill[],
): Promise<RefundAtRisk[]> {
  const refunds: RefundAtRisk[] = [];
  for (const [year, yearBills] of groupBy(bills, bill =>
    getYear(getTreatmentDate(bill)),
  )) {
    for (const coverage of await listPlanCoverages(database, year)) {
      const { plan, profiles } = coverage;
      const affectedProfile = profiles.find(profile =>
        yearBills.some(bill => bill.profileId === profile.id),
      );
      if (
        affectedProfile &&
        isPlanOpen(plan) &&
        (await countInsurerSubmissions(database, coverage)) === 0
      ) {
        const profileName = plan.profileId ? affectedProfile.name : null;
        refunds.push({
          year,
          profileName,
          expectedRefundCents: plan.expectedRefundCents,
        });
      }
    }
  }
  return refunds;
}

/** Changing the decision to `submitted` releases the plan's held-back bills. */
export async function saveYearPlan(
  context: ServiceContext,
  planInput: YearPlanInput,
): Promise<void> {
  const input = parseInput(yearPlanInputSchema, planInput);
  const id = getYearPlanId(input.year, input.profileId);

  await editRecords(context, async transaction => {
    const storedPlans = await selectYearPlans(transaction, input.year);
    const storedPlan = storedPlans.find(plan => plan.id === id);
    const plan = { ...(storedPlan ?? createMetadata(context)), ...input, id };
    if (
      !isReleasingHeldBills(storedPlan?.refundDecision, plan.refundDecision)
    ) {
      return { yearPlans: [plan] };
    }

    const profiles = listCoveredProfiles(
      plan,
      storedPlans,
      await selectProfiles(transaction),
    );
    const heldBillIds = await selectBillIds(
      transaction,
      getHeldBillFilter({ plan, profiles }),
    );
    const heldBills = await selectRecords(transaction, 'bills', heldBillIds);
    return {
      yearPlans: [plan],
      bills: heldBills.map(bill => ({ ...bill, holdForRefund: false })),
    };
  });
}

/** Returns the person to the household's plan. */
export function deleteYearPlan(
  context: ServiceContext,
  { year, profileId }: { year: number; profileId: string },
): Promise<void> {
  return editRecords(context, async transaction => {
    const plan = await selectRecord(
      transaction,
      'yearPlans',
      getYearPlanId(year, profileId),
    );
    return { yearPlans: [markDeleted(context, plan)] };
  });
}

function getCoverageFilter({ plan, profiles }: PlanCoverage): BillFilter {
  return { profileIds: getIds(profiles), treatmentYear: plan.year };
}
