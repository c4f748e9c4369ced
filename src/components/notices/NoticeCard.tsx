import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useLanguage';
import type { NoticeSummary } from '../../services/noticeQueries';
import { joinDetails } from '../../utils/joinDetails';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Row } from '../common/Flex';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';
import {
  CheckIcon,
  CircleAlertIcon,
  FilePenIcon,
  TriangleAlertIcon,
} from '../icons';
import { PAYER_APPEARANCE } from '../icons/appearance';

interface Props {
  notice: NoticeSummary;
}

export const NoticeCard = memo(function NoticeCard({ notice }: Props) {
  const { t } = useTranslation(['notices', 'common']);
  const { formatAmount, formatDate } = useFormats();
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('NoticeDetail', { noticeId: notice.id })
      }
    >
      <Card style={styles.card}>
        <ListRow
          {...PAYER_APPEARANCE[notice.payer]}
          title={t(`fullName.${notice.payer}`)}
          subtitle={joinDetails([
            formatDate(notice.noticeDate),
            t('itemCount', { count: notice.itemCount }),
          ])}
          amount={formatAmount(notice.totalPaidCents)}
        />
        <Row gap="xs" isWrapping>
          <NoticeBadges notice={notice} />
        </Row>
      </Card>
    </Touchable>
  );
});

function NoticeBadges({
  notice: { isReplaced, discrepancyCount, balance },
}: Props) {
  const { t } = useTranslation('notices');
  const { formatAmount } = useFormats();
  if (isReplaced) {
    return (
      <Badge tone="neutral" icon={FilePenIcon} label={t('badges.replaced')} />
    );
  }
  return (
    <>
      {discrepancyCount > 0 && (
        <Badge
          tone="danger"
          icon={TriangleAlertIcon}
          label={t('badges.discrepancies', { count: discrepancyCount })}
        />
      )}
      {balance.differenceCents !== 0 && (
        <Badge
          tone="warning"
          icon={CircleAlertIcon}
          label={t('badges.unbalanced', {
            amount: formatAmount(Math.abs(balance.differenceCents)),
          })}
        />
      )}
      {discrepancyCount === 0 && balance.differenceCents === 0 && (
        <Badge tone="success" icon={CheckIcon} label={t('badges.settled')} />
      )}
      {balance.withheldCents > 0 && (
        <Badge
          tone="neutral"
          label={t('badges.withheld', {
            amount: formatAmount(balance.withheldCents),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 2, paddingBottom: 14 },
});
