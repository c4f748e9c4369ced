import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/common/Logo';
import { useTheme } from '../../hooks/useTheme';

/** Continues the native launch screen while the database opens. */
export function LaunchScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
