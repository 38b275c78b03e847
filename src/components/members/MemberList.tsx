import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Member } from '../../api/ecosystems';
import { useMemberFilter } from '../../hooks/members/useMemberFilter';
import { useMemberStates } from '../../hooks/members/useMemberStates';
import { useCurrentUser } from '../../hooks/session/useSession';
import { spacing } from '../../theme';
import { useFormatter } from '../../utils/formatter';
import { Banner, EmptyState, FilterBar, FilterChip, FilteredList } from '../ui';
import { MemberRow } from './MemberRow';

interface MemberListProps {
  ecosystemId: string;
  members: readonly Member[];
  onOpen: (userId: string) => void;
}

export function MemberList({ ecosystemId, members, onOpen }: MemberListProps) {
  const { t } = useTranslation(['members', 'common']);
  const { formatNumber } = useFormatter();
  const currentUserId = useCurrentUser().id;
  const { getState, hasPushProvider, isError, refetch } = useMemberStates(ecosystemId);
  const { matches, resultKey, searchText, setSearchText, filter, setFilter, filterOptions, clearFilters } =
    useMemberFilter(members, getState);
  const listRef = useRef<FlashListRef<Member>>(null);

  useEffect(() => listRef.current?.scrollToTop(), [resultKey]);

  const serverWithoutPushBanner = (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message={t('list.serverWithoutPush')}
      style={styles.banner}
    />
  );
  // A row without a chip implies a reachable member, so a failed status query needs a banner.
  const statusErrorBanner = isError ? (
    <Banner
      message={t('list.statusesFailed')}
      action={{ label: t('common:actions.retry'), onPress: () => void refetch() }}
      style={styles.banner}
    />
  ) : null;

  return (
    <>
      <FilterBar searchLabel={t('list.search')} searchText={searchText} onSearchTextChange={setSearchText}>
        {filterOptions.map(({ value, memberCount }) => (
          <FilterChip
            key={value}
            label={t(`list.filters.${value}`, { total: formatNumber(memberCount) })}
            isSelected={value === filter}
            onPress={() => setFilter(value === filter ? null : value)}
          />
        ))}
      </FilterBar>
      <FilteredList
        ref={listRef}
        data={matches}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => (
          <MemberRow
            member={item}
            state={getState(item)}
            isCurrentUser={item.userId === currentUserId}
            onOpen={onOpen}
          />
        )}
        ListHeaderComponent={hasPushProvider ? statusErrorBanner : serverWithoutPushBanner}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('list.noMatch')}
            message={t('list.noMatchHint')}
            action={{ label: t('list.showAll'), onPress: clearFilters }}
          />
        }
        ListFooterComponent={
          members.length === 1 && matches.length === 1 ? (
            <EmptyState icon="people-outline" title={t('list.alone')} message={t('list.aloneHint')} />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});
