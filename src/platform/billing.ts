import { Platform } from 'react-native';
import { AppError } from '../domain/errors';
import type { Billing, PurchaseProof } from '../types/billing';
import { getNativeErrorCode } from './nativeErrors';
import { NativeBilling } from './specs/NativeBilling';

const PRODUCT_ID = 'de.belegklar.app.premium';

function throwStoreError(error: unknown): never {
  const isPurchaseFailure = getNativeErrorCode(error) === 'purchase_failed';
  throw new AppError(
    isPurchaseFailure ? 'purchase_failed' : 'store_unreachable',
    String(error),
  );
}

async function getPurchaseProof(): Promise<PurchaseProof | null> {
  const purchase =
    await NativeBilling.getSignedPurchase(PRODUCT_ID).catch(throwStoreError);
  if (purchase === null) {
    return null;
  }
  const { payload, signature } = purchase;
  return Platform.OS === 'ios'
    ? { store: 'app_store', signedTransaction: payload }
    : { store: 'play_store', originalJson: payload, signature };
}

async function isPremium(): Promise<boolean> {
  return (await getPurchaseProof()) !== null;
}

export const billing: Billing = {
  async getProduct() {
    const priceText =
      await NativeBilling.getPriceText(PRODUCT_ID).catch(throwStoreError);
    return { priceText };
  },
  purchase: () =>
    NativeBilling.purchaseProduct(PRODUCT_ID).catch(throwStoreError),
  async restore() {
    const result = await NativeBilling.syncPurchases().catch(throwStoreError);
    if (result === 'cancelled') {
      throw new AppError('cancelled', 'The store sign-in was cancelled');
    }
    return isPremium();
  },
  isPremium,
  getPurchaseProof,
  subscribeToUpdates(listener) {
    const subscription = NativeBilling.onPurchasesChanged(listener);
    return () => {
      subscription.remove();
    };
  },
};
