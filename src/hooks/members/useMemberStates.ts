import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useMemo } from 'react';

import type { Member } from '../../api/ecosystems';
import { getMemberStatusesQuery } from '../../api/members';
import { getPushStatusQuery } from '../../api/push';
import { getMemberState } from '../../utils/members/memberState';
import { useNow } from '../useNow';

/** The member data that only admins can read: unused invite codes and push reachability. */
export function useMemberStates(ecosystemId: string) {
  const { data, isError, refetch } = useQuery(getMemberStatusesQuery(ecosystemId));
  const { data: pushStatus } = useQuery(getPushStatusQuery());
  const nowMs = useNow(millisecondsInMinute);
  const hasPushProvider = pushStatus?.platforms.length !== 0;

  // After a failed refetch the statuses may be outdated, so none is shown.
  const statusesByUserId = useMemo(
    () => new Map(isError ? [] : data?.map((status) => [status.userId, status])),
    [data, isError],
  );
  const getState = useCallback(
    (member: Member) =>
      getMemberState(member, statusesByUserId.get(member.userId), { nowMs, hasPushProvider }),
    [statusesByUserId, nowMs, hasPushProvider],
  );

  return { getState, statusesByUserId, hasPushProvider, isError, refetch };
}
