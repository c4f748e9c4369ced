import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillWithItems } from '../../domain/claim';
import {
  createExpectedItems,
  linkItem,
  type MatchedItem,
  type NoticeScope,
  type SubmissionGroup,
} from '../../domain/noticeItems';
import { getLinkedBillIds } from '../../domain/records/notice';
import type { FieldBinding } from '../../hooks/useForm';
import { useFormats } from '../../hooks/useLanguage';
import { Banner } from '../common/Banner';
import { ListCard } from '../common/Card';
import { SectionHeader } from '../common/Section';
import { TextLink } from '../common/TextLink';
import { SparklesIcon } from '../icons';
import { BillPickerSheet } from './BillPickerSheet';
import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';
import type { FormItem } from './noticeFormValues';
import { SubmissionGroups } from './SubmissionGroups';

interface Props extends FieldBinding<FormItem[]>, NoticeScope {
  profileId: string | null;
}

export const ItemsField = memo(function ItemsField({
  name,
  value: items,
  onChange,
  id,
  payer,
  replacesNoticeId,
  profileId,
}: Props) {
  const { t } = useTranslation('notices');
  const { formatShortDate } = useFormats();
  const [editedIndex, setEditedIndex] = useState<number>();
  const [relinkedIndex, setRelinkedIndex] = useState<number>();
  const [isAdding, setIsAdding] = useState(false);
  const [addedGroup, setAddedGroup] =
    useState<SubmissionGroup<BillWithItems>>();

  const notice = { id, payer, replacesNoticeId };
  const linkedBillIds = getLinkedBillIds(items);
  const editedItem = items.find((_, itemIndex) => itemIndex === editedIndex);

  function addBills(bills: readonly BillWithItems[]) {
    onChange(name, [
      ...items,
      ...bills.flatMap(bill => createExpectedItems(bill, notice)),
    ]);
  }

  function addGroup(group: SubmissionGroup<BillWithItems>) {
    addBills(group.bills);
    setAddedGroup(group);
  }

  function updateItem(
    index: number | undefined,
    getUpdatedItem: (item: MatchedItem) => MatchedItem,
  ) {
    onChange(
      name,
      items.map((item, itemIndex) =>
        itemIndex === index
          ? { ...getUpdatedItem(item), source: 'user' }
          : item,
      ),
    );
  }

  return (
    <>
      <SectionHeader title={t('items')}>
        <TextLink label={t('addBill')} onPress={() => setIsAdding(true)} />
      </SectionHeader>
      {addedGroup && items.length > 0 && (
        <Banner
          tone="primary"
          icon={SparklesIcon}
          message={t('groups.added', {
            count: addedGroup.bills.length,
            date: formatShortDate(addedGroup.date),
          })}
        />
      )}
      {items.length > 0 && (
        <ListCard>
          {items.map((item, itemIndex) => (
            <ItemRow
              key={itemIndex}
              item={item}
              notice={notice}
              onPress={() => setEditedIndex(itemIndex)}
            />
          ))}
        </ListCard>
      )}
      <SubmissionGroups
        payer={payer}
        profileId={profileId}
        excludedBillIds={linkedBillIds}
        onAdd={addGroup}
      />

      {editedItem && (
        <ItemSheet
          item={editedItem}
          notice={notice}
          onSave={item => updateItem(editedIndex, () => item)}
          onChangeBill={item => {
            updateItem(editedIndex, () => item);
            setRelinkedIndex(editedIndex);
          }}
          onRemove={() =>
            onChange(
              name,
              items.filter(item => item !== editedItem),
            )
          }
          onClose={() => setEditedIndex(undefined)}
        />
      )}
      {isAdding && (
        <BillPickerSheet
          payer={payer}
          excludedBillIds={linkedBillIds}
          onPick={bill => addBills([bill])}
          onClose={() => setIsAdding(false)}
        />
      )}
      {relinkedIndex !== undefined && (
        <BillPickerSheet
          payer={payer}
          excludedBillIds={[]}
          onPick={bill =>
            updateItem(relinkedIndex, item => linkItem(item, bill))
          }
          onClose={() => setRelinkedIndex(undefined)}
        />
      )}
    </>
  );
});
