import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import type { ScreenHeaderProps } from '../common/ScreenHeader';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { StateMessage } from '../common/StateMessage';
import { DownloadIcon, FolderIcon } from '../icons';
import { ImportErrorBanner } from './ImportErrorBanner';
import type { BackupImport } from './useBackupImport';

interface Props extends ScreenHeaderProps {
  backupImport: BackupImport;
}

export function ImportFileStep({
  backupImport: { errorCode, isBusy, pickFile },
  ...headerProps
}: Props) {
  const { t } = useTranslation('backup');
  return (
    <ScreenLayout
      {...headerProps}
      footer={
        <Button
          icon={FolderIcon}
          label={t('import.pick')}
          isBusy={isBusy}
          onPress={() => void pickFile()}
        />
      }
    >
      <ScrollContent>
        {errorCode && <ImportErrorBanner errorCode={errorCode} />}
        <StateMessage
          icon={DownloadIcon}
          title={t('import.pickTitle')}
          message={t('import.pickMessage')}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}
