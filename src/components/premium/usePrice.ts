import { useEffect, useState } from 'react';
import { useServiceContext } from '../../hooks/useRuntime';
import { getPremiumProduct } from '../../services/premium';
import { getErrorOutcome, type StoreOutcome } from './storeOutcome';

type Price =
  | { status: 'loading' }
  | { status: 'loaded'; priceText: string }
  | { status: 'failed'; outcome: StoreOutcome };

export function usePrice(): { price: Price; reloadPrice: () => void } {
  const context = useServiceContext();
  const [price, setPrice] = useState<Price>({ status: 'loading' });

  useEffect(() => {
    if (price.status === 'loading') {
      getPremiumProduct(context).then(
        ({ priceText }) => setPrice({ status: 'loaded', priceText }),
        (error: unknown) =>
          setPrice({ status: 'failed', outcome: getErrorOutcome(error) }),
      );
    }
  }, [context, price.status]);

  return { price, reloadPrice: () => setPrice({ status: 'loading' }) };
}
