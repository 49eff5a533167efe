import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, useState, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/layout';
import { useRefreshControl } from './useRefreshControl';

/** Lets a chart stop the page from scrolling while its crosshair is dragged. */
export const ScrollLockContext = createContext<(isLocked: boolean) => void>(() => undefined);

/** Returns the padding that keeps the end of a list above the home bar. */
export function useBottomPadding(): { paddingBottom: number } {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return { paddingBottom: SPACING.lg + (isAboveTabBar ? 0 : insets.bottom) };
}

/** The scrolling body of a screen: gutters, gaps between sections and pull to refresh. */
export function ScreenScrollView({ children }: PropsWithChildren) {
  const [isLocked, setIsLocked] = useState(false);
  const refreshControl = useRefreshControl();
  const bottomPadding = useBottomPadding();

  return (
    <ScrollView
      scrollEnabled={!isLocked}
      refreshControl={refreshControl}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, bottomPadding]}
    >
      <ScrollLockContext value={setIsLocked}>{children}</ScrollLockContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, gap: SPACING.lg },
});
