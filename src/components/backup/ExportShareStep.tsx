import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRetainedScreen } from '../../hooks/useRetainedScreen';
import { useServiceContext } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { confirmBackupSaved } from '../../services/backup/backupStatus';
import type { ExportedBackup } from '../../services/backup/exportBackup';
import { Button } from '../common/Button';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { StateMessage } from '../common/StateMessage';
import { DiscardGuard } from '../forms/DiscardGuard';
import { FolderIcon, ShareIcon } from '../icons';
import { BackupContents } from './BackupContents';
import { MissingDocumentList } from './MissingDocumentList';

interface Props {
  backup: ExportedBackup;
  onDone: () => void;
}

export function ExportShareStep({
  backup: { path, summary, missingDocuments },
  onDone,
}: Props) {
  const { t } = useTranslation('backup');
  const context = useServiceContext();
  const { showConfirmation, showError } = useToast();
  const [isSharing, setIsSharing] = useState(false);
  const [hasShared, setHasShared] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  // Saving the file in another app can outlast the delay of the app lock.
  useRetainedScreen(true);

  async function shareFile() {
    setIsSharing(true);
    try {
      await context.platform.shareSheet.shareFiles(
        [path],
        'application/octet-stream',
      );
      setHasShared(true);
    } catch (error) {
      showError(error);
    }
    setIsSharing(false);
  }

  async function confirmSaved() {
    setIsConfirming(true);
    try {
      await confirmBackupSaved(context, summary.createdAt);
      showConfirmation(t('export.saved'));
      onDone();
    } catch (error) {
      showError(error);
      setIsConfirming(false);
    }
  }

  return (
    <ScreenLayout
      title={t('export.title')}
      footer={
        <>
          <Button
            variant={hasShared ? 'outline' : 'primary'}
            icon={ShareIcon}
            label={t(hasShared ? 'export.shareAgain' : 'export.share')}
            isBusy={isSharing}
            onPress={() => void shareFile()}
          />
          {hasShared && (
            <Button
              label={t('export.confirmSaved')}
              isBusy={isConfirming}
              onPress={() => void confirmSaved()}
            />
          )}
        </>
      }
    >
      <ScrollContent tabIndex={0}>
        <StateMessage
          icon={hasShared ? FolderIcon : ShareIcon}
          title={t(hasShared ? 'export.sharedTitle' : 'export.readyTitle')}
          message={t(
            hasShared ? 'export.sharedMessage' : 'export.readyMessage',
          )}
        />
        {missingDocuments.length > 0 && (
          <MissingDocumentList documents={missingDocuments} />
        )}
        <BackupContents summary={summary} />
      </ScrollContent>
      <DiscardGuard
        hasUnsavedInput={!hasShared}
        question={{
          title: t('export.discard.title'),
          message: t('export.discard.message'),
          cancelLabel: t('export.discard.cancel'),
        }}
      />
    </ScreenLayout>
  );
}
