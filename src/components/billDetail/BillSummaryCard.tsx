import { useTranslation } from 'react-i18next';
import { getPartCents } from '../../domain/noticeItems';
import { CARE_PARTS } from '../../domain/records/notice';
import { useFormats } from '../../hooks/useLanguage';
import type { BillDetail } from '../../services/billQueries';
import { joinDetails } from '../../utils/joinDetails';
import { RecordHeading } from '../bills/RecordHeading';
import { AmountRow } from '../common/AmountRow';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { CheckIcon, PencilIcon } from '../icons';

interface Props {
  bill: BillDetail;
}

export function BillSummaryCard({ bill }: Props) {
  const { t } = useTranslation(['billDetail', 'billEditor', 'common']);
  const { formatDate, formatShortDate } = useFormats();
  const references = joinDetails([
    bill.invoiceNumber &&
      t('invoiceNumber', { invoiceNumber: bill.invoiceNumber }),
    bill.treatmentDate &&
      t('treatmentDate', { date: formatDate(bill.treatmentDate) }),
  ]);

  return (
    <Card>
      <RecordHeading
        title={bill.provider}
        cents={bill.amountCents}
        subtitle={joinDetails([
          bill.profileName,
          t(`common:category.${bill.category}`),
          formatDate(bill.billDate),
        ])}
        documents={bill.documents}
      >
        {bill.paidDate && (
          <Badge
            tone="success"
            icon={CheckIcon}
            label={t('payment.paid', { date: formatShortDate(bill.paidDate) })}
          />
        )}
        {references !== '' && <AppText variant="caption">{references}</AppText>}
      </RecordHeading>
      {bill.category === 'care' &&
        CARE_PARTS.map(part => (
          <AmountRow
            key={part}
            label={t(`common:carePart.${part}`)}
            cents={getPartCents(bill, part)}
          />
        ))}
      {bill.eligibleCents !== null && (
        <AmountRow
          label={t('billEditor:eligibleAmount')}
          cents={bill.eligibleCents}
        />
      )}
      {bill.note !== '' && (
        <Banner tone="neutral" icon={PencilIcon} message={bill.note} />
      )}
    </Card>
  );
}
