import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../styles/theme';
import { useOnline } from './useOnline';

/** A scroll view's `refreshControl`, which spins for a pull and not for background refetches. */
export function usePullToRefresh(onRefresh) {
  const [refreshing, setRefreshing] = useState(false);
  const online = useOnline();
  if (!onRefresh) return undefined;

  async function pull() {
    setRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={refreshing && online}
      onRefresh={pull}
      tintColor={colors.orchid}
      colors={[colors.primary]}
    />
  );
}
