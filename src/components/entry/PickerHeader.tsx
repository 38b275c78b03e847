import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { opacities, sizes, spacing } from '../../theme';
import { Avatar, IconButton, Wordmark } from '../ui';

interface PickerHeaderProps {
  userName: string;
  onOpenSettings: () => void;
  /** Set when the picker was opened from an ecosystem. */
  onBack?: () => void;
}

export function PickerHeader({ userName, onOpenSettings, onBack }: PickerHeaderProps) {
  const { t } = useTranslation(['navigation', 'common']);

  return (
    <View style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && <IconButton icon="chevron-back" label={t('common:actions.back')} onPress={onBack} />}
      <Wordmark />
      <Pressable
        role="button"
        aria-label={`${t('settings')}, ${userName}`}
        onPress={onOpenSettings}
        style={({ pressed }) => [styles.profile, pressed && styles.pressed]}
      >
        <Avatar name={userName} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.gutter,
  },
  headerWithBack: { paddingLeft: spacing.xs },
  profile: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: 'auto',
  },
  pressed: { opacity: opacities.pressed },
});
