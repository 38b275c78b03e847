import { useTranslation } from 'react-i18next';

import type { Bot } from '../../api/bots';
import { useRevokeBot } from '../../hooks/bots/useBotMutations';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { ConfirmSheet } from '../ui';

interface RevokeBotSheetProps {
  bot: Bot;
  onClose: () => void;
}

export function RevokeBotSheet({ bot, onClose }: RevokeBotSheetProps) {
  const { t } = useTranslation('bots');
  const revocation = useRevokeBot(bot.id);

  return (
    <ConfirmSheet
      isVisible
      onClose={onClose}
      title={t('revoke.question', { name: bot.name })}
      description={t('revoke.message')}
      confirmLabel={t('revoke.confirm')}
      confirmVariant="destructive"
      isBusy={revocation.isPending}
      error={revocation.isError ? getErrorMessage(revocation.error) : undefined}
      onConfirm={() => revocation.mutate(undefined, { onSuccess: onClose })}
    />
  );
}
