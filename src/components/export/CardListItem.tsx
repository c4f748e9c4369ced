import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../common/Card';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One item of a virtualized list that looks like a `ListCard`. */
export function CardListItem({ isFirst, isLast, children }: Props) {
  return (
    <Card
      style={[
        styles.item,
        !isFirst && styles.squareTop,
        !isLast && styles.squareBottom,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { gap: 0, paddingVertical: 0 },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
