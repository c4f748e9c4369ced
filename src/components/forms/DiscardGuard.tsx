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
  /** Replaces the texts about a form's input. */
  question?: { title: string; message: string; cancelLabel: string };
}

/** Asks before the close button, the back gesture or Android's back button discards input. */
export function DiscardGuard({ hasUnsavedInput, question }: Props) {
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
        {...question}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(undefined)}
      />
    )
  );
}
