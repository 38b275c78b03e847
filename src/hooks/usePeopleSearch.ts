import { useDeferredValue, useMemo, useState } from 'react';

import type { Member } from '../api/ecosystems';
import { matchesPrefixes, splitSearchWords } from '../utils/textSearch';

export type Person = Pick<Member, 'userId' | 'displayName' | 'role' | 'profile'>;

/** Sorts `people` by name and filters them by a search text that matches name, user ID or profile. */
export function usePeopleSearch<Item extends Person>(people: readonly Item[]) {
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);

  // Splitting and sorting cost more than matching, so they do not run per keystroke.
  const searchIndex = useMemo(() => {
    const collator = new Intl.Collator();
    return [...people]
      .sort((first, second) => collator.compare(first.displayName, second.displayName))
      .map((person) => ({
        person,
        words: splitSearchWords(`${person.displayName} ${person.userId} ${person.profile ?? ''}`),
      }));
  }, [people]);

  const searchResults = useMemo(() => {
    const prefixes = splitSearchWords(deferredSearchText);
    return searchIndex.filter(({ words }) => matchesPrefixes(words, prefixes)).map(({ person }) => person);
  }, [searchIndex, deferredSearchText]);

  return { searchResults, searchText, deferredSearchText, setSearchText };
}
