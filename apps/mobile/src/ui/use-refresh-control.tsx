import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from './tokens';

/** Returns a pull-to-refresh control that spins until `onRefresh` settles. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (onRefresh === undefined) return undefined;

  const stopRefreshing = () => setIsRefreshing(false);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
      onRefresh={() => {
        setIsRefreshing(true);
        onRefresh().then(stopRefreshing, stopRefreshing);
      }}
    />
  );
}
