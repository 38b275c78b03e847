import { Checkbox } from 'expo-checkbox';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { playHaptic } from '../../utils/haptics';
import { Icon, Surface, Text } from '../ui';

interface CheckableRowProps {
  role: 'checkbox' | 'radio';
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

const ROW_HEIGHT = 64;

/** A checklist item or an option. The whole card is the touch target, for use with gloves. */
export function CheckableRow({ role, label, isChecked, onPress }: CheckableRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  function handlePress() {
    playHaptic('selection');
    onPress();
  }

  return (
    <Surface
      role={role}
      aria-checked={isChecked}
      onPress={handlePress}
      style={[styles.row, isChecked && styles.checkedRow]}
    >
      {role === 'checkbox' ? (
        <View aria-hidden style={styles.indicator}>
          <Checkbox
            value={isChecked}
            color={isChecked ? colors.checkboxFill : colors.text.tertiary}
            style={styles.checkbox}
          />
        </View>
      ) : (
        <Icon
          name={isChecked ? 'radio-button-on' : 'radio-button-off'}
          size="lg"
          tone={isChecked ? 'accent' : 'tertiary'}
        />
      )}
      <Text weight="medium" style={styles.label}>
        {label}
      </Text>
    </Surface>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, minHeight: ROW_HEIGHT },
  checkedRow: { borderColor: colors.accent },
  indicator: { pointerEvents: 'none' },
  checkbox: { width: sizes.avatar.sm, height: sizes.avatar.sm, borderRadius: radii.tail },
  label: { flex: 1 },
}));
