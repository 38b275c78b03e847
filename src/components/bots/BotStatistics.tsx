import { millisecondsInSecond } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../utils/formatter';
import { StatTile, Surface } from '../ui';

interface BotStatisticsProps {
  lastSeenAt: string | null;
  typicalReplyMs: number | null;
  isStale: boolean;
}

export function BotStatistics({ lastSeenAt, typicalReplyMs, isStale }: BotStatisticsProps) {
  const { t } = useTranslation('bots');
  const { getDurationParts, formatValue } = useFormatter();
  const nowMs = useNow();
  const tone = isStale ? 'tertiary' : 'primary';

  function getLastSeenParts() {
    if (lastSeenAt === null) return { value: formatValue(null) };
    const { value, unit } = getDurationParts(nowMs - Date.parse(lastSeenAt));
    return { value, unit: t('detail.unitAgo', { unit }) };
  }

  function getReplyTimeParts() {
    if (typicalReplyMs === null) return { value: formatValue(null) };
    if (typicalReplyMs >= millisecondsInSecond) return getDurationParts(typicalReplyMs);
    return { value: formatValue(typicalReplyMs), unit: t('detail.milliseconds') };
  }

  return (
    <Surface style={styles.tiles}>
      <StatTile label={t('detail.lastSeen')} {...getLastSeenParts()} tone={tone} style={styles.tile} />
      <StatTile label={t('detail.typicalReply')} {...getReplyTimeParts()} tone={tone} style={styles.tile} />
    </Surface>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row' }, tile: { flex: 1 } });
