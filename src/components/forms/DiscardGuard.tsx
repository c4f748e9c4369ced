import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRetainedScreen } from '../../hooks/useRetainedScreen';
import { ConfirmationSheet } from '../common/ConfirmationSheet';

interface Props {
  hasUnsavedInput: boolean;
}

/** Asks before the close button, the back gesture or Android's back button discards input. */
export function DiscardGuard({ hasUnsavedInput }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  useRetainedScreen(hasUnsavedInput);
  usePreventRemove(hasUnsavedInput, ({ data }) =>
    setBlockedAction(data.action),
  );

  return (
    blockedAction && (
      <ConfirmationSheet
        tone="danger"
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(undefined)}
      />
    )
  );
}
