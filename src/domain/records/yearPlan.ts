import { z } from 'zod/v3';
import { centsSchema, idSchema, yearSchema } from '../validation';
import { metadataSchema } from './metadata';

export const REFUND_DECISIONS = ['undecided', 'wait', 'submitted'] as const;

export const yearPlanInputSchema = z.object({
  year: yearSchema,
  /** `null` for the household's plan, which covers everyone without their own. */
  profileId: idSchema.nullable(),
  /** The benefits office's annual deductible. Read from the household's plan. */
  deductibleCents: centsSchema,
  insurerDeductibleCents: centsSchema,
  expectedRefundCents: centsSchema,
  refundDecision: z.enum(REFUND_DECISIONS),
});

export const yearPlanSchema = z.object({
  ...metadataSchema.shape,
  ...yearPlanInputSchema.shape,
});

export type RefundDecision = (typeof REFUND_DECISIONS)[number];
export type YearPlanInput = z.infer<typeof yearPlanInputSchema>;
export type YearPlan = z.infer<typeof yearPlanSchema>;

/** Derived, so that two devices that create the same plan create one record. */
export function getYearPlanId(year: number, profileId: string | null): string {
  return `${year}:${profileId ?? 'household'}`;
}
