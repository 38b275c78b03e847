import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePeopleFilter, type Person } from '../../hooks/conversations/usePeopleFilter';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { useMembers } from '../../hooks/session/useMembers';
import { spacing } from '../../theme';
import { Avatar, EmptyState, FilterChip, ListRow, OptionRow, QueryBoundary, SearchField } from '../ui';
import { renderKeyboardAwareScrollView } from './renderKeyboardAwareScrollView';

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
  const { t } = useTranslation(['conversations', 'common']);
  const people = useMemo(() => {
    const excluded = new Set(excludedIds);
    return members.filter(({ userId }) => !excluded.has(userId));
  }, [members, excludedIds]);
  const filter = usePeopleFilter(people);

  function renderPerson({ item: person }: { item: Person }) {
    const rowProps = {
      title: person.displayName,
      subtitle: person.profile ?? t(`common:roles.${person.role}`),
      leading: <Avatar name={person.displayName} />,
      onPress: () => void onSelect(person),
    };
    if (!selectedIds) return <ListRow {...rowProps} />;
    const role = isSingleChoice ? 'radio' : 'checkbox';
    return <OptionRow {...rowProps} role={role} isSelected={selectedIds.includes(person.userId)} />;
  }

  return (
    <>
      <SearchField
        label={t('people.search')}
        value={filter.searchText}
        onChangeText={filter.setSearchText}
        style={styles.search}
      />
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.profiles}
        >
          {filter.profiles.map((profile) => (
            <FilterChip
              key={profile}
              label={profile}
              isSelected={profile === filter.profile}
              onPress={() => filter.setProfile(profile === filter.profile ? null : profile)}
            />
          ))}
        </ScrollView>
      </View>
      <FlashList
        data={filter.matches}
        extraData={selectedIds}
        keyExtractor={({ userId }) => userId}
        renderItem={renderPerson}
        renderScrollComponent={renderKeyboardAwareScrollView}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={filter.searchText === '' ? header : null}
        ListEmptyComponent={
          <EmptyState
            icon="people-outline"
            title={t(people.length === 0 ? 'people.empty.title' : 'people.noMatch.title')}
            message={t(people.length === 0 ? 'people.empty.message' : 'people.noMatch.message')}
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

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginTop: spacing.md, marginBottom: spacing.xs },
  profiles: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
