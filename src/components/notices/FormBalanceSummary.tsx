import { calculateNoticeBalance } from '../../domain/noticeBalance';
import { centsSchema } from '../../domain/validation';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { BalanceSummary } from './BalanceSummary';
import { resolveWithholdings, type NoticeFormValues } from './noticeFormValues';

interface Props {
  values: NoticeFormValues;
}

/** The balance while the user types, when the total can be empty or invalid. */
export function FormBalanceSummary({ values }: Props) {
  const isNarrow = useIsNarrow();
  const totalPaidCents = centsSchema.safeParse(values.totalPaidCents).data;
  const balance = calculateNoticeBalance(
    {
      totalPaidCents: totalPaidCents ?? 0,
      withholdings: resolveWithholdings(values),
    },
    values.items,
  );
  return (
    <BalanceSummary
      payer={values.payer}
      balance={balance}
      isCompact={isNarrow}
      hasTotal={totalPaidCents !== undefined}
    />
  );
}
