import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING, type SpacingName } from '../../constants/layout';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

interface RowProps extends ColumnProps {
  isWrapping?: boolean;
  /** Pushes the first and the last child to the edges. */
  isSpread?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: ColumnProps) {
  return (
    <View
      style={[
        gap && { gap: SPACING[gap] },
        isFlexible && styles.flexible,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({
  gap = 'sm',
  isWrapping,
  isSpread,
  style,
  ...columnProps
}: RowProps) {
  return (
    <Column
      gap={gap}
      style={[
        styles.row,
        isWrapping && styles.wrapping,
        isSpread && styles.spread,
        style,
      ]}
      {...columnProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
