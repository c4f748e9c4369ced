import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName, Tone } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { ChevronRightIcon, type IconComponent } from '../icons';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowContent {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconComponent;
  tone?: Tone;
}

interface Props extends ListRowContent {
  /** The current choice, shown before the chevron. */
  value?: string;
  /** A formatted amount, shown instead of the chevron. */
  amount?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor,
  icon,
  tone,
  value,
  amount,
  trailing,
  onPress,
}: Props) {
  const isNarrow = useIsNarrow();
  const hasChevron = onPress && trailing === undefined && amount === undefined;
  const details = (
    <>
      {value !== undefined && <AppText variant="secondary">{value}</AppText>}
      {amount !== undefined && <AppText variant="amount">{amount}</AppText>}
    </>
  );

  const row = (
    <Row gap="md" style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Row isFlexible>
        <Column isFlexible>
          <AppText variant="label">{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="secondary" color={subtitleColor}>
              {subtitle}
            </AppText>
          )}
          {isNarrow && details}
        </Column>
        {!isNarrow && <Column style={styles.details}>{details}</Column>}
        {trailing}
        {hasChevron && (
          <Icon icon={ChevronRightIcon} color="textSecondary" size={18} />
        )}
      </Row>
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: SPACING.md },
  details: { maxWidth: '55%' },
});
