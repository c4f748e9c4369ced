import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { BackButton } from '../../components/common/ScreenHeader';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StateMessage } from '../../components/common/StateMessage';
import { BadgeCheckIcon } from '../../components/icons';
import { PremiumOffer } from '../../components/premium/PremiumOffer';
import { PurchaseActions } from '../../components/premium/PurchaseActions';
import { useRetainedScreen } from '../../hooks/useRetainedScreen';
import { useGetAccessQuery } from '../../store/api/accessEndpoints';
import type { ScreenProps } from '../../types/navigation';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation('premium');
  const { data: access } = useGetAccessQuery();
  const isPremium = access?.isPremium ?? false;
  // A purchase can complete in the background, with the user's action still to continue.
  useRetainedScreen(isPremium);

  return (
    <ScreenLayout
      leading={<BackButton variant="close" />}
      footerVariant="plain"
      footer={
        isPremium ? (
          <Button
            label={t('unlocked.continue')}
            onPress={() => navigation.goBack()}
          />
        ) : (
          <PurchaseActions />
        )
      }
    >
      <ScrollContent>
        {isPremium ? (
          <StateMessage
            icon={BadgeCheckIcon}
            tone="success"
            title={t('unlocked.title')}
            message={t('unlocked.message')}
          />
        ) : (
          <PremiumOffer reason={route.params?.reason} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
