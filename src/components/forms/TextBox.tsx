import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import MaskInput, { type MaskInputProps } from 'react-native-mask-input';
import { MIN_HEIGHTS, SPACING } from '../../constants/layout';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { INPUT_PADDING, InputBox } from './InputBox';

export interface TextBoxProps extends Omit<
  MaskInputProps,
  'onBlur' | 'onChange'
> {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  /** Such as "€". Also sets the text in the monospaced font. */
  unit?: string;
  /** An `IconButton` inside the box. */
  trailing?: ReactNode;
  onBlur?: () => void;
}

export function TextBox({
  hasError,
  unit,
  trailing,
  onBlur,
  ...inputProps
}: TextBoxProps) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <InputBox hasError={hasError} isFocused={isFocused}>
      <MaskInput
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        // A multiline input then grows, and iOS scrolls the form to its cursor.
        scrollEnabled={inputProps.multiline ? false : undefined}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          unit !== undefined && styles.number,
          inputProps.multiline && styles.multiline,
          { color: colors.textPrimary },
        ]}
        {...inputProps}
      />
      {unit ? (
        <AppText aria-hidden color="textSecondary" style={styles.unit}>
          {unit}
        </AppText>
      ) : null}
      {trailing}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_HEIGHTS.input - 2,
    paddingHorizontal: INPUT_PADDING,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  number: { fontFamily: TEXT_STYLES.amount.fontFamily, fontSize: 17 },
  multiline: {
    minHeight: 88,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  unit: { flexShrink: 0, paddingRight: INPUT_PADDING },
});
