import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BotWithSecret } from '../../api/bots';
import { BotSecretView } from '../../components/bots/BotSecretView';
import { FirstContactBanner } from '../../components/bots/FirstContactBanner';
import { RegisterBotForm } from '../../components/bots/RegisterBotForm';
import { useBot } from '../../hooks/bots/useBots';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import type { ScreenProps } from '../../navigation/routes';

export function RegisterBotScreen({ navigation }: ScreenProps<'RegisterBot'>) {
  const { t } = useTranslation('bots');
  const ecosystem = useCurrentEcosystem();
  const [registration, setRegistration] = useState<BotWithSecret | null>(null);
  const cachedBot = useBot(ecosystem.id, registration?.bot.id);

  if (!registration) return <RegisterBotForm ecosystemId={ecosystem.id} onRegistered={setRegistration} />;

  const bot = cachedBot ?? registration.bot;
  return (
    <BotSecretView
      title={t('register.done')}
      botName={bot.name}
      secret={registration.secret}
      onDone={() => navigation.goBack()}
    >
      <FirstContactBanner bot={bot} />
    </BotSecretView>
  );
}
