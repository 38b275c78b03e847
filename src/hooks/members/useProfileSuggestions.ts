import { useMemo } from 'react';

import { useMembers } from '../session/useMembers';

const MAX_SUGGESTION_COUNT = 6;

/** The ecosystem's most common job profiles. Reusing one limits the number of filters in the people pickers. */
export function useProfileSuggestions(ecosystemId: string): string[] {
  const { data: members } = useMembers(ecosystemId);

  return useMemo(() => {
    const countsByProfile = new Map<string, number>();
    for (const { profile } of members ?? []) {
      if (profile) countsByProfile.set(profile, (countsByProfile.get(profile) ?? 0) + 1);
    }
    return [...countsByProfile]
      .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(([profile]) => profile);
  }, [members]);
}
