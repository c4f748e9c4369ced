import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../../components/common/PendingScreen';
import { ExportViews } from '../../components/export/ExportViews';
import { useListExportYearsQuery } from '../../store/api/exportEndpoints';
import { useListProfilesQuery } from '../../store/api/profileEndpoints';
import { useGetDefaultYearsQuery } from '../../store/api/yearEndpoints';
import type { ScreenProps } from '../../types/navigation';

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  const { t } = useTranslation('export');
  const profilesQuery = useListProfilesQuery();
  const yearsQuery = useListExportYearsQuery();
  const defaultsQuery = useGetDefaultYearsQuery();

  if (!profilesQuery.data || !yearsQuery.data || !defaultsQuery.data) {
    return (
      <PendingScreen
        title={t('title')}
        queries={[profilesQuery, yearsQuery, defaultsQuery]}
      />
    );
  }
  return (
    <ExportViews
      profiles={profilesQuery.data}
      years={yearsQuery.data}
      initialOutput={route.params ? 'taxSummary' : 'packages'}
      initialTaxYear={route.params?.taxYear ?? defaultsQuery.data.taxYear}
    />
  );
}
