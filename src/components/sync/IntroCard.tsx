import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Flex';
import { IconTile } from '../common/IconTile';
import type { IconComponent } from '../icons';

interface Props {
  icon: IconComponent;
  title: string;
  message: string;
}

export function IntroCard({ icon, title, message }: Props) {
  return (
    <Card variant="hero">
      <IconTile icon={icon} tone="accent" />
      <Column gap="xs">
        <AppText role="heading" variant="title" color="onHero">
          {title}
        </AppText>
        <AppText color="onHeroSecondary">{message}</AppText>
      </Column>
    </Card>
  );
}
