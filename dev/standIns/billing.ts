import { AppError } from '../../src/domain/errors';
import type { Billing } from '../../src/types/billing';
import { simulateConnection, type Controls } from './controls';

/** A store that succeeds, fails, cancels, stays pending or stalls on demand. */
export function createFakeBilling(controls: Controls): Billing {
  const { getState, updateState, subscribe } = controls;

  function connectToStore(): Promise<void> {
    return simulateConnection(controls).catch((error: unknown) => {
      throw new AppError('store_unreachable', String(error));
    });
  }

  async function hasPurchase(): Promise<boolean> {
    await connectToStore();
    return getState().purchaseId !== null;
  }

  return {
    async getProduct() {
      await connectToStore();
      return { priceText: '14,99 €' };
    },
    async purchase() {
      await connectToStore();
      const { purchaseResult, purchaseId } = getState();
      if (purchaseResult === 'failed') {
        throw new AppError('purchase_failed', 'purchaseResult is "failed"');
      }
      if (purchaseResult === 'purchased') {
        updateState({ purchaseId: purchaseId ?? createPurchaseId() });
      }
      return purchaseResult;
    },
    restore: hasPurchase,
    isPremium: hasPurchase,
    async getPurchaseProof() {
      await connectToStore();
      const { purchaseId } = getState();
      return purchaseId === null
        ? null
        : {
            store: 'app_store',
            signedTransaction: `fake-purchase:${purchaseId}`,
          };
    },
    subscribeToUpdates(listener) {
      let reportedPurchaseId = getState().purchaseId;
      return subscribe(() => {
        if (getState().purchaseId !== reportedPurchaseId) {
          reportedPurchaseId = getState().purchaseId;
          listener();
        }
      });
    },
  };
}

export function createPurchaseId(): string {
  return Math.random().toString(36).slice(2);
}
