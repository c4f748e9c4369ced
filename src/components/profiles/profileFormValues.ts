import type {
  Profile,
  ProfileInput,
  Rates,
} from '../../domain/records/profile';
import type { WithEmptyFields } from '../../hooks/useForm';

export type ProfileFormValues = WithEmptyFields<ProfileInput, keyof Rates>;

/** A family member starts with the payers and the deadline of the first profile. */
export function createNewProfileValues([
  firstProfile,
]: readonly Profile[]): ProfileFormValues {
  return {
    name: '',
    relation: firstProfile ? 'child' : 'self',
    benefitRate: null,
    insurerRate: null,
    insurerName: firstProfile?.insurerName ?? '',
    officeName: firstProfile?.officeName ?? '',
    filingDeadlineMonths: firstProfile?.filingDeadlineMonths ?? null,
  };
}
