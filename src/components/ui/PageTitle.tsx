import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import type { HeaderAction } from './ScreenHeader';
import { Text } from './Text';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  actions?: readonly HeaderAction[];
  style?: StyleProp<ViewStyle>;
}

/** The large title at the top of a page. Includes the page gutter as padding. */
export function PageTitle({ title, subtitle, actions = [], style }: PageTitleProps) {
  return (
    <View style={[styles.row, actions.length > 0 && styles.rowWithActions, style]}>
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
      </View>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  rowWithActions: { paddingRight: spacing.xs },
  texts: { flex: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
});
