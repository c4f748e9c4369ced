import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { PendingScreen } from '../../components/common/PendingScreen';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { PencilIcon } from '../../components/icons';
import { YearCards } from '../../components/year/YearCards';
import { YearPicker } from '../../components/year/YearPicker';
import { getYear } from '../../domain/calendarDate';
import { useCanEdit } from '../../hooks/useAccess';
import { useToday } from '../../hooks/useStore';
import {
  useGetYearOverviewQuery,
  useListOverviewYearsQuery,
} from '../../store/api/yearEndpoints';
import type { ScreenProps } from '../../types/navigation';

export function YearOverviewScreen({
  navigation,
}: ScreenProps<'YearOverview'>) {
  const { t } = useTranslation('year');
  const canEdit = useCanEdit();
  const today = useToday();
  const [year, setYear] = useState(getYear(today));
  const yearsQuery = useListOverviewYearsQuery();
  const overviewQuery = useGetYearOverviewQuery(year);

  // After an error, `data` can still hold the previously selected year.
  if (!yearsQuery.data || !overviewQuery.data || overviewQuery.isError) {
    return (
      <PendingScreen title={t('title')} queries={[yearsQuery, overviewQuery]} />
    );
  }

  function editPlan(profileId: string | null) {
    navigation.navigate('YearPlanEditor', { year, profileId });
  }

  return (
    <ScreenLayout
      title={t('title')}
      actions={
        canEdit && (
          <IconButton
            icon={PencilIcon}
            label={t('editAmounts', { year })}
            onPress={() => editPlan(null)}
          />
        )
      }
    >
      <ScrollContent>
        <YearPicker
          years={yearsQuery.data}
          selectedYear={year}
          onSelect={setYear}
        />
        <YearCards overview={overviewQuery.data} onEditPlan={editPlan} />
      </ScrollContent>
    </ScreenLayout>
  );
}
