import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  GROUPINGS,
  type PackageOptions,
} from '../../domain/export/packageOptions';
import { PAYERS } from '../../domain/payer';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SelectRow } from '../common/SelectRow';
import { SwitchRow } from '../common/SwitchRow';
import type { ExportOptionsProps } from './exportViewProps';
import { PeopleRow } from './PeopleRow';
import { SizeLimitSheet } from './SizeLimitSheet';

export function PackageOptionsCard({
  options,
  profiles,
  years,
  onChange,
}: ExportOptionsProps<PackageOptions>) {
  const { t } = useTranslation(['export', 'common']);
  const [isLimitSheetOpen, setIsLimitSheetOpen] = useState(false);
  return (
    <>
      <ListCard>
        <SelectRow
          title={t('options.payer')}
          options={PAYERS.map(payer => ({
            value: payer,
            label: t(`common:payer.${payer}`),
          }))}
          value={options.payer}
          onSelect={payer => onChange({ payer, deselectedIds: [] })}
        />
        <SelectRow
          title={t('options.year')}
          options={[null, ...years].map(year => ({
            value: year,
            label: year?.toString() ?? t('options.allYears'),
          }))}
          value={options.year}
          onSelect={year => onChange({ year })}
        />
        <PeopleRow
          profiles={profiles}
          profileIds={options.profileIds}
          onChange={profileIds => onChange({ profileIds })}
        />
        <SelectRow
          title={t('options.grouping')}
          options={GROUPINGS.map(grouping => ({
            value: grouping,
            label: t(`grouping.${grouping}.label`),
            description: t(`grouping.${grouping}.description`),
          }))}
          value={options.grouping}
          onSelect={grouping => onChange({ grouping })}
        />
        <ListRow
          title={t('options.limit')}
          value={t('options.limitValue', { limit: options.limitMegabytes })}
          onPress={() => setIsLimitSheetOpen(true)}
        />
        <SwitchRow
          title={t('options.excludesSubmitted')}
          isOn={options.excludesSubmitted}
          onToggle={excludesSubmitted => onChange({ excludesSubmitted })}
        />
      </ListCard>
      {isLimitSheetOpen && (
        <SizeLimitSheet
          initialMegabytes={options.limitMegabytes}
          onChange={limitMegabytes => onChange({ limitMegabytes })}
          onClose={() => setIsLimitSheetOpen(false)}
        />
      )}
    </>
  );
}
