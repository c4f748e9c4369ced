import { useTranslation } from 'react-i18next';
import { sumWithheldCents } from '../../domain/costs';
import type { TaxSummary } from '../../domain/export/taxSummary';
import { PAYERS } from '../../domain/payer';
import { useFormats } from '../../hooks/useLanguage';
import { AmountRow } from '../common/AmountRow';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card, Divider } from '../common/Card';
import { Column } from '../common/Flex';
import { LargeAmount } from '../common/LargeAmount';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/Section';
import { StateMessage } from '../common/StateMessage';
import { CalendarClockIcon, FileSpreadsheetIcon } from '../icons';

interface Props {
  summary: TaxSummary;
}

export function TaxSummaryPreview({ summary }: Props) {
  const { year, people, undatedBillCount } = summary;
  const { t } = useTranslation(['export', 'common']);
  const { formatAmount } = useFormats();
  return (
    <>
      {undatedBillCount > 0 && (
        <Banner
          tone="warning"
          icon={CalendarClockIcon}
          message={t('taxSummary.undated', { count: undatedBillCount, year })}
        />
      )}
      {people.length === 0 ? (
        <StateMessage
          icon={FileSpreadsheetIcon}
          title={t('taxSummary.empty.title', { year })}
          message={t('taxSummary.empty.message')}
        />
      ) : (
        <>
          <TotalsCard summary={summary} />
          <ListSection title={t('taxSummary.perPerson')}>
            {people.map(({ id, name, billRows, costs }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={t('common:billCount', { count: billRows.length })}
                amount={formatAmount(costs.outOfPocketCents)}
              />
            ))}
          </ListSection>
          <AppText variant="caption">{t('common:disclaimer')}</AppText>
        </>
      )}
    </>
  );
}

function TotalsCard({ summary: { year, billCount, costs } }: Props) {
  const { t } = useTranslation(['export', 'common']);
  return (
    <Card>
      <Column>
        <AppText role="heading" variant="heading">
          {t('taxSummary.outOfPocket', { year })}
        </AppText>
        <LargeAmount cents={costs.outOfPocketCents} />
      </Column>
      <AmountRow label={t('column.pending')} cents={costs.pendingCents} />
      <AmountRow label={t('column.heldBack')} cents={costs.heldBackCents} />
      <Divider />
      <AmountRow
        label={t('common:billCount', { count: billCount })}
        cents={costs.amountCents}
      />
      {PAYERS.map(payer => (
        <AmountRow
          key={payer}
          label={t(`column.${payer}`)}
          cents={-costs.reimbursedCents[payer]}
        />
      ))}
      <AmountRow
        label={t('taxSummary.withheld')}
        cents={sumWithheldCents(costs)}
      />
    </Card>
  );
}
