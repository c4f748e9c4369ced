import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { isPlanOpen } from '../../domain/refund';
import { useCanEdit } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RefundOverview } from '../../services/yearOverview';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { IconButton } from '../common/IconButton';
import { TextLink } from '../common/TextLink';
import { CheckIcon, PencilIcon } from '../icons';
import { RecommendationBanner } from './RecommendationBanner';
import { RefundComparison } from './RefundComparison';

interface Props {
  refund: RefundOverview;
  /** The card then names its people and has its own edit button. */
  hasOtherPlans: boolean;
  onEdit: () => void;
}

export function RefundCard({ refund, hasOtherPlans, onEdit }: Props) {
  const { t } = useTranslation(['year', 'billEditor']);
  const navigation = useAppNavigation();
  const canEdit = useCanEdit();
  const { plan, profiles, heldBillCount, submittedBillCount } = refund;
  const names = profiles.map(profile => profile.name).join(', ');

  return (
    <Card>
      <Row style={styles.header}>
        <Column isFlexible>
          <AppText role="heading" variant="heading">
            {t('refund.title')}
          </AppText>
          {hasOtherPlans && (
            <AppText variant="smallLabel" color="info">
              {names}
            </AppText>
          )}
        </Column>
        {hasOtherPlans && canEdit && (
          <IconButton
            variant="plain"
            icon={PencilIcon}
            label={t('refund.editPlan', { names })}
            onPress={onEdit}
          />
        )}
      </Row>
      {plan.refundDecision !== 'undecided' && (
        <Row>
          <Badge
            tone="primary"
            icon={CheckIcon}
            label={t(`refund.decided.${plan.refundDecision}`)}
          />
        </Row>
      )}
      <RefundComparison refund={refund} />
      {isPlanOpen(plan) && heldBillCount === 0 && canEdit && (
        <AppText variant="caption">
          {t('refund.holdHint', { switchLabel: t('billEditor:hold') })}
        </AppText>
      )}
      {isPlanOpen(plan) && <RecommendationBanner refund={refund} />}
      {isPlanOpen(plan) && submittedBillCount > 0 && (
        <AppText variant="secondary" color="warning">
          {t('refund.alreadySubmitted', { count: submittedBillCount })}
        </AppText>
      )}
      {plan.expectedRefundCents === 0 && canEdit && (
        <TextLink label={t('refund.enter')} onPress={onEdit} />
      )}
      {heldBillCount > 0 && (
        <TextLink
          label={t('refund.showHeldBills', { count: heldBillCount })}
          onPress={() =>
            navigation.navigate('BillList', { filter: refund.heldBillFilter })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Aligns the pencil, not its touch target, with the amounts.
  header: { marginRight: -SPACING.md },
});
