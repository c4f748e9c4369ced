import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getErrorCode } from '../../domain/errors';
import { useForm } from '../../hooks/useForm';
import { useProgress } from '../../hooks/useProgress';
import { useServiceContext } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import {
  exportBackup,
  type ExportedBackup,
} from '../../services/backup/exportBackup';
import { confirmedPassphraseSchema } from '../../services/backup/passphrase';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { ScreenLayout } from '../common/ScreenLayout';
import { OperationFooter } from '../export/OperationFooter';
import { DiscardGuard } from '../forms/DiscardGuard';
import { FormContent } from '../forms/FormContent';
import { PasswordField } from '../forms/PasswordField';
import { FileLockIcon, KeyRoundIcon, LockIcon } from '../icons';

interface Props {
  onExported: (backup: ExportedBackup) => void;
}

export function ExportPassphraseStep({ onExported }: Props) {
  const { t } = useTranslation('backup');
  const context = useServiceContext();
  const { showError } = useToast();
  const { fraction, runOperation, cancelOperation } = useProgress();
  const form = useForm({
    initialValues: { passphrase: '', confirmation: '' },
    schema: confirmedPassphraseSchema,
    async onSubmit({ passphrase }) {
      Keyboard.dismiss();
      try {
        onExported(
          await runOperation(progress =>
            exportBackup(context, passphrase, progress),
          ),
        );
      } catch (error) {
        if (getErrorCode(error) !== 'cancelled') {
          showError(error);
        }
      }
    },
  });

  return (
    <ScreenLayout
      title={t('export.title')}
      footer={
        <OperationFooter
          fraction={fraction}
          progressLabel={t('export.progress')}
          onCancel={cancelOperation}
        >
          <Button
            icon={LockIcon}
            label={t('export.submit')}
            onPress={form.submitForm}
          />
        </OperationFooter>
      }
    >
      <FormContent form={form}>
        <ListCard>
          <ListRow
            icon={FileLockIcon}
            title={t('export.introTitle')}
            subtitle={t('export.introMessage')}
          />
        </ListCard>
        <PasswordField
          {...form.bindField('passphrase')}
          label={t('passphrase')}
          hint={t('export.passphraseHint')}
          autoComplete="new-password"
          readOnly={fraction !== null}
        />
        <PasswordField
          {...form.bindField('confirmation')}
          label={t('export.confirmation')}
          autoComplete="new-password"
          readOnly={fraction !== null}
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
        <Banner
          tone="warning"
          icon={KeyRoundIcon}
          title={t('export.warningTitle')}
          message={t('export.warningMessage')}
        />
      </FormContent>
      <DiscardGuard hasUnsavedInput={form.isDirty} />
    </ScreenLayout>
  );
}
