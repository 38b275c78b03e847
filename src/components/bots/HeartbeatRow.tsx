import { useMutation } from '@tanstack/react-query';
import { millisecondsInSecond, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateBot, type Bot } from '../../api/bots';
import { cacheBot } from '../../sync/botsSync';
import { useFormatter } from '../../utils/formatter';
import { ListRow, OptionSheet, showErrorToast } from '../ui';

const TIMEOUT_OPTIONS_SECONDS = [
  null,
  ...[2, 5, 10, 30].map((minutes) => minutes * secondsInMinute),
  ...[1, 8, 24].map((hours) => hours * secondsInHour),
];

interface HeartbeatRowProps {
  bot: Bot;
}

export function HeartbeatRow({ bot }: HeartbeatRowProps) {
  const { t } = useTranslation('bots');
  const { formatDuration } = useFormatter();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const update = useMutation({
    mutationFn: (heartbeatTimeoutSeconds: number | null) => updateBot(bot.id, { heartbeatTimeoutSeconds }),
    onSuccess: cacheBot,
    onError: showErrorToast,
  });

  function formatTimeout(timeoutSeconds: number | null): string {
    return timeoutSeconds === null
      ? t('heartbeat.off')
      : formatDuration(timeoutSeconds * millisecondsInSecond);
  }

  return (
    <>
      <ListRow
        icon="pulse-outline"
        title={t('heartbeat.title')}
        value={formatTimeout(update.isPending ? update.variables : bot.heartbeatTimeoutSeconds)}
        isDisabled={update.isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('heartbeat.title')}
        description={t('heartbeat.hint')}
        options={TIMEOUT_OPTIONS_SECONDS.map((value) => ({ value, label: formatTimeout(value) }))}
        value={bot.heartbeatTimeoutSeconds}
        onChange={update.mutate}
      />
    </>
  );
}
