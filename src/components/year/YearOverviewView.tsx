import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getYear } from '../../domain/calendarDate';
import { useCanEdit } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useStore';
import { useGetYearOverviewQuery } from '../../store/api/yearEndpoints';
import { IconButton } from '../common/IconButton';
import { PendingScreen } from '../common/PendingScreen';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { PencilIcon } from '../icons';
import { OpenDecisionBanner } from './OpenDecisionBanner';
import { YearCards } from './YearCards';
import { YearPicker } from './YearPicker';

interface Props {
  /** Newest first. */
  years: readonly number[];
  initialYear: number;
}

export function YearOverviewView({ years, initialYear }: Props) {
  const { t } = useTranslation('year');
  const navigation = useAppNavigation();
  const canEdit = useCanEdit();
  const currentYear = getYear(useToday());
  const [year, setYear] = useState(initialYear);
  const overviewQuery = useGetYearOverviewQuery(year);

  function editPlan(profileId: string | null) {
    navigation.navigate('YearPlanEditor', { year, profileId });
  }

  // After an error, `data` can still hold the previously selected year.
  if (!overviewQuery.data || overviewQuery.isError) {
    return <PendingScreen title={t('title')} queries={[overviewQuery]} />;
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
        <YearPicker years={years} selectedYear={year} onSelect={setYear} />
        {year === currentYear && (
          <OpenDecisionBanner year={currentYear - 1} onShowYear={setYear} />
        )}
        <YearCards overview={overviewQuery.data} onEditPlan={editPlan} />
      </ScrollContent>
    </ScreenLayout>
  );
}
