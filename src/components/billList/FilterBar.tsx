import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { BillFilter } from '../../domain/billFilter';
import { CLAIM_STATUSES, type DisplayStatus } from '../../domain/claim';
import type { Payer } from '../../domain/payer';
import { useListProfilesQuery } from '../../store/api/profileEndpoints';
import { joinDetails } from '../../utils/joinDetails';
import { Chip } from '../common/Chip';
import { ActiveFilterChip, FilterChip } from './FilterChip';
import { PeriodFilterChip } from './PeriodFilterChip';

interface Props {
  filter: BillFilter;
  onChange: (changes: BillFilter) => void;
}

const INSURER_STATUSES = [...CLAIM_STATUSES, 'held_back'] as const;
const FLAG_NAMES = ['isUnpaid', 'hasDiscrepancy'] as const;

export function FilterBar({ filter, onChange }: Props) {
  const { t } = useTranslation(['billList', 'common']);
  const { data: profiles = [] } = useListProfilesQuery();
  const { total, treatmentYear, profileIds, benefitStatus, insurerStatus } =
    filter;

  const describeStatus = (payer: Payer, status: DisplayStatus) =>
    t(`statusChip.${status}`, { payer: t(`common:payer.${payer}`) });

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {total && (
        <ActiveFilterChip
          label={joinDetails([
            total.payer && t(`common:payer.${total.payer}`),
            t(`common:total.${total.name}`),
          ])}
          onPress={() => onChange({ total: undefined })}
        />
      )}
      {treatmentYear !== undefined && (
        <ActiveFilterChip
          label={t('filter.treatmentYear', { year: treatmentYear })}
          onPress={() => onChange({ treatmentYear: undefined })}
        />
      )}
      <PeriodFilterChip
        range={filter.dateRange}
        onChange={dateRange => onChange({ dateRange })}
      />
      <FilterChip
        label={t('filter.profile')}
        options={profiles.map(({ id, name }) => ({ value: id, label: name }))}
        activeLabel={profileIds
          ?.map(id => profiles.find(profile => profile.id === id)?.name)
          .join(', ')}
        onSelect={profileId => onChange({ profileIds: [profileId] })}
        onClear={() => onChange({ profileIds: undefined })}
      />
      <FilterChip
        label={t('common:payer.benefits')}
        options={CLAIM_STATUSES.map(value => ({
          value,
          label: t(`common:status.${value}`),
        }))}
        activeLabel={benefitStatus && describeStatus('benefits', benefitStatus)}
        onSelect={status => onChange({ benefitStatus: status })}
        onClear={() => onChange({ benefitStatus: undefined })}
      />
      <FilterChip
        label={t('common:payer.insurer')}
        options={INSURER_STATUSES.map(value => ({
          value,
          label: t(`common:status.${value}`),
        }))}
        activeLabel={insurerStatus && describeStatus('insurer', insurerStatus)}
        onSelect={status => onChange({ insurerStatus: status })}
        onClear={() => onChange({ insurerStatus: undefined })}
      />
      {FLAG_NAMES.map(name => (
        <Chip
          key={name}
          role="checkbox"
          label={t(`filter.${name}`)}
          isSelected={filter[name]}
          onPress={() => onChange({ [name]: !filter[name] })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: SPACING.lg },
});
