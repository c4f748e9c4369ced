import { useTranslation } from 'react-i18next';
import {
  FREE_BILL_LIMIT,
  FREE_PROFILE_LIMIT,
  type Access,
} from '../../domain/access';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGetAccessQuery } from '../../store/api/accessEndpoints';
import { Column } from '../common/Flex';
import { ListRow } from '../common/ListRow';
import { Spinner } from '../common/QueryState';
import { ListSection } from '../common/Section';
import { BadgeCheckIcon, CrownIcon, RotateCcwIcon } from '../icons';
import { StoreOutcomeBanner } from './StoreOutcomeBanner';
import { usePurchase } from './usePurchase';

export function PremiumSettingsSection() {
  const { t } = useTranslation('premium');
  const { data: access } = useGetAccessQuery();
  if (!access) {
    return null;
  }
  if (!access.isPremium) {
    return <FreeTierSection access={access} />;
  }
  return (
    <ListSection title={t('name')}>
      <ListRow
        icon={BadgeCheckIcon}
        tone="success"
        title={t('unlocked.title')}
        subtitle={t('oneTimePurchase')}
      />
    </ListSection>
  );
}

function FreeTierSection({ access }: { access: Access }) {
  const { t } = useTranslation('premium');
  const navigation = useAppNavigation();
  const { activeRequest, outcome, startRequest } = usePurchase();
  const usageText = t('settings.usage', {
    billCount: access.billCount,
    billLimit: FREE_BILL_LIMIT,
    profileCount: access.profileCount,
    profileLimit: FREE_PROFILE_LIMIT,
  });

  return (
    <Column gap="sm">
      <ListSection title={t('name')}>
        <ListRow
          icon={CrownIcon}
          tone="warning"
          title={t('settings.unlock')}
          subtitle={
            access.syncRole === 'viewer' ? t('settings.viewer') : usageText
          }
          onPress={() => navigation.navigate('Paywall')}
        />
        {activeRequest === 'restore' ? (
          <ListRow
            icon={RotateCcwIcon}
            title={t('restoring')}
            trailing={<Spinner isInline />}
          />
        ) : (
          <ListRow
            icon={RotateCcwIcon}
            title={t('restore')}
            trailing={null}
            onPress={() => startRequest('restore')}
          />
        )}
      </ListSection>
      {outcome && <StoreOutcomeBanner outcome={outcome} />}
    </Column>
  );
}
