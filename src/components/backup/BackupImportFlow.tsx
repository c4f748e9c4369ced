import { useTranslation } from 'react-i18next';
import type { StagedBackup } from '../../services/backup/stageBackup';
import type { ScreenHeaderProps } from '../common/ScreenHeader';
import { ImportFileStep } from './ImportFileStep';
import { ImportPassphraseStep } from './ImportPassphraseStep';
import { ImportReviewStep, type RestoreTarget } from './ImportReviewStep';
import { useBackupImport } from './useBackupImport';

interface Props extends Pick<ScreenHeaderProps, 'leading'> {
  target: RestoreTarget;
  /** A rejection returns to the passphrase step and shows its cause. */
  onRestore: (backup: StagedBackup) => Promise<void>;
}

/** Uses no database and, given `leading`, no navigator, as the recovery screen has neither. */
export function BackupImportFlow({ leading, target, onRestore }: Props) {
  const { t } = useTranslation('backup');
  const backupImport = useBackupImport(onRestore);
  const { file, stagedBackup } = backupImport;
  const stepProps = { title: t('import.title'), leading, backupImport };

  if (stagedBackup) {
    return (
      <ImportReviewStep {...stepProps} backup={stagedBackup} target={target} />
    );
  }
  return file ? (
    <ImportPassphraseStep {...stepProps} file={file} />
  ) : (
    <ImportFileStep {...stepProps} />
  );
}
