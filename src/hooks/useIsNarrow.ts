import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 340;

/** Whether a small phone or large text leaves room for one column only. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
