import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getConversationMembersQuery,
  type Conversation,
  type ConversationMember,
} from '../../api/conversations';
import { useCurrentUser } from '../../hooks/session/useSession';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getJobLabel } from '../../utils/members/getJobLabel';
import { Avatar, Divider, ListRow, ListSectionLabel, ListSkeleton, QueryBoundary } from '../ui';
import { InfoActions } from './InfoActions';
import { InfoBots } from './InfoBots';
import { InfoMedia } from './InfoMedia';
import { InfoSummary } from './InfoSummary';
import { PersonMenu } from './PersonMenu';

interface ConversationInfoProps {
  conversation: Conversation;
  canManage: boolean;
}

export function ConversationInfo({ conversation, canManage }: ConversationInfoProps) {
  const { t } = useTranslation('conversations');
  const navigation = useAppNavigation();
  const userId = useCurrentUser().id;
  const conversationId = conversation.id;
  const listsPeople = !conversation.isOpen && !conversation.isDirect;
  const people = useQuery({ ...getConversationMembersQuery(conversationId), enabled: listsPeople });
  const [selectedPerson, setSelectedPerson] = useState<ConversationMember | null>(null);

  const header = (
    <>
      <InfoSummary conversation={conversation} />
      <Divider />
      <InfoMedia
        conversationId={conversationId}
        onShowAll={() => navigation.push('SharedMedia', { conversationId })}
      />
      <InfoBots conversation={conversation} />
      {listsPeople && <ListSectionLabel>{t('info.people')}</ListSectionLabel>}
      {listsPeople && canManage && (
        <ListRow
          title={t('info.addPeople')}
          tone="accent"
          leading={<Avatar icon="add" />}
          hasChevron={false}
          onPress={() => navigation.push('AddPeople', { conversationId })}
        />
      )}
    </>
  );

  function renderPerson({ item: person }: { item: ConversationMember }) {
    const isSelf = person.userId === userId;
    return (
      <ListRow
        title={isSelf ? t('info.self', { name: person.displayName }) : person.displayName}
        subtitle={getJobLabel(person)}
        leading={<Avatar name={person.displayName} />}
        onPress={isSelf ? undefined : () => setSelectedPerson(person)}
      />
    );
  }

  return (
    <>
      <FlashList
        data={listsPeople ? people.data : []}
        keyExtractor={(person) => person.userId}
        renderItem={renderPerson}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          listsPeople ? <QueryBoundary query={people} skeleton={<ListSkeleton rowCount={3} />} /> : null
        }
        ListFooterComponent={<InfoActions conversation={conversation} />}
      />
      <PersonMenu
        conversationId={conversationId}
        person={selectedPerson}
        canRemove={canManage}
        onClose={() => setSelectedPerson(null)}
      />
    </>
  );
}
