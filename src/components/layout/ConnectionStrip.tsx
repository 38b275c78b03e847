import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useNow } from '../../hooks/useNow';
import { useConnectionStore } from '../../stores/connectionStore';
import { useFormatter } from '../../utils/formatter';
import { Banner } from '../ui';

/** Most reconnections end sooner than this, and showing the strip briefly would shift the layout twice. */
const RECONNECTING_DELAY_MS = 1_500;

function ReconnectingStrip() {
  const { t } = useTranslation('navigation');
  const isVisible = useHasElapsed(RECONNECTING_DELAY_MS);

  return isVisible ? (
    <Banner variant="strip" icon="sync-outline" message={t('connection.reconnecting')} />
  ) : null;
}

interface ConnectionStripProps {
  offlineMessage?: string;
}

function OfflineStrip({ offlineMessage }: ConnectionStripProps) {
  const { t } = useTranslation('navigation');
  const { formatDateTime } = useFormatter();
  const nowMs = useNow(millisecondsInMinute);
  const lastUpdatedAtMs = useConnectionStore((state) => state.lastUpdatedAtMs);

  const message =
    lastUpdatedAtMs === null
      ? t('connection.offline')
      : t('connection.offlineSince', { time: formatDateTime(lastUpdatedAtMs, nowMs) });
  return <Banner variant="strip" icon="cloud-offline-outline" message={offlineMessage ?? message} />;
}

export function ConnectionStrip(props: ConnectionStripProps) {
  const status = useConnectionStore((state) => state.status);
  if (status === 'connected') return null;
  return status === 'offline' ? <OfflineStrip {...props} /> : <ReconnectingStrip />;
}
