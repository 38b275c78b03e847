import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, type TextTone } from '../../theme';
import type { Liveness } from '../../utils/cards/liveness';
import { StatusDot, Text } from '../ui';

interface CardTitleRowProps {
  title: string;
  liveness: Liveness;
}

const dotTones: Partial<Record<Liveness, TextTone>> = {
  live: 'ok',
  stale: 'warning',
  machineSilent: 'warning',
  botOffline: 'warning',
};

export function CardTitleRow({ title, liveness }: CardTitleRowProps) {
  const { t } = useTranslation('cards');

  return (
    <View style={styles.row}>
      <Text variant="heading" numberOfLines={2} style={styles.shrinking}>
        {title}
      </Text>
      {liveness !== 'static' && (
        <View style={styles.liveness}>
          <StatusDot tone={dotTones[liveness] ?? 'tertiary'} />
          <Text variant="caption" tone="secondary" style={styles.shrinking}>
            {t(`liveness.${liveness}`)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
  },
  shrinking: { flexShrink: 1 },
  liveness: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.sm },
});
