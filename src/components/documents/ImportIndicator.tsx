import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Column } from '../common/Flex';

interface Props {
  style: StyleProp<ViewStyle>;
}

export function ImportIndicator({ style }: Props) {
  const { t } = useTranslation('documents');
  const { colors } = useTheme();
  return (
    <Column
      aria-live="polite"
      gap="sm"
      style={[
        styles.indicator,
        { backgroundColor: colors.primaryContainer },
        style,
      ]}
    >
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText variant="fieldLabel" color="primary" isCentered>
        {t('importing')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  indicator: {
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.input,
  },
});
