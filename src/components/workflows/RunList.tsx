import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Run } from '../../api/runs';
import { spacing } from '../../theme';
import { RunCard } from './RunCard';

interface RunListProps extends Pick<FlashListProps<Run>, 'onEndReached' | 'ListFooterComponent'> {
  runs: Run[];
  emptyState: ReactNode;
}

function renderRun({ item }: ListRenderItemInfo<Run>) {
  return (
    <View style={styles.row}>
      <RunCard key={item.id} run={item} />
    </View>
  );
}

export function RunList({ runs, emptyState, ...listProps }: RunListProps) {
  if (runs.length === 0) return emptyState;
  return (
    <FlashList
      {...listProps}
      data={runs}
      renderItem={renderRun}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md } });
