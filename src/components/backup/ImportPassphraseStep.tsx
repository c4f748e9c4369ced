import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod/v3';
import { useForm } from '../../hooks/useForm';
import { useProgress } from '../../hooks/useProgress';
import type { ImportedFile } from '../../types/files';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import type { ScreenHeaderProps } from '../common/ScreenHeader';
import { ScreenLayout } from '../common/ScreenLayout';
import { OperationFooter } from '../export/OperationFooter';
import { FormContent } from '../forms/FormContent';
import { PasswordField } from '../forms/PasswordField';
import { FileLockIcon, LockOpenIcon } from '../icons';
import { ImportErrorBanner } from './ImportErrorBanner';
import type { BackupImport } from './useBackupImport';

interface Props extends ScreenHeaderProps {
  backupImport: BackupImport;
  file: ImportedFile;
}

const formSchema = z.object({ passphrase: z.string().min(1, 'required') });

export function ImportPassphraseStep({
  backupImport: { errorCode, isBusy, pickFile, stageFile },
  file: { path, fileName },
  ...headerProps
}: Props) {
  const { t } = useTranslation('backup');
  const { fraction, runOperation, cancelOperation } = useProgress();
  const form = useForm({
    initialValues: { passphrase: '' },
    schema: formSchema,
    onSubmit({ passphrase }) {
      Keyboard.dismiss();
      return runOperation(progress =>
        stageFile({ path, passphrase }, progress),
      );
    },
  });

  return (
    <ScreenLayout
      {...headerProps}
      footer={
        <OperationFooter
          fraction={fraction}
          progressLabel={t('import.progress')}
          onCancel={cancelOperation}
        >
          <Button
            icon={LockOpenIcon}
            label={t('import.submit')}
            isBusy={isBusy}
            onPress={form.submitForm}
          />
        </OperationFooter>
      }
    >
      <FormContent form={form}>
        <ListCard>
          <ListRow
            icon={FileLockIcon}
            title={t('import.encryptedFile')}
            subtitle={fileName}
          />
        </ListCard>
        {errorCode && <ImportErrorBanner errorCode={errorCode} />}
        <PasswordField
          {...form.bindField('passphrase')}
          label={t('passphrase')}
          hint={t('import.passphraseHint')}
          autoComplete="current-password"
          readOnly={isBusy}
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
        {!isBusy && (
          <Button
            variant="text"
            label={t('import.pickAnother')}
            onPress={() => void pickFile()}
          />
        )}
      </FormContent>
    </ScreenLayout>
  );
}
