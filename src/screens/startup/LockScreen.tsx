import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Flex';
import { Logo } from '../../components/common/Logo';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import {
  FingerprintPatternIcon,
  ScanFaceIcon,
  TriangleAlertIcon,
} from '../../components/icons';
import { SPACING } from '../../constants/layout';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useBiometryType } from '../../hooks/useBiometryType';
import { useStoreDispatch } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { unlockApp } from '../../store/lockThunks';

export function LockScreen() {
  const { t } = useTranslation('lock');
  const dispatch = useStoreDispatch();
  const { showConfirmation } = useToast();
  const biometryType = useBiometryType() ?? 'generic';
  const [hasFailed, setHasFailed] = useState(false);

  function requestUnlock() {
    dispatch(unlockApp(t('prompt'))).then(
      result => {
        setHasFailed(result === 'failed');
        if (result === 'no_passcode') {
          showConfirmation(t('disabled'));
        }
      },
      () => setHasFailed(true),
    );
  }

  // The hidden navigator would otherwise handle the button.
  useAndroidBackButton(() => BackHandler.exitApp());

  const requestInitialUnlock = useEffectEvent(requestUnlock);
  useEffect(() => {
    Keyboard.dismiss();
    requestInitialUnlock();
  }, []);

  return (
    <ScreenLayout
      leading={null}
      footerVariant="plain"
      footer={
        <>
          {hasFailed && (
            <Banner
              tone="warning"
              icon={TriangleAlertIcon}
              message={t('failed')}
            />
          )}
          <Button
            icon={
              biometryType === 'face_id' ? ScanFaceIcon : FingerprintPatternIcon
            }
            label={t('unlock')}
            onPress={requestUnlock}
          />
        </>
      }
    >
      <ScrollContent>
        <Column gap="xl" style={styles.content}>
          <Logo size={88} />
          <Column gap="md">
            <AppText role="heading" variant="title" isCentered>
              {t('title')}
            </AppText>
            <AppText color="textSecondary" isCentered>
              {t(`hint.${biometryType}`)}
            </AppText>
          </Column>
        </Column>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
  },
});
