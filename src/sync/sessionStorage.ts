import AsyncStorage from '@react-native-async-storage/async-storage';
import { backOff } from 'exponential-backoff';
import { AppState } from 'react-native';

import { getServices } from '../services/services';
import type { Session } from '../stores/sessionStore';

const ACCOUNT_KEY = 'account';

/** The part of a session that is not secret. The token is in secure storage. */
interface StoredAccount extends Omit<Session, 'token'> {
  selectedEcosystemId: string | null;
}

export interface StoredSession {
  session: Session;
  selectedEcosystemId: string | null;
}

function waitUntilForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState !== 'background') return resolve();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

// Secure storage can refuse a read while the app is in the background, which must not sign anyone out.
function readToken(): Promise<string | null> {
  return backOff(() => getServices().tokenStorage.getItem('sessionToken'), {
    numOfAttempts: 4,
    retry: () => waitUntilForeground().then(() => true),
  });
}

export async function loadSession(): Promise<StoredSession | null> {
  const accountJson = await AsyncStorage.getItem(ACCOUNT_KEY);
  if (!accountJson) {
    // The iOS keychain survives a reinstall; a token without its account belongs to the old installation.
    await getServices().tokenStorage.removeItem('sessionToken');
    return null;
  }

  const { serverAddress, user, selectedEcosystemId }: StoredAccount = JSON.parse(accountJson);
  const token = await readToken();
  return token ? { session: { serverAddress, user, token }, selectedEcosystemId } : null;
}

export function saveAccount({ session: { serverAddress, user }, selectedEcosystemId }: StoredSession) {
  const account: StoredAccount = { serverAddress, user, selectedEcosystemId };
  return AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

/** The order ensures that an interruption never pairs one user's account with another user's token. */
export async function saveSession(session: Session): Promise<void> {
  await AsyncStorage.removeItem(ACCOUNT_KEY);
  await getServices().tokenStorage.setItem('sessionToken', session.token);
  await saveAccount({ session, selectedEcosystemId: null });
}

export async function deleteSession(): Promise<void> {
  await AsyncStorage.removeItem(ACCOUNT_KEY);
  await getServices().tokenStorage.removeItem('sessionToken');
}
