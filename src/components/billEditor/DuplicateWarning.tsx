import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useLanguage';
import { useFindDuplicateBillQuery } from '../../store/api/billEndpoints';
import { joinDetails } from '../../utils/joinDetails';
import { Banner } from '../common/Banner';
import { CopyIcon } from '../icons';
import type { BillFormValues } from './billFormValues';

interface Props {
  billId: string | null;
  values: BillFormValues;
}

export function DuplicateWarning({ billId, values }: Props) {
  const { t } = useTranslation('billEditor');
  const { formatAmount, formatDate } = useFormats();
  const navigation = useAppNavigation();
  const { profileId, amountCents, billDate, treatmentDate, invoiceNumber } =
    values;
  const { currentData: duplicate } = useFindDuplicateBillQuery(
    profileId && amountCents
      ? {
          billId,
          profileId,
          amountCents,
          billDate,
          treatmentDate,
          invoiceNumber,
        }
      : skipToken,
  );

  return (
    duplicate && (
      <Banner
        tone="warning"
        icon={CopyIcon}
        title={t('duplicate.title')}
        message={joinDetails([
          duplicate.provider,
          formatDate(duplicate.billDate),
          formatAmount(duplicate.amountCents),
        ])}
        action={{
          label: t('duplicate.show'),
          onPress: () =>
            navigation.push('BillDetail', { billId: duplicate.id }),
        }}
      />
    )
  );
}
