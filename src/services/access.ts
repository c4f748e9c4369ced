import { countBills } from '../db/billAggregates';
import { selectDeviceState } from '../db/deviceState';
import { selectProfiles } from '../db/profiles';
import type { Database } from '../db/schema';
import { selectSyncState } from '../db/syncState';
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
  const syncState = await selectSyncState(database);
  const profiles = await selectProfiles(database);
  return {
    isPremium: isPremium || syncState?.hasSharedPremium === 1,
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

/** Rejects with `read_only` on a viewer device. */
export async function assertNotViewer(database: Database): Promise<void> {
  const { syncRole } = await selectDeviceState(database);
  if (syncRole === 'viewer') {
    throw new AppError('read_only', 'syncRole is "viewer"');
  }
}
