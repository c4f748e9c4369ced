import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_HEIGHTS, RADII } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';

interface Props {
  hasError?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export const INPUT_PADDING = 14;

export function InputBox({ hasError, isFocused, children }: Props) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: colors.surface,
          borderColor: isFocused ? colors.primary : colors.inputBorder,
        },
        hasError && { borderColor: colors.danger },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_HEIGHTS.input,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
});
