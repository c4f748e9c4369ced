import { useTranslation } from 'react-i18next';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useStoreDispatch } from '../../hooks/useStore';
import { startWithBackup } from '../../store/startupThunks';
import { IconButton } from '../common/IconButton';
import { ChevronLeftIcon } from '../icons';
import { BackupImportFlow } from './BackupImportFlow';

interface Props {
  onBack: () => void;
}

/** The import outside the navigator, while the database cannot be opened. */
export function RecoveryImport({ onBack }: Props) {
  const { t } = useTranslation(['backup', 'common']);
  const dispatch = useStoreDispatch();

  useAndroidBackButton(onBack);

  return (
    <BackupImportFlow
      leading={
        <IconButton
          icon={ChevronLeftIcon}
          label={t('common:actions.back')}
          onPress={onBack}
        />
      }
      target={{ currentData: 'unreadable', isSyncOn: false }}
      onRestore={backup =>
        dispatch(startWithBackup(backup, t('import.restored')))
      }
    />
  );
}
