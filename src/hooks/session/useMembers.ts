import { useQuery } from '@tanstack/react-query';

import { getMembersQuery } from '../../api/ecosystems';

export function useMembers(ecosystemId: string) {
  return useQuery(getMembersQuery(ecosystemId));
}
