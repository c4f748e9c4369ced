import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RatesStart } from '../../domain/rates';
import type { Rates } from '../../domain/records/profile';
import { useToday } from '../../hooks/useStore';
import { useCountAffectedBillsQuery } from '../../store/api/profileEndpoints';
import { Banner } from '../common/Banner';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { SwitchRow } from '../common/SwitchRow';
import { DateField } from '../forms/DateField';
import { InfoIcon } from '../icons';

interface Props {
  profileId: string;
  rates: Rates;
  onConfirm: (ratesStart: RatesStart) => void;
  onClose: () => void;
}

/** Asks from when new rates apply, and says how many bills that changes. */
export function RateChangeSheet({
  profileId,
  rates,
  onConfirm,
  onClose,
}: Props) {
  const { t } = useTranslation('profiles');
  const [date, setDate] = useState(useToday());
  const [isCorrection, setIsCorrection] = useState(false);
  const ratesStart = isCorrection ? 'always' : { date };
  const { data: count } = useCountAffectedBillsQuery({
    profileId,
    rates,
    ratesStart,
  });

  return (
    <ConfirmationSheet
      title={t('change.title')}
      message={t('change.message')}
      confirmLabel={t('change.confirm')}
      onConfirm={() => onConfirm(ratesStart)}
      onClose={onClose}
    >
      {!isCorrection && (
        <DateField
          name="date"
          label={t('change.date')}
          value={date}
          onChange={(_, value) => setDate(value)}
        />
      )}
      <SwitchRow
        title={t('change.always')}
        subtitle={t('change.alwaysHint')}
        isOn={isCorrection}
        onToggle={setIsCorrection}
      />
      {count !== undefined && (
        <Banner
          tone={count > 0 ? 'warning' : 'neutral'}
          icon={InfoIcon}
          message={
            count > 0 ? t('change.affected', { count }) : t('change.unaffected')
          }
        />
      )}
    </ConfirmationSheet>
  );
}
