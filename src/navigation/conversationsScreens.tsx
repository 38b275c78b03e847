import type { ConversationKind } from '../api/conversations';
import { requireRole } from '../components/layout/RoleGuard';
import { useUnreadCount } from '../hooks/conversations/useConversations';
import { AddPeopleScreen } from '../screens/conversations/AddPeopleScreen';
import { ChatInfoScreen } from '../screens/conversations/ChatInfoScreen';
import { ChatsTab } from '../screens/conversations/ChatsTab';
import { ChoosePeopleScreen } from '../screens/conversations/ChoosePeopleScreen';
import { NewChatScreen } from '../screens/conversations/NewChatScreen';
import { NewConversationScreen } from '../screens/conversations/NewConversationScreen';
import { SearchScreen } from '../screens/conversations/SearchScreen';
import { SharedMediaScreen } from '../screens/conversations/SharedMediaScreen';
import { ThreadScreen } from '../screens/conversations/ThreadScreen';
import { TopicScreen } from '../screens/conversations/TopicScreen';
import { TopicsTab } from '../screens/conversations/TopicsTab';
import type { AreaNavigation } from './areaNavigation';
import { Stack } from './Stack';

export type ConversationsRoutes = {
  NewChat: undefined;
  NewGroup: undefined;
  NewTopic: undefined;
  ChoosePeople: { kind: ConversationKind; title: string; description: string };
  ChatInfo: { conversationId: string };
  AddPeople: { conversationId: string };
  SharedMedia: { conversationId: string };
  Topic: { conversationId: string; messageId?: string };
  Thread: { conversationId: string; postId: string; messageId?: string };
  Search: undefined;
};

export const conversationsNavigation: AreaNavigation = {
  inboxTabs: {
    Chats: { Screen: ChatsTab, useBadge: () => ({ count: useUnreadCount('chat') }) },
    Topics: { Screen: TopicsTab, useBadge: () => ({ count: useUnreadCount('topic') }) },
  },
  screens: (
    <Stack.Group>
      <Stack.Screen name="NewChat" component={NewChatScreen} />
      <Stack.Screen name="NewGroup" component={NewConversationScreen} />
      <Stack.Screen name="NewTopic" component={NewConversationScreen} layout={requireRole('supervisor')} />
      <Stack.Screen name="ChoosePeople" component={ChoosePeopleScreen} />
      <Stack.Screen name="ChatInfo" component={ChatInfoScreen} />
      <Stack.Screen name="AddPeople" component={AddPeopleScreen} />
      <Stack.Screen name="SharedMedia" component={SharedMediaScreen} />
      <Stack.Screen name="Topic" component={TopicScreen} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
    </Stack.Group>
  ),
};
