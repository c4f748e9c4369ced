import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { TriangleAlertIcon } from '../icons';
import { Banner } from './Banner';
import { Button } from './Button';

interface Props {
  onDiscard: () => void;
  onCancel: () => void;
}

/** Replaces the actions of a sheet, so that the question needs no second modal. */
export function DiscardQuestion({ onDiscard, onCancel }: Props) {
  const { t } = useTranslation();
  const title = t('discard.title');

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <Banner
        tone="warning"
        icon={TriangleAlertIcon}
        title={title}
        message={t('discard.message')}
      />
      <Button
        variant="danger"
        label={t('discard.confirm')}
        onPress={onDiscard}
      />
      <Button
        variant="outline"
        label={t('discard.cancel')}
        onPress={onCancel}
      />
    </>
  );
}
