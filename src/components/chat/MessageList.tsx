import { FlashList, type ViewToken } from '@shopify/flash-list';
import { useEffect, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { Message } from '../../api/messages';
import type { StreamFocus } from '../../hooks/chat/useStreamFocus';
import { useOpenedThreads } from '../../hooks/chat/useOpenedThreads';
import { useStreamScroll } from '../../hooks/chat/useStreamScroll';
import type { PageLoader } from '../../hooks/chat/useTimeline';
import { spacing } from '../../theme';
import type { StreamRow } from '../../utils/chat/streamRows';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRowView, QueuedRowView } from './MessageRowView';
import { PageLoaderRow } from './PageLoaderRow';
import { DaySeparator, UnreadSeparator } from './Separators';

interface MessageListProps {
  rows: readonly StreamRow[];
  focus: StreamFocus;
  older: PageLoader;
  newer: PageLoader;
  unreadCount: number;
  isReadOnly: boolean;
  /** Precedes the first message. With one, a short list starts at the top. */
  header?: ReactElement;
  onOpenThread?: (post: Message) => void;
  /** Receives the `createdAt` of the newest message on screen. */
  onMessageSeen: (createdAt: string) => void;
  onShowLatest: () => void;
  /** Called when the list is long and shows its end, where dropping old messages moves nothing. */
  onTrim: () => void;
}

const MAX_ROW_COUNT_AT_END = 1_000;
/** In screen heights. */
const PAGE_LOAD_THRESHOLD = 1;

function getRowType(row: StreamRow): string {
  return row.kind === 'message' ? `${row.layout} ${row.message.cardId !== null}` : row.kind;
}

function getNewestTime(rows: readonly StreamRow[]): string | undefined {
  return rows
    .flatMap((row) => (row.kind === 'message' ? row.message.createdAt : []))
    .sort()
    .at(-1);
}

export function MessageList(props: MessageListProps) {
  const { rows, focus, older, newer, header, onMessageSeen, onTrim } = props;
  const { openedPostIds, openThread } = useOpenedThreads(props.onOpenThread);
  const { listProps, isFollowingRef, isNearEnd, keepEndInView } = useStreamScroll(rows, focus, newer.hasMore);
  const showsLatest = isNearEnd && !newer.hasMore;

  const needsTrimming = showsLatest && rows.length > MAX_ROW_COUNT_AT_END;
  useEffect(() => {
    if (needsTrimming) onTrim();
  }, [needsTrimming, onTrim]);

  // A followed end is on screen, whether or not the list reports a change of its viewable rows.
  useEffect(() => {
    const newestTime = isFollowingRef.current ? getNewestTime(rows) : undefined;
    if (newestTime) onMessageSeen(newestTime);
  }, [isFollowingRef, rows, onMessageSeen]);

  function renderRow({ item: row }: { item: StreamRow }) {
    switch (row.kind) {
      case 'day':
        return <DaySeparator time={row.time} />;
      case 'unread':
        return <UnreadSeparator />;
      case 'queued':
        return <QueuedRowView queued={row.queued} />;
      case 'message':
        return (
          <MessageRowView
            message={row.message}
            layout={row.layout}
            isGroupStart={row.isGroupStart}
            isGroupEnd={row.isGroupEnd}
            hasNewReplies={row.hasNewReplies && !openedPostIds.includes(row.message.id)}
            focus={row.message.id === focus.messageId ? focus : undefined}
            isReadOnly={props.isReadOnly}
            onOpenThread={openThread}
          />
        );
    }
  }

  function handleViewableRows({ viewableItems }: { viewableItems: ViewToken<StreamRow>[] }) {
    const newestTime = getNewestTime(viewableItems.map(({ item }) => item));
    if (newestTime) onMessageSeen(newestTime);
  }

  return (
    <View style={styles.frame} onLayout={keepEndInView}>
      <FlashList
        {...listProps}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={getRowType}
        maintainVisibleContentPosition={{ startRenderingFromBottom: !header }}
        ListHeaderComponent={older.hasMore ? <PageLoaderRow loader={older} /> : header}
        ListFooterComponent={
          newer.hasMore ? <PageLoaderRow loader={newer} /> : <View style={styles.endSpace} />
        }
        onStartReached={older.load}
        onStartReachedThreshold={PAGE_LOAD_THRESHOLD}
        onEndReached={newer.load}
        onEndReachedThreshold={PAGE_LOAD_THRESHOLD}
        onViewableItemsChanged={handleViewableRows}
        keyboardDismissMode={Platform.OS === 'android' ? 'on-drag' : 'interactive'}
        keyboardShouldPersistTaps="handled"
      />
      {!showsLatest && <JumpToLatestButton unreadCount={props.unreadCount} onPress={props.onShowLatest} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, endSpace: { height: spacing.sm } });
