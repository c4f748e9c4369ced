import type { ColorName } from '../../constants/colors';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { IconButton } from '../common/IconButton';
import { TextLink, type LabeledAction } from '../common/TextLink';
import type { IconComponent } from '../icons';

interface Props extends LabeledAction {
  accessibleLabel: string;
  /** Replaces `label` on a narrow screen. */
  icon: IconComponent;
  color?: ColorName;
}

/** The action at the end of a `ListRow`. */
export function RowAction({ icon, ...linkProps }: Props) {
  const isNarrow = useIsNarrow();
  return isNarrow ? (
    <IconButton
      variant="plain"
      icon={icon}
      label={linkProps.accessibleLabel}
      onPress={linkProps.onPress}
    />
  ) : (
    <TextLink {...linkProps} />
  );
}
