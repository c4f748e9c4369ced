import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { TEXT_STYLES, type TextVariant } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** Large styles scale less than body text, as in both systems' own type scales. */
const MAX_FONT_SIZE = 40;
const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  color,
  isCentered,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  const defaultColor =
    variant === 'secondary' || variant === 'caption'
      ? 'textSecondary'
      : 'textPrimary';

  return (
    <Text
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_FONT_SIZE / textStyle.fontSize,
      )}
      style={[
        styles.text,
        textStyle,
        { color: colors[color ?? defaultColor] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
