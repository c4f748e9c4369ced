import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Column, Row } from '../../components/common/Flex';
import { ListRow } from '../../components/common/ListRow';
import { Logo } from '../../components/common/Logo';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { EyeOffIcon, LockIcon, UsersIcon } from '../../components/icons';
import { SPACING } from '../../constants/layout';
import type { ScreenProps } from '../../types/navigation';

const PROMISES = [
  { name: 'encrypted', icon: LockIcon },
  { name: 'anonymous', icon: EyeOffIcon },
  { name: 'family', icon: UsersIcon },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation(['onboarding', 'common']);
  return (
    <ScreenLayout leading={null}>
      <ScrollContent>
        <Column style={styles.content}>
          <Logo size={68} />
          <Column gap="md">
            <AppText role="heading" variant="display">
              {t('headline')}
            </AppText>
            <AppText color="textSecondary">{t('introduction')}</AppText>
          </Column>
          <Column>
            {PROMISES.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`${name}.title`)}
                subtitle={t(`${name}.message`)}
              />
            ))}
            <Card style={styles.disclaimer}>
              <AppText variant="secondary">{t('common:disclaimer')}</AppText>
            </Card>
          </Column>
        </Column>
        {/* Not a footer, which would cover the disclaimer on a small phone. */}
        <Column gap="sm">
          <Button
            label={t('start')}
            onPress={() => navigation.navigate('FirstProfile')}
          />
          <Row gap="xs" isWrapping style={styles.alternatives}>
            <Button
              variant="text"
              isCompact
              label={t('importBackup')}
              onPress={() => navigation.navigate('BackupImport')}
            />
            <Button
              variant="text"
              isCompact
              label={t('joinFamily')}
              onPress={() => navigation.navigate('SyncJoin')}
            />
          </Row>
        </Column>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.sm,
  },
  disclaimer: { marginTop: SPACING.sm },
  alternatives: { justifyContent: 'space-evenly' },
});
