import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { radii, useTheme } from '../../theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder block. Wrap a layout of them in a SkeletonGroup. */
export function Skeleton({ width = '100%', height = 14, radius = radii.chip, style }: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.raised }, style]} />;
}
