import type { CalendarDate } from '../../domain/calendarDate';
import { resolveBillRates } from '../../domain/rates';
import {
  BILL_DEFAULTS,
  type Bill,
  type BillInput,
} from '../../domain/records/bill';
import type { DocumentSummary } from '../../domain/records/document';
import {
  ratesSchema,
  type Profile,
  type Rates,
} from '../../domain/records/profile';
import type { WithEmptyFields } from '../../hooks/useForm';

export interface BillFormValues extends Omit<
  WithEmptyFields<BillInput, 'profileId' | 'amountCents' | 'reminderDays'>,
  'rateOverride'
> {
  rateOverride: WithEmptyFields<Rates, keyof Rates> | null;
  documents: DocumentSummary[];
}

/** In a family, the user must choose the person, because the rates depend on it. */
export function createNewBillValues(
  profiles: readonly Profile[],
  today: CalendarDate,
  documents: DocumentSummary[],
): BillFormValues {
  const onlyProfile = profiles.length === 1 ? profiles[0] : undefined;
  return {
    ...BILL_DEFAULTS,
    profileId: onlyProfile?.id ?? null,
    provider: '',
    amountCents: null,
    billDate: today,
    documents,
  };
}

/** Keeps what recurs each month, and drops what identifies one bill. */
export function createCopiedBillValues(
  bill: BillInput,
  today: CalendarDate,
): BillFormValues {
  return {
    ...bill,
    billDate: today,
    treatmentDate: null,
    invoiceNumber: '',
    dueDate: null,
    paidDate: null,
    transferCents: null,
    documents: [],
  };
}

/** The rates that saving `values` would store, or `undefined` while they are incomplete. */
export function previewBillRates(
  values: BillFormValues,
  profiles: readonly Profile[],
  storedBill?: Bill,
): Rates | undefined {
  if (values.rateOverride) {
    return ratesSchema.safeParse(values.rateOverride).data;
  }
  const profile = profiles.find(({ id }) => id === values.profileId);
  return (
    profile &&
    resolveBillRates(
      { ...values, profileId: profile.id, rateOverride: null },
      profile,
      storedBill,
    )
  );
}
