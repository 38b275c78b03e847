import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Alarm } from '../../api/alarms';
import { useFrozenAlarmOrder } from '../../hooks/alarms/useFrozenAlarmOrder';
import { spacing } from '../../theme';
import { AlarmCard } from './AlarmCard';

interface AlarmListProps extends Pick<
  FlashListProps<Alarm>,
  'onEndReached' | 'onScroll' | 'ListFooterComponent'
> {
  alarms: Alarm[];
  emptyState: ReactNode;
}

/** FlashList would otherwise keep the first row in place and insert a new alarm above it, out of sight. */
const NO_SCROLL_ANCHOR = { disabled: true };

function renderAlarm({ item }: ListRenderItemInfo<Alarm>) {
  return (
    <View style={styles.row}>
      <AlarmCard alarm={item} />
    </View>
  );
}

export function AlarmList({ alarms, emptyState, ...flashListProps }: AlarmListProps) {
  const { displayedAlarms, listProps } = useFrozenAlarmOrder(alarms);
  if (displayedAlarms.length === 0) return emptyState;

  return (
    <FlashList
      {...flashListProps}
      {...listProps}
      testID="alarm-list"
      data={displayedAlarms}
      renderItem={renderAlarm}
      keyExtractor={(alarm) => alarm.id}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
