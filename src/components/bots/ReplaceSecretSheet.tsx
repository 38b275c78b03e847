import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GracePeriodHours } from '../../api/bots';
import { useReplaceBotSecret, type ReplacedSecret } from '../../hooks/bots/useBotMutations';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { Banner, ConfirmSheet, OptionRow, Surface } from '../ui';

interface ReplaceSecretSheetProps {
  botId: string;
  /** The grace period of an earlier replacement is running, and this one would end it. */
  hasValidPreviousSecret: boolean;
  onReplaced: (result: ReplacedSecret) => void;
  onClose: () => void;
}

export function ReplaceSecretSheet({
  botId,
  hasValidPreviousSecret,
  onReplaced,
  onClose,
}: ReplaceSecretSheetProps) {
  const { t } = useTranslation('bots');
  const [gracePeriodHours, setGracePeriodHours] = useState<GracePeriodHours>(24);
  const replacement = useReplaceBotSecret(botId, onReplaced);

  return (
    <ConfirmSheet
      isVisible
      onClose={onClose}
      title={t('replace.title')}
      description={t('replace.question')}
      confirmLabel={t('replace.confirm')}
      isBusy={replacement.isPending}
      error={replacement.isError ? getErrorMessage(replacement.error) : undefined}
      onConfirm={() => replacement.mutate(gracePeriodHours)}
    >
      <Surface role="radiogroup" isPadded={false}>
        <OptionRow
          title={t('replace.later')}
          subtitle={t('replace.laterHint')}
          isSelected={gracePeriodHours === 24}
          onPress={() => setGracePeriodHours(24)}
          hasDivider
        />
        <OptionRow
          title={t('replace.now')}
          subtitle={t('replace.nowHint')}
          isSelected={gracePeriodHours === 0}
          onPress={() => setGracePeriodHours(0)}
        />
      </Surface>
      {hasValidPreviousSecret && <Banner tone="warning" message={t('replace.endsPreviousSecret')} />}
    </ConfirmSheet>
  );
}
