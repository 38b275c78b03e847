import type { push as english } from '../en/push';

export const push: typeof english = {
  channels: {
    critical_alarms: 'Kritische Alarme',
    warning_alarms: 'Warnungen',
    messages: 'Nachrichten und Aufgaben',
  },
  problems: {
    permissionDenied: 'Mitteilungen sind aus. Bei geschlossener App verpassen Sie Alarme.',
    serverWithoutPush: 'Dieser Server sendet keine Mitteilungen. Alarme kommen nur bei geöffneter App an.',
    tokenUnavailable:
      'Dieses Telefon konnte sich nicht für Mitteilungen anmelden. Lassen Sie die App für Alarme geöffnet.',
  },
  openSettings: 'Einschalten',
  settings: {
    heading: 'Mitteilungen',
    critical: { title: 'Kritische Alarme', subtitle: 'Nicht abschaltbar' },
    warning: { title: 'Warnungen', subtitle: 'Auch bei geschlossener App' },
    info: { title: 'Info-Alarme', subtitle: 'Ein Hinweis bei geöffneter App' },
    messages: {
      title: 'Nachrichten und Aufgaben',
      subtitle: 'Erwähnungen, Direktchats und Aufgaben für Sie',
    },
  },
  testAlarm: { send: 'Testalarm an mich senden', sent: 'Der Testalarm ist unterwegs.' },
  errors: {
    push_unavailable: 'Dieser Server sendet keine Mitteilungen. Bitten Sie Ihren Admin, sie einzurichten.',
    device_not_registered: 'Mitteilungen sind für dieses Telefon noch nicht eingeschaltet.',
  },
};
