import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getYear,
  getYearRange,
  type CalendarDate,
  type DateRange,
} from '../../domain/calendarDate';
import { useFormats } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useStore';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { EqualColumns } from '../common/EqualColumns';
import { DateField } from '../forms/DateField';
import { FilterChip } from './FilterChip';

interface Props {
  range: Partial<DateRange> | undefined;
  onChange: (range: Partial<DateRange> | undefined) => void;
}

export function PeriodFilterChip({ range, onChange }: Props) {
  const { t } = useTranslation('billList');
  const { formatDate } = useFormats();
  const year = getYear(useToday());
  const [isRangeSheetOpen, setIsRangeSheetOpen] = useState(false);
  const presets = [
    { label: t('period.thisYear'), value: getYearRange(year) },
    { label: t('period.lastYear'), value: getYearRange(year - 1) },
  ];

  function describeRange({
    startDate,
    endDate,
  }: Partial<DateRange>): string | undefined {
    if (startDate && endDate) {
      const preset = presets.find(
        ({ value }) =>
          value.startDate === startDate && value.endDate === endDate,
      );
      return (
        preset?.label ?? `${formatDate(startDate)} – ${formatDate(endDate)}`
      );
    }
    if (startDate) {
      return `${t('period.start')} ${formatDate(startDate)}`;
    }
    return endDate && `${t('period.end')} ${formatDate(endDate)}`;
  }

  return (
    <>
      <FilterChip
        label={t('period.title')}
        options={[...presets, { label: t('period.custom'), value: null }]}
        activeLabel={range && describeRange(range)}
        onSelect={preset => {
          if (preset) {
            onChange(preset);
          } else {
            setIsRangeSheetOpen(true);
          }
        }}
        onClear={() => onChange(undefined)}
      />
      {isRangeSheetOpen && (
        <CustomRangeSheet
          onChange={onChange}
          onClose={() => setIsRangeSheetOpen(false)}
        />
      )}
    </>
  );
}

function CustomRangeSheet({
  onChange,
  onClose,
}: Pick<Props, 'onChange'> & { onClose: () => void }) {
  const { t } = useTranslation('billList');
  const [range, setRange] = useState<Partial<DateRange>>();
  const setRangeEnd = (name: string, date: CalendarDate) =>
    setRange({ ...range, [name]: date });

  return (
    <ConfirmationSheet
      title={t('period.custom')}
      confirmLabel={t('period.confirm')}
      onConfirm={() => onChange(range)}
      onClose={onClose}
    >
      <EqualColumns>
        <DateField
          name="startDate"
          label={t('period.start')}
          value={range?.startDate ?? null}
          maximumDate={range?.endDate}
          onChange={setRangeEnd}
        />
        <DateField
          name="endDate"
          label={t('period.end')}
          value={range?.endDate ?? null}
          minimumDate={range?.startDate}
          onChange={setRangeEnd}
        />
      </EqualColumns>
    </ConfirmationSheet>
  );
}
