import { Pressable, StyleSheet } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { opacities, sizes, spacing } from '../../theme';
import { Icon, Text } from '../ui';

/** Opens a run from an alarm's timeline. */
export function RunLink({ run }: { run: { id: string; name: string } }) {
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="link"
      onPress={() => navigation.navigate('Run', { runId: run.id })}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Text variant="small" weight="medium" style={styles.name}>
        {run.name}
      </Text>
      <Icon name="chevron-forward" size="sm" tone="secondary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: sizes.touchTarget },
  name: { flexShrink: 1, textDecorationLine: 'underline' },
  pressed: { opacity: opacities.pressed },
});
