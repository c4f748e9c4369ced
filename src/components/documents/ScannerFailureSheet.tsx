import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../hooks/useRuntime';
import { useSheet } from '../../hooks/useSheet';
import { useToast } from '../../hooks/useToast';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { CameraOffIcon } from '../icons';

interface Props {
  status: 'camera_denied' | 'unavailable';
  onChoosePdf: () => void;
  onClose: () => void;
}

export function ScannerFailureSheet({ status, onChoosePdf, onClose }: Props) {
  const { t } = useTranslation('documents');
  const { device } = usePlatform();
  const { showError } = useToast();
  const sheet = useSheet(onClose);

  function openSettings() {
    device.openSystemSettings().catch(showError);
  }

  return (
    <BottomSheet
      sheet={sheet}
      icon={CameraOffIcon}
      tone="warning"
      title={t(`scanner.${status}.title`)}
      message={t(`scanner.${status}.message`)}
      actions={
        <>
          <Button
            label={t('choosePdf')}
            onPress={() => sheet.closeSheet(onChoosePdf)}
          />
          <Button
            variant="outline"
            label={t('scanner.openSettings')}
            onPress={() => sheet.closeSheet(openSettings)}
          />
        </>
      }
    />
  );
}
