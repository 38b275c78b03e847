import { Pressable, View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';

interface SurfaceProps extends ViewProps {
  /** Pass false for content that reaches the edges, such as ListRows or a severity band. */
  isPadded?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** The flat bordered card. */
export function Surface({ isPadded = true, onPress, onLongPress, style, ...viewProps }: SurfaceProps) {
  const styles = useStyles();
  const surfaceStyle = [styles.surface, isPadded && styles.padded, style];

  if (!onPress && !onLongPress) return <View {...viewProps} style={surfaceStyle} />;
  return (
    <Pressable
      role="button"
      {...viewProps}
      onPress={onPress && (() => onPress())}
      onLongPress={onLongPress && (() => onLongPress())}
      style={({ pressed }) => [styles.pressable, surfaceStyle, pressed && styles.pressed]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: {
    overflow: 'hidden',
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  pressable: { minHeight: sizes.touchTarget },
  pressed: { backgroundColor: colors.raised },
}));
