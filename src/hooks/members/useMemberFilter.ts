import { useMemo, useState } from 'react';

import type { Member } from '../../api/ecosystems';
import type { MemberState } from '../../utils/members/memberState';
import { usePeopleSearch } from '../usePeopleSearch';

const FILTERS = ['unreachable', 'invited', 'admin', 'supervisor', 'operator'] as const;

export type MemberFilter = (typeof FILTERS)[number];

function matchesFilter(member: Member, state: MemberState, filter: MemberFilter): boolean {
  if (filter === 'unreachable') return state === 'unreachable';
  if (filter === 'invited') return member.isInvitePending;
  return member.role === filter;
}

/** Sorts `members` by name and narrows them by typed text and by one role or state. */
export function useMemberFilter(members: readonly Member[], getState: (member: Member) => MemberState) {
  const { searchResults, searchText, deferredSearchText, setSearchText } = usePeopleSearch(members);
  const [filter, setFilter] = useState<MemberFilter | null>(null);

  const matches = useMemo(
    () =>
      searchResults.filter((member) => filter === null || matchesFilter(member, getState(member), filter)),
    [searchResults, filter, getState],
  );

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
