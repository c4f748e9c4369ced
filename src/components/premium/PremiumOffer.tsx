import { useTranslation } from 'react-i18next';
import {
  FREE_BILL_LIMIT,
  FREE_PROFILE_LIMIT,
  type PremiumFeature,
} from '../../domain/access';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { IconTile } from '../common/IconTile';
import { FileTextIcon, InfinityIcon, RefreshCwIcon, ScaleIcon } from '../icons';

interface Props {
  /** The feature that the user tried to use. */
  reason?: PremiumFeature;
  isViewer: boolean;
}

const FEATURES = [
  { name: 'unlimited', icon: InfinityIcon, isOwnerOnly: true },
  { name: 'recommendation', icon: ScaleIcon, isOwnerOnly: false },
  { name: 'export', icon: FileTextIcon, isOwnerOnly: false },
  { name: 'sync', icon: RefreshCwIcon, isOwnerOnly: true },
] as const;

export function PremiumOffer({ reason, isViewer }: Props) {
  const { t } = useTranslation('premium');
  const isNarrow = useIsNarrow();
  const reasonKey = isViewer ? 'viewer' : (reason ?? 'general');
  const features = FEATURES.filter(
    feature => !isViewer || !feature.isOwnerOnly,
  );
  return (
    <>
      <Card variant="hero">
        <Row>
          <Badge tone="accent" label={t('name')} />
        </Row>
        <Column gap="sm">
          <AppText
            role="heading"
            variant={isNarrow ? 'title' : 'display'}
            color="onHero"
          >
            {t('headline')}
          </AppText>
          <AppText variant="secondary" color="onHeroSecondary">
            {t(`reason.${reasonKey}`, {
              billLimit: FREE_BILL_LIMIT,
              profileLimit: FREE_PROFILE_LIMIT,
            })}
          </AppText>
        </Column>
      </Card>
      <Card>
        <Column gap="md">
          {features.map(({ name, icon }) => (
            <Row key={name} gap="md">
              <IconTile icon={icon} />
              <Column isFlexible>
                <AppText variant="label">{t(`features.${name}.title`)}</AppText>
                <AppText variant="secondary">
                  {t(`features.${name}.description`)}
                </AppText>
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    </>
  );
}
