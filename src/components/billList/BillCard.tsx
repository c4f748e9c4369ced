import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import {
  getDisplayStatus,
  type BillWithClaims,
  type Claim,
} from '../../domain/claim';
import { PAYERS } from '../../domain/payer';
import { useFormats } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { joinDetails } from '../../utils/joinDetails';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Row } from '../common/Flex';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';
import {
  CheckIcon,
  SquareCheckIcon,
  SquareIcon,
  TriangleAlertIcon,
} from '../icons';
import { CATEGORY_ICONS, STATUS_APPEARANCE } from '../icons/appearance';

interface Props {
  bill: BillWithClaims;
  /** `undefined` outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (billId: string) => void;
  onLongPress?: (billId: string) => void;
}

export const BillCard = memo(function BillCard({
  bill,
  isSelected,
  onPress,
  onLongPress,
}: Props) {
  const { t } = useTranslation(['billList', 'common']);
  const { formatAmount, formatDate } = useFormats();
  const { colors } = useTheme();
  const isSelectable = isSelected !== undefined;
  const selectionIcon = isSelected ? SquareCheckIcon : SquareIcon;

  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress(bill.id)}
      onLongPress={onLongPress && (() => onLongPress(bill.id))}
    >
      <Card
        style={[styles.card, isSelected && { borderColor: colors.primary }]}
      >
        <ListRow
          icon={isSelectable ? selectionIcon : CATEGORY_ICONS[bill.category]}
          tone={isSelected === false ? 'neutral' : 'primary'}
          title={bill.provider}
          subtitle={joinDetails([bill.profileName, formatDate(bill.billDate)])}
          amount={formatAmount(bill.amountCents)}
        />
        <Row gap="xs" isWrapping>
          {PAYERS.map(payer => {
            const status = getDisplayStatus(bill, payer);
            return (
              <Badge
                key={payer}
                {...STATUS_APPEARANCE[status]}
                label={t(`statusChip.${status}`, {
                  payer: t(`common:payer.${payer}`),
                })}
              />
            );
          })}
          {PAYERS.map(payer => (
            <DiscrepancyBadge key={payer} claim={bill.claims[payer]} />
          ))}
        </Row>
      </Card>
    </Touchable>
  );
});

function DiscrepancyBadge({ claim }: { claim: Claim }) {
  const { t } = useTranslation('billList');
  const { formatAmount } = useFormats();
  if (claim.discrepancy === 'none') {
    return null;
  }
  if (claim.discrepancy === 'accepted') {
    return <Badge tone="neutral" icon={CheckIcon} label={t('accepted')} />;
  }
  const label =
    claim.shortfallCents > 0
      ? t('shortfall', { amount: formatAmount(claim.shortfallCents) })
      : t('filter.hasDiscrepancy');
  return <Badge tone="danger" icon={TriangleAlertIcon} label={label} />;
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingHorizontal: 14,
    paddingTop: 0,
    paddingBottom: SPACING.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
