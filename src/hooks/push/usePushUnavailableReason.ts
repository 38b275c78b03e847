import { useQuery } from '@tanstack/react-query';

import { getPushStatusQuery } from '../../api/push';
import { getServices } from '../../services/services';
import { usePushStore } from '../../stores/pushStore';

export type PushUnavailableReason = 'serverWithoutPush' | 'permissionDenied' | 'tokenUnavailable';

/** Returns why alarms cannot reach this phone while the app is closed, or null if no reason is known. */
export function usePushUnavailableReason(): PushUnavailableReason | null {
  const { data: status } = useQuery(getPushStatusQuery());
  const { isPermissionDenied, isTokenUnavailable } = usePushStore();

  if (isPermissionDenied) return 'permissionDenied';
  if (status && !status.platforms.includes(getServices().push.platform)) return 'serverWithoutPush';
  return isTokenUnavailable ? 'tokenUnavailable' : null;
}
