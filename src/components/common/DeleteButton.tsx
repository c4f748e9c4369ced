import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TrashIcon } from '../icons';
import { ConfirmationSheet } from './ConfirmationSheet';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  message: string;
  onDelete: () => void;
}

/** A header button that asks before it deletes. */
export function DeleteButton({ title, message, onDelete }: Props) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={TrashIcon}
        label={t('actions.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon={TrashIcon}
          tone="danger"
          title={title}
          message={message}
          confirmLabel={t('actions.confirmDelete')}
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
