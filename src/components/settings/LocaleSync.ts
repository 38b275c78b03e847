import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { saveProfile } from '../../hooks/settings/profileActions';
import { useCurrentUser } from '../../hooks/session/useSession';
import { useIsLive } from '../../hooks/useConnection';
import { runInBackground } from '../../services/reportError';

/** Keeps the user's `locale` on the server, which is the language of pushes, equal to the app's language. */
export function LocaleSync(): null {
  const { language } = useTranslation().i18n;
  const { locale } = useCurrentUser();
  const isLive = useIsLive();

  useEffect(() => {
    if (isLive && locale !== language)
      runInBackground(saveProfile({ locale: language }), 'Saving the locale');
  }, [isLive, locale, language]);

  return null;
}
