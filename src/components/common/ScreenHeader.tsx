import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { MAX_HEADER_FONT_SCALE } from '../../constants/typography';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { ChevronLeftIcon, XIcon } from '../icons';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title?: string;
  /** A `BackButton` by default. With `null`, the screen has no header. */
  leading?: ReactNode;
  /** `IconButton`s at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = <BackButton />,
  actions,
}: ScreenHeaderProps) {
  const isNarrow = useIsNarrow();
  if (leading === null) {
    return null;
  }
  return (
    <Row gap={isNarrow ? 'sm' : 'md'} style={styles.header}>
      {leading}
      <Column isFlexible>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="title"
            // A single word shrinks instead of breaking.
            numberOfLines={title.includes(' ') ? 2 : 1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </Column>
      <Row>{actions}</Row>
    </Row>
  );
}

/** `close` marks a screen that the user finishes or abandons, such as an editor. */
export function BackButton({
  variant = 'back',
}: {
  variant?: 'back' | 'close';
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={variant === 'back' ? ChevronLeftIcon : XIcon}
      label={t(`actions.${variant}`)}
      onPress={() => navigation.goBack()}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
