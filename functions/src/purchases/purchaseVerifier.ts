import type { PurchaseProof } from '../requests';

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'de.belegklar.app';
export const PREMIUM_PRODUCT_ID = 'de.belegklar.app.premium';

/**
 * Resolves an id that is the same for every proof of one purchase, or rejects
 * with the `purchase_proof_invalid` refusal.
 */
export type PurchaseVerifier = (proof: PurchaseProof) => Promise<string>;
