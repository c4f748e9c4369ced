import { useTranslation } from 'react-i18next';
import { FILING_MONTH_CHOICES } from '../domain/deadlines';
import type { Option } from '../types/option';

export function useFilingDeadlineOptions(): Option<number>[] {
  const { t } = useTranslation('profiles');
  const statutes: Record<number, string> = {
    24: t('deadline.statutes24'),
    36: t('deadline.statutes36'),
  };
  return FILING_MONTH_CHOICES.map(monthCount => ({
    value: monthCount,
    label: t('deadline.months', { monthCount }),
    description: statutes[monthCount],
  }));
}
