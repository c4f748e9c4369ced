import { memo, use, useRef } from 'react';
import type { FieldBinding } from '../../hooks/useForm';
import { FieldFrame, type FieldTexts } from './FieldFrame';
import { FieldRegistryContext, focusNextInput } from './fieldRegistry';
import { TextBox, type TextBoxProps } from './TextBox';

export interface TextFieldProps
  extends
    FieldBinding<string>,
    FieldTexts,
    Omit<TextBoxProps, 'value' | 'onBlur'> {}

export const TextField = memo(function TextField({
  name,
  value,
  onChange,
  onBlur,
  label,
  hint,
  error,
  ...boxProps
}: TextFieldProps) {
  const fields = use(FieldRegistryContext);
  const inputRef = useRef(null);

  function handleBlur() {
    // An empty field is reported at submit, not while the user passes through it.
    if (value !== '') {
      onBlur?.(name);
    }
  }

  const singleLineProps: TextBoxProps = {
    returnKeyType: fields ? 'next' : 'done',
    submitBehavior: 'submit',
    onSubmitEditing: () => void focusNextInput(fields ?? [], inputRef.current),
  };

  return (
    <FieldFrame label={label} hint={hint} error={error} inputRef={inputRef}>
      <TextBox
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error ?? hint}
        hasError={error !== undefined}
        value={value}
        onChangeText={text => onChange(name, text)}
        onBlur={handleBlur}
        {...(!boxProps.multiline && singleLineProps)}
        {...boxProps}
      />
    </FieldFrame>
  );
});
