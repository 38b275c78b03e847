import { useMemo, useState } from 'react';

import { usePeopleSearch, type Person } from '../usePeopleSearch';

/** Sorts `people` by name and narrows them by typed text and by job profile. */
export function usePeopleFilter(people: readonly Person[]) {
  const { searchResults, searchText, setSearchText } = usePeopleSearch(people);
  const [profile, setProfile] = useState<string | null>(null);

  const profiles = useMemo(
    () => [...new Set(people.flatMap((person) => person.profile ?? []))].sort(),
    [people],
  );
  const matches = useMemo(
    () => searchResults.filter((person) => profile === null || person.profile === profile),
    [searchResults, profile],
  );

  return { matches, profiles, searchText, setSearchText, profile, setProfile };
}
