import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge, Icon, Text, type IconName } from '../components/ui';
import { createThemedStyles, maxFontScales, opacities, radii, sizes, spacing } from '../theme';
import type { InboxTab } from './areaNavigation';
import type { InboxTabName } from './routes';

const tabIcons: Record<InboxTabName, { active: IconName; inactive: IconName }> = {
  Chats: { active: 'chatbubbles', inactive: 'chatbubbles-outline' },
  Topics: { active: 'albums', inactive: 'albums-outline' },
  Tasks: { active: 'checkbox', inactive: 'checkbox-outline' },
  Alarms: { active: 'notifications', inactive: 'notifications-outline' },
};

interface TabButtonProps extends Pick<InboxTab, 'useBadge'> {
  name: InboxTabName;
  isActive: boolean;
  onPress: () => void;
}

function TabButton({ name, useBadge, isActive, onPress }: TabButtonProps) {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const { count, isCritical } = useBadge();
  const label = t(`tabs.${name}`);
  const tone = isActive ? 'primary' : 'tertiary';

  return (
    <Pressable
      role="tab"
      aria-selected={isActive}
      aria-label={count > 0 ? t('tabWithCount', { name: label, total: count }) : label}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, isActive && styles.activeTab, pressed && styles.pressed]}
    >
      <Icon name={isActive ? tabIcons[name].active : tabIcons[name].inactive} size="lg" tone={tone} />
      <Text
        variant="caption"
        weight="medium"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.fixed}
      >
        {label}
      </Text>
      <Badge count={count} tone={isCritical ? 'critical' : 'accent'} style={styles.badge} />
    </Pressable>
  );
}

interface InboxTabBarProps {
  tabs: readonly (InboxTab & { name: InboxTabName })[];
  activeIndex: number;
  onSelect: (name: InboxTabName) => void;
}

export function InboxTabBar({ tabs, activeIndex, onSelect }: InboxTabBarProps) {
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(({ name, useBadge }, index) => (
        <TabButton
          key={name}
          name={name}
          useBadge={useBadge}
          isActive={index === activeIndex}
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: sizes.row,
    borderRadius: radii.control,
  },
  activeTab: { backgroundColor: colors.raised },
  pressed: { opacity: opacities.pressed },
  badge: { position: 'absolute', top: spacing.xxs, left: '50%', marginLeft: spacing.xs + spacing.xxs },
}));
