import type { Unsubscribe } from '../types/device';
import type { NotificationTarget } from '../types/notifications';

type PressListener = (target: NotificationTarget) => void;

interface PressDispatcher {
  /** Ignores a `deliveryId` that it has seen before. */
  dispatchPress(deliveryId: string, target: NotificationTarget): void;
  subscribe(listener: PressListener): Unsubscribe;
}

/** Buffers the latest notification press until a listener subscribes. */
export function createPressDispatcher(): PressDispatcher {
  const listeners = new Set<PressListener>();
  const seenDeliveryIds = new Set<string>();
  let bufferedTarget: NotificationTarget | null = null;

  function flushBuffer(): void {
    if (bufferedTarget === null || listeners.size === 0) {
      return;
    }
    const target = bufferedTarget;
    bufferedTarget = null;
    for (const listener of listeners) {
      listener(target);
    }
  }

  return {
    dispatchPress(deliveryId, target) {
      if (!seenDeliveryIds.has(deliveryId)) {
        seenDeliveryIds.add(deliveryId);
        bufferedTarget = target;
        flushBuffer();
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      flushBuffer();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
