import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../theme/useTheme';

/** Returns the `refreshControl` of a list or scroll view, which refetches the screen's queries. */
export function useRefreshControl(refreshOtherData?: () => Promise<void>) {
  const queryClient = useQueryClient();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchQueries() {
    setIsRefreshing(true);
    await Promise.all([queryClient.refetchQueries({ type: 'active' }), refreshOtherData?.()]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refetchQueries()}
      tintColor={colors.textHint}
      colors={[colors.selection]}
      progressBackgroundColor={colors.inputBackground}
    />
  );
}
