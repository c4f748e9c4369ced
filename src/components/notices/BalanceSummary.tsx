import { useTranslation } from 'react-i18next';
import type { NoticeBalance } from '../../domain/noticeBalance';
import type { Payer } from '../../domain/payer';
import { AmountRow } from '../common/AmountRow';
import { Column } from '../common/Flex';
import { CircleAlertIcon, CircleCheckIcon } from '../icons';

interface Props {
  payer: Payer;
  balance: NoticeBalance;
  /** `false` until the user has entered the total paid. */
  hasTotal?: boolean;
  /** Shows only the result, to leave room for a field above the keyboard. */
  isCompact?: boolean;
}

/** The check that items minus the withheld amount equal the total paid. */
export function BalanceSummary({
  payer,
  balance,
  hasTotal = true,
  isCompact,
}: Props) {
  const { t } = useTranslation('notices');
  const { itemsCents, withheldCents, payableCents, differenceCents } = balance;
  const result =
    differenceCents === 0
      ? ({
          icon: CircleCheckIcon,
          color: 'success',
          label: t('balance.matches'),
          cents: payableCents,
        } as const)
      : ({
          icon: CircleAlertIcon,
          color: 'warning',
          label: t(
            differenceCents > 0 ? 'balance.paidMore' : 'balance.paidLess',
          ),
          cents: Math.abs(differenceCents),
        } as const);

  return (
    <Column>
      {!isCompact && <AmountRow label={t('items')} cents={itemsCents} />}
      {!isCompact && withheldCents > 0 && (
        <AmountRow label={t(`deductible.${payer}`)} cents={-withheldCents} />
      )}
      {hasTotal && <AmountRow {...result} />}
    </Column>
  );
}
