import { useTranslation } from 'react-i18next';
import {
  inviteInputSchema,
  MEMBER_ROLES,
  type InviteInput,
} from '../../domain/sync/invite';
import { useForm } from '../../hooks/useForm';
import { useServiceContext } from '../../hooks/useRuntime';
import { useSheet } from '../../hooks/useSheet';
import { useToast } from '../../hooks/useToast';
import { createInvite } from '../../services/sync/devices';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Column } from '../common/Flex';
import { OptionRow } from '../common/OptionRow';
import { TextField } from '../forms/TextField';
import { ROLE_APPEARANCES } from './roleAppearances';
import type { CreatedInvite } from './usePendingInvite';

interface Props {
  onCreated: (invite: CreatedInvite) => void;
  onClose: () => void;
}

const INITIAL_VALUES: InviteInput = { role: 'viewer', deviceName: '' };

export function InviteSheet({ onCreated, onClose }: Props) {
  const { t } = useTranslation('sync');
  const context = useServiceContext();
  const sheet = useSheet(onClose);
  const { showError } = useToast();
  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: inviteInputSchema,
    onSubmit: submitInvite,
  });

  async function submitInvite(input: InviteInput) {
    try {
      const joinCode = await createInvite(context, input);
      onCreated({ ...input, joinCode });
      sheet.closeSheet();
    } catch (error) {
      showError(error);
    }
  }

  return (
    <BottomSheet
      sheet={sheet}
      hasUnsavedInput={form.values.deviceName !== ''}
      title={t('invite.title')}
      actions={
        <Button
          label={t('invite.submit')}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <Column role="radiogroup" aria-label={t('invite.title')}>
        {MEMBER_ROLES.map(role => (
          <OptionRow
            key={role}
            role="radio"
            {...ROLE_APPEARANCES[role]}
            title={t(`invite.${role}.title`)}
            subtitle={t(`invite.${role}.message`)}
            isChecked={form.values.role === role}
            onPress={() => form.updateValues({ role })}
          />
        ))}
      </Column>
      <TextField
        {...form.bindField('deviceName')}
        label={t('invite.deviceName')}
        placeholder={t('invite.deviceNameExample')}
        onSubmitEditing={form.submitForm}
      />
    </BottomSheet>
  );
}
