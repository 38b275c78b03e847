import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  sections: { phone: 'Dieses Telefon', serverAdmin: 'Server-Admin', about: 'Info' },
  name: {
    title: 'Name ändern',
    label: 'Anzeigename',
    hint: 'Diesen Namen sehen die anderen in all Ihren Ökosystemen.',
    required: 'Geben Sie Ihren Namen ein.',
  },
  language: { title: 'Sprache', hint: 'Für die App und Ihre Mitteilungen.', system: 'Automatisch' },
  theme: { title: 'Design', system: 'Automatisch', light: 'Hell', dark: 'Dunkel' },
  password: {
    title: 'Passwort ändern',
    current: 'Aktuelles Passwort',
    new: 'Neues Passwort',
    notice: 'Sie bleiben hier angemeldet und werden auf allen anderen Geräten abgemeldet.',
    submit: 'Passwort speichern',
    changed: 'Ihr Passwort wurde geändert.',
  },
  devices: {
    title: 'Angemeldete Geräte',
    others: 'Andere Geräte',
    noOthers: 'Sie sind sonst nirgends angemeldet',
    unnamed: 'Unbekanntes Gerät',
    signedIn: 'Angemeldet: {{time}}',
    lastUsed: 'Zuletzt genutzt: {{time}}',
    signOut: '{{name}} abmelden',
    question: '{{name}} abmelden?',
    message:
      'Das Gerät erhält ab sofort keine Alarme mehr. Ihre Chats werden bei seiner nächsten Verbindung entfernt.',
    hint: 'Ein Gerät wird nach 30 Tagen ohne Nutzung abgemeldet. Wenn Sie eines nicht kennen, ändern Sie Ihr Passwort.',
  },
  reset: {
    title: 'Passwort einer Person zurücksetzen',
    notice:
      'Die Person wird auf allen Telefonen abgemeldet und erhält keine Alarme, bis sie mit dem danach angezeigten Code ein neues Passwort wählt.',
  },
  about: { server: 'Server', serverVersion: 'Server-Version', appVersion: 'App-Version' },
  errors: { password_incorrect: 'Das ist nicht Ihr aktuelles Passwort.' },
};
