import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Column, Row } from '../../components/common/Flex';
import { IconTile } from '../../components/common/IconTile';
import { Logo } from '../../components/common/Logo';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import {
  CloudIcon,
  LockIcon,
  ScaleIcon,
  ScrollTextIcon,
} from '../../components/icons';
import { SPACING } from '../../constants/layout';
import { usePlatform } from '../../hooks/useRuntime';

export function AboutScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { device } = usePlatform();
  const topics = [
    {
      icon: ScaleIcon,
      title: t('about.disclaimerTitle'),
      text: t('common:disclaimer'),
    },
    {
      icon: LockIcon,
      title: t('about.privacyTitle'),
      text: t('about.privacy'),
    },
    {
      icon: CloudIcon,
      title: t('about.servicesTitle'),
      text: t('about.services'),
    },
    {
      icon: ScrollTextIcon,
      title: t('about.licensesTitle'),
      text: t('about.licenses'),
    },
  ];

  return (
    <ScreenLayout title={t('about.title')}>
      <ScrollContent tabIndex={0}>
        <Column gap="xs" style={styles.identity}>
          <Logo size={72} />
          <AppText variant="title">{t('common:appName')}</AppText>
          <AppText variant="secondary">
            {t('about.version', { version: device.appVersion })}
          </AppText>
        </Column>
        {topics.map(({ icon, title, text }) => (
          <Card key={title}>
            <Row>
              <IconTile icon={icon} size="small" />
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
            </Row>
            <AppText variant="secondary">{text}</AppText>
          </Card>
        ))}
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.md },
});
