import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../../components/common/PendingScreen';
import { YearOverviewView } from '../../components/year/YearOverviewView';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import {
  useGetDefaultYearsQuery,
  useListOverviewYearsQuery,
} from '../../store/api/yearEndpoints';

export function YearOverviewScreen() {
  const { t } = useTranslation('year');
  const yearsQuery = useListOverviewYearsQuery();
  const defaultsQuery = useGetDefaultYearsQuery();
  // A new year can begin while the app is in the background.
  useForegroundEffect(() => void yearsQuery.refetch());

  if (!yearsQuery.data || !defaultsQuery.data) {
    return (
      <PendingScreen title={t('title')} queries={[yearsQuery, defaultsQuery]} />
    );
  }
  return (
    <YearOverviewView
      years={yearsQuery.data}
      initialYear={defaultsQuery.data.overviewYear}
    />
  );
}
