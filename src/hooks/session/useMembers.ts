import { useQuery } from '@tanstack/react-query';

import { membersQuery } from '../../api/ecosystems';

export function useMembers(ecosystemId: string) {
  return useQuery(membersQuery(ecosystemId));
}
