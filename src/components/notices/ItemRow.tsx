import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { assessItem, type NoticeScope } from '../../domain/noticeItems';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useFormats } from '../../hooks/useLanguage';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Column } from '../common/Flex';
import { Touchable } from '../common/Touchable';
import { CheckIcon, TriangleAlertIcon, UnlinkIcon } from '../icons';
import type { Appearance } from '../icons/appearance';
import type { FormItem } from './noticeFormValues';

interface Props {
  item: FormItem;
  notice: NoticeScope;
  /** A replaced notice's items no longer count, so they get no badge. */
  isReplaced?: boolean;
  onPress?: () => void;
}

export function ItemRow({ item, notice, isReplaced, onPress }: Props) {
  const { t } = useTranslation(['notices', 'common']);
  const { formatAmount, formatShortDate } = useFormats();
  const isNarrow = useIsNarrow();
  const { bill, carePart } = item;
  const remarks = joinDetails([
    carePart && t(`common:carePart.${carePart}`),
    item.reason,
    item.source === 'document' ? t('common:readFromDocument') : null,
  ]);

  const row = (
    <Column gap="sm" style={[styles.row, !isNarrow && styles.horizontal]}>
      <Column isFlexible={!isNarrow}>
        <AppText variant="label">
          {bill?.provider ?? t('item.unlinked')}
        </AppText>
        <AppText variant="secondary">
          {joinDetails([
            bill?.profileName,
            bill && formatShortDate(bill.billDate),
            formatAmount(item.claimedCents),
          ])}
        </AppText>
        {remarks !== '' && <AppText variant="caption">{remarks}</AppText>}
      </Column>
      <Column gap="xs" style={isNarrow ? styles.wrappedResult : styles.result}>
        <AppText variant="amount">{formatAmount(item.reimbursedCents)}</AppText>
        {!isReplaced && <ItemBadge item={item} notice={notice} />}
      </Column>
    </Column>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

function ItemBadge({ item, notice }: Pick<Props, 'item' | 'notice'>) {
  const { t } = useTranslation('notices');
  const { formatAmount } = useFormats();
  const assessment = assessItem(item, notice);
  if (!assessment) {
    return (
      <Badge tone="warning" icon={UnlinkIcon} label={t('item.unlinkedBadge')} />
    );
  }

  const isAccepted =
    item.id !== null &&
    item.bill?.claims[notice.payer].discrepancy === 'accepted';
  const discrepancy: Appearance = isAccepted
    ? { tone: 'neutral', icon: CheckIcon }
    : { tone: 'danger', icon: TriangleAlertIcon };
  if (assessment.shortfallCents > 0) {
    return (
      <Badge
        {...discrepancy}
        label={t('item.less', {
          amount: formatAmount(assessment.shortfallCents),
        })}
      />
    );
  }
  if (assessment.isClaimedDifferent) {
    return <Badge {...discrepancy} label={t('item.claimedDiffers')} />;
  }
  const label =
    assessment.surplusCents > 0
      ? t('item.more', { amount: formatAmount(assessment.surplusCents) })
      : t('item.asExpected');
  return <Badge tone="success" icon={CheckIcon} label={label} />;
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  result: { alignItems: 'flex-end' },
  wrappedResult: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
