import { useTranslation } from 'react-i18next';
import { getYearRange } from '../../domain/calendarDate';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useLanguage';
import type { HomeSummary } from '../../services/home';
import { ListRow } from '../common/ListRow';
import { SendIcon } from '../icons';

interface Props {
  summary: HomeSummary;
}

/** The payer cards cover the current year, so unsubmitted bills leave them on 1 January. */
export function PreviousYearRow({ summary }: Props) {
  const { t } = useTranslation('home');
  const { formatAmount } = useFormats();
  const navigation = useAppNavigation();
  const year = summary.year - 1;
  return (
    <ListRow
      icon={SendIcon}
      tone="info"
      title={t('previousYear.title', { year })}
      subtitle={t('previousYear.message')}
      amount={formatAmount(summary.previousYearOpenCents)}
      onPress={() =>
        navigation.navigate('BillList', {
          filter: {
            dateRange: getYearRange(year),
            total: { name: 'openCents' },
          },
        })
      }
    />
  );
}
