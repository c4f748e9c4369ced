import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';

/** The space between two cards of a virtualized list. */
export function ListSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: SPACING.sm },
});
