import { useTranslation } from 'react-i18next';

import type { Bot } from '../../api/bots';
import { useEditBotForm } from '../../hooks/bots/useBotMutations';
import { ConfirmSheet } from '../ui';
import { BotFormFields } from './BotFormFields';

interface EditBotSheetProps {
  bot: Bot;
  onClose: () => void;
}

export function EditBotSheet({ bot, onClose }: EditBotSheetProps) {
  const { t } = useTranslation(['bots', 'common']);
  const form = useEditBotForm(bot.id, bot, onClose);

  return (
    <ConfirmSheet
      isVisible
      onClose={onClose}
      isDismissible={!form.isDirty}
      title={t('detail.edit')}
      confirmLabel={t('common:actions.save')}
      isBusy={form.isSubmitting}
      error={form.error}
      onConfirm={form.submit}
    >
      <BotFormFields control={form.control} />
    </ConfirmSheet>
  );
}
