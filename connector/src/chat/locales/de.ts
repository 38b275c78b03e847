import type { Texts } from './en.js';

export const de: Texts = {
  stopWords:
    'der die das den dem des ein eine ist sind war es in im an am von vom zu für du sie mir wir ich wie was welche bitte zeig jetzt gerade diese dieser',
  on: 'ein',
  off: 'aus',
  value: (label, value) => `${label} ist **${value}**`,
  unknownValue: (label) => `${label} ist unbekannt: Die Maschine meldet den Wert nicht.`,
  overLimit: (difference) => `${difference} über dem Grenzwert`,
  underLimit: (difference) => `${difference} unter dem Grenzwert`,
  and: 'und',
  rising: 'steigt',
  falling: 'fällt',
  trend: (minutes, min, max) => `Letzte ${minutes} Min.: Tiefstwert ${min}, Höchstwert ${max}.`,
  allReadingsLive: 'Hier sind die aktuellen Messwerte.',
  machineSilent: 'Die Maschine antwortet nicht, daher habe ich keine aktuellen Messwerte.',
  unsure: 'Ich bin nicht sicher, was Sie meinen. Dazu kann ich Auskunft geben:',
  help: 'Fragen Sie mich in Ihren eigenen Worten nach:',
  unknownCommand: 'Diesen Befehl kenne ich nicht. Versuchen Sie /help.',
  commands: {
    status: 'Aktuelle Messwerte zeigen',
    trend: 'Letzte Stunde zusammenfassen',
    trendUsage: 'Messwert',
    help: 'Zeigen, was ich beantworten kann',
  },
  writeFailures: {
    notListed: 'Diese Aktion ist an der Maschine nicht eingerichtet. Es wurde nichts geändert.',
    notPermitted: 'Ihre Rolle darf diese Aktion nicht verwenden. Es wurde nichts geändert.',
    invalidValue: 'Die Maschine akzeptiert diesen Wert nicht. Es wurde nichts geändert.',
    notConnected: 'Die Maschine antwortet nicht. Es wurde nichts geändert.',
    expired: 'Die Anfrage kam zu spät an. Es wurde nichts geändert.',
    rejectedByMachine: 'Die Maschine hat die Änderung abgelehnt. Es wurde nichts geändert.',
    unconfirmed: 'Die Maschine hat nicht bestätigt. Möglicherweise ausgeführt – bitte Maschine prüfen.',
  },
};
