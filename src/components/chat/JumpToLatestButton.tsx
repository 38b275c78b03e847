import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, sizes, spacing } from '../../theme';
import { Badge, IconButton } from '../ui';

interface JumpToLatestButtonProps {
  unreadCount: number;
  onPress: () => void;
}

export function JumpToLatestButton({ unreadCount, onPress }: JumpToLatestButtonProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  return (
    <View style={styles.anchor}>
      <IconButton
        icon="chevron-down"
        label={t('stream.jumpToLatest')}
        variant="raised"
        onPress={onPress}
        style={styles.button}
      />
      <Badge count={unreadCount} style={styles.badge} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  anchor: { position: 'absolute', right: spacing.gutter, bottom: spacing.md },
  button: {
    borderWidth: sizes.border,
    borderColor: colors.border,
    boxShadow: [{ offsetX: 0, offsetY: spacing.xxs, blurRadius: spacing.md, color: colors.shadow }],
  },
  badge: { position: 'absolute', top: -spacing.sm, alignSelf: 'center', pointerEvents: 'none' },
}));
