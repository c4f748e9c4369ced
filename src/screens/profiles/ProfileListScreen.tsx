import { useTranslation } from 'react-i18next';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '../../components/common/FloatingButton';
import { PendingScreen } from '../../components/common/PendingScreen';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { ProfileCard } from '../../components/profiles/ProfileCard';
import { useCanEdit, usePremiumGuard } from '../../hooks/useAccess';
import { useListProfileSummariesQuery } from '../../store/api/profileEndpoints';
import type { ScreenProps } from '../../types/navigation';

export function ProfileListScreen({ navigation }: ScreenProps<'ProfileList'>) {
  const { t } = useTranslation('profiles');
  const profilesQuery = useListProfileSummariesQuery();
  const canEdit = useCanEdit();
  const guardFeature = usePremiumGuard();

  function openProfile(profileId: string) {
    if (canEdit) {
      navigation.navigate('ProfileEditor', { profileId });
    } else {
      navigation.navigate('BillList', { filter: { profileIds: [profileId] } });
    }
  }

  if (!profilesQuery.data) {
    return <PendingScreen title={t('title')} queries={[profilesQuery]} />;
  }
  return (
    <ScreenLayout title={t('title')}>
      <ScrollContent bottomClearance={FLOATING_BUTTON_CLEARANCE}>
        {profilesQuery.data.map((profile, profileIndex) => (
          <ProfileCard
            key={profile.id}
            profile={profile}
            profileIndex={profileIndex}
            onPress={() => openProfile(profile.id)}
          />
        ))}
      </ScrollContent>
      {canEdit && (
        <FloatingButton
          label={t('addShort')}
          accessibleLabel={t('add')}
          onPress={() =>
            guardFeature('add_profile', () =>
              navigation.navigate('ProfileEditor'),
            )
          }
        />
      )}
    </ScreenLayout>
  );
}
