import { isValidIBAN } from 'ibantools';
import { z } from 'zod/v3';
import { mapPayers, type Payer } from '../payer';
import {
  calendarDateSchema,
  centsSchema,
  createRangeSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  positiveCentsSchema,
} from '../validation';
import { metadataSchema } from './metadata';
import { ratesSchema } from './profile';

export const BILL_CATEGORIES = [
  'doctor',
  'dentist',
  'pharmacy',
  'hospital',
  'aids',
  'care',
  'other',
] as const;

const ibanSchema = z
  .string()
  .transform(text => text.toUpperCase().replace(/^\s*IBAN:?|[\s.-]/g, ''))
  .refine(iban => iban === '' || isValidIBAN(iban), 'iban_invalid');

const billFieldsSchema = z.object({
  profileId: idSchema,
  provider: createRequiredTextSchema(80),
  billDate: calendarDateSchema,
  amountCents: positiveCentsSchema,
  category: z.enum(BILL_CATEGORIES),
  /** The two parts of a care bill. `null` in every other category. */
  careHealthCents: centsSchema.nullable(),
  careCareCents: centsSchema.nullable(),
  holdForRefund: z.boolean(),
  reminderDays: createRangeSchema(7, 180, 'reminder_days_out_of_range'),
  note: createTextSchema(2000),
  /** `null` means `billDate`. */
  treatmentDate: calendarDateSchema.nullable(),
  /** The basis of the expected shares. `null` means `amountCents`. */
  eligibleCents: centsSchema.nullable(),
  /** Rates for this bill alone, instead of the profile's. */
  rateOverride: ratesSchema.nullable(),
  invoiceNumber: createTextSchema(60),
  dueDate: calendarDateSchema.nullable(),
  paidDate: calendarDateSchema.nullable(),
  iban: ibanSchema,
  /** The amount to transfer to the provider. `null` means `amountCents`. */
  transferCents: positiveCentsSchema.nullable(),
});

/** The fields that the user edits, with the rules that span several of them. */
export const billInputSchema = billFieldsSchema
  .transform(bill =>
    bill.category === 'care'
      ? bill
      : { ...bill, careHealthCents: null, careCareCents: null },
  )
  .refine(
    bill => bill.category !== 'care' || calculateCareRemainderCents(bill) === 0,
    { path: ['careCareCents'], message: 'care_parts_mismatch' },
  )
  .refine(bill => (bill.eligibleCents ?? 0) <= bill.amountCents, {
    path: ['eligibleCents'],
    message: 'eligible_exceeds_amount',
  })
  .refine(bill => bill.dueDate === null || bill.dueDate >= bill.billDate, {
    path: ['dueDate'],
    message: 'due_date_before_bill_date',
  });

/** What the user has done about a bill with one payer. */
const submissionSchema = z.object({
  submittedDate: calendarDateSchema.nullable(),
  /** When the user accepted the discrepancy. */
  acceptedDate: calendarDateSchema.nullable(),
  /** When the user objected to it (for the insurer: sent a query). */
  objectedDate: calendarDateSchema.nullable(),
});

export const billSchema = z.object({
  ...metadataSchema.shape,
  ...billFieldsSchema.shape,
  // The rates that apply: `rateOverride`, else the profile's at treatment.
  ...ratesSchema.shape,
  submissions: z.object(mapPayers(() => submissionSchema)),
});

export type BillCategory = (typeof BILL_CATEGORIES)[number];
export type BillInput = z.infer<typeof billInputSchema>;
export type Submission = z.infer<typeof submissionSchema>;
export type Bill = z.infer<typeof billSchema>;

export function updateSubmission(
  bill: Bill,
  payer: Payer,
  changes: Partial<Submission>,
): Bill {
  return {
    ...bill,
    submissions: {
      ...bill.submissions,
      [payer]: { ...bill.submissions[payer], ...changes },
    },
  };
}

/** The value of each optional field in a new bill. */
export const BILL_DEFAULTS = {
  category: 'doctor',
  careHealthCents: null,
  careCareCents: null,
  holdForRefund: false,
  reminderDays: 30,
  note: '',
  treatmentDate: null,
  eligibleCents: null,
  rateOverride: null,
  invoiceNumber: '',
  dueDate: null,
  paidDate: null,
  iban: '',
  transferCents: null,
} satisfies Partial<BillInput>;

/** The part of the amount that neither care part covers. Must be 0 to save. */
export function calculateCareRemainderCents(
  bill: Pick<
    z.infer<typeof billFieldsSchema>,
    'amountCents' | 'careHealthCents' | 'careCareCents'
  >,
): number {
  return (
    bill.amountCents - (bill.careHealthCents ?? 0) - (bill.careCareCents ?? 0)
  );
}
