import type { BillWithClaims } from './claim';
import { sumCents } from './money';
import type { Profile } from './records/profile';
import type { RefundDecision, YearPlanInput } from './records/yearPlan';

export type RefundRecommendation = 'wait' | 'submit_now';

export interface RefundStatus {
  heldBillCount: number;
  /** The expected insurer shares of the held-back bills. */
  heldBackCents: number;
  /** What submitting them would pay after the insurer's deductible. */
  submissionYieldCents: number;
}

export function createEmptyYearPlan(
  year: number,
  profileId: string | null,
): YearPlanInput {
  return {
    year,
    profileId,
    deductibleCents: 0,
    insurerDeductibleCents: 0,
    expectedRefundCents: 0,
    refundDecision: 'undecided',
  };
}

/** The household's plan covers everyone who has no plan in `yearPlans`. */
export function listCoveredProfiles(
  plan: YearPlanInput,
  yearPlans: readonly YearPlanInput[],
  profiles: readonly Profile[],
): Profile[] {
  return profiles.filter(profile =>
    plan.profileId === null
      ? !yearPlans.some(other => other.profileId === profile.id)
      : plan.profileId === profile.id,
  );
}

/** Whether a submission to the insurer can still cost the refund. */
export function isPlanOpen(plan: YearPlanInput): boolean {
  return plan.expectedRefundCents > 0 && plan.refundDecision !== 'submitted';
}

/** Only the change to `submitted` releases bills, so one held back later stays held. */
export function isReleasingHeldBills(
  storedDecision: RefundDecision | undefined,
  newDecision: RefundDecision,
): boolean {
  return newDecision === 'submitted' && storedDecision !== 'submitted';
}

export function calculateRefundStatus(
  plan: YearPlanInput,
  heldBills: readonly BillWithClaims[],
): RefundStatus {
  const heldBackCents = sumCents(
    heldBills,
    bill => bill.claims.insurer.heldBackCents,
  );
  return {
    heldBillCount: heldBills.length,
    heldBackCents,
    submissionYieldCents: Math.max(
      0,
      heldBackCents - plan.insurerDeductibleCents,
    ),
  };
}

export function getRefundRecommendation(
  plan: YearPlanInput,
  status: RefundStatus,
): RefundRecommendation {
  return status.submissionYieldCents < plan.expectedRefundCents
    ? 'wait'
    : 'submit_now';
}
