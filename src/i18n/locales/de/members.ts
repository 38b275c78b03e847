import type { members as english } from '../en/members';

export const members: typeof english = {
  list: {
    title: 'Mitglieder',
    search: 'Mitglieder suchen',
    you: '{{name}} (Sie)',
    filters: {
      unreachable: 'Nicht erreichbar · {{total}}',
      invited: 'Eingeladen · {{total}}',
      admin: 'Admins · {{total}}',
      supervisor: 'Schichtleiter · {{total}}',
      operator: 'Bediener · {{total}}',
    },
    noMatch: 'Niemand gefunden',
    noMatchHint: 'Prüfen Sie die Schreibweise oder den Filter.',
    showAll: 'Alle anzeigen',
    alone: 'Bisher nur Sie',
    aloneHint: 'Laden Sie die Personen ein, die hier arbeiten.',
    statusesFailed: 'Die Erreichbarkeit der Mitglieder konnte nicht geprüft werden.',
    serverWithoutPush:
      'Dieser Server sendet keine Mitteilungen. Alarme erreichen Mitglieder nur bei geöffneter App.',
  },
  states: {
    invited: { label: 'Eingeladen', message: 'Der Einladungscode wurde noch nicht verwendet.' },
    passwordReset: {
      label: 'Zurückgesetzt',
      message: 'Das Passwort wurde zurückgesetzt und der neue Code noch nicht verwendet.',
    },
    codeExpired: {
      label: 'Code abgelaufen',
      message: 'Der Code ist abgelaufen. Diese Person braucht einen neuen, um sich anzumelden.',
    },
    unreachable: {
      label: 'Nicht erreichbar',
      message:
        'Bei geschlossener App erreichen Alarme diese Person nicht. Sie muss sich auf einem Telefon anmelden und Mitteilungen erlauben.',
    },
    reachable: { message: 'Alarme erreichen das Telefon dieser Person.' },
  },
  detail: {
    title: 'Mitglied',
    addedOn: 'Dabei seit',
    codeValidUntil: 'Er gilt bis {{time}}.',
    notFound: 'Diese Person ist kein Mitglied mehr',
  },
  userId: {
    label: 'Benutzer-ID oder E-Mail',
    required: 'Geben Sie eine Benutzer-ID oder E-Mail-Adresse ein.',
    malformed:
      'Verwenden Sie Buchstaben und Ziffern ohne Leerzeichen, etwa j.weber oder j.weber@example.com.',
  },
  role: {
    title: 'Rolle',
    descriptions: {
      operator: 'Erhält Alarme, chattet und erledigt Aufgaben',
      supervisor: 'Verteilt auch Aufgaben, eskaliert und erstellt Themen',
      admin: 'Verwaltet auch Mitglieder, Bots und Vorlagen',
    },
    stepDown: {
      title: 'Admin-Rolle abgeben?',
      message:
        'Sie verwalten hier dann keine Mitglieder, Bots und Vorlagen mehr. Nur ein anderer Admin kann Ihnen die Rolle zurückgeben.',
      confirm: 'Rolle abgeben',
    },
  },
  profile: {
    title: 'Profil',
    label: 'Tätigkeitsprofil (optional)',
    hint: 'Etwa Elektriker. Steht neben dem Namen und gibt keine Rechte.',
    none: 'Kein Profil',
  },
  invite: {
    title: 'Mitglied einladen',
    userIdHint: 'Wer neu ist, erhält ein Konto und von Ihnen einen Code. Es wird keine E-Mail gesendet.',
    name: 'Name (optional)',
    submit: 'Einladen',
    added: '{{name}} ist jetzt Mitglied.',
    existing: {
      title: 'Diese Person hinzufügen?',
      message: 'Dieses Konto gibt es schon. Es wird sofort als {{role}} zu {{ecosystem}} hinzugefügt.',
    },
  },
  code: {
    leave: {
      question: 'Ohne den Code schließen?',
      message: 'Er kann nicht erneut angezeigt werden. Sie können einen neuen ausstellen.',
      confirm: 'Trotzdem schließen',
    },
    instruction:
      'Geben Sie diese Angaben weiter. Die Person tippt in der App auf „{{button}}“ und wählt ein Passwort.',
    notice:
      'Der Code wird nur jetzt angezeigt. Er gilt einmal und 72 Stunden lang. Wer ihn hat, kann das Konto übernehmen.',
    share: 'Teilen',
    shareFailed: 'Teilen nicht möglich. Kopieren Sie den Code.',
    shareText:
      'Öffnen Sie die Shiftwire-App und tippen Sie auf „{{button}}“.\nServer: {{serverAddress}}\nBenutzer-ID: {{userId}}\nEinladungscode: {{inviteCode}}\nDer Code gilt einmal und 72 Stunden lang.',
  },
  reissue: {
    title: 'Neuer Einladungscode',
    question: 'Neuen Code ausstellen?',
    message: 'Der bisherige Code für {{name}} wird ungültig.',
    confirm: 'Code ausstellen',
  },
  reset: {
    title: 'Passwort zurücksetzen',
    question: 'Passwort zurücksetzen?',
    message:
      '{{name}} wird auf allen Telefonen abgemeldet und erhält keine Alarme, bis mit dem danach angezeigten Code ein neues Passwort gewählt ist.',
    confirm: 'Zurücksetzen und abmelden',
  },
  remove: {
    title: 'Mitglied entfernen',
    question: '{{name}} entfernen?',
    message:
      'Zugang und Alarme enden sofort. Die Nachrichten bleiben, und offene Aufgaben warten auf eine neue Zuweisung.',
    pendingMessage: 'Das ungenutzte Konto wird gelöscht und sein Einladungscode ungültig.',
    done: '{{name}} wurde entfernt.',
  },
  leave: {
    title: 'Ökosystem verlassen',
    question: 'Dieses Ökosystem verlassen?',
    message:
      'Sie verlieren seine Chats, Aufgaben und Alarme. Nur ein anderer Admin kann Sie wieder hinzufügen.',
    confirm: 'Verlassen',
  },
  ecosystem: { title: 'Ökosystem', rename: 'Ökosystem umbenennen' },
  escalation: {
    title: 'Automatische Eskalation',
    hint: 'Ein kritischer Alarm, den in dieser Zeit niemand quittiert, geht an Schichtleiter und Admins. Das gilt auch für bereits offene Alarme.',
    off: 'Aus',
    after: 'Nach {{duration}}',
  },
  log: {
    title: 'Admin-Protokoll',
    hint: 'Einträge lassen sich nicht ändern oder löschen.',
    empty: 'Noch keine Admin-Aktionen',
    pageFailed: 'Ältere Einträge konnten nicht geladen werden.',
    author: '{{name}} · {{time}}',
    serverCommand: 'Befehl auf dem Server',
    unknownAction: '{{name}} wurde geändert',
    profileCleared: 'Profil von {{name}} entfernt',
    escalationOff: 'Automatische Eskalation ausgeschaltet',
    actions: {
      ecosystem_created: 'Ökosystem {{name}} erstellt',
      ecosystem_renamed: '{{previousName}} in {{name}} umbenannt',
      auto_escalation_changed: 'Automatische Eskalation auf {{duration}} gesetzt',
      member_invited: '{{name}} als {{role}} eingeladen',
      member_role_changed: 'Rolle von {{name}} auf {{role}} geändert',
      member_profile_changed: 'Profil von {{name}} auf {{profile}} geändert',
      member_removed: '{{name}} entfernt',
      invite_reissued: 'Neuen Einladungscode für {{name}} ausgestellt',
      password_reset: 'Passwort von {{name}} zurückgesetzt',
      bot_registered: 'Bot {{name}} registriert',
      bot_updated: 'Bot {{name}} geändert',
      bot_secret_replaced: 'Schlüssel von {{name}} ersetzt',
      bot_revoked: 'Bot {{name}} gesperrt',
      workflow_template_created: 'Workflow-Vorlage {{name}} erstellt',
      workflow_template_published: 'Version {{version}} von {{name}} veröffentlicht',
      workflow_template_deleted: 'Workflow-Vorlage {{name}} gelöscht',
      card_template_created: 'Kartenvorlage {{name}} erstellt',
      card_template_updated: 'Kartenvorlage {{name}} geändert',
      card_template_deleted: 'Kartenvorlage {{name}} gelöscht',
      card_template_attached: 'Kartenvorlage {{name}} dem Bot {{botName}} zugewiesen',
      card_template_detached: 'Zuweisung der Kartenvorlage {{name}} an {{botName}} aufgehoben',
    },
  },
  errors: {
    last_admin: 'Ein Ökosystem braucht mindestens einen Admin',
    already_member: 'Diese Person ist bereits Mitglied.',
    invite_pending_elsewhere:
      'Diese Person hat eine offene Einladung von anderer Stelle. Sie können sie hinzufügen, sobald ihr Konto aktiviert ist.',
    user_exists: 'Diese Benutzer-ID wurde gerade vergeben. Versuchen Sie es erneut.',
    account_activated:
      'Dieses Konto wird bereits genutzt. Nur ein Server-Admin kann sein Passwort zurücksetzen.',
    account_not_found: 'Kein Konto hat diese Benutzer-ID.',
    own_account: 'Das ist Ihr eigenes Konto. Verwenden Sie „Passwort ändern“.',
  },
};
