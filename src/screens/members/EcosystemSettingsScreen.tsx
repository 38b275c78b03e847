import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createNextPageLoader } from '../../api/pagination';
import { AppScreen } from '../../components/layout/AppScreen';
import { AuditEntryRow } from '../../components/members/AuditEntryRow';
import { AutoEscalationRow } from '../../components/members/AutoEscalationRow';
import { EcosystemNameRow } from '../../components/members/EcosystemNameRow';
import {
  EmptyState,
  ListSkeleton,
  NextPageFooter,
  QueryBoundary,
  SectionLabel,
  Surface,
  Text,
} from '../../components/ui';
import { useAuditLog } from '../../hooks/members/useEcosystemSettings';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { spacing } from '../../theme';

export function EcosystemSettingsScreen() {
  const { t } = useTranslation('members');
  const log = useAuditLog(useCurrentEcosystem().id);

  const header = (
    <View style={styles.header}>
      <Surface isPadded={false}>
        <EcosystemNameRow />
        <AutoEscalationRow />
      </Surface>
      <View style={styles.logHeading}>
        <SectionLabel>{t('log.title')}</SectionLabel>
        <Text variant="small" tone="secondary">
          {t('log.hint')}
        </Text>
      </View>
    </View>
  );

  return (
    <AppScreen title={t('ecosystem.title')}>
      <FlashList
        data={log.data}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => <AuditEntryRow entry={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={createNextPageLoader(log)}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryBoundary query={log} skeleton={<ListSkeleton avatarShape="none" />}>
            {() => <EmptyState icon="document-text-outline" title={t('log.empty')} />}
          </QueryBoundary>
        }
        ListFooterComponent={
          <NextPageFooter
            query={log}
            skeleton={<ListSkeleton rowCount={1} avatarShape="none" />}
            errorMessage={t('log.pageFailed')}
          />
        }
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl, paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
  logHeading: { gap: spacing.xs, paddingBottom: spacing.xs },
});
