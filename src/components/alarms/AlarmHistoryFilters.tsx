import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlarmHistoryFilter, AlarmSeverity } from '../../api/alarms';
import { useAlarmAssets } from '../../hooks/alarms/useAlarmLists';
import { spacing } from '../../theme';
import { FilterChip, OptionSheet, statusIcons } from '../ui';

const SEVERITIES: readonly AlarmSeverity[] = ['critical', 'warning', 'info'];

interface AlarmHistoryFiltersProps {
  filter: AlarmHistoryFilter;
  onChange: (filter: AlarmHistoryFilter) => void;
}

export function AlarmHistoryFilters({ filter, onChange }: AlarmHistoryFiltersProps) {
  const { t } = useTranslation(['alarms', 'common']);
  const [openSheet, setOpenSheet] = useState<keyof AlarmHistoryFilter | null>(null);
  const assets = useAlarmAssets().data ?? [];

  const severityOptions = SEVERITIES.map((severity) => ({
    value: severity,
    label: t(`common:severities.${severity}`),
    icon: statusIcons[severity],
  }));
  const assetOptions = assets.map(({ asset }) => ({ value: asset, label: asset }));

  return (
    <View style={styles.filters}>
      <FilterChip
        label={filter.severity ? t(`common:severities.${filter.severity}`) : t('history.allSeverities')}
        isSelected={filter.severity && true}
        trailingIcon="chevron-down"
        onPress={() => setOpenSheet('severity')}
      />
      <FilterChip
        label={filter.asset ?? t('history.allAssets')}
        isSelected={filter.asset ? true : undefined}
        trailingIcon="chevron-down"
        onPress={() => setOpenSheet('asset')}
      />
      <OptionSheet
        isVisible={openSheet === 'severity'}
        onClose={() => setOpenSheet(null)}
        title={t('history.severity')}
        options={[{ value: null, label: t('history.allSeverities'), icon: 'list' }, ...severityOptions]}
        value={filter.severity ?? null}
        onChange={(severity) => onChange({ ...filter, severity: severity ?? undefined })}
      />
      <OptionSheet
        isVisible={openSheet === 'asset'}
        onClose={() => setOpenSheet(null)}
        title={t('history.asset')}
        options={[{ value: null, label: t('history.allAssets') }, ...assetOptions]}
        value={filter.asset ?? null}
        onChange={(asset) => onChange({ ...filter, asset: asset ?? undefined })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
});
