import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_HEIGHTS } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';

/** Replaces a row's trailing control while its request runs. */
export function RowSpinner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_HEIGHTS.touchTarget, height: MIN_HEIGHTS.touchTarget },
});
