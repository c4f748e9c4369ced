import { useTranslation } from 'react-i18next';
import type { BillWithItems } from '../../domain/claim';
import {
  groupBySubmissionDate,
  type SubmissionGroup,
} from '../../domain/noticeItems';
import type { Payer } from '../../domain/payer';
import { useFormats } from '../../hooks/useLanguage';
import { useListAwaitingBillsQuery } from '../../store/api/billEndpoints';
import { joinDetails } from '../../utils/joinDetails';
import { Banner } from '../common/Banner';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/Section';
import { InfoIcon, PlusIcon } from '../icons';
import { PAYER_APPEARANCE } from '../icons/appearance';

interface Props {
  payer: Payer;
  /** Limits the offer to one person's bills. */
  profileId: string | null;
  excludedBillIds: readonly string[];
  onAdd: (group: SubmissionGroup<BillWithItems>) => void;
}

/** The bills that await `payer`, with one row per submission date. */
export function SubmissionGroups({
  payer,
  profileId,
  excludedBillIds,
  onAdd,
}: Props) {
  const { t } = useTranslation(['notices', 'common']);
  const { formatAmount, formatDate } = useFormats();
  const { currentData: awaitingBills } = useListAwaitingBillsQuery(payer);
  if (!awaitingBills) {
    return null;
  }

  const bills = awaitingBills.filter(
    bill =>
      !excludedBillIds.includes(bill.id) &&
      (profileId === null || bill.profileId === profileId),
  );
  if (bills.length === 0) {
    return (
      excludedBillIds.length === 0 && (
        <Banner tone="neutral" icon={InfoIcon} message={t('groups.empty')} />
      )
    );
  }
  return (
    <ListSection title={t('groups.title')}>
      {groupBySubmissionDate(bills, payer).map(group => (
        <ListRow
          key={group.date}
          title={t('groups.submission', { date: formatDate(group.date) })}
          subtitle={joinDetails([
            t('common:billCount', { count: group.bills.length }),
            t('groups.expected', {
              amount: formatAmount(group.outstandingCents),
            }),
          ])}
          trailing={
            <IconTile icon={PlusIcon} tone={PAYER_APPEARANCE[payer].tone} />
          }
          onPress={() => onAdd(group)}
        />
      ))}
    </ListSection>
  );
}
