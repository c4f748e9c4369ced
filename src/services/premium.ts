import { selectDeviceState, updateDeviceState } from '../db/deviceState';
import type { Product, PurchaseResult } from '../types/billing';
import { applyTimeout } from '../utils/timeout';
import { runTransaction, type ServiceContext } from './context';

export const STORE_TIMEOUT_MS = 15_000;
/** Longer, because the store may ask the user to sign in. */
export const RESTORE_TIMEOUT_MS = 60_000;

export function getPremiumProduct({
  platform,
}: ServiceContext): Promise<Product> {
  return applyTimeout(platform.billing.getProduct(), STORE_TIMEOUT_MS);
}

/** Has no timeout: the user may spend minutes in the store's dialog. */
export async function purchasePremium(
  context: ServiceContext,
): Promise<PurchaseResult> {
  const result = await context.platform.billing.purchase();
  if (result === 'purchased') {
    await cachePremiumFlag(context, true);
  }
  return result;
}

/** Resolves whether the store account owns Premium. */
export function restorePremium(context: ServiceContext): Promise<boolean> {
  return reconcilePremiumFlag(context, () =>
    applyTimeout(context.platform.billing.restore(), RESTORE_TIMEOUT_MS),
  );
}

/** Rejects, and keeps the cached flag, when the store gives no definite answer. */
export async function refreshPremium(context: ServiceContext): Promise<void> {
  await reconcilePremiumFlag(context, () =>
    applyTimeout(context.platform.billing.isPremium(), STORE_TIMEOUT_MS),
  );
}

/**
 * Compares the response with the flag as it was before the request, so a stale
 * `false` cannot undo a purchase that completed while it was in flight.
 */
async function reconcilePremiumFlag(
  context: ServiceContext,
  requestEntitlement: () => Promise<boolean>,
): Promise<boolean> {
  const stateBeforeRequest = await selectDeviceState(context.database);
  const isPremium = await requestEntitlement();
  if (isPremium !== stateBeforeRequest.isPremium) {
    await cachePremiumFlag(context, isPremium);
  }
  return isPremium;
}

/** Skips an unchanged flag, because each commit refetches the mounted queries. */
async function cachePremiumFlag(
  context: ServiceContext,
  isPremium: boolean,
): Promise<void> {
  const deviceState = await selectDeviceState(context.database);
  if (isPremium !== deviceState.isPremium) {
    await runTransaction(context, transaction =>
      updateDeviceState(transaction, { isPremium }),
    );
  }
}
