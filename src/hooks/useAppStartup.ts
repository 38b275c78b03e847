import NetInfo from '@react-native-community/netinfo';
import { useEffect, useState } from 'react';

import { reportError } from '../services/reportError';
import { installServices, type Services } from '../services/services';
import { usePreferencesStore } from '../stores/preferencesStore';
import { restoreSession, suspendSession } from '../sync/sessionLifecycle';
import { startTokenRevocation } from '../sync/tokenRevocation';

// By default NetInfo probes a public host, which does not show whether a server on the plant network is
// reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

// Preferences load first, because any response can write the clock offset to them.
async function restoreState(signal: AbortSignal): Promise<void> {
  await usePreferencesStore.persist.rehydrate();
  if (signal.aborted) return;
  const stopTokenRevocation = startTokenRevocation();
  signal.addEventListener('abort', stopTokenRevocation);
  await restoreSession(signal);
}

/** Installs the services and restores preferences, session and cache. Returns true once that is done. */
export function useAppStartup(services: Services): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    installServices(services);

    restoreState(controller.signal)
      .catch((error: unknown) => reportError(error, 'Restoring the session'))
      .finally(() => setIsRestored(true));

    return () => {
      controller.abort();
      suspendSession();
    };
  }, [services]);

  return isRestored;
}
