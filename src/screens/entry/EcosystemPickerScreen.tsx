import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Ecosystem } from '../../api/ecosystems';
import { EcosystemCard } from '../../components/entry/EcosystemCard';
import { EcosystemListSkeleton } from '../../components/entry/EcosystemListSkeleton';
import { NewEcosystemSheet } from '../../components/entry/NewEcosystemSheet';
import { PickerHeader } from '../../components/entry/PickerHeader';
import { AppScreen } from '../../components/layout/AppScreen';
import { BottomBar, Button, EmptyState, PageTitle, QueryBoundary } from '../../components/ui';
import { useEcosystemList } from '../../hooks/entry/useEcosystemList';
import { useOptionalEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { useCurrentUser } from '../../hooks/session/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { selectEcosystem } from '../../stores/sessionStore';
import { spacing } from '../../theme';

export function EcosystemPickerScreen({ navigation }: ScreenProps<'Ecosystems'>) {
  const { t } = useTranslation('entry');
  const user = useCurrentUser();
  const currentEcosystem = useOptionalEcosystem();
  const ecosystems = useEcosystemList();
  const [isCreating, setIsCreating] = useState(false);

  function openEcosystem(ecosystemId: string) {
    if (ecosystemId === currentEcosystem?.id) navigation.goBack();
    else selectEcosystem(ecosystemId);
  }

  function renderEcosystems(items: Ecosystem[]) {
    if (items.length === 0) return <EmptyState icon="business-outline" title={t('ecosystems.empty')} />;

    return (
      <ScrollView contentContainerStyle={styles.list}>
        {items.map((ecosystem) => (
          <EcosystemCard
            key={ecosystem.id}
            ecosystem={ecosystem}
            onPress={() => openEcosystem(ecosystem.id)}
          />
        ))}
      </ScrollView>
    );
  }

  const header = (
    <PickerHeader
      userName={user.displayName}
      onOpenSettings={() => navigation.navigate('Settings')}
      onBack={currentEcosystem ? () => navigation.goBack() : undefined}
    />
  );

  const footer = user.canCreateEcosystem && (
    <BottomBar hasBorder={false}>
      <Button icon="add" label={t('ecosystems.create')} onPress={() => setIsCreating(true)} />
    </BottomBar>
  );

  return (
    <AppScreen header={header} footer={footer}>
      <PageTitle title={t('ecosystems.title')} subtitle={t('ecosystems.subtitle')} />
      <QueryBoundary query={ecosystems} skeleton={<EcosystemListSkeleton />}>
        {renderEcosystems}
      </QueryBoundary>
      {isCreating && <NewEcosystemSheet onClose={() => setIsCreating(false)} />}
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
