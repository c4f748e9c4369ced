import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../hooks/useSheet';
import { BottomSheet, type SheetHeading } from './BottomSheet';
import { Button } from './Button';

interface Props extends SheetHeading {
  confirmLabel: string;
  cancelLabel?: string;
  /** Runs after the sheet has closed. */
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** With the `danger` tone, the confirming button is marked as destructive. */
export function ConfirmationSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  ...sheetProps
}: Props) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  return (
    <BottomSheet
      {...sheetProps}
      sheet={sheet}
      actions={
        <>
          <Button
            variant={sheetProps.tone === 'danger' ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => sheet.closeSheet(onConfirm)}
          />
          <Button
            variant="outline"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={sheet.closeSheet}
          />
        </>
      }
    />
  );
}
