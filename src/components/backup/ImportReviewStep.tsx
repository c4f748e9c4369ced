import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../domain/calendarDate';
import { useFormats } from '../../hooks/useLanguage';
import type { StagedBackup } from '../../services/backup/stageBackup';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import type { ScreenHeaderProps } from '../common/ScreenHeader';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { StateMessage } from '../common/StateMessage';
import {
  CloudOffIcon,
  FileXIcon,
  LockOpenIcon,
  TriangleAlertIcon,
} from '../icons';
import { BackupContents } from './BackupContents';
import type { BackupImport } from './useBackupImport';

/** What a restore changes on this device. */
export interface RestoreTarget {
  currentData: 'none' | 'readable' | 'unreadable';
  isSyncOn: boolean;
}

interface Props extends ScreenHeaderProps {
  backupImport: BackupImport;
  backup: StagedBackup;
  target: RestoreTarget;
}

export function ImportReviewStep({
  backupImport: { isBusy, restoreData },
  backup,
  target: { currentData, isSyncOn },
  ...headerProps
}: Props) {
  const { t } = useTranslation('backup');
  const { formatDate } = useFormats();
  const [isConfirming, setIsConfirming] = useState(false);
  const { createdAt, missingDocumentCount } = backup.summary;
  const isReplacing = currentData !== 'none';

  function requestRestore() {
    if (isReplacing) {
      setIsConfirming(true);
    } else {
      void restoreData(backup);
    }
  }

  return (
    <ScreenLayout
      {...headerProps}
      footer={
        <Button
          label={t('import.restore')}
          isBusy={isBusy}
          onPress={requestRestore}
        />
      }
    >
      <ScrollContent tabIndex={0}>
        <StateMessage
          icon={LockOpenIcon}
          title={t('import.reviewTitle')}
          message={t('import.reviewMessage')}
        />
        <BackupContents summary={backup.summary} />
        {missingDocumentCount > 0 && (
          <Banner
            tone="warning"
            icon={FileXIcon}
            title={t('missingTitle', { count: missingDocumentCount })}
            message={t('import.missingMessage')}
          />
        )}
        {isReplacing && (
          <Banner
            tone="warning"
            icon={TriangleAlertIcon}
            message={t(`import.${currentData}.warning`)}
          />
        )}
      </ScrollContent>
      {isReplacing && isConfirming && (
        <ConfirmationSheet
          tone="danger"
          title={t(`import.${currentData}.confirmTitle`)}
          message={t(`import.${currentData}.confirmMessage`, {
            date: formatDate(toCalendarDate(createdAt)),
          })}
          confirmLabel={t('import.confirm')}
          onConfirm={() => void restoreData(backup)}
          onClose={() => setIsConfirming(false)}
        >
          {isSyncOn && (
            <Banner
              tone="warning"
              icon={CloudOffIcon}
              title={t('import.syncTitle')}
              message={t('import.syncMessage')}
            />
          )}
        </ConfirmationSheet>
      )}
    </ScreenLayout>
  );
}
