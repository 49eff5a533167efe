import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const TOP_TOLERANCE = 24;

/** Tells whether the list that receives `onScroll` has left its top. */
export function useIsScrolled() {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    isScrolled,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsScrolled(nativeEvent.contentOffset.y > TOP_TOLERANCE),
  };
}
