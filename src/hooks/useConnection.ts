import { useConnectionStore } from '../stores/connectionStore';

export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.status === 'offline');
}

/** True while the cache is known to equal the server. Claims such as "No active alarms" need it. */
export function useIsLive(): boolean {
  return useConnectionStore((state) => state.isLive);
}
