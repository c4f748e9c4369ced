import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../hooks/useLanguage';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Flex';
import { ProgressBar } from './ProgressBar';

interface Props {
  label: string;
  fraction: number;
  onCancel: () => void;
}

/** Replaces a screen's primary button while a `useProgress` operation runs. */
export function OperationProgress({ label, fraction, onCancel }: Props) {
  const { t } = useTranslation();
  const { formatPercent } = useFormats();
  const percent = Math.round(fraction * 100);
  return (
    <Column gap="md">
      <Column
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        gap="sm"
      >
        <Row isSpread>
          <AppText variant="smallLabel">{label}</AppText>
          <AppText variant="amount" style={styles.percent}>
            {formatPercent(percent)}
          </AppText>
        </Row>
        <ProgressBar
          total={100}
          segments={[{ value: percent, color: 'primary' }]}
        />
      </Column>
      <Button
        variant="outline"
        label={t('actions.cancel')}
        onPress={onCancel}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  percent: { flexShrink: 0 },
});
