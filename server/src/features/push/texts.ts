const englishTexts = {
  critical: 'Critical',
  warning: 'Warning',
  reminder: 'Not acknowledged',
  escalated: 'Escalated',
  alarm: 'Alarm',
  botSilent: 'The bot has stopped reporting',
  attachment: 'Photo or video',
  newTask: 'New task',
  testTitle: 'Test alarm',
  testBody: 'Alarms reach this phone.',
  formatLimit: (limit: string) => `limit ${limit}`,
  formatWarningCount: (count: number) =>
    count === 1 ? '1 warning is not acknowledged' : `${count} warnings are not acknowledged`,
};
export type PushTexts = typeof englishTexts;

const germanTexts: PushTexts = {
  critical: 'Kritisch',
  warning: 'Warnung',
  reminder: 'Nicht quittiert',
  escalated: 'Eskaliert',
  alarm: 'Alarm',
  botSilent: 'Der Bot meldet sich nicht mehr',
  attachment: 'Foto oder Video',
  newTask: 'Neue Aufgabe',
  testTitle: 'Testalarm',
  testBody: 'Alarme erreichen dieses Telefon.',
  formatLimit: (limit) => `Grenzwert ${limit}`,
  formatWarningCount: (count) =>
    count === 1 ? '1 Warnung ist nicht quittiert' : `${count} Warnungen sind nicht quittiert`,
};

const spanishTexts: PushTexts = {
  critical: 'Crítica',
  warning: 'Advertencia',
  reminder: 'Sin confirmar',
  escalated: 'Escalada',
  alarm: 'Alarma',
  botSilent: 'El bot ha dejado de informar',
  attachment: 'Foto o vídeo',
  newTask: 'Nueva tarea',
  testTitle: 'Alarma de prueba',
  testBody: 'Las alarmas llegan a este teléfono.',
  formatLimit: (limit) => `límite ${limit}`,
  formatWarningCount: (count) =>
    count === 1 ? '1 advertencia sin confirmar' : `${count} advertencias sin confirmar`,
};

export const textsByLanguage = { en: englishTexts, de: germanTexts, es: spanishTexts };
export type Language = keyof typeof textsByLanguage;

/** Returns the supported language of a locale such as "de-AT", or English. */
export function getLanguage(locale: string): Language {
  const [language] = locale.toLowerCase().split('-');
  return language === 'de' || language === 'es' ? language : 'en';
}
