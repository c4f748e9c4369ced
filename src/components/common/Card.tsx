import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';

interface Props extends ViewProps {
  variant?: 'surface' | 'hero';
}

export function Card({ variant = 'surface', style, ...viewProps }: Props) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles[variant], { backgroundColor: colors[variant] }, style]}
      {...viewProps}
    />
  );
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.list}>
      {Children.map(Children.toArray(children), (row, rowIndex) => (
        <>
          {rowIndex > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

const styles = StyleSheet.create({
  surface: { gap: 10, padding: SPACING.lg, borderRadius: RADII.card },
  hero: { gap: SPACING.md, padding: 18, borderRadius: RADII.hero },
  list: { gap: 0, paddingVertical: 2 },
  divider: { height: 1 },
});
