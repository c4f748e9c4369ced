import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import {
  ChartColumnIcon,
  FileCheckIcon,
  ReceiptTextIcon,
  ShareIcon,
  UsersIcon,
} from '../icons';

const SHORTCUTS = [
  { routeName: 'BillList', icon: ReceiptTextIcon, tone: 'primary' },
  { routeName: 'NoticeList', icon: FileCheckIcon, tone: 'info' },
  { routeName: 'ProfileList', icon: UsersIcon, tone: 'warning' },
  { routeName: 'YearOverview', icon: ChartColumnIcon, tone: 'success' },
  { routeName: 'Export', icon: ShareIcon, tone: 'primary' },
] as const;

export function Shortcuts() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.shortcuts}>
      {SHORTCUTS.map(({ routeName, icon, tone }) => (
        <Touchable
          key={routeName}
          onPress={() => navigation.navigate(routeName)}
          style={[styles.shortcut, isNarrow && styles.narrowShortcut]}
        >
          <IconTile icon={icon} tone={tone} size="large" />
          <AppText variant="chip">{t(`shortcuts.${routeName}`)}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: SPACING.md,
  },
  shortcut: { alignItems: 'center', gap: SPACING.xs, minWidth: '19.9%' },
  narrowShortcut: { minWidth: '33%', paddingHorizontal: SPACING.sm },
});
