import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { rotateBotSecret, type BotWithSecret, type GracePeriodHours } from '../../api/bots';
import { ConfirmRequestSheet } from '../layout/ConfirmRequestSheet';
import { Banner, OptionRow, Surface } from '../ui';

export interface ReplacedSecret extends BotWithSecret {
  gracePeriodHours: GracePeriodHours;
}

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

  // Resolves without the secret, so that the mutation cache never holds it.
  async function replaceSecret(): Promise<void> {
    onReplaced({ ...(await rotateBotSecret(botId, gracePeriodHours)), gracePeriodHours });
  }

  return (
    <ConfirmRequestSheet
      onClose={onClose}
      title={t('replace.title')}
      description={t('replace.question')}
      confirmLabel={t('replace.confirm')}
      request={replaceSecret}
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
    </ConfirmRequestSheet>
  );
}
