import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { Conversation } from '../../api/conversations';
import { useOpenConversation } from '../../hooks/conversations/useOpenConversation';
import { sortByActivity } from '../../utils/conversations/activity';
import { Icon, ListRow } from '../ui';
import { ConversationRow } from './ConversationRow';

interface ConversationListProps {
  conversations: readonly Conversation[];
}

const ARCHIVE_TOGGLE = 'archiveToggle';

/** Latest activity first. Archived topics follow behind a row that reveals them. */
export function ConversationList({ conversations }: ConversationListProps) {
  const { t } = useTranslation('conversations');
  const openConversation = useOpenConversation();
  const [showsArchived, setShowsArchived] = useState(false);

  const { rows, archivedCount } = useMemo(() => {
    const sorted = sortByActivity(conversations);
    const archived = sorted.filter((conversation) => conversation.archived);
    const rows: (Conversation | typeof ARCHIVE_TOGGLE)[] = sorted.filter(
      (conversation) => !conversation.archived,
    );
    if (archived.length > 0) rows.push(ARCHIVE_TOGGLE, ...(showsArchived ? archived : []));
    return { rows, archivedCount: archived.length };
  }, [conversations, showsArchived]);

  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => (row === ARCHIVE_TOGGLE ? row : row.id)}
      renderItem={({ item: row }) =>
        row === ARCHIVE_TOGGLE ? (
          <ListRow
            title={t('topics.archived')}
            tone="secondary"
            value={String(archivedCount)}
            trailing={<Icon name={showsArchived ? 'chevron-up' : 'chevron-down'} tone="tertiary" />}
            hasDivider
            onPress={() => setShowsArchived(!showsArchived)}
          />
        ) : (
          <ConversationRow conversation={row} onPress={openConversation} />
        )
      }
    />
  );
}
