import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../../components/common/PendingScreen';
import { BackButton } from '../../components/common/ScreenHeader';
import { YearPlanForm } from '../../components/year/YearPlanForm';
import { useGetYearPlanDetailQuery } from '../../store/api/yearEndpoints';
import type { ScreenProps } from '../../types/navigation';

export function YearPlanEditorScreen({ route }: ScreenProps<'YearPlanEditor'>) {
  const { t } = useTranslation('year');
  const detailQuery = useGetYearPlanDetailQuery(route.params);
  const title = t('editor.title', { year: route.params.year });

  if (!detailQuery.currentData) {
    return (
      <PendingScreen
        title={title}
        leading={<BackButton variant="close" />}
        queries={[detailQuery]}
      />
    );
  }
  return <YearPlanForm title={title} detail={detailQuery.currentData} />;
}
