import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getYear } from '../../domain/calendarDate';
import { getDefaultDeductibleYear } from '../../domain/noticeItems';
import type { Form } from '../../hooks/useForm';
import type { NoticeReading } from '../../hooks/useNoticeReading';
import type { Option } from '../../types/option';
import { AppText } from '../common/AppText';
import { EqualColumns } from '../common/EqualColumns';
import { Row } from '../common/Flex';
import { TextLink } from '../common/TextLink';
import { AmountField } from '../forms/NumberFields';
import { SelectField } from '../forms/SelectField';
import { EMPTY_WITHHOLDING, type NoticeFormValues } from './noticeFormValues';

interface Props {
  form: Form<NoticeFormValues>;
  reading: NoticeReading;
}

const MAX_WITHHOLDING_COUNT = 2;
const SELECTABLE_YEAR_COUNT = 5;

/** The total paid, and what was withheld for the deductible of one or two years. */
export function AmountFields({ form, reading }: Props) {
  const { t } = useTranslation('notices');
  const [isYearRequested, setIsYearRequested] = useState(false);
  const { payer, withholdings, items, noticeDate } = form.values;
  const [firstWithholding = EMPTY_WITHHOLDING] = withholdings;
  const defaultYear = getDefaultDeductibleYear(items, noticeDate);
  const totalField = (
    <AmountField
      label={t('totalPaid')}
      hint={reading.getHint('totalPaidCents')}
      {...form.bindField('totalPaidCents')}
    />
  );

  if (!isYearRequested && withholdings.length === 1) {
    return (
      <>
        <EqualColumns>
          {totalField}
          <AmountField
            label={t(`withheld.${payer}`)}
            hint={reading.getHint('withholdings')}
            {...form.bindPath(
              'withholdings.0.amountCents',
              firstWithholding.amountCents,
            )}
          />
        </EqualColumns>
        {firstWithholding.amountCents !== null && (
          <Row isSpread isWrapping>
            <AppText variant="secondary">
              {t('withheld.forYear', {
                year: firstWithholding.year ?? defaultYear,
              })}
            </AppText>
            <TextLink
              label={t('withheld.changeYear')}
              onPress={() => setIsYearRequested(true)}
            />
          </Row>
        )}
      </>
    );
  }
  return (
    <>
      {totalField}
      {withholdings.map(({ year, amountCents }, index) => {
        const yearField = form.bindPath(
          `withholdings.${index}.year`,
          year ?? defaultYear,
        );
        return (
          <EqualColumns key={index}>
            <AmountField
              label={t('withheld.forYear', { year: yearField.value })}
              hint={reading.getHint('withholdings')}
              {...form.bindPath(
                `withholdings.${index}.amountCents`,
                amountCents,
              )}
            />
            <SelectField
              label={t('withheld.year')}
              options={listYearOptions(getYear(noticeDate), yearField.value)}
              value={yearField.value}
              onSelect={value => yearField.onChange(yearField.name, value)}
            />
          </EqualColumns>
        );
      })}
      {withholdings.length < MAX_WITHHOLDING_COUNT && (
        <TextLink
          label={t('withheld.addYear')}
          onPress={() =>
            form.setValue('withholdings', [
              ...withholdings,
              {
                year: (firstWithholding.year ?? defaultYear) - 1,
                amountCents: null,
              },
            ])
          }
        />
      )}
    </>
  );
}

function listYearOptions(
  noticeYear: number,
  selectedYear: number,
): Option<number>[] {
  const years = Array.from(
    { length: SELECTABLE_YEAR_COUNT },
    (_, offset) => noticeYear - offset,
  );
  return [...new Set([...years, selectedYear])].map(value => ({
    value,
    label: String(value),
  }));
}
