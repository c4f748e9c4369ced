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
import { CircleCheckIcon, ShareIcon } from '../icons';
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
      <ScrollContent>
        <StateMessage
          icon={CircleCheckIcon}
          title={t('export.readyTitle')}
          message={t('export.readyMessage')}
        />
        {backup.missingDocuments.length > 0 && (
          <MissingDocumentList documents={backup.missingDocuments} />
        )}
        <BackupContents summary={backup.summary} />
      </ScrollContent>
      <DiscardGuard hasUnsavedInput={!hasShared} />
    </ScreenLayout>
  );
}
