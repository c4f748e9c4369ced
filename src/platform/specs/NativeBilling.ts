import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** Codegen cannot import types, so this file declares its own. */
interface SignedPurchase {
  /** App Store: the transaction as a JWS. Play: the purchase's original JSON. */
  payload: string;
  /** Play: the signature of `payload`. Empty for a JWS, which contains its own. */
  signature: string;
}

/** StoreKit 2 on iOS, Play Billing on Android. Non-consumable products only. */
export interface Spec extends TurboModule {
  getPriceText(productId: string): Promise<string>;
  /** Rejects with the code `store_unreachable` or `purchase_failed`. */
  purchaseProduct(
    productId: string,
  ): Promise<'purchased' | 'pending' | 'cancelled'>;
  /** Refreshes the device's purchases. The App Store asks the user to sign in. */
  syncPurchases(): Promise<'synced' | 'cancelled'>;
  /** Resolves `null` when the store account does not own `productId`. */
  getSignedPurchase(productId: string): Promise<SignedPurchase | null>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export const NativeBilling =
  TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
