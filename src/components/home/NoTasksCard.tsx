import { useTranslation } from 'react-i18next';
import { useCanEdit } from '../../hooks/useAccess';
import { useBillCreation } from '../../hooks/useBillCreation';
import { useGetAccessQuery } from '../../store/api/accessEndpoints';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { CheckCheckIcon, PlusIcon } from '../icons';

export function NoTasksCard() {
  const { t } = useTranslation('home');
  const canEdit = useCanEdit();
  const { data: access } = useGetAccessQuery();
  const { enterBill } = useBillCreation();
  return (
    <ListCard>
      {canEdit && access?.billCount === 0 ? (
        <ListRow
          icon={PlusIcon}
          title={t('tasks.firstBillTitle')}
          subtitle={t('tasks.firstBillMessage')}
          onPress={enterBill}
        />
      ) : (
        <ListRow
          icon={CheckCheckIcon}
          tone="success"
          title={t('tasks.emptyTitle')}
          subtitle={t('tasks.emptyMessage')}
        />
      )}
    </ListCard>
  );
}
