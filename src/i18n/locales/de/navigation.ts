import type { navigation as english } from '../en/navigation';

export const navigation: typeof english = {
  tabs: { Chats: 'Chats', Topics: 'Themen', Tasks: 'Aufgaben', Alarms: 'Alarme' },
  tabWithCount: '{{name}}, {{total}}',
  openMenu: 'Menü öffnen',
  closeMenu: 'Menü schließen',
  switchEcosystem: 'Ökosystem wechseln',
  settings: 'Einstellungen',
  adminHeading: 'Verwaltung',
  drawer: {
    inbox: 'Posteingang',
    alarmReport: 'Alarmbericht',
    members: 'Mitglieder',
    bots: 'Bots',
    workflowTemplates: 'Workflow-Vorlagen',
    cardTemplates: 'Kartenvorlagen',
    ecosystemSettings: 'Ökosystem-Einstellungen',
  },
  connection: {
    reconnecting: 'Verbindung wird hergestellt…',
    offline: 'Offline',
    offlineSince: 'Offline · Stand: {{time}}',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Ihre Eingaben gehen verloren.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Diese Ansicht konnte nicht angezeigt werden. Nicht gesendete Nachrichten und Antworten bleiben erhalten.',
  },
};
