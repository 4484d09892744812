import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from './useIsOnline';
import { useTheme } from './useTheme';

/**
 * Pull to refresh. The spinner shows for the person's own pull, not for a background refetch.
 * `topInset` is the height of the scroll view that lies under the status bar.
 */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
  topInset = 0,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      // An offline refetch stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      progressViewOffset={topInset}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
