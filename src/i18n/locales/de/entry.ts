import type { entry as english } from '../en/entry';

export const entry: typeof english = {
  fields: {
    server: 'Server',
    userId: 'Benutzer-ID',
    password: 'Passwort',
    inviteCode: 'Einladungscode',
    displayName: 'Ihr Name (optional)',
    newPassword: 'Passwort wählen',
  },
  validation: {
    serverAddress: {
      empty: 'Geben Sie die Adresse Ihres Servers ein.',
      insecure: 'Die Adresse muss mit https:// beginnen.',
      malformed: 'Geben Sie eine Adresse wie https://werk.example.com ein.',
    },
    userIdRequired: 'Geben Sie Ihre Benutzer-ID oder E-Mail-Adresse ein.',
    passwordRequired: 'Geben Sie Ihr Passwort ein.',
    inviteCodeRequired: 'Geben Sie den Code von Ihrem Admin ein.',
    passwordLength: 'Verwenden Sie mindestens {{minimum}} Zeichen.',
    ecosystemNameLength: 'Verwenden Sie {{minimum}} bis {{maximum}} Zeichen.',
  },
  signIn: {
    tagline: 'Ihr Team und Ihre Maschinen\nin einem Gespräch.',
    submit: 'Anmelden',
    useInviteCode: 'Ich habe einen Einladungscode',
    failedHint: 'Prüfen Sie Benutzer-ID und Passwort.',
    unreachableHint: 'Prüfen Sie die Adresse und Ihr Netzwerk.',
    certificateHint:
      'Dieses Telefon vertraut dem Zertifikat des Servers nicht. Ist es ein Firmenzertifikat, lassen Sie es von Ihrem Admin installieren.',
    wrongServerHint: 'Unter dieser Adresse antwortet kein Shiftwire-Server. Fragen Sie Ihren Admin.',
    expired: 'Sie wurden abgemeldet',
    expiredHint: 'Melden Sie sich erneut an. Nicht gesendete Nachrichten und Antworten bleiben erhalten.',
  },
  invite: {
    title: 'Code einlösen',
    introduction:
      'Geben Sie die Benutzer-ID und den Code von Ihrem Admin ein und wählen Sie Ihr eigenes Passwort.',
    submit: 'Konto aktivieren',
    failedHint:
      'Prüfen Sie Benutzer-ID und Code. Ein Code gilt einmal und 72 Stunden lang; Ihr Admin kann einen neuen ausstellen.',
  },
  ecosystems: {
    title: 'Ökosysteme',
    subtitle: 'Wählen Sie, wo Sie arbeiten.',
    empty: 'Noch keine Ökosysteme – bitten Sie einen Admin um eine Einladung oder erstellen Sie eines',
    create: 'Neues Ökosystem',
    createHint:
      'Ein Ökosystem ist ein Werk, eine Linie oder ein Team mit eigenen Personen, Maschinen und Alarmen. Sie werden dort Admin.',
    name: 'Name',
    unreadCount_one: '{{count}} ungelesene Nachricht',
    unreadCount_other: '{{count}} ungelesene Nachrichten',
    criticalCount_one: '{{count}} kritischer Alarm',
    criticalCount_other: '{{count}} kritische Alarme',
    removed: 'Sie sind nicht mehr Mitglied dieses Ökosystems.',
  },
  signOut: {
    title: 'Abmelden?',
    message:
      'Dieses Telefon erhält keine Alarme mehr, und Ihre Chats und Entwürfe werden davon entfernt. Nicht gesendete Nachrichten und Antworten bleiben erhalten und werden bei Ihrer nächsten Anmeldung hier gesendet.',
    confirm: 'Abmelden',
    unsentMessages_one: '{{count}} Nachricht ist noch nicht gesendet.',
    unsentMessages_other: '{{count}} Nachrichten sind noch nicht gesendet.',
    unsentRuns_one: 'Die Antworten zu {{count}} Aufgabe sind noch nicht gesendet.',
    unsentRuns_other: 'Die Antworten zu {{count}} Aufgaben sind noch nicht gesendet.',
  },
  errors: {
    sign_in_failed: 'Anmeldung fehlgeschlagen',
    invite_code_invalid: 'Dieser Code funktioniert nicht',
  },
};
