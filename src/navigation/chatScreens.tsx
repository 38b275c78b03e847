import { InterruptedAttachmentRecovery } from '../components/chat/InterruptedAttachmentRecovery';
import type { ViewableMedia } from '../hooks/media/useMediaSource';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { MediaViewerScreen } from '../screens/chat/MediaViewerScreen';
import type { AreaNavigation } from './areaNavigation';
import { Stack } from './Stack';

export type ChatRoutes = {
  Chat: { conversationId: string; messageId?: string };
  MediaViewer: { items: readonly ViewableMedia[]; initialIndex: number };
};

export const chatNavigation: AreaNavigation = {
  screens: (
    <Stack.Group>
      <Stack.Screen name="Chat" component={ChatScreen} />
      <Stack.Screen
        name="MediaViewer"
        component={MediaViewerScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
    </Stack.Group>
  ),
  signedInComponents: [InterruptedAttachmentRecovery],
};
