export const FREE_BILL_LIMIT = 10;
export const FREE_PROFILE_LIMIT = 2;

export type SyncRole = 'off' | 'owner' | 'viewer';

export type PremiumFeature =
  'add_bill' | 'add_profile' | 'recommendation' | 'export' | 'sync';

/** What decides which actions this device may take. */
export interface Access {
  /**
   * The store's last definite answer, or `true` on an invited owner device. The
   * server never trusts it.
   */
  isPremium: boolean;
  syncRole: SyncRole;
  billCount: number;
  profileCount: number;
}

export function canUseFeature(
  access: Access,
  feature: PremiumFeature,
): boolean {
  switch (feature) {
    case 'add_bill':
      return access.isPremium || access.billCount < FREE_BILL_LIMIT;
    case 'add_profile':
      return access.isPremium || access.profileCount < FREE_PROFILE_LIMIT;
    default:
      return access.isPremium;
  }
}
