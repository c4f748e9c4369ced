import { useState } from 'react';
import type { Option } from '../../types/option';
import { OptionSheet } from '../common/OptionSheet';
import { ChevronDownIcon } from '../icons';
import type { FieldTexts } from './FieldFrame';
import { PickerField } from './PickerField';

interface Props<Value> extends FieldTexts {
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function SelectField<Value>({
  options,
  value,
  onSelect,
  ...texts
}: Props<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PickerField
        {...texts}
        icon={ChevronDownIcon}
        valueText={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={texts.label}
          options={options}
          value={value}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
