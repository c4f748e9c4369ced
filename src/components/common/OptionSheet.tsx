import { View } from 'react-native';
import { useSheet } from '../../hooks/useSheet';
import type { Option } from '../../types/option';
import { BottomSheet, type SheetHeading } from './BottomSheet';
import { OptionRow } from './OptionRow';

interface Props<Value> extends SheetHeading {
  options: readonly Option<Value>[];
  value?: Value;
  /** Runs after the sheet has closed. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  onClose,
  ...heading
}: Props<Value>) {
  const sheet = useSheet(onClose);
  return (
    <BottomSheet sheet={sheet} {...heading}>
      <View role="radiogroup" aria-label={heading.title}>
        {options.map((option, optionIndex) => (
          <OptionRow
            key={optionIndex}
            role="radio"
            title={option.label}
            subtitle={option.description}
            isChecked={option.value === value}
            onPress={() => sheet.closeSheet(() => onSelect(option.value))}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
