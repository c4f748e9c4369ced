import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '../../domain/records/profile';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';
import { UserPlusIcon } from '../icons';

interface Props {
  /** The people without a plan of their own. */
  profiles: readonly Profile[];
  onSelect: (profileId: string) => void;
}

export function AddPersonalPlanRow({ profiles, onSelect }: Props) {
  const { t } = useTranslation('year');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon={UserPlusIcon}
          tone="info"
          title={t('personalPlan.add')}
          subtitle={t('personalPlan.addHint')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <OptionSheet
          title={t('personalPlan.chooseTitle')}
          message={t('personalPlan.chooseMessage')}
          options={profiles.map(({ id, name }) => ({ value: id, label: name }))}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
