import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { getErrorCode, type ErrorCode } from '../../domain/errors';
import { useCanEdit } from '../../hooks/useAccess';
import { useForm } from '../../hooks/useForm';
import { useRetainedScreen } from '../../hooks/useRetainedScreen';
import { useServiceContext } from '../../hooks/useRuntime';
import { joinHousehold, type JoinRequest } from '../../services/sync/startSync';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { ScreenLayout } from '../common/ScreenLayout';
import { FormContent } from '../forms/FormContent';
import { TextField } from '../forms/TextField';
import { InfoIcon, TriangleAlertIcon, UsersIcon } from '../icons';
import { IntroCard } from './IntroCard';

interface Props {
  initialCode: string;
  onJoined: () => void;
}

/** Shown until the user changes `joinCodeText` or submits again. */
interface JoinFailure {
  joinCodeText: string;
  errorCode: ErrorCode;
}

const formSchema = z.object({ joinCodeText: z.string().min(1, 'required') });

export function JoinForm({ initialCode, onJoined }: Props) {
  const { t } = useTranslation(['sync', 'errors']);
  const context = useServiceContext();
  const canEdit = useCanEdit();
  const [isJoining, setIsJoining] = useState(false);
  const [isConfirmingErasure, setIsConfirmingErasure] = useState(false);
  const [failure, setFailure] = useState<JoinFailure>();
  const form = useForm({
    initialValues: { joinCodeText: initialCode },
    schema: formSchema,
    onSubmit: values => submitCode({ ...values, shouldEraseDevice: false }),
  });
  useRetainedScreen(form.values.joinCodeText !== '');

  async function submitCode(request: JoinRequest) {
    setIsJoining(true);
    setFailure(undefined);
    try {
      await joinHousehold(context, request);
      onJoined();
    } catch (error) {
      const errorCode = getErrorCode(error);
      setIsJoining(false);
      if (errorCode === 'sync_device_not_empty') {
        setIsConfirmingErasure(true);
      } else {
        setFailure({ joinCodeText: request.joinCodeText, errorCode });
      }
    }
  }

  const codeField = form.bindField('joinCodeText');
  return (
    <ScreenLayout
      title={t('join.title')}
      footer={
        <Button
          label={t('join.submit')}
          isBusy={isJoining}
          onPress={form.submitForm}
        />
      }
    >
      <FormContent form={form}>
        <IntroCard
          icon={UsersIcon}
          title={t('join.headline')}
          message={t('join.intro')}
        />
        <Card>
          <TextField
            {...codeField}
            error={
              failure?.joinCodeText === codeField.value
                ? t(`errors:${failure.errorCode}`)
                : codeField.error
            }
            label={t('join.code')}
            hint={t('join.codeHint')}
            multiline
            // Selects the monospaced font, which distinguishes similar characters.
            unit=""
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="join"
            submitBehavior="blurAndSubmit"
            onSubmitEditing={form.submitForm}
          />
        </Card>
        <Banner tone="info" icon={InfoIcon} message={t('join.help')} />
      </FormContent>
      {isConfirmingErasure && (
        <ConfirmationSheet
          icon={TriangleAlertIcon}
          tone="danger"
          title={t('join.erase.title')}
          message={t(
            canEdit ? 'join.erase.message' : 'join.erase.viewerMessage',
          )}
          confirmLabel={t('join.erase.confirm')}
          onConfirm={() =>
            void submitCode({ ...form.values, shouldEraseDevice: true })
          }
          onClose={() => setIsConfirmingErasure(false)}
        />
      )}
    </ScreenLayout>
  );
}
