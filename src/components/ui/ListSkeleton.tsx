import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

interface ListSkeletonProps {
  rowCount?: number;
  avatarShape?: 'round' | 'square' | 'none';
}

export function ListSkeleton({ rowCount = 6, avatarShape = 'round' }: ListSkeletonProps) {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {avatarShape !== 'none' && (
            <Skeleton
              width={sizes.avatar.md}
              height={sizes.avatar.md}
              radius={avatarShape === 'round' ? radii.pill : radii.control}
            />
          )}
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '45%' : '60%'} />
            <Skeleton width={index % 2 === 0 ? '80%' : '70%'} height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xs },
});
