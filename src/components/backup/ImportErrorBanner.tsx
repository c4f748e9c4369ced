import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { ErrorCode } from '../../domain/errors';
import { Banner } from '../common/Banner';
import { CircleAlertIcon } from '../icons';

interface Props {
  errorCode: ErrorCode;
}

export function ImportErrorBanner({ errorCode }: Props) {
  const { t } = useTranslation(['backup', 'errors']);
  const errorText = t(`errors:${errorCode}`);
  const texts =
    errorCode === 'backup_passphrase_incorrect'
      ? { title: errorText, message: t('import.checkPassphrase') }
      : { title: t('import.failureTitle'), message: errorText };

  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(errorText);
  }, [errorText]);

  return <Banner tone="danger" icon={CircleAlertIcon} {...texts} />;
}
