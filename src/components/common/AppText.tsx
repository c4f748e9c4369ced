import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import {
  getMaxFontScale,
  TEXT_STYLES,
  type TextVariant,
} from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  isCentered,
  style,
  children,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  const isMonospaced = variant === 'amount' || variant === 'smallAmount';
  const defaultColor =
    variant === 'secondary' || variant === 'caption'
      ? 'textSecondary'
      : 'textPrimary';

  return (
    <Text
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={getMaxFontScale(textStyle.fontSize)}
      style={[
        styles.text,
        textStyle,
        { color: colors[color ?? defaultColor] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    >
      {isMonospaced && typeof children === 'string'
        ? narrowSpaces(children)
        : children}
    </Text>
  );
}

/** A monospaced space would detach "€" from its number. */
function narrowSpaces(text: string): ReactNode[] {
  return text.split(/(\u00A0)/).map((part, partIndex) =>
    part === '\u00A0' ? (
      <Text key={partIndex} style={styles.space}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  space: { fontFamily: TEXT_STYLES.body.fontFamily, letterSpacing: 0 },
  centered: { textAlign: 'center' },
});
