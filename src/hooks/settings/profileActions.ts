import {
  changePassword,
  getDeviceSessionsQuery,
  endDeviceSession,
  updateProfile,
  type PasswordChange,
} from '../../api/profile';
import { hasErrorStatus } from '../../api/apiError';
import { setCurrentUser } from '../../stores/sessionStore';
import { updateCachedData } from '../../sync/cacheUpdates';

export async function saveProfile(changes: Parameters<typeof updateProfile>[0]): Promise<void> {
  setCurrentUser(await updateProfile(changes));
}

export async function savePassword(change: PasswordChange): Promise<void> {
  await changePassword(change);
  updateCachedData(getDeviceSessionsQuery().queryKey, (sessions) =>
    sessions.filter(({ isCurrent }) => isCurrent),
  );
}

export async function signOutDevice(sessionId: string): Promise<void> {
  try {
    await endDeviceSession(sessionId);
  } catch (error) {
    // The device has already signed out.
    if (!hasErrorStatus(error, 404)) throw error;
  }
  updateCachedData(getDeviceSessionsQuery().queryKey, (sessions) =>
    sessions.filter(({ id }) => id !== sessionId),
  );
}
