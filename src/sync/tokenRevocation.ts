import NetInfo from '@react-native-community/netinfo';
import pLimit from 'p-limit';
import { z } from 'zod';

import { revokeToken } from '../api/accounts';
import { isRetryableError } from '../api/apiError';
import { runInBackground } from '../services/reportError';
import { getServices } from '../services/services';
import { useConnectionStore } from '../stores/connectionStore';

const RETRY_INTERVAL_MS = 15_000;

const revocationsSchema = z.array(z.object({ serverAddress: z.string(), token: z.string() }));

type Revocation = z.infer<typeof revocationsSchema>[number];

const runExclusively = pLimit(1);
let mayHavePendingRevocations = true;

/** Updates run one after another, so that a sign-out during a retry is not overwritten. */
function updateRevocations(update: (revocations: Revocation[]) => Revocation[]): Promise<Revocation[]> {
  const { tokenStorage } = getServices();
  return runExclusively(async () => {
    const storedJson = (await tokenStorage.getItem('pendingRevocations')) ?? '[]';
    const revocations = update(revocationsSchema.parse(JSON.parse(storedJson)));
    const updatedJson = JSON.stringify(revocations);
    if (updatedJson !== storedJson) await tokenStorage.setItem('pendingRevocations', updatedJson);
    mayHavePendingRevocations = revocations.length > 0;
    return revocations;
  });
}

async function attemptRevocation(revocation: Revocation): Promise<void> {
  try {
    await revokeToken(revocation);
  } catch (error) {
    // Any other failure, such as a 401, means that the token is no longer valid.
    if (isRetryableError(error)) return;
  }
  await updateRevocations((revocations) => revocations.filter(({ token }) => token !== revocation.token));
}

async function attemptPendingRevocations(): Promise<void> {
  const revocations = await updateRevocations((unchanged) => unchanged);
  await Promise.all(revocations.map(attemptRevocation));
}

/** Stores the token until the server has revoked it, which also stops the pushes for that sign-in. */
export async function enqueueRevocation({ serverAddress, token }: Revocation): Promise<void> {
  const revocation = { serverAddress, token };
  try {
    await updateRevocations((revocations) => [...revocations, revocation]);
  } finally {
    runInBackground(attemptRevocation(revocation), 'Revoking a token');
  }
}

/** Retries the revocations of sign-outs that happened offline. Returns the stop function. */
export function startTokenRevocation(): () => void {
  function retryRevocations() {
    if (mayHavePendingRevocations) runInBackground(attemptPendingRevocations(), 'Revoking pending tokens');
  }

  mayHavePendingRevocations = true;
  retryRevocations();
  const timer = setInterval(retryRevocations, RETRY_INTERVAL_MS);
  const unsubscribeFromNetwork = NetInfo.addEventListener(retryRevocations);
  const unsubscribeFromConnection = useConnectionStore.subscribe((state, previousState) => {
    if (state.status === 'connected' && previousState.status !== 'connected') retryRevocations();
  });

  return () => {
    clearInterval(timer);
    unsubscribeFromNetwork();
    unsubscribeFromConnection();
  };
}
