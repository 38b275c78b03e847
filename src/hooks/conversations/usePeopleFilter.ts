import { useMemo, useState } from 'react';

import type { Member } from '../../api/ecosystems';
import { matchesSearch } from '../../utils/textSearch';

export type Person = Pick<Member, 'userId' | 'displayName' | 'role' | 'profile'>;

/** Sorts `people` by name and narrows them by typed text and by job profile. */
export function usePeopleFilter(people: readonly Person[]) {
  const [searchText, setSearchText] = useState('');
  const [profile, setProfile] = useState<string | null>(null);

  const sortedPeople = useMemo(() => {
    const collator = new Intl.Collator();
    return [...people].sort((first, second) => collator.compare(first.displayName, second.displayName));
  }, [people]);
  const profiles = useMemo(
    () => [...new Set(people.flatMap((person) => person.profile ?? []))].sort(),
    [people],
  );
  const matches = useMemo(
    () =>
      sortedPeople.filter(
        (person) =>
          (profile === null || person.profile === profile) &&
          matchesSearch(`${person.displayName} ${person.userId} ${person.profile ?? ''}`, searchText),
      ),
    [sortedPeople, profile, searchText],
  );

  return { matches, profiles, searchText, setSearchText, profile, setProfile };
}
