import { queryClient } from '../api/queryClient';
import { convertToServerTime } from '../api/serverClock';
import { runInBackground, settleAll } from '../services/reportError';
import { resetConnectionState, useConnectionStore } from '../stores/connectionStore';
import { updatePreferences } from '../stores/preferencesStore';
import { endSession, getSession, useSessionStore, type Session } from '../stores/sessionStore';
import { areaSyncs } from './areaSyncs';
import { clearPersistedCache, startCachePersistence } from './cachePersistence';
import { startConnection } from './connection';
import { clearAcceptedRevisions } from './revisions';
import { deleteSession, loadSession, saveAccount, saveSession, type StoredSession } from './sessionStorage';
import { enqueueRevocation } from './tokenRevocation';

let stopSessionWork: (() => void) | undefined;
let pendingCleanup: Promise<void> = Promise.resolve();

function getCacheUpdateTime(): number | null {
  const updateTimes = queryClient
    .getQueryCache()
    .getAll()
    .map((query) => query.state.dataUpdatedAt);
  const latestUpdateTime = Math.max(0, ...updateTimes);
  return latestUpdateTime > 0 ? convertToServerTime(latestUpdateTime) : null;
}

async function openSession({ session, selectedEcosystemId }: StoredSession): Promise<void> {
  const stopCachePersistence = await startCachePersistence(session);
  await settleAll(
    areaSyncs.map(async (area) => area.onSessionStart?.(session)),
    'Loading the data of a session',
  );

  useConnectionStore.setState({ lastUpdatedAtMs: getCacheUpdateTime() });
  useSessionStore.setState({ session, selectedEcosystemId, hasExpired: false });

  const stopConnection = startConnection(session);
  const unsubscribeFromSession = useSessionStore.subscribe((state) => {
    if (!state.session) return closeSession(session);
    runInBackground(saveAccount({ ...state, session: state.session }), 'Saving the account');
  });

  stopSessionWork = () => {
    unsubscribeFromSession();
    stopConnection();
    stopCachePersistence();
  };
}

/** Stops the session's connection and clears its data from memory. Stored data is untouched. */
export function suspendSession(): void {
  stopSessionWork?.();
  stopSessionWork = undefined;
  useSessionStore.setState({ session: null, selectedEcosystemId: null });
  queryClient.clear();
  clearAcceptedRevisions();
  resetConnectionState();
}

function closeSession(session: Session): void {
  suspendSession();
  pendingCleanup = settleAll(
    [deleteSession(), clearPersistedCache(), ...areaSyncs.map(async (area) => area.onSessionEnd?.(session))],
    'Clearing the data of a session',
  );
}

/** Continues the session that was open when the app last ran, without waiting for the network. */
export async function restoreSession(signal: AbortSignal): Promise<void> {
  const storedSession = await loadSession();
  if (storedSession && !signal.aborted) await openSession(storedSession);
}

export async function startSession(session: Session): Promise<void> {
  await pendingCleanup;
  await clearPersistedCache();
  await saveSession(session);
  updatePreferences({ lastServerAddress: session.serverAddress });
  await openSession({ session, selectedEcosystemId: null });
}

/** Signs out at once, also offline: the token is revoked as soon as the server can be reached. */
export async function signOut(): Promise<void> {
  const session = getSession();
  if (!session) return;

  await settleAll([enqueueRevocation(session)], 'Storing a token for revocation');
  endSession({ hasExpired: false });
  await pendingCleanup;
}
