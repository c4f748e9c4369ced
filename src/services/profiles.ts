import { countBills, selectBillIds } from '../db/billAggregates';
import { selectOutstandingClaims } from '../db/claims';
import { selectProfiles } from '../db/profiles';
import { selectRecord, selectRecords } from '../db/records';
import type { Database } from '../db/schema';
import { AppError } from '../domain/errors';
import { sumCents } from '../domain/money';
import {
  hasSameRates,
  isAffectedByRateChange,
  pickRates,
  truncateRateHistory,
  type RatesStart,
} from '../domain/rates';
import type { Bill } from '../domain/records/bill';
import {
  profileInputSchema,
  type Profile,
  type ProfileInput,
  type Rates,
} from '../domain/records/profile';
import { reopenAfterBillEdit } from '../domain/settlements';
import { parseInput } from '../domain/validation';
import { assertFeatureAvailable } from './access';
import type { ServiceContext } from './context';
import { createMetadata, editRecords, markDeleted } from './editRecords';

export interface ProfileSummary extends Profile {
  billCount: number;
  outstandingCents: number;
}

interface UpdateProfileRequest {
  profileId: string;
  input: ProfileInput;
  /** From when the rates in `input` apply. Ignored when they are unchanged. */
  ratesStart: RatesStart;
}

interface RateChange {
  profileId: string;
  rates: Rates;
  ratesStart: RatesStart;
}

export function listProfiles({ database }: ServiceContext): Promise<Profile[]> {
  return selectProfiles(database);
}

export async function listProfileSummaries({
  database,
}: ServiceContext): Promise<ProfileSummary[]> {
  const profiles = await selectProfiles(database);
  const claims = await selectOutstandingClaims(database);
  return Promise.all(
    profiles.map(async profile => ({
      ...profile,
      billCount: await countBills(database, { profileIds: [profile.id] }),
      outstandingCents: sumCents(
        claims.filter(claim => claim.profileId === profile.id),
        claim => claim.outstandingCents,
      ),
    })),
  );
}

/** Resolves the profile's id. */
export async function createProfile(
  context: ServiceContext,
  input: ProfileInput,
): Promise<string> {
  const profile: Profile = {
    ...createMetadata(context),
    ...parseInput(profileInputSchema, input),
    earlierRates: [],
  };
  await editRecords(context, async transaction => {
    await assertFeatureAvailable(transaction, 'add_profile');
    return { profiles: [profile] };
  });
  return profile.id;
}

export async function updateProfile(
  context: ServiceContext,
  request: UpdateProfileRequest,
): Promise<void> {
  const { profileId, ratesStart } = request;
  const input = parseInput(profileInputSchema, request.input);
  const rates = pickRates(input);

  await editRecords(context, async transaction => {
    const storedProfile = await selectRecord(
      transaction,
      'profiles',
      profileId,
    );
    const profile = { ...storedProfile, ...input, deletedAt: null };
    if (hasSameRates(storedProfile, rates)) {
      return { profiles: [profile] };
    }
    const bills = await listAffectedBills(transaction, {
      profileId,
      rates,
      ratesStart,
    });
    return {
      profiles: [
        {
          ...profile,
          earlierRates: truncateRateHistory(storedProfile, ratesStart),
        },
      ],
      bills: bills.map(bill =>
        reopenAfterBillEdit(bill, { ...bill, ...rates }),
      ),
    };
  });
}

export async function countAffectedBills(
  { database }: ServiceContext,
  change: RateChange,
): Promise<number> {
  return (await listAffectedBills(database, change)).length;
}

export function deleteProfile(
  context: ServiceContext,
  profileId: string,
): Promise<void> {
  return editRecords(context, async transaction => {
    const billCount = await countBills(transaction, {
      profileIds: [profileId],
    });
    if (billCount > 0) {
      throw new AppError(
        'profile_has_bills',
        `Profile ${profileId} has ${billCount} bills`,
      );
    }
    return {
      profiles: [
        markDeleted(
          context,
          await selectRecord(transaction, 'profiles', profileId),
        ),
      ],
    };
  });
}

async function listAffectedBills(
  database: Database,
  { profileId, rates, ratesStart }: RateChange,
): Promise<Bill[]> {
  const billIds = await selectBillIds(database, { profileIds: [profileId] });
  const bills = await selectRecords(database, 'bills', billIds);
  return bills.filter(bill => isAffectedByRateChange(bill, rates, ratesStart));
}
