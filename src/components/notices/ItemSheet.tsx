import { useTranslation } from 'react-i18next';
import {
  assessItem,
  type MatchedItem,
  type NoticeScope,
} from '../../domain/noticeItems';
import {
  CARE_PARTS,
  noticeItemInputSchema,
  type NoticeItemInput,
} from '../../domain/records/notice';
import { useForm, type WithEmptyFields } from '../../hooks/useForm';
import { useFormats } from '../../hooks/useLanguage';
import { useSheet } from '../../hooks/useSheet';
import { joinDetails } from '../../utils/joinDetails';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { EqualColumns } from '../common/EqualColumns';
import { Row } from '../common/Flex';
import { TextLink } from '../common/TextLink';
import { AmountField } from '../forms/NumberFields';
import { SelectField } from '../forms/SelectField';
import { TextField } from '../forms/TextField';

interface Props {
  item: MatchedItem;
  notice: NoticeScope;
  onSave: (item: MatchedItem) => void;
  /** Receives the item with the values typed so far. */
  onChangeBill: (item: MatchedItem) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function ItemSheet({
  item,
  notice,
  onSave,
  onChangeBill,
  onRemove,
  onClose,
}: Props) {
  const { t } = useTranslation(['notices', 'common']);
  const { formatAmount, formatDate } = useFormats();
  const sheet = useSheet(onClose);
  const initialValues: WithEmptyFields<
    NoticeItemInput,
    'claimedCents' | 'reimbursedCents'
  > = item;
  const form = useForm({
    initialValues,
    schema: noticeItemInputSchema,
    onSubmit: input => {
      onSave({ ...item, ...input });
      sheet.closeSheet();
    },
  });

  const { bill } = item;
  const { carePart } = form.values;
  const assessment = assessItem({ ...item, carePart }, notice);

  function changeBill() {
    const { data: input } = noticeItemInputSchema.safeParse(form.values);
    if (input) {
      sheet.closeSheet(() => onChangeBill({ ...item, ...input }));
    } else {
      // Submitting invalid values only reveals their errors.
      form.submitForm();
    }
  }

  return (
    <BottomSheet
      sheet={sheet}
      hasUnsavedInput={form.isDirty}
      title={bill?.provider ?? t('item.unlinked')}
      message={
        bill
          ? joinDetails([
              bill.profileName,
              formatDate(bill.billDate),
              formatAmount(bill.amountCents),
            ])
          : undefined
      }
      actions={
        <Button label={t('common:actions.apply')} onPress={form.submitForm} />
      }
    >
      {bill?.category === 'care' && (
        <SelectField
          label={t('item.carePart')}
          options={CARE_PARTS.map(value => ({
            value,
            label: t(`common:carePart.${value}`),
          }))}
          value={carePart}
          onSelect={value => form.setValue('carePart', value)}
        />
      )}
      <EqualColumns>
        <AmountField
          label={t('item.claimed')}
          {...form.bindField('claimedCents')}
        />
        <AmountField
          label={t('item.reimbursed')}
          hint={
            assessment
              ? t('item.expected', {
                  amount: formatAmount(assessment.expectedCents),
                })
              : undefined
          }
          {...form.bindField('reimbursedCents')}
        />
      </EqualColumns>
      <TextField
        label={t('item.reason')}
        placeholder={t('item.reasonPlaceholder')}
        {...form.bindField('reason')}
      />
      <Row gap="lg" isSpread isWrapping>
        <TextLink
          label={t(bill ? 'item.changeBill' : 'item.linkBill')}
          onPress={changeBill}
        />
        <TextLink
          color="danger"
          label={t('item.remove')}
          onPress={() => sheet.closeSheet(onRemove)}
        />
      </Row>
    </BottomSheet>
  );
}
