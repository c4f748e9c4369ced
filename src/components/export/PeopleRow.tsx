import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '../../domain/records/profile';
import { useSheet } from '../../hooks/useSheet';
import { getIds, toggleItem } from '../../utils/collections';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Column } from '../common/Flex';
import { ListRow } from '../common/ListRow';
import { OptionRow } from '../common/OptionRow';

interface Props {
  profiles: readonly Profile[];
  /** `null` selects all profiles. */
  profileIds: string[] | null;
  onChange: (profileIds: string[] | null) => void;
}

export function PeopleRow(props: Props) {
  const { profiles, profileIds } = props;
  const { t } = useTranslation('export');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedProfiles = profiles.filter(
    ({ id }) => profileIds?.includes(id) ?? true,
  );
  const countText = t(profileIds ? 'options.somePeople' : 'options.allPeople', {
    selected: selectedProfiles.length,
    total: profiles.length,
  });
  return (
    <>
      <ListRow
        title={t('options.people')}
        value={
          selectedProfiles.length === 1 ? selectedProfiles[0]?.name : countText
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PeopleSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function PeopleSheet({
  profiles,
  profileIds,
  onChange,
  onClose,
}: Props & { onClose: () => void }) {
  const { t } = useTranslation(['export', 'common']);
  const sheet = useSheet(onClose);
  const [checkedIds, setCheckedIds] = useState(profileIds ?? getIds(profiles));

  function applySelection() {
    onChange(checkedIds.length === profiles.length ? null : checkedIds);
    sheet.closeSheet();
  }

  return (
    <BottomSheet
      sheet={sheet}
      title={t('options.people')}
      actions={
        <Button
          label={t('common:actions.apply')}
          isDisabled={checkedIds.length === 0}
          onPress={applySelection}
        />
      }
    >
      <Column>
        {profiles.map(({ id, name }) => (
          <OptionRow
            key={id}
            role="checkbox"
            title={name}
            isChecked={checkedIds.includes(id)}
            onPress={() => setCheckedIds(toggleItem(checkedIds, id))}
          />
        ))}
      </Column>
    </BottomSheet>
  );
}
