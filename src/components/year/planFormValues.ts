import {
  yearPlanInputSchema,
  type YearPlanInput,
} from '../../domain/records/yearPlan';
import { centsSchema } from '../../domain/validation';

const optionalCentsSchema = centsSchema
  .nullable()
  .transform(cents => cents ?? 0);

/** Stores an empty amount field as 0. */
export const planFormSchema = yearPlanInputSchema.extend({
  deductibleCents: optionalCentsSchema,
  expectedRefundCents: optionalCentsSchema,
  insurerDeductibleCents: optionalCentsSchema,
});

/** Shows an amount of 0 as an empty field. */
export function createPlanFormValues(plan: YearPlanInput) {
  return {
    ...plan,
    deductibleCents: plan.deductibleCents || null,
    expectedRefundCents: plan.expectedRefundCents || null,
    insurerDeductibleCents: plan.insurerDeductibleCents || null,
  };
}
