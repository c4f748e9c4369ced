import type { ColorName } from '../../constants/colors';
import { useFormats } from '../../hooks/useLanguage';
import { AppText } from './AppText';

interface Props {
  cents: number;
  color?: ColorName;
}

/** "99.999,99 €" is the longest text that fits at full size. */
const MAX_FULL_SIZE_LENGTH = 11;

export function LargeAmount({ cents, color }: Props) {
  const text = useFormats().formatAmount(cents);
  return (
    <AppText
      variant={text.length > MAX_FULL_SIZE_LENGTH ? 'display' : 'heroAmount'}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </AppText>
  );
}
