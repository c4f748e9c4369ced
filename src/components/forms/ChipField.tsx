import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldBinding } from '../../hooks/useForm';
import type { Option } from '../../types/option';
import { Chip } from '../common/Chip';
import { FieldFrame, type FieldTexts } from './FieldFrame';

interface Props<Value> extends FieldBinding<Value>, FieldTexts {
  options: readonly Option<Value>[];
}

function ChipGroup<Value>({
  options,
  name,
  value,
  onChange,
  label,
  hint,
  error,
}: Props<Value>) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option, optionIndex) => (
          <Chip
            key={optionIndex}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(name, option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

/** A choice among a few options. The cast restores the type parameter that `memo` drops. */
export const ChipField = memo(ChipGroup) as typeof ChipGroup;

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginVertical: -3,
  },
});
