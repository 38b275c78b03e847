import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../../theme';
import { Skeleton, SkeletonGroup } from '../ui';

const BUBBLES = [
  { width: '62%', lineCount: 2, alignSelf: 'flex-start' },
  { width: '48%', lineCount: 1, alignSelf: 'flex-end' },
  { width: '100%', lineCount: 4, alignSelf: 'flex-start' },
  { width: '40%', lineCount: 1, alignSelf: 'flex-start' },
  { width: '66%', lineCount: 1, alignSelf: 'flex-end' },
] as const;

export function StreamSkeleton() {
  return (
    <SkeletonGroup style={styles.stream}>
      {BUBBLES.map(({ width, lineCount, alignSelf }, index) => (
        <Skeleton
          key={index}
          width={width}
          height={sizes.icon.md + lineCount * spacing.xl}
          radius={radii.bubble}
          style={{ alignSelf }}
        />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  stream: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.lg,
    overflow: 'hidden',
    padding: spacing.gutter,
  },
});
