import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getYear } from '../../domain/calendarDate';
import { useToday } from '../../hooks/useStore';
import type { Option } from '../../types/option';
import { OptionSheet } from '../common/OptionSheet';
import { SegmentedControl } from '../common/SegmentedControl';
import { ChevronDownIcon } from '../icons';

interface Props {
  /** Newest first. */
  years: readonly number[];
  selectedYear: number;
  onSelect: (year: number) => void;
}

const MAX_SEGMENT_COUNT = 3;

/** With more years than segments, the first segment opens a list of them all. */
export function YearPicker({ years, selectedYear, onSelect }: Props) {
  const { t } = useTranslation('year');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentYear = getYear(useToday());
  const hasOverflow =
    years.length > MAX_SEGMENT_COUNT || !years.includes(selectedYear);
  const segmentYears = hasOverflow
    ? [currentYear - 1, currentYear]
    : [...years].reverse();
  const isOverflowSelected = !segmentYears.includes(selectedYear);
  const yearSegments = segmentYears.map(createYearOption);
  const overflowSegment = {
    value: 'overflow',
    label: isOverflowSelected ? String(selectedYear) : t('picker.more'),
    icon: ChevronDownIcon,
  } as const;

  return (
    <>
      <SegmentedControl<number | 'overflow'>
        label={t('picker.label')}
        options={
          hasOverflow ? [overflowSegment, ...yearSegments] : yearSegments
        }
        value={isOverflowSelected ? 'overflow' : selectedYear}
        onSelect={value =>
          value === 'overflow' ? setIsSheetOpen(true) : onSelect(value)
        }
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('picker.title')}
          options={years.map(createYearOption)}
          value={selectedYear}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function createYearOption(year: number): Option<number> {
  return { value: year, label: String(year) };
}
