import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { Column } from './Flex';

interface Props {
  children: ReactNode;
}

/** Puts its children side by side, or below each other on a narrow screen. */
export function EqualColumns({ children }: Props) {
  const isNarrow = useIsNarrow();
  return (
    <Column style={[styles.columns, !isNarrow && styles.horizontal]}>
      {Children.map(
        children,
        child => child && <Column isFlexible={!isNarrow}>{child}</Column>,
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  columns: { gap: 10 },
  horizontal: { flexDirection: 'row' },
});
