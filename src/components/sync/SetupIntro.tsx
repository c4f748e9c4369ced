import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../domain/errors';
import { useServiceContext } from '../../hooks/useRuntime';
import { useSyncScheduler } from '../../hooks/useSyncScheduler';
import { useToast } from '../../hooks/useToast';
import { setUpSync, type SetupRequest } from '../../services/sync/startSync';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { ListRow } from '../common/ListRow';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import {
  CloudIcon,
  FolderIcon,
  LockIcon,
  TriangleAlertIcon,
  UsersIcon,
} from '../icons';
import { IntroCard } from './IntroCard';

const TOPICS = [
  { name: 'encryption', icon: LockIcon },
  { name: 'family', icon: UsersIcon },
  { name: 'documents', icon: FolderIcon },
] as const;

/** Explains sync and turns it on. Its parent replaces it once the role is `owner`. */
export function SetupIntro() {
  const { t } = useTranslation('sync');
  const context = useServiceContext();
  const { requestSync } = useSyncScheduler();
  const { showError } = useToast();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [isConfirmingReplacement, setIsConfirmingReplacement] = useState(false);

  async function submitSetup(request: SetupRequest) {
    setIsSubmitting(true);
    try {
      await setUpSync(context, request);
      void requestSync();
    } catch (error) {
      setIsSubmitting(false);
      if (getErrorCode(error) === 'sync_household_exists') {
        setIsConfirmingReplacement(true);
      } else {
        showError(error);
      }
    }
  }

  return (
    <ScreenLayout
      title={t('setup.title')}
      footer={
        <Button
          label={t('setup.submit')}
          isBusy={isSubmitting}
          onPress={() => void submitSetup({ shouldReplaceHousehold: false })}
        />
      }
    >
      <ScrollContent>
        <IntroCard
          icon={CloudIcon}
          title={t('setup.headline')}
          message={t('setup.intro')}
        />
        <ListCard>
          {TOPICS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`setup.${name}.title`)}
              subtitle={t(`setup.${name}.message`)}
            />
          ))}
        </ListCard>
      </ScrollContent>
      {isConfirmingReplacement && (
        <ConfirmationSheet
          icon={TriangleAlertIcon}
          tone="danger"
          title={t('setup.replace.title')}
          message={t('setup.replace.message')}
          confirmLabel={t('setup.replace.confirm')}
          onConfirm={() => void submitSetup({ shouldReplaceHousehold: true })}
          onClose={() => setIsConfirmingReplacement(false)}
        />
      )}
    </ScreenLayout>
  );
}
