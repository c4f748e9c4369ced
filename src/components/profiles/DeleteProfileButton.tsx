import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ProfileSummary } from '../../services/profiles';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { DeleteButton } from '../common/DeleteButton';
import { IconButton } from '../common/IconButton';
import { ReceiptTextIcon, TrashIcon } from '../icons';

interface Props {
  profile: ProfileSummary;
  onDelete: () => void;
}

/** While the profile has bills, explains that instead of deleting. */
export function DeleteProfileButton({ profile, onDelete }: Props) {
  const { t } = useTranslation(['profiles', 'common', 'errors']);
  const navigation = useAppNavigation();
  const [isExplaining, setIsExplaining] = useState(false);

  if (profile.billCount === 0) {
    return (
      <DeleteButton
        title={t('delete.title', { name: profile.name })}
        message={t('delete.message')}
        onDelete={onDelete}
      />
    );
  }
  return (
    <>
      <IconButton
        icon={TrashIcon}
        label={t('common:actions.delete')}
        onPress={() => setIsExplaining(true)}
      />
      {isExplaining && (
        <ConfirmationSheet
          icon={ReceiptTextIcon}
          tone="warning"
          title={t('delete.blockedTitle')}
          message={t('errors:profile_has_bills')}
          confirmLabel={t('delete.showBills')}
          onConfirm={() =>
            navigation.navigate('BillList', {
              filter: { profileIds: [profile.id] },
            })
          }
          onClose={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}
