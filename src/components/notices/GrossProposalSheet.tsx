import { useTranslation } from 'react-i18next';
import type { MatchedItem } from '../../domain/noticeItems';
import { useFormats } from '../../hooks/useLanguage';
import { useSheet } from '../../hooks/useSheet';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Column } from '../common/Flex';
import { ListRow } from '../common/ListRow';

interface Props {
  items: readonly MatchedItem[];
  /** `items`, in the same order, with the withheld amount added back. */
  grossItems: MatchedItem[];
  onChoose: (items: readonly MatchedItem[]) => void;
  onClose: () => void;
}

export function GrossProposalSheet({
  items,
  grossItems,
  onChoose,
  onClose,
}: Props) {
  const { t } = useTranslation('notices');
  const { formatAmount } = useFormats();
  const sheet = useSheet(onClose);
  const changes = grossItems
    .map((grossItem, index) => ({
      grossItem,
      typedCents: items[index]?.reimbursedCents ?? 0,
    }))
    .filter(
      ({ grossItem, typedCents }) => grossItem.reimbursedCents !== typedCents,
    );

  return (
    <BottomSheet
      sheet={sheet}
      title={t('gross.title')}
      message={t('gross.message')}
      actions={
        <>
          <Button
            label={t('gross.confirm')}
            onPress={() => sheet.closeSheet(() => onChoose(grossItems))}
          />
          <Button
            variant="outline"
            label={t('gross.keep')}
            onPress={() => sheet.closeSheet(() => onChoose(items))}
          />
        </>
      }
    >
      <Column>
        {changes.map(({ grossItem, typedCents }, index) => (
          <ListRow
            key={index}
            title={grossItem.bill?.provider ?? ''}
            subtitle={t('gross.entered', {
              amount: formatAmount(typedCents),
            })}
            amount={formatAmount(grossItem.reimbursedCents)}
          />
        ))}
      </Column>
    </BottomSheet>
  );
}
