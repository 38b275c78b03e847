import { useTranslation } from 'react-i18next';

import type { BotWithSecret } from '../../api/bots';
import { useRegisterBotForm } from '../../hooks/bots/useBotMutations';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { AppScreen } from '../layout/AppScreen';
import { DiscardSheet } from '../layout/DiscardSheet';
import { Banner, BottomBar, Button, ScreenScrollView } from '../ui';
import { BotFormFields } from './BotFormFields';

interface RegisterBotFormProps {
  ecosystemId: string;
  onRegistered: (result: BotWithSecret) => void;
}

export function RegisterBotForm({ ecosystemId, onRegistered }: RegisterBotFormProps) {
  const { t } = useTranslation('bots');
  const form = useRegisterBotForm(ecosystemId, onRegistered);
  const { sheetProps } = useDiscardGuard(form.isDirty);

  return (
    <AppScreen
      title={t('register.title')}
      dismissIcon="close"
      footer={
        <BottomBar>
          {form.error ? <Banner tone="critical" message={form.error} /> : null}
          <Button label={t('register.submit')} onPress={form.submit} />
        </BottomBar>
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
