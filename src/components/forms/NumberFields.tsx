import { memo, useState } from 'react';
import { formatDecimalAmount, parseAmountCents } from '../../domain/money';
import type { FieldBinding } from '../../hooks/useForm';
import { useLanguage } from '../../hooks/useLanguage';
import type { FieldTexts } from './FieldFrame';
import { TextField } from './TextField';

/** The value is `null` while the field is empty, and `NaN` while its text is invalid. */
interface Props extends FieldBinding<number | null>, FieldTexts {
  placeholder?: string;
}

interface NumberFieldProps extends Props {
  unit: string;
  inputMode: 'decimal' | 'numeric';
  parseText: (text: string) => number | undefined;
  formatValue: (value: number) => string;
}

/** Edits an amount in cents. */
export const AmountField = memo(function AmountField(props: Props) {
  const language = useLanguage();
  return (
    <NumberField
      {...props}
      unit="€"
      inputMode="decimal"
      parseText={text => parseAmountCents(text, language)}
      formatValue={cents => formatDecimalAmount(cents, language)}
    />
  );
});

export const IntegerField = memo(function IntegerField(
  props: Props & { unit: string },
) {
  return (
    <NumberField
      {...props}
      inputMode="numeric"
      parseText={text => (/^\d+$/.test(text) ? Number(text) : undefined)}
      formatValue={String}
    />
  );
});

function NumberField({
  value,
  onChange,
  parseText,
  formatValue,
  ...fieldProps
}: NumberFieldProps) {
  const [typedText, setTypedText] = useState('');
  const toValue = (text: string) =>
    text === '' ? null : (parseText(text) ?? NaN);
  const formattedText =
    value === null || Number.isNaN(value) ? '' : formatValue(value);

  function handleChange(name: string, text: string) {
    setTypedText(text);
    onChange(name, toValue(text));
  }

  return (
    <TextField
      {...fieldProps}
      mask={createNumberMask}
      selectTextOnFocus
      // The text stays as typed until the form sets another value.
      value={Object.is(toValue(typedText), value) ? typedText : formattedText}
      onChange={handleChange}
    />
  );
}

/** Drops a pasted "€" or space. Keeps "-", so that "-5" is reported, not read as 5. */
function createNumberMask(text = ''): RegExp[] {
  return Array.from(text, () => /[\d.,-]/);
}
