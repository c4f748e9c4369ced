import { useTranslation } from 'react-i18next';
import type { Profile } from '../../domain/records/profile';
import { useFormats } from '../../hooks/useLanguage';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/Section';
import { HistoryIcon } from '../icons';

interface Props {
  earlierRates: Profile['earlierRates'];
}

export function RateHistory({ earlierRates }: Props) {
  const { t } = useTranslation('profiles');
  const { formatDate } = useFormats();
  return (
    <ListSection title={t('history.title')}>
      {earlierRates.map(({ validUntil, ...rates }) => (
        <ListRow
          key={validUntil}
          icon={HistoryIcon}
          tone="neutral"
          title={t('history.rates', rates)}
          subtitle={t('history.validUntil', { date: formatDate(validUntil) })}
        />
      ))}
    </ListSection>
  );
}
