import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../../components/common/PendingScreen';
import { FormScreen } from '../../components/forms/FormScreen';
import { DeleteProfileButton } from '../../components/profiles/DeleteProfileButton';
import { ProfileFields } from '../../components/profiles/ProfileFields';
import {
  createNewProfileValues,
  type ProfileFormValues,
} from '../../components/profiles/profileFormValues';
import { RateChangeSheet } from '../../components/profiles/RateChangeSheet';
import { RateHistory } from '../../components/profiles/RateHistory';
import { hasSameRates, pickRates, type RatesStart } from '../../domain/rates';
import {
  profileInputSchema,
  type ProfileInput,
} from '../../domain/records/profile';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useForm } from '../../hooks/useForm';
import type { ProfileSummary } from '../../services/profiles';
import {
  useCreateProfileMutation,
  useDeleteProfileMutation,
  useListProfileSummariesQuery,
  useUpdateProfileMutation,
} from '../../store/api/profileEndpoints';
import type { ScreenProps } from '../../types/navigation';

interface EditorProps {
  initialValues: ProfileFormValues;
  /** `undefined` for a new profile. */
  profile: ProfileSummary | undefined;
}

export function ProfileEditorScreen({ route }: ScreenProps<'ProfileEditor'>) {
  const profilesQuery = useListProfileSummariesQuery();
  if (!profilesQuery.data) {
    return <PendingScreen queries={[profilesQuery]} />;
  }
  const profile = profilesQuery.data.find(
    ({ id }) => id === route.params?.profileId,
  );
  return (
    <ProfileEditor
      profile={profile}
      initialValues={profile ?? createNewProfileValues(profilesQuery.data)}
    />
  );
}

function ProfileEditor({ initialValues, profile }: EditorProps) {
  const { t } = useTranslation('profiles');
  const { isExiting, exitEditor } = useEditorExit();
  const [createProfile] = useCreateProfileMutation();
  const [updateProfile] = useUpdateProfileMutation();
  const [deleteProfile] = useDeleteProfileMutation();
  // `profile` also becomes `undefined` after its deletion, while the screen slides out.
  const [isNew] = useState(profile === undefined);
  const [inputWithNewRates, setInputWithNewRates] = useState<ProfileInput>();

  async function saveProfile(input: ProfileInput, ratesStart: RatesStart) {
    const { error } = await (profile
      ? updateProfile({ profileId: profile.id, input, ratesStart })
      : createProfile(input));
    if (!error) {
      exitEditor(t('saved'));
    }
  }

  async function handleDelete(profileId: string) {
    const { error } = await deleteProfile(profileId);
    if (!error) {
      exitEditor(t('deleted'));
    }
  }

  const form = useForm({
    initialValues,
    schema: profileInputSchema,
    onSubmit: async input => {
      if (profile && !hasSameRates(profile, input)) {
        setInputWithNewRates(input);
      } else {
        await saveProfile(input, 'always');
      }
    },
  });

  return (
    <FormScreen
      form={form}
      isExiting={isExiting}
      title={t(isNew ? 'newTitle' : 'editTitle')}
      actions={
        profile && (
          <DeleteProfileButton
            profile={profile}
            onDelete={() => void handleDelete(profile.id)}
          />
        )
      }
    >
      <ProfileFields form={form} />
      {profile && profile.earlierRates.length > 0 && (
        <RateHistory earlierRates={profile.earlierRates} />
      )}
      {profile && inputWithNewRates && (
        <RateChangeSheet
          profileId={profile.id}
          rates={pickRates(inputWithNewRates)}
          onConfirm={ratesStart =>
            void saveProfile(inputWithNewRates, ratesStart)
          }
          onClose={() => setInputWithNewRates(undefined)}
        />
      )}
    </FormScreen>
  );
}
