import { useTranslation } from 'react-i18next';

import { registerBot, type BotWithSecret } from '../../api/bots';
import { useBotForm } from '../../hooks/bots/useBotForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { cacheBot } from '../../sync/botsSync';
import { AppScreen } from '../layout/AppScreen';
import { DiscardSheet } from '../layout/DiscardSheet';
import { Banner, ScreenScrollView, SubmitBar } from '../ui';
import { BotFormFields } from './BotFormFields';

interface RegisterBotFormProps {
  ecosystemId: string;
  onRegistered: (result: BotWithSecret) => void;
}

export function RegisterBotForm({ ecosystemId, onRegistered }: RegisterBotFormProps) {
  const { t } = useTranslation('bots');
  const form = useBotForm({ name: '', description: '' }, async (fields) => {
    const result = await registerBot(ecosystemId, fields);
    cacheBot(result.bot);
    onRegistered(result);
  });
  const { sheetProps } = useDiscardGuard(form.isDirty);

  return (
    <AppScreen
      title={t('register.title')}
      dismissIcon="close"
      footer={
        <SubmitBar
          error={form.error}
          label={t('register.submit')}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ScreenScrollView>
        <BotFormFields control={form.control} />
        <Banner icon="chatbubbles-outline" message={t('register.chatNotice')} />
      </ScreenScrollView>
      <DiscardSheet {...sheetProps} />
    </AppScreen>
  );
}
