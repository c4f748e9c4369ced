import { useTranslation } from 'react-i18next';
import { calculateNoticeBalance } from '../../domain/noticeBalance';
import { useFormats } from '../../hooks/useLanguage';
import type { NoticeDetail } from '../../services/noticeQueries';
import { useListProfilesQuery } from '../../store/api/profileEndpoints';
import { joinDetails } from '../../utils/joinDetails';
import { RecordHeading } from '../bills/RecordHeading';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { Card, Divider } from '../common/Card';
import { PencilIcon } from '../icons';
import { BalanceSummary } from './BalanceSummary';

interface Props {
  notice: NoticeDetail;
}

export function NoticeSummaryCard({ notice }: Props) {
  const { t } = useTranslation('notices');
  const { formatAmount, formatDate } = useFormats();
  const profile = useListProfilesQuery().data?.find(
    ({ id }) => id === notice.profileId,
  );
  return (
    <Card>
      <RecordHeading
        title={t(`fullName.${notice.payer}`)}
        cents={notice.totalPaidCents}
        subtitle={joinDetails([profile?.name, formatDate(notice.noticeDate)])}
        documents={notice.documents}
      >
        {notice.withholdings.map(({ year, amountCents }, index) => (
          <Badge
            key={index}
            tone="neutral"
            label={t('badges.withheldForYear', {
              year,
              amount: formatAmount(amountCents),
            })}
          />
        ))}
      </RecordHeading>
      <Divider />
      <BalanceSummary
        payer={notice.payer}
        balance={calculateNoticeBalance(notice, notice.items)}
      />
      {notice.note !== '' && (
        <Banner tone="neutral" icon={PencilIcon} message={notice.note} />
      )}
    </Card>
  );
}
