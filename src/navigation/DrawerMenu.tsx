import { useDrawerStatus } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar, Icon, ListRow, SectionLabel } from '../components/ui';
import { useCurrentEcosystem } from '../hooks/session/useCurrentEcosystem';
import { useCurrentUser } from '../hooks/session/useSession';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { includesRole } from '../utils/roles';
import type { DrawerEntry } from './areaNavigation';
import { areas } from './areas';
import type { RouteWithoutParams } from './routes';

const drawerEntries = areas
  .flatMap((area) => area.drawerEntries ?? [])
  .sort((first, second) => first.order - second.order);

interface DrawerMenuProps {
  onClose: () => void;
}

export function DrawerMenu({ onClose }: DrawerMenuProps) {
  const { t } = useTranslation(['navigation', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const isOpen = useDrawerStatus() === 'open';
  const user = useCurrentUser();
  const ecosystem = useCurrentEcosystem();

  const permittedEntries = drawerEntries.filter((entry) => includesRole(ecosystem.role, entry.minimumRole));
  const adminEntries = permittedEntries.filter((entry) => entry.minimumRole === 'admin');
  const generalEntries = permittedEntries.filter((entry) => entry.minimumRole !== 'admin');

  function openScreen(route: RouteWithoutParams) {
    onClose();
    navigation.navigate(route);
  }

  function renderEntry({ route, icon, labelKey }: DrawerEntry) {
    return (
      <ListRow
        key={route}
        icon={icon}
        title={t(labelKey)}
        hasChevron={false}
        style={styles.entry}
        onPress={() => openScreen(route)}
      />
    );
  }

  return (
    <View
      aria-hidden={!isOpen}
      style={[
        styles.menu,
        { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left },
      ]}
    >
      <ScrollView contentContainerStyle={styles.entries}>
        <ListRow
          accessibilityLabel={`${t('switchEcosystem')}, ${ecosystem.name}`}
          leading={<Avatar kind="ecosystem" name={ecosystem.name} />}
          title={ecosystem.name}
          titleWeight="semibold"
          subtitle={[t(`common:roles.${ecosystem.role}`), ecosystem.profile].filter(Boolean).join(' · ')}
          trailing={<Icon name="swap-horizontal-outline" tone="secondary" />}
          style={styles.ecosystem}
          onPress={() => openScreen('Ecosystems')}
        />
        <ListRow
          icon="file-tray-outline"
          title={t('drawer.inbox')}
          hasChevron={false}
          style={[styles.entry, styles.currentEntry]}
          onPress={onClose}
        />
        {generalEntries.map(renderEntry)}
        {adminEntries.length > 0 && (
          <View style={styles.heading}>
            <SectionLabel>{t('adminHeading')}</SectionLabel>
          </View>
        )}
        {adminEntries.map(renderEntry)}
      </ScrollView>
      <ListRow
        accessibilityLabel={`${t('settings')}, ${user.displayName}`}
        leading={<Avatar name={user.displayName} />}
        title={user.displayName}
        subtitle={user.id}
        subtitleLineCount={1}
        trailing={<Icon name="settings-outline" tone="secondary" />}
        style={styles.user}
        onPress={() => openScreen('Settings')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  menu: { flex: 1 },
  entries: { padding: spacing.md },
  ecosystem: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  entry: { paddingHorizontal: spacing.md, borderRadius: radii.control },
  currentEntry: { backgroundColor: colors.raised },
  heading: { paddingHorizontal: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  user: {
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
}));
