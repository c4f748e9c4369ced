import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { Tone } from '../../constants/colors';
import { Banner } from '../common/Banner';
import {
  ClockIcon,
  HourglassIcon,
  InfoIcon,
  SearchXIcon,
  TriangleAlertIcon,
  WifiOffIcon,
  type IconComponent,
} from '../icons';
import type { StoreOutcome } from './storeOutcome';

interface Props {
  outcome: StoreOutcome;
}

const APPEARANCES: Record<StoreOutcome, { tone: Tone; icon: IconComponent }> = {
  store_unreachable: { tone: 'warning', icon: WifiOffIcon },
  timeout: { tone: 'warning', icon: ClockIcon },
  pending: { tone: 'info', icon: HourglassIcon },
  cancelled: { tone: 'neutral', icon: InfoIcon },
  nothing_to_restore: { tone: 'info', icon: SearchXIcon },
  purchase_failed: { tone: 'danger', icon: TriangleAlertIcon },
  unexpected: { tone: 'danger', icon: TriangleAlertIcon },
};

export function StoreOutcomeBanner({ outcome }: Props) {
  const { t } = useTranslation('premium');
  const title = t(`outcome.${outcome}.title`);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Banner
      {...APPEARANCES[outcome]}
      title={title}
      message={t(`outcome.${outcome}.message`)}
    />
  );
}
