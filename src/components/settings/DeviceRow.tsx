import { millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeviceSession } from '../../api/profile';
import { signOutDevice } from '../../hooks/settings/profileActions';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../utils/formatter';
import { ConfirmRequestSheet } from '../layout/ConfirmRequestSheet';
import { IconButton, ListRow } from '../ui';

interface DeviceRowProps {
  session: DeviceSession;
  hasDivider?: boolean;
}

export function DeviceRow({ session, hasDivider }: DeviceRowProps) {
  const { t } = useTranslation(['settings', 'entry']);
  const { formatAgo, formatDateTime } = useFormatter();
  const nowMs = useNow(millisecondsInMinute);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = session.deviceName ?? t('devices.unnamed');
  const signedIn = t('devices.signedIn', { time: formatDateTime(session.createdAt, nowMs) });
  const lastUsed = t('devices.lastUsed', { time: formatAgo(session.lastUsedAt, nowMs) });

  return (
    <>
      <ListRow
        icon="phone-portrait-outline"
        title={name}
        subtitle={session.isCurrent ? signedIn : `${lastUsed}\n${signedIn}`}
        subtitleLineCount={4}
        hasDivider={hasDivider}
        trailing={
          !session.isCurrent && (
            <IconButton
              icon="log-out-outline"
              variant="raised"
              tone="critical"
              label={t('devices.signOut', { name })}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      {isConfirming && (
        <ConfirmRequestSheet
          title={t('devices.question', { name })}
          description={t('devices.message')}
          confirmLabel={t('entry:signOut.confirm')}
          confirmVariant="destructive"
          request={() => signOutDevice(session.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
