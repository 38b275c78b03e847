import { create } from 'zustand';

/** `offline` means that our server cannot be reached; a plant network may have no internet at all. */
export type ConnectionStatus = 'connected' | 'reconnecting' | 'offline';

interface ConnectionState {
  status: ConnectionStatus;
  /** True while connected and caught up: only then is the cache known to equal the server. */
  isLive: boolean;
  /** Server time at which the data was last current. Meaningful while not connected. */
  lastUpdatedAtMs: number | null;
  /** Increases with every request that got no response, which prompts a check of the socket. */
  failedRequestCount: number;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  status: 'reconnecting',
  isLive: false,
  lastUpdatedAtMs: null,
  failedRequestCount: 0,
}));

export function isOffline(): boolean {
  return useConnectionStore.getState().status === 'offline';
}

export function isConnected(): boolean {
  return useConnectionStore.getState().status === 'connected';
}

export function recordFailedRequest(): void {
  useConnectionStore.setState((state) => ({ failedRequestCount: state.failedRequestCount + 1 }));
}

export function resetConnectionState(): void {
  useConnectionStore.setState(useConnectionStore.getInitialState());
}
