import { useState } from 'react';
import type { Option } from '../../types/option';
import { ListRow, type ListRowContent } from './ListRow';
import { OptionSheet } from './OptionSheet';

interface Props<Value> extends ListRowContent {
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A row that shows the current choice and opens a sheet with all of them. */
export function SelectRow<Value>({
  options,
  value,
  onSelect,
  ...content
}: Props<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        {...content}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={content.title}
          options={options}
          value={value}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
