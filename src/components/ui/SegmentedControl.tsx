import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, maxFontScales, opacities, radii, sizes, spacing } from '../../theme';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string | number> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The accessibility label of the group. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  label,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isInSheet = useBottomSheetInternal(true) !== null;
  return (
    <View role="tablist" aria-label={label} style={[styles.track, isInSheet && styles.trackInSheet, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="small"
                weight="medium"
                tone={isSelected ? 'primary' : 'tertiary'}
                align="center"
                maxFontSizeMultiplier={maxFontScales.large}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  trackInSheet: { backgroundColor: colors.background },
  // Segments grow from their label's width, so a long label takes space from its short neighbors.
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm, borderRadius: radii.chip },
  selected: { backgroundColor: colors.raised },
  pressed: { opacity: opacities.pressed },
}));
