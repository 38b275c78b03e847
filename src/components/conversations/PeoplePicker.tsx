import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePeopleFilter } from '../../hooks/conversations/usePeopleFilter';
import { useInviteAction } from '../../hooks/members/useInviteAction';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { useMembers } from '../../hooks/session/useMembers';
import type { Person } from '../../hooks/usePeopleSearch';
import { getJobLabel } from '../../utils/members/getJobLabel';
import {
  Avatar,
  EmptyState,
  FilterBar,
  FilterChip,
  FilteredList,
  ListRow,
  OptionRow,
  QueryBoundary,
} from '../ui';

interface PeoplePickerProps {
  /** Called with the person who was tapped, whether selected or not. */
  onSelect: (person: Person) => unknown;
  /** Shows a checkbox per person, or a radio button with `isSingleChoice`. Omit it for plain rows. */
  selectedIds?: readonly string[];
  isSingleChoice?: boolean;
  excludedIds?: readonly string[];
  /** Rows above the people, hidden while a name is typed. */
  header?: ReactElement;
}

function PeopleList({
  members,
  onSelect,
  selectedIds,
  isSingleChoice,
  excludedIds,
  header,
}: PeoplePickerProps & { members: Person[] }) {
  const { t } = useTranslation('conversations');
  const people = useMemo(() => {
    const excluded = new Set(excludedIds);
    return members.filter(({ userId }) => !excluded.has(userId));
  }, [members, excludedIds]);
  const filter = usePeopleFilter(people);
  const inviteAction = useInviteAction();

  function renderPerson({ item: person }: { item: Person }) {
    const rowProps = {
      title: person.displayName,
      subtitle: getJobLabel(person),
      leading: <Avatar name={person.displayName} />,
      onPress: () => void onSelect(person),
    };
    if (!selectedIds) return <ListRow {...rowProps} />;
    const role = isSingleChoice ? 'radio' : 'checkbox';
    return <OptionRow {...rowProps} role={role} isSelected={selectedIds.includes(person.userId)} />;
  }

  return (
    <>
      <FilterBar
        searchLabel={t('people.search')}
        searchText={filter.searchText}
        onSearchTextChange={filter.setSearchText}
      >
        {filter.profiles.map((profile) => (
          <FilterChip
            key={profile}
            label={profile}
            isSelected={profile === filter.profile}
            onPress={() => filter.setProfile(profile === filter.profile ? null : profile)}
          />
        ))}
      </FilterBar>
      <FilteredList
        data={filter.matches}
        extraData={selectedIds}
        keyExtractor={({ userId }) => userId}
        renderItem={renderPerson}
        ListHeaderComponent={filter.searchText === '' ? header : null}
        ListEmptyComponent={
          <EmptyState
            icon="people-outline"
            title={t(people.length === 0 ? 'people.empty.title' : 'people.noMatch.title')}
            message={t(people.length === 0 ? 'people.empty.message' : 'people.noMatch.message')}
            action={inviteAction}
          />
        }
      />
    </>
  );
}

/** The members of the current ecosystem, with a search field and job profile filters. Fills a screen. */
export function PeoplePicker(props: PeoplePickerProps) {
  const query = useMembers(useCurrentEcosystem().id);
  return (
    <QueryBoundary query={query}>{(members) => <PeopleList {...props} members={members} />}</QueryBoundary>
  );
}
