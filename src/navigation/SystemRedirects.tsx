import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useIntentHandler } from '../hooks/useIntentHandler';
import { useIsLocked, useStoreSelector } from '../hooks/useStore';

/** Navigates when the app locks and when the user presses a reminder. */
export function SystemRedirects() {
  const navigation = useAppNavigation();
  const isLocked = useIsLocked();
  const isScreenRetained = useStoreSelector(
    state => state.session.retainCount > 0,
  );

  function returnToHome() {
    if (!isScreenRetained && navigation.canGoBack()) {
      navigation.dispatch(StackActions.popToTop());
    }
  }

  const handleLock = useEffectEvent(returnToHome);
  useEffect(() => {
    if (isLocked) {
      handleLock();
    }
  }, [isLocked]);

  useIntentHandler('reminder', ({ billId }) => {
    returnToHome();
    if (billId !== null) {
      navigation.navigate('BillDetail', { billId });
    }
  });
  return null;
}
