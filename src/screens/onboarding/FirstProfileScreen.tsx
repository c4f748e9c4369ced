import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { BackButton } from '../../components/common/ScreenHeader';
import { FormScreen } from '../../components/forms/FormScreen';
import { ProfileFields } from '../../components/profiles/ProfileFields';
import { createNewProfileValues } from '../../components/profiles/profileFormValues';
import { profileInputSchema } from '../../domain/records/profile';
import { useForm } from '../../hooks/useForm';
import { useCreateProfileMutation } from '../../store/api/profileEndpoints';

/** Saving ends the first run, so the navigator moves on to Home by itself. */
export function FirstProfileScreen() {
  const { t } = useTranslation('onboarding');
  const [createProfile, { isSuccess }] = useCreateProfileMutation();
  const form = useForm({
    initialValues: createNewProfileValues([]),
    schema: profileInputSchema,
    onSubmit: async input => {
      await createProfile(input);
    },
  });

  return (
    <FormScreen
      form={form}
      isExiting={isSuccess}
      title={t('profile.title')}
      leading={<BackButton />}
      submitLabel={t('profile.submit')}
    >
      <AppText color="textSecondary">{t('profile.message')}</AppText>
      <ProfileFields form={form} hasRelation={false} />
    </FormScreen>
  );
}
