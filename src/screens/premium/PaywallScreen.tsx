import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/common/Button';
import { BackButton } from '../../components/common/ScreenHeader';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StateMessage } from '../../components/common/StateMessage';
import { BadgeCheckIcon } from '../../components/icons';
import { PremiumOffer } from '../../components/premium/PremiumOffer';
import { PurchaseActions } from '../../components/premium/PurchaseActions';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useRetainedScreen } from '../../hooks/useRetainedScreen';
import { useGetAccessQuery } from '../../store/api/accessEndpoints';
import type { ScreenProps } from '../../types/navigation';

/** Above this, a fixed footer would fill the screen, so the buttons scroll. */
const MAX_FOOTER_FONT_SCALE = 1.3;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation('premium');
  const { data: access } = useGetAccessQuery();
  const isPremium = access?.isPremium ?? false;
  const isViewer = access?.syncRole === 'viewer';
  const isNarrow = useIsNarrow();
  const hasFooter = useWindowDimensions().fontScale <= MAX_FOOTER_FONT_SCALE;
  // A purchase can complete in the background, with the user's action still to continue.
  useRetainedScreen(isPremium);

  if (isPremium) {
    return (
      <ScreenLayout
        leading={<BackButton variant="close" />}
        footerVariant="plain"
        footer={
          <Button
            label={t('unlocked.continue')}
            onPress={() => navigation.goBack()}
          />
        }
      >
        <ScrollContent>
          <StateMessage
            icon={BadgeCheckIcon}
            tone="success"
            title={t('unlocked.title')}
            message={t(
              isViewer ? 'unlocked.viewerMessage' : 'unlocked.message',
            )}
          />
        </ScrollContent>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      leading={<BackButton variant="close" />}
      // On a narrow screen, the offer scrolls beneath the footer.
      footerVariant={isNarrow ? 'bar' : 'plain'}
      footer={hasFooter && <PurchaseActions />}
    >
      <ScrollContent>
        <PremiumOffer reason={route.params?.reason} isViewer={isViewer} />
        {!hasFooter && <PurchaseActions />}
      </ScrollContent>
    </ScreenLayout>
  );
}
