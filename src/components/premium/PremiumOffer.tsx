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
}

const FEATURES = [
  { name: 'unlimited', icon: InfinityIcon },
  { name: 'recommendation', icon: ScaleIcon },
  { name: 'export', icon: FileTextIcon },
  { name: 'sync', icon: RefreshCwIcon },
] as const;

export function PremiumOffer({ reason }: Props) {
  const { t } = useTranslation('premium');
  const isNarrow = useIsNarrow();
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
            {t(`reason.${reason ?? 'general'}`, {
              billLimit: FREE_BILL_LIMIT,
              profileLimit: FREE_PROFILE_LIMIT,
            })}
          </AppText>
        </Column>
      </Card>
      <Card>
        <Column gap="md">
          {FEATURES.map(({ name, icon }) => (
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
