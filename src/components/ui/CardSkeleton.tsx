import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '../../theme';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { Surface } from './Surface';

interface CardSkeletonProps {
  cardCount?: number;
  style?: StyleProp<ViewStyle>;
}

/** Includes the page gutter as padding. */
export function CardSkeleton({ cardCount = 3, style }: CardSkeletonProps) {
  return (
    <SkeletonGroup style={[styles.cards, style]}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Surface key={index}>
          <Skeleton width="45%" height={18} />
          <Skeleton width="70%" />
          <Skeleton height={sizes.touchTarget} radius={radii.control} />
        </Surface>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cards: { flexShrink: 1, overflow: 'hidden', gap: spacing.md, padding: spacing.gutter },
});
