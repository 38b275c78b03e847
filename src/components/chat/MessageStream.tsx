import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { isRetryableError } from '../../api/apiError';
import type { Conversation } from '../../api/conversations';
import type { Message } from '../../api/messages';
import { useReadTracking } from '../../hooks/chat/useReadTracking';
import type { StreamFocus } from '../../hooks/chat/useStreamFocus';
import { useStreamRows } from '../../hooks/chat/useStreamRows';
import { useTimeline } from '../../hooks/chat/useTimeline';
import { trimTimeline } from '../../sync/chat/messageCache';
import { startsAfter, type TimelineScope } from '../../utils/chat/timeline';
import { QueryBoundary } from '../ui';
import { MessageList } from './MessageList';
import { PageLoaderRow } from './PageLoaderRow';
import { StreamSkeleton } from './StreamSkeleton';

interface MessageStreamProps {
  conversation: Conversation;
  scope: TimelineScope;
  focus: StreamFocus;
  unreadAfter: string | null;
  /** True until it is known whether the first unread message needs a range of its own. */
  isLocatingUnread: boolean;
  header?: ReactElement;
  emptyState: ReactElement;
  onOpenThread?: (post: Message) => void;
  onShowLatest: () => void;
}

export function MessageStream(props: MessageStreamProps) {
  const { conversation, scope, unreadAfter, isLocatingUnread, emptyState, ...listProps } = props;
  const { anchorId } = listProps.focus;
  const { query, older, newer } = useTimeline({ ...scope, anchorId });
  const { reportSeen } = useReadTracking(conversation, query.data);
  const rows = useStreamRows(scope, query.data, unreadAfter);
  const [wasStaleAtMount] = useState(query.isStale);
  // A cached stream may lack its unread messages. Once they arrive, the list opens again at the first of them.
  const isAwaitingUnread =
    unreadAfter !== null &&
    anchorId === undefined &&
    wasStaleAtMount &&
    !query.isFetchedAfterMount &&
    (query.data?.messages.at(-1)?.createdAt ?? '') < (conversation.lastMessage?.createdAt ?? '');
  // Queued messages show even where the history could not be loaded.
  const hasContent = query.data !== undefined || (query.isError && rows.length > 0);

  // Showing the newest range meanwhile would mark everything as read.
  if (isLocatingUnread && unreadAfter !== null && query.data && startsAfter(query.data, unreadAfter)) {
    return <StreamSkeleton />;
  }

  // A thread's post stays readable when its replies cannot be loaded.
  if (!hasContent && listProps.header && isRetryableError(query.error)) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        {listProps.header}
        <PageLoaderRow loader={{ hasMore: true, hasFailed: true, load: () => void query.refetch() }} />
      </ScrollView>
    );
  }

  return (
    <QueryBoundary query={{ ...query, data: hasContent ? rows : undefined }} skeleton={<StreamSkeleton />}>
      {() =>
        rows.length === 0 && !listProps.header ? (
          emptyState
        ) : (
          <MessageList
            key={`${anchorId} ${isAwaitingUnread}`}
            {...listProps}
            rows={rows}
            isReadOnly={conversation.archived}
            older={older}
            newer={newer}
            unreadCount={conversation.unreadCount}
            onMessageSeen={reportSeen}
            onTrim={() => trimTimeline({ ...scope, anchorId })}
          />
        )
      }
    </QueryBoundary>
  );
}
