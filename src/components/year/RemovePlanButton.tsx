import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '../../domain/records/profile';
import { useDeleteYearPlanMutation } from '../../store/api/yearEndpoints';
import { Button } from '../common/Button';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { TrashIcon } from '../icons';

interface Props {
  year: number;
  profile: Profile;
  onRemoved: () => void;
}

export function RemovePlanButton({ year, profile, onRemoved }: Props) {
  const { t } = useTranslation('year');
  const [deleteYearPlan] = useDeleteYearPlanMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function removePlan() {
    const { error } = await deleteYearPlan({ year, profileId: profile.id });
    if (!error) {
      onRemoved();
    }
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon={TrashIcon}
        label={t('personalPlan.remove')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          tone="danger"
          icon={TrashIcon}
          title={t('personalPlan.removeTitle')}
          message={t('personalPlan.removeMessage', { name: profile.name })}
          confirmLabel={t('personalPlan.removeConfirm')}
          onConfirm={() => void removePlan()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
