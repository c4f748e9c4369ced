import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../domain/calendarDate';
import type { FieldBinding } from '../../hooks/useForm';
import { useFormats, useLanguage } from '../../hooks/useLanguage';
import { usePlatform } from '../../hooks/useRuntime';
import { useIsLocked, useToday } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { CalendarIcon } from '../icons';
import type { FieldTexts } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateLimits extends FieldTexts {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

interface Props extends DateLimits, Omit<FieldBinding<CalendarDate>, 'value'> {
  value: CalendarDate | null;
  onClear?: () => void;
}

export const DateField = memo(function DateField({
  name,
  value,
  onChange,
  onClear,
  minimumDate,
  maximumDate,
  label,
  hint,
  error,
}: Props) {
  const { t } = useTranslation();
  const { DatePicker } = usePlatform();
  const { formatDate } = useFormats();
  const { isDark } = useTheme();
  const language = useLanguage();
  const today = useToday();
  const isLocked = useIsLocked();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(date: CalendarDate) {
    // Android reopens a picker that is still visible when `date` changes.
    setIsPickerOpen(false);
    onChange(name, date);
  }

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        icon={CalendarIcon}
        valueText={value ? formatDate(value) : undefined}
        onPress={() => setIsPickerOpen(true)}
        onClear={onClear}
      />
      <DatePicker
        isVisible={isPickerOpen && !isLocked}
        date={value ?? maximumDate ?? today}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        language={language}
        isDarkTheme={isDark}
        confirmLabel={t('actions.apply')}
        cancelLabel={t('actions.cancel')}
        onConfirm={handleConfirm}
        onCancel={() => setIsPickerOpen(false)}
      />
    </>
  );
});

export const OptionalDateField = memo(function OptionalDateField(
  props: DateLimits & FieldBinding<CalendarDate | null>,
) {
  return (
    <DateField {...props} onClear={() => props.onChange(props.name, null)} />
  );
});
