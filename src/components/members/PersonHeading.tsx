import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Avatar, Text } from '../ui';

interface PersonHeadingProps {
  displayName: string;
  userId: string;
}

export function PersonHeading({ displayName, userId }: PersonHeadingProps) {
  return (
    <View style={styles.heading}>
      <Avatar name={displayName} size="lg" />
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {displayName}
        </Text>
        <Text variant="small" tone="secondary" selectable>
          {userId}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
});
