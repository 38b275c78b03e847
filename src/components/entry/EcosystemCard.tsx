import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Ecosystem } from '../../api/ecosystems';
import { spacing } from '../../theme';
import { Avatar, Badge, Chip, Icon, statusIcons, Surface, Text } from '../ui';

interface EcosystemCardProps {
  ecosystem: Ecosystem;
  onPress: () => void;
}

export function EcosystemCard({ ecosystem, onPress }: EcosystemCardProps) {
  const { t } = useTranslation(['entry', 'common']);
  const { name, role, unreadCount, criticalAlarmCount } = ecosystem;
  const roleLabel = t(`common:roles.${role}`);
  const accessibilityLabel = [
    name,
    roleLabel,
    criticalAlarmCount > 0 && t('ecosystems.criticalCount', { count: criticalAlarmCount }),
    unreadCount > 0 && t('ecosystems.unreadCount', { count: unreadCount }),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Surface aria-label={accessibilityLabel} style={styles.card} onPress={onPress}>
      <Avatar kind="ecosystem" name={name} />
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="small" tone="secondary">
          {roleLabel}
        </Text>
      </View>
      <View style={styles.indicators}>
        {criticalAlarmCount > 0 && (
          <Chip tone="critical" icon={statusIcons.critical} label={String(criticalAlarmCount)} />
        )}
        <Badge count={unreadCount} />
        <Icon name="chevron-forward" tone="tertiary" />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  indicators: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
