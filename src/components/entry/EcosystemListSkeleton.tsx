import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme';
import { Skeleton, SkeletonGroup, Surface } from '../ui';

const NAME_WIDTHS = ['45%', '65%', '55%'] as const;

export function EcosystemListSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      {NAME_WIDTHS.map((nameWidth) => (
        <Surface key={nameWidth} style={styles.card}>
          <Skeleton width={sizes.avatar.md} height={sizes.avatar.md} radius={radii.control} />
          <View style={styles.texts}>
            <Skeleton width={nameWidth} />
            <Skeleton width="30%" />
          </View>
        </Surface>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: spacing.sm },
});
