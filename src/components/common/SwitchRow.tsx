import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { ListRow, type ListRowContent } from './ListRow';
import { Touchable } from './Touchable';

interface Props extends ListRowContent {
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is one switch, for touch and for a screen reader. */
export function SwitchRow({ isOn, onToggle, isDisabled, ...content }: Props) {
  const { colors } = useTheme();
  const indicator = (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        isDisabled && styles.disabled,
        { backgroundColor: isOn ? colors.primary : colors.inputBorder },
      ]}
    >
      <View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : colors.onHero },
        ]}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      disabled={isDisabled}
      onPress={() => onToggle(!isOn)}
    >
      <ListRow {...content} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderRadius: RADII.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: RADII.pill },
  disabled: { opacity: 0.45 },
});
