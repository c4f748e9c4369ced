import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../types/option';
import { Chip } from '../common/Chip';
import { OptionSheet } from '../common/OptionSheet';
import type { LabeledAction } from '../common/TextLink';
import { ChevronDownIcon, XIcon } from '../icons';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** The description of the active criterion, or `undefined` without one. */
  activeLabel: string | undefined;
  onSelect: (value: Value) => void;
  onClear: () => void;
}

/** Opens its options, or removes the criterion while one is active. */
export function FilterChip<Value>({
  label,
  options,
  activeLabel,
  onSelect,
  onClear,
}: Props<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (activeLabel !== undefined) {
    return <ActiveFilterChip label={activeLabel} onPress={onClear} />;
  }
  return (
    <>
      <Chip
        label={label}
        trailingIcon={ChevronDownIcon}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={label}
          options={options}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function ActiveFilterChip({ label, onPress }: LabeledAction) {
  const { t } = useTranslation();
  return (
    <Chip
      isSelected
      isTruncated
      label={label}
      accessibleLabel={t('actions.clear', { label })}
      trailingIcon={XIcon}
      onPress={onPress}
    />
  );
}
