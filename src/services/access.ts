import { countBills } from '../db/billAggregates';
import { selectDeviceState } from '../db/deviceState';
import { selectProfiles } from '../db/profiles';
import type { Database } from '../db/schema';
import {
  canUseFeature,
  type Access,
  type PremiumFeature,
} from '../domain/access';
import { AppError } from '../domain/errors';
import type { ServiceContext } from './context';

export async function getAccess({
  database,
}: Pick<ServiceContext, 'database'>): Promise<Access> {
  const { isPremium, syncRole } = await selectDeviceState(database);
  const profiles = await selectProfiles(database);
  return {
    isPremium,
    syncRole,
    billCount: await countBills(database),
    profileCount: profiles.length,
  };
}

export async function assertFeatureAvailable(
  database: Database,
  feature: PremiumFeature,
): Promise<void> {
  if (!canUseFeature(await getAccess({ database }), feature)) {
    throw new AppError(
      'premium_required',
      `Feature "${feature}" requires Premium`,
    );
  }
}
