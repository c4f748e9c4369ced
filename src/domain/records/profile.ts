import { z } from 'zod/v3';
import {
  calendarDateSchema,
  createRangeSchema,
  createRequiredTextSchema,
  createTextSchema,
  rateSchema,
} from '../validation';
import { metadataSchema } from './metadata';

export const RELATIONS = ['self', 'spouse', 'child', 'other'] as const;

export const ratesSchema = z.object({
  benefitRate: rateSchema,
  insurerRate: rateSchema,
});

/** The fields that the user edits. The rates are the most recent ones. */
export const profileInputSchema = z.object({
  name: createRequiredTextSchema(40),
  relation: z.enum(RELATIONS),
  ...ratesSchema.shape,
  insurerName: createTextSchema(80),
  officeName: createTextSchema(80),
  /** Months from the bill date. `null` until the user chooses. */
  filingDeadlineMonths: createRangeSchema(
    1,
    120,
    'deadline_out_of_range',
  ).nullable(),
});

export const profileSchema = z.object({
  ...metadataSchema.shape,
  ...profileInputSchema.shape,
  /** Superseded rates, oldest first. `validUntil` is inclusive. */
  earlierRates: z.array(ratesSchema.extend({ validUntil: calendarDateSchema })),
});

export type Rates = z.infer<typeof ratesSchema>;
export type ProfileInput = z.infer<typeof profileInputSchema>;
export type Profile = z.infer<typeof profileSchema>;
