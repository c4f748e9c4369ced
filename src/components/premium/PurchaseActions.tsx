import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { RefreshCwIcon } from '../icons';
import { StoreOutcomeBanner } from './StoreOutcomeBanner';
import { usePrice } from './usePrice';
import { usePurchase } from './usePurchase';

/** The paywall's buttons, below the outcome of the latest store request. */
export function PurchaseActions() {
  const { t } = useTranslation(['premium', 'common']);
  const { price, reloadPrice } = usePrice();
  const { activeRequest, outcome, startRequest, clearOutcome } = usePurchase();
  const isPurchasing = activeRequest === 'purchase';
  const isRestoring = activeRequest === 'restore';
  const isLoadingPrice = price.status === 'loading';
  const visibleOutcome =
    outcome ?? (price.status === 'failed' ? price.outcome : null);

  function retryPriceRequest() {
    clearOutcome();
    reloadPrice();
  }

  return (
    <>
      {visibleOutcome && <StoreOutcomeBanner outcome={visibleOutcome} />}
      {price.status === 'loaded' ? (
        <Button
          label={
            isPurchasing
              ? t('purchasing')
              : t('buy', { priceText: price.priceText })
          }
          isBusy={isPurchasing}
          isDisabled={isRestoring}
          onPress={() => startRequest('purchase')}
        />
      ) : (
        <Button
          icon={RefreshCwIcon}
          label={isLoadingPrice ? t('loadingPrice') : t('common:actions.retry')}
          isBusy={isLoadingPrice}
          onPress={retryPriceRequest}
        />
      )}
      <AppText variant="caption" isCentered>
        {t('oneTimePurchase')}
      </AppText>
      <Button
        variant="text"
        label={isRestoring ? t('restoring') : t('restore')}
        isBusy={isRestoring}
        isDisabled={isPurchasing}
        onPress={() => startRequest('restore')}
      />
    </>
  );
}
