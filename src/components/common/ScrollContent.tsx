import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useScrollProps } from '../../hooks/useScrollProps';

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  bottomClearance?: number;
}

/** The scrolling body of a `ScreenLayout`. */
export function ScrollContent({ bottomClearance, ...scrollViewProps }: Props) {
  return (
    <ScrollView
      {...useScrollProps({ bottomClearance, gap: 'md' })}
      {...scrollViewProps}
    />
  );
}
