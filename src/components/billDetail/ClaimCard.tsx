import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countDaysBetween } from '../../domain/calendarDate';
import {
  getDisplayStatus,
  getPayerRate,
  getWaitingStartDate,
  hasUnsettledDiscrepancy,
  type BillWithItems,
} from '../../domain/claim';
import type { Payer } from '../../domain/payer';
import { deriveTasks } from '../../domain/tasks';
import { useFormats } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useStore';
import { joinDetails } from '../../utils/joinDetails';
import { AmountRow } from '../common/AmountRow';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { IconTile } from '../common/IconTile';
import { ProgressBar } from '../common/ProgressBar';
import { BellIcon } from '../icons';
import { PAYER_APPEARANCE, STATUS_APPEARANCE } from '../icons/appearance';
import { ClaimLinks } from './ClaimLinks';
import { DiscrepancyPanel } from './DiscrepancyPanel';
import { FilingDeadlineBanner } from './FilingDeadlineBanner';

interface Props {
  bill: BillWithItems;
  payer: Payer;
  onSubmit: () => void;
}

export function ClaimCard({ bill, payer, onSubmit }: Props) {
  const { t } = useTranslation(['billDetail', 'common']);
  const { formatPercent, formatShortDate } = useFormats();
  const today = useToday();

  const claim = bill.claims[payer];
  const status = getDisplayStatus(bill, payer);
  const appearance = PAYER_APPEARANCE[payer];
  const payerName = t(`common:payer.${payer}`);
  const { submittedDate } = bill.submissions[payer];
  const waitingStartDate = getWaitingStartDate(bill, payer);
  const task = deriveTasks([bill], today).find(
    candidate => candidate.payer === payer && candidate.isActive,
  );

  return (
    <Card role="group" aria-label={payerName}>
      <Row gap="md">
        <IconTile {...appearance} />
        <Row gap="xs" isFlexible isSpread isWrapping>
          <Column style={styles.title}>
            <AppText role="heading" variant="label">
              {joinDetails([
                payerName,
                formatPercent(getPayerRate(bill, payer)),
              ])}
            </AppText>
            {submittedDate && (
              <AppText variant="secondary">
                {t('claim.submitted', { date: formatShortDate(submittedDate) })}
              </AppText>
            )}
          </Column>
          <Badge
            tone={STATUS_APPEARANCE[status].tone}
            label={t(`common:status.${status}`)}
          />
        </Row>
      </Row>
      {status !== 'not_applicable' && (
        <>
          <ProgressBar
            total={claim.expectedCents}
            segments={[
              { value: claim.reimbursedCents, color: appearance.tone },
              {
                value: hasUnsettledDiscrepancy(claim)
                  ? claim.shortfallCents
                  : 0,
                color: 'danger',
              },
            ]}
          />
          <Column>
            <AmountRow
              label={t('claim.expected')}
              cents={claim.expectedCents}
            />
            <AmountRow
              label={t('common:total.reimbursedCents')}
              cents={claim.reimbursedCents}
            />
          </Column>
        </>
      )}
      {claim.discrepancy !== 'none' && (
        <DiscrepancyPanel bill={bill} claim={claim} />
      )}
      {task?.kind === 'submit' && <FilingDeadlineBanner bill={bill} />}
      {task?.kind === 'follow_up' && waitingStartDate && (
        <Banner
          tone="warning"
          icon={BellIcon}
          message={t('claim.waiting', {
            dayCount: countDaysBetween(waitingStartDate, today),
          })}
        />
      )}
      <ClaimLinks bill={bill} payer={payer} onSubmit={onSubmit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: '100%' },
});
