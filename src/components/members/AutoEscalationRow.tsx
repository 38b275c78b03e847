import { useMutation } from '@tanstack/react-query';
import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveEcosystemSettings, useAutoEscalationSeconds } from '../../hooks/members/useEcosystemSettings';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { useFormatter } from '../../utils/formatter';
import { ListRow, OptionSheet, showErrorToast } from '../ui';

const DELAY_OPTIONS_SECONDS = [null, ...[2, 5, 10, 15, 30, 60].map((minutes) => minutes * secondsInMinute)];

export function AutoEscalationRow() {
  const { t } = useTranslation('members');
  const { formatDuration } = useFormatter();
  const ecosystemId = useCurrentEcosystem().id;
  const delaySeconds = useAutoEscalationSeconds(ecosystemId);
  const [isChoosing, setIsChoosing] = useState(false);
  const change = useMutation({
    mutationFn: (autoEscalationSeconds: number | null) =>
      saveEcosystemSettings(ecosystemId, { autoEscalationSeconds }),
    onError: showErrorToast,
  });

  function formatDelay(seconds: number | null): string {
    if (seconds === null) return t('escalation.off');
    return t('escalation.after', { duration: formatDuration(seconds * millisecondsInSecond) });
  }

  return (
    <>
      <ListRow
        icon="arrow-up-circle-outline"
        title={t('escalation.title')}
        subtitle={formatDelay(delaySeconds)}
        isDisabled={change.isPending}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('escalation.title')}
        description={t('escalation.hint')}
        options={DELAY_OPTIONS_SECONDS.map((value) => ({ value, label: formatDelay(value) }))}
        value={delaySeconds}
        onChange={change.mutate}
      />
    </>
  );
}
