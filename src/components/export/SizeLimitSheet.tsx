import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LIMIT_MEGABYTES_RANGE,
  limitMegabytesSchema,
} from '../../domain/export/packageOptions';
import { useSheet } from '../../hooks/useSheet';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { SegmentedControl } from '../common/SegmentedControl';
import { IntegerField } from '../forms/NumberFields';

interface Props {
  initialMegabytes: number;
  onChange: (limitMegabytes: number) => void;
  onClose: () => void;
}

const PRESET_MEGABYTES = [2, 5, 10, 20];

export function SizeLimitSheet({ initialMegabytes, onChange, onClose }: Props) {
  const { t } = useTranslation(['export', 'common']);
  const sheet = useSheet(onClose);
  const [megabytes, setMegabytes] = useState<number | null>(initialMegabytes);
  const validation = limitMegabytesSchema.safeParse(megabytes);
  const rangeText = t('options.limitRange', LIMIT_MEGABYTES_RANGE);

  function applyLimit() {
    if (validation.success) {
      onChange(validation.data);
      sheet.closeSheet();
    }
  }

  return (
    <BottomSheet
      sheet={sheet}
      hasUnsavedInput={megabytes !== initialMegabytes}
      title={t('options.limit')}
      message={t('options.limitMessage')}
      actions={
        <Button
          label={t('common:actions.apply')}
          isDisabled={!validation.success}
          onPress={applyLimit}
        />
      }
    >
      <SegmentedControl
        label={t('options.limitPresets')}
        options={PRESET_MEGABYTES.map(size => ({
          value: size,
          label: t('megabytes', { size }),
        }))}
        value={megabytes}
        onSelect={setMegabytes}
      />
      <IntegerField
        name="limitMegabytes"
        label={t('options.limitField')}
        unit="MB"
        hint={rangeText}
        error={validation.success || megabytes === null ? undefined : rangeText}
        value={megabytes}
        onChange={(_, value) => setMegabytes(value)}
      />
    </BottomSheet>
  );
}
