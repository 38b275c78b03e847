import type { common as english } from '../en/common';

export const common: typeof english = {
  actions: {
    add: 'Hinzufügen',
    back: 'Zurück',
    cancel: 'Abbrechen',
    close: 'Schließen',
    create: 'Erstellen',
    delete: 'Löschen',
    done: 'Fertig',
    edit: 'Bearbeiten',
    remove: 'Entfernen',
    retry: 'Erneut versuchen',
    save: 'Speichern',
    search: 'Suchen',
  },
  roles: { operator: 'Bediener', supervisor: 'Schichtleiter', admin: 'Admin' },
  severities: { info: 'Info', warning: 'Warnung', critical: 'Kritisch' },
  errors: {
    network_error: 'Server nicht erreichbar',
    invalid_input: 'Prüfen Sie Ihre Eingaben und versuchen Sie es erneut.',
    unauthorized: 'Ihre Anmeldung ist abgelaufen. Melden Sie sich erneut an.',
    forbidden: 'Ihre Rolle erlaubt das nicht.',
    not_found: 'Das ist nicht mehr verfügbar.',
    conflict: 'Das wurde inzwischen geändert. Prüfen Sie es und versuchen Sie es erneut.',
    payload_too_large: 'Das ist zu groß zum Senden.',
    unsupported_media_type: 'Diese Dateiart wird nicht unterstützt.',
    rate_limited: 'Zu viele Versuche. Warten Sie kurz und versuchen Sie es erneut.',
    internal_error: 'Auf dem Server ist ein Fehler aufgetreten. Versuchen Sie es erneut.',
    database_unavailable: 'Der Server ist vorübergehend nicht verfügbar. Versuchen Sie es gleich erneut.',
    unknown: 'Etwas ist schiefgelaufen. Versuchen Sie es erneut.',
  },
};
