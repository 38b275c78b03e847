import { useDeferredValue, useMemo, useState } from 'react';

import type { Member } from '../../api/ecosystems';
import type { MemberState } from '../../utils/members/memberState';
import { splitSearchWords } from '../../utils/textSearch';

const FILTERS = ['unreachable', 'invited', 'admin', 'supervisor', 'operator'] as const;

export type MemberFilter = (typeof FILTERS)[number];

function matchesFilter(member: Member, state: MemberState, filter: MemberFilter): boolean {
  if (filter === 'unreachable') return state === 'unreachable';
  if (filter === 'invited') return member.isInvitePending;
  return member.role === filter;
}

/** Sorts `members` by name and narrows them by typed text and by one role or state. */
export function useMemberFilter(members: readonly Member[], getState: (member: Member) => MemberState) {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<MemberFilter | null>(null);
  const deferredSearchText = useDeferredValue(searchText);

  // Splitting and sorting cost more than matching, so they do not run per keystroke.
  const searchIndex = useMemo(() => {
    const collator = new Intl.Collator();
    return [...members]
      .sort((first, second) => collator.compare(first.displayName, second.displayName))
      .map((member) => ({
        member,
        words: splitSearchWords(`${member.displayName} ${member.userId} ${member.profile ?? ''}`),
      }));
  }, [members]);

  const matches = useMemo(() => {
    const prefixes = splitSearchWords(deferredSearchText);
    return searchIndex
      .filter(({ words }) => prefixes.every((prefix) => words.some((word) => word.startsWith(prefix))))
      .map(({ member }) => member)
      .filter((member) => filter === null || matchesFilter(member, getState(member), filter));
  }, [searchIndex, deferredSearchText, filter, getState]);

  const filterOptions = useMemo(
    () =>
      FILTERS.map((value) => ({
        value,
        memberCount: members.filter((member) => matchesFilter(member, getState(member), value)).length,
      })).filter(({ value, memberCount }) => memberCount > 0 || value === filter),
    [members, getState, filter],
  );

  function clearFilters() {
    setSearchText('');
    setFilter(null);
  }

  const resultKey = `${filter}/${deferredSearchText}`;
  return { matches, resultKey, searchText, setSearchText, filter, setFilter, filterOptions, clearFilters };
}
