import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import type { IconComponent } from '../icons';
import { AppText } from './AppText';
import { Column } from './Flex';
import { IconTile } from './IconTile';

interface Props {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, error or success state. Fills the scroll view that contains it. */
export function StateMessage({ icon, tone, title, message, children }: Props) {
  return (
    <Column gap="lg" style={styles.container}>
      <Column gap="md" style={styles.summary}>
        <IconTile icon={icon} tone={tone} size="illustration" />
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </Column>
      <Column gap="sm">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: SPACING.xl,
  },
  summary: { alignItems: 'center' },
});
