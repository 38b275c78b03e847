import type { ui as english } from '../en/ui';

export const ui: typeof english = {
  field: {
    showText: 'Zeichen anzeigen',
    hideText: 'Zeichen verbergen',
    clear: 'Leeren',
    choose: 'Auswählen',
  },
  sheet: { dismiss: 'Ausblenden' },
  clipboard: {
    copy: 'Kopieren',
    copied: 'Kopiert',
    failed: 'Kopieren nicht möglich. Markieren Sie den Text.',
  },
  reorder: { handle: '{{name}} verschieben', moveUp: 'Nach oben', moveDown: 'Nach unten' },
  state: {
    loading: 'Wird geladen',
    error: {
      title: 'Laden fehlgeschlagen',
      message: 'Prüfen Sie die Verbindung und versuchen Sie es erneut.',
    },
    offline: {
      title: 'Sie sind offline',
      message: 'Der Inhalt wird geladen, sobald Sie wieder verbunden sind.',
    },
    noPermission: {
      title: 'Keine Berechtigung',
      message: 'Ihre Rolle erlaubt das nicht. Bitten Sie einen Admin um Zugriff.',
    },
    notFound: {
      title: 'Nicht mehr verfügbar',
      message: 'Der Inhalt wurde entfernt, oder Sie haben keinen Zugriff mehr.',
    },
  },
  value: { yes: 'Ja', no: 'Nein' },
  numberInput: {
    empty: 'Geben Sie eine Zahl ein.',
    notANumber: 'Geben Sie nur eine Zahl ein, zum Beispiel 10,5.',
    grouped: 'Lassen Sie die Tausendertrennzeichen weg, wie in 1234,5.',
    ambiguous: 'Das ist nicht eindeutig. Geben Sie {{whole}} oder {{decimal}} ein.',
    tooLarge: 'Diese Zahl ist zu groß.',
  },
  time: {
    today: 'Heute',
    yesterday: 'Gestern',
    justNow: 'gerade eben',
    ago: 'vor {{duration}}',
    daysAgo_one: 'vor {{count}}\u00A0Tag',
    daysAgo_other: 'vor {{count}}\u00A0Tagen',
    seconds: 's',
    minutes: 'min',
    hours: 'h',
    days_one: 'Tag',
    days_other: 'Tage',
  },
};
