import { useTranslation } from 'react-i18next';
import { useBiometryType } from '../../hooks/useBiometryType';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { setLockEnabled } from '../../store/lockThunks';
import { ListSection } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { LockIcon } from '../icons';

export function LockSettingsSection() {
  const { t } = useTranslation('settings');
  const dispatch = useStoreDispatch();
  const { showError } = useToast();
  const isLockEnabled = useStoreSelector(
    state => state.preferences.isLockEnabled,
  );
  // A lock that is on stays switchable, because the passcode still unlocks.
  const isUnavailable = useBiometryType() === null && !isLockEnabled;

  return (
    <ListSection title={t('lock.section')}>
      <SwitchRow
        icon={LockIcon}
        title={t('lock.title')}
        subtitle={t(isUnavailable ? 'lock.unavailableHint' : 'lock.hint')}
        isOn={isLockEnabled}
        isDisabled={isUnavailable}
        onToggle={isOn =>
          void dispatch(setLockEnabled(isOn, t('lock.prompt'))).catch(showError)
        }
      />
    </ListSection>
  );
}
