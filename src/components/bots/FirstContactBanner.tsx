import { useTranslation } from 'react-i18next';

import type { Bot } from '../../api/bots';
import { Banner } from '../ui';

interface FirstContactBannerProps {
  bot: Bot;
}

export function FirstContactBanner({ bot: { name, lastSeenAt } }: FirstContactBannerProps) {
  const { t } = useTranslation('bots');

  if (lastSeenAt === null) return <Banner icon="time-outline" message={t('secret.waitingForContact')} />;
  return <Banner tone="ok" message={t('secret.firstContact', { name })} />;
}
