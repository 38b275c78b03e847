import { useTranslation } from 'react-i18next';

import { updateBot, type Bot } from '../../api/bots';
import { useBotForm } from '../../hooks/bots/useBotForm';
import { cacheBot } from '../../sync/botsSync';
import { FormSheet } from '../layout/FormSheet';
import { BotFormFields } from './BotFormFields';

interface EditBotSheetProps {
  bot: Bot;
  onClose: () => void;
}

export function EditBotSheet({ bot, onClose }: EditBotSheetProps) {
  const { t } = useTranslation('bots');
  const form = useBotForm({ name: bot.name, description: bot.description }, async (fields) => {
    cacheBot(await updateBot(bot.id, fields));
    onClose();
  });

  return (
    <FormSheet form={form} title={t('detail.edit')} onClose={onClose}>
      <BotFormFields control={form.control} />
    </FormSheet>
  );
}
