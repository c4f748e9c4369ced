import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceContext } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import {
  shareBackup,
  type ExportedBackup,
} from '../../services/backup/exportBackup';
import { Button } from '../common/Button';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { StateMessage } from '../common/StateMessage';
import { DiscardGuard } from '../forms/DiscardGuard';
import { CircleCheckIcon, ShareIcon, TriangleAlertIcon } from '../icons';
import { BackupContents } from './BackupContents';
import { MissingDocumentList } from './MissingDocumentList';

interface Props {
  backup: ExportedBackup;
  onDone: () => void;
}

export function ExportShareStep({ backup, onDone }: Props) {
  const { t } = useTranslation('backup');
  const context = useServiceContext();
  const { showError } = useToast();
  const [isSharing, setIsSharing] = useState(false);
  const [hasShared, setHasShared] = useState(false);
  const isComplete = backup.missingDocuments.length === 0;

  async function shareFile() {
    setIsSharing(true);
    try {
      await shareBackup(context, backup);
      setHasShared(true);
    } catch (error) {
      showError(error);
    }
    setIsSharing(false);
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
          {hasShared && <Button label={t('export.done')} onPress={onDone} />}
        </>
      }
    >
      <ScrollContent tabIndex={0}>
        <StateMessage
          icon={isComplete ? CircleCheckIcon : TriangleAlertIcon}
          tone={isComplete ? 'primary' : 'warning'}
          title={t(isComplete ? 'export.readyTitle' : 'export.incompleteTitle')}
          message={t('export.readyMessage')}
        />
        {!isComplete && (
          <MissingDocumentList documents={backup.missingDocuments} />
        )}
        <BackupContents summary={backup.summary} />
      </ScrollContent>
      <DiscardGuard hasUnsavedInput={!hasShared} />
    </ScreenLayout>
  );
}
