import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColors } from '#src/components/theme';

/**
 * A scroll view's refresh control, which spins only for a pull and not for background refreshes.
 * @param {(() => unknown) | undefined} refresh
 */
export function usePullToRefresh(refresh) {
  const { action } = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return undefined;

  const pull = async () => {
    setIsRefreshing(true);
    try {
      await refresh();
    } finally {
      setIsRefreshing(false);
    }
  };
  return <RefreshControl refreshing={isRefreshing} onRefresh={pull} tintColor={action} colors={[action]} />;
}
