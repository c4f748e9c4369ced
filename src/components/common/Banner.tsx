import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { TONES, type Tone } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { XIcon, type IconComponent } from '../icons';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextLink, type LabeledAction } from './TextLink';

interface Props {
  tone: Tone;
  icon: IconComponent;
  title?: string;
  message?: string;
  action?: LabeledAction;
  onDismiss?: () => void;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  onDismiss,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Row
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} />
      <Column isFlexible>
        {title ? (
          <AppText variant="smallLabel" color={foreground}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="secondary" color={foreground}>
            {message}
          </AppText>
        ) : null}
        {action && <TextLink {...action} color={foreground} isUnderlined />}
      </Column>
      {onDismiss && (
        <IconButton
          variant="plain"
          icon={XIcon}
          label={t('actions.close')}
          onPress={onDismiss}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.input,
  },
});
