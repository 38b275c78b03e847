import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDeviceLanguage, LANGUAGES, type Language } from '../../i18n/languages';
import { updatePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { ListRow, OptionSheet, Section, Surface } from '../ui';

/** Each in its own language, so that anyone finds theirs on a shared phone. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', de: 'Deutsch', es: 'Español' };

const THEMES = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

export function AppearanceSettings() {
  const { t } = useTranslation('settings');
  const { language, theme } = usePreferencesStore();
  const deviceLanguage = getDeviceLanguage(useLocales());
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const languageOptions = [
    { value: 'system' as const, label: t('language.system'), description: LANGUAGE_NAMES[deviceLanguage] },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];

  return (
    <Section title={t('sections.phone')}>
      <Surface isPadded={false}>
        <ListRow
          icon="language-outline"
          title={t('language.title')}
          value={language === 'system' ? t('language.system') : LANGUAGE_NAMES[language]}
          hasDivider
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="contrast-outline"
          title={t('theme.title')}
          value={t(`theme.${theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
      </Surface>
      <OptionSheet
        isVisible={openSheet === 'language'}
        onClose={closeSheet}
        title={t('language.title')}
        description={t('language.hint')}
        options={languageOptions}
        value={language}
        onChange={(value) => updatePreferences({ language: value })}
      />
      <OptionSheet
        isVisible={openSheet === 'theme'}
        onClose={closeSheet}
        title={t('theme.title')}
        options={THEMES.map((option) => ({ ...option, label: t(`theme.${option.value}`) }))}
        value={theme}
        onChange={(value) => updatePreferences({ theme: value })}
      />
    </Section>
  );
}
