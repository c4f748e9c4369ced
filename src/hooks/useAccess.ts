import { canUseFeature, type PremiumFeature } from '../domain/access';
import { getAccess } from '../services/access';
import { useGetAccessQuery } from '../store/api/accessEndpoints';
import { useAppNavigation } from './useAppNavigation';
import { useServiceContext } from './useRuntime';
import { useToast } from './useToast';

/** `false` on a viewer device, where screens show no edit control. */
export function useCanEdit(): boolean {
  const { data: access } = useGetAccessQuery();
  return access !== undefined && access.syncRole !== 'viewer';
}

/**
 * Returns a function that calls `onAvailable` if `feature` is available. If
 * not, it opens the paywall, and calls it when the user returns with Premium.
 */
export function usePremiumGuard(): (
  feature: PremiumFeature,
  onAvailable: () => void,
) => void {
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const { showError } = useToast();

  function showPaywall(reason: PremiumFeature): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = navigation.addListener('state', ({ data }) => {
        if (data.state.routes.every(route => route.name !== 'Paywall')) {
          unsubscribe();
          resolve();
        }
      });
      navigation.navigate('Paywall', { reason });
    });
  }

  async function requestFeature(feature: PremiumFeature): Promise<boolean> {
    if (canUseFeature(await getAccess(context), feature)) {
      return true;
    }
    await showPaywall(feature);
    return canUseFeature(await getAccess(context), feature);
  }

  return (feature, onAvailable) => {
    requestFeature(feature).then(isAvailable => {
      if (isAvailable) {
        onAvailable();
      }
    }, showError);
  };
}
