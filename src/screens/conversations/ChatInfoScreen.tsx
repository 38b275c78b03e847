import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationInfo } from '../../components/conversations/ConversationInfo';
import { EditConversationSheet } from '../../components/conversations/EditConversationSheet';
import { AppScreen } from '../../components/layout/AppScreen';
import { QueryBoundary } from '../../components/ui';
import { useConversation } from '../../hooks/conversations/useConversation';
import { useHasRole } from '../../hooks/session/useCurrentEcosystem';
import { useCurrentUser } from '../../hooks/session/useSession';
import type { ScreenProps } from '../../navigation/routes';

/** Serves chats and topics alike. */
export function ChatInfoScreen({ route }: ScreenProps<'ChatInfo'>) {
  const { t } = useTranslation('conversations');
  const query = useConversation(route.params.conversationId);
  const userId = useCurrentUser().id;
  const isSupervisor = useHasRole('supervisor');
  const [isEditing, setIsEditing] = useState(false);

  const conversation = query.data;
  const kind = conversation?.kind ?? 'chat';
  const canManage = conversation?.isDirect === false && (isSupervisor || conversation.createdBy === userId);
  const editAction = {
    icon: 'create-outline',
    label: t(`info.edit.${kind}`),
    onPress: () => setIsEditing(true),
  } as const;

  return (
    <AppScreen
      title={t(`info.title.${kind}`)}
      actions={canManage && !conversation.archived ? [editAction] : []}
    >
      <QueryBoundary query={query}>
        {(data) => (
          <>
            <ConversationInfo conversation={data} canManage={canManage} />
            {isEditing && <EditConversationSheet conversation={data} onClose={() => setIsEditing(false)} />}
          </>
        )}
      </QueryBoundary>
    </AppScreen>
  );
}
