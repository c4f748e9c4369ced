import { StyleSheet, View } from 'react-native';
import { Chip } from '../common/Chip';
import { FieldFrame } from './FieldFrame';
import type { SelectFieldProps } from './SelectField';

/** A choice among a few options, all of them visible. */
export function ChipField<Value>({
  options,
  value,
  onSelect,
  ...texts
}: SelectFieldProps<Value>) {
  return (
    <FieldFrame {...texts}>
      <View role="radiogroup" aria-label={texts.label} style={styles.chips}>
        {options.map((option, optionIndex) => (
          <Chip
            key={optionIndex}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginVertical: -3,
  },
});
