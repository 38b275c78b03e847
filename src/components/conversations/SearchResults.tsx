import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createNextPageLoader } from '../../api/pagination';
import { useOpenConversation } from '../../hooks/conversations/useOpenConversation';
import { useSearch, type SearchRow } from '../../hooks/conversations/useSearch';
import { useIsOffline } from '../../hooks/useConnection';
import { spacing } from '../../theme';
import { Banner, EmptyState, FilteredList, ListSectionLabel, ListSkeleton, QueryBoundary } from '../ui';
import { ConversationRow } from './ConversationRow';
import { MessageResultRow } from './MessageResultRow';

export function SearchResults({ typedText }: { typedText: string }) {
  const { t } = useTranslation(['conversations', 'common']);
  const openConversation = useOpenConversation();
  const isOffline = useIsOffline();
  const { searchText, hasSearchWords, conversations, results, rows } = useSearch(typedText);

  if (!hasSearchWords) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('search.start.title')}
        message={t('search.start.message')}
        style={styles.notice}
      />
    );
  }
  if (!conversations.data) return <QueryBoundary query={conversations} />;
  if (rows.length === 0 && results.isSuccess && !results.isPlaceholderData) {
    const message = t('search.noMatch.message', { text: searchText });
    return (
      <EmptyState
        icon="search-outline"
        title={t('search.noMatch.title')}
        message={message}
        style={styles.notice}
      />
    );
  }

  function renderRow({ item: row }: { item: SearchRow }) {
    switch (row.type) {
      case 'label':
        return <ListSectionLabel>{t(`search.${row.id}`)}</ListSectionLabel>;
      case 'conversation':
        return (
          <ConversationRow
            conversation={row.conversation}
            searchText={searchText}
            onPress={openConversation}
          />
        );
      case 'message':
        return (
          <MessageResultRow
            message={row.message}
            conversation={row.conversation}
            searchText={searchText}
            onPress={() => openConversation(row.conversation, row.message)}
          />
        );
    }
  }

  function renderFooter() {
    if (results.isFetching) return <ListSkeleton rowCount={3} />;
    if (!results.isError) return null;
    // The search runs again by itself after reconnecting.
    if (isOffline) return <Banner message={t('search.offline')} style={styles.banner} />;

    const retry = results.isFetchNextPageError ? results.fetchNextPage : results.refetch;
    return (
      <Banner
        message={t('search.failed')}
        action={{ label: t('common:actions.retry'), onPress: () => void retry() }}
        style={styles.banner}
      />
    );
  }

  return (
    <FilteredList
      key={searchText}
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.type}
      renderItem={renderRow}

      onEndReached={createNextPageLoader(results)}
      ListFooterComponent={renderFooter()}
    />
  );
}

const styles = StyleSheet.create({
  // Near the top, where the keyboard does not cover it.
  notice: { justifyContent: 'flex-start', paddingTop: spacing.xxl },
  banner: { margin: spacing.gutter },
});
