import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

/** Returns the screen options that put a round button at the right of the header. */
export function createHeaderButtonOptions(element: ReactElement): NativeStackNavigationOptions {
  return {
    headerRight: () => element,
    // iOS 26 would draw its own capsule around `headerRight`.
    unstable_headerRightItems: () => [{ type: 'custom', element, hidesSharedBackground: true }],
  };
}
