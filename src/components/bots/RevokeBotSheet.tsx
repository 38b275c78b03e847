import { useTranslation } from 'react-i18next';

import { revokeBot, type Bot } from '../../api/bots';
import { cacheBot } from '../../sync/botsSync';
import { ConfirmRequestSheet } from '../layout/ConfirmRequestSheet';

interface RevokeBotSheetProps {
  bot: Bot;
  onClose: () => void;
}

export function RevokeBotSheet({ bot, onClose }: RevokeBotSheetProps) {
  const { t } = useTranslation('bots');

  return (
    <ConfirmRequestSheet
      onClose={onClose}
      title={t('revoke.question', { name: bot.name })}
      description={t('revoke.message')}
      confirmLabel={t('revoke.confirm')}
      confirmVariant="destructive"
      request={() => revokeBot(bot.id).then(cacheBot)}
    />
  );
}
