import { StyleSheet } from 'react-native';
import { TONES, type Tone } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import type { IconComponent } from '../icons';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone, icon }: Props) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <AppText variant="chip" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.input,
  },
});
