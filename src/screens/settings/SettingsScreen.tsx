import { useTranslation } from 'react-i18next';
import { BackupSettingsSection } from '../../components/backup/BackupSettingsSection';
import { ListRow } from '../../components/common/ListRow';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { ListSection } from '../../components/common/Section';
import { SelectRow } from '../../components/common/SelectRow';
import { InfoIcon, LanguagesIcon, SunMoonIcon } from '../../components/icons';
import { PremiumSettingsSection } from '../../components/premium/PremiumSettingsSection';
import { LockSettingsSection } from '../../components/settings/LockSettingsSection';
import { SyncSettingsSection } from '../../components/sync/SyncSettingsSection';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import {
  LANGUAGE_PREFERENCES,
  THEME_PREFERENCES,
  type Preferences,
} from '../../services/preferences';
import { updatePreferences } from '../../store/slices/preferencesSlice';
import type { ScreenProps } from '../../types/navigation';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation('settings');
  const dispatch = useStoreDispatch();
  const preferences = useStoreSelector(state => state.preferences);
  const { showError } = useToast();

  function changePreferences(changes: Partial<Preferences>) {
    dispatch(updatePreferences(changes)).catch(showError);
  }

  return (
    <ScreenLayout title={t('title')}>
      <ScrollContent>
        <LockSettingsSection />
        <BackupSettingsSection />
        <SyncSettingsSection />
        <PremiumSettingsSection />
        <ListSection title={t('appSection')}>
          <SelectRow
            icon={LanguagesIcon}
            title={t('language.title')}
            options={LANGUAGE_PREFERENCES.map(value => ({
              value,
              label: t(`language.${value}`),
            }))}
            value={preferences.language}
            onSelect={language => changePreferences({ language })}
          />
          <SelectRow
            icon={SunMoonIcon}
            title={t('theme.title')}
            options={THEME_PREFERENCES.map(value => ({
              value,
              label: t(`theme.${value}`),
            }))}
            value={preferences.theme}
            onSelect={theme => changePreferences({ theme })}
          />
          <ListRow
            icon={InfoIcon}
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </ListSection>
      </ScrollContent>
    </ScreenLayout>
  );
}
