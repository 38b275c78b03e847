import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../../api/conversations';
import { useAudienceLabel } from '../../hooks/conversations/useAudienceLabel';
import { spacing } from '../../theme';
import { Text } from '../ui';
import { ConversationAvatar } from './ConversationAvatar';

export function InfoSummary({ conversation }: { conversation: Conversation }) {
  const audienceLabel = useAudienceLabel(conversation);
  return (
    <View style={styles.summary}>
      <ConversationAvatar conversation={conversation} size="lg" />
      <Text variant="title" align="center" style={styles.spaced}>
        {conversation.title}
      </Text>
      <Text variant="small" tone="tertiary" align="center">
        {audienceLabel}
      </Text>
      {conversation.description ? (
        <Text tone="secondary" align="center" selectable style={styles.spaced}>
          {conversation.description}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', padding: spacing.gutter, paddingTop: spacing.xl },
  spaced: { alignSelf: 'stretch', marginTop: spacing.sm },
});
