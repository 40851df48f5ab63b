import {useState} from 'react';
import {useDevice} from '@/shared/runtime/runtime';

/** Spins only for the driver's own pull, and never waits for a network that is not there. */
export function usePullToRefresh(refetch: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const connected = useDevice('connected');
  const [pulled, setPulled] = useState(false);
  return {
    refreshing: pulled && connected,
    onRefresh() {
      setPulled(true);
      refetch().finally(() => setPulled(false));
    },
  };
}
