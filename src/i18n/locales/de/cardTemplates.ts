import type { cardTemplates as english } from '../en/cardTemplates';

export const cardTemplates: typeof english = {
  title: 'Kartenvorlage',
  deleted: 'Diese Vorlage wurde gelöscht',
  unit: 'Einheit',
  min: 'Minimum',
  max: 'Maximum',
  counts: {
    fields_one: '{{count}} Feld',
    fields_other: '{{count}} Felder',
    limits_one: '{{count}} Grenzwert',
    limits_other: '{{count}} Grenzwerte',
  },
  list: {
    title: 'Kartenvorlagen',
    new: 'Neue Vorlage',
    notAttached: 'Noch kein Bot',
    emptyTitle: 'Noch keine Kartenvorlagen',
    emptyMessage: 'Mit einer Vorlage erhält auch eine Maschine, die nur Zahlen sendet, Anzeigen und Alarme.',
  },
  preview: {
    title: 'Vorschau mit Beispielwerten',
    untitled: 'Neue Karte',
    empty: 'Jedes Feld, das Sie hinzufügen, erscheint hier.',
  },
  editor: {
    deletedWhileEditing:
      'Ein anderer Admin hat diese Vorlage gelöscht. Speichern Sie erneut, um Ihre Fassung als neue Vorlage zu behalten.',
    edit: 'Vorlage bearbeiten',
    affectedCards_one: 'Speichern ändert {{count}} Karte',
    affectedCards_other: 'Speichern ändert {{count}} Karten',
    name: 'Kartentitel',
    nameExample: 'z. B. Hydraulikaggregat',
    sections: {
      fields: 'Felder',
      actions: 'Aktionen',
    },
    full: {
      fields: 'Eine Karte hat höchstens {{max}} Felder.',
      actions: 'Eine Karte hat höchstens {{max}} Aktionen.',
    },
    staleAfter: 'Werte ausgrauen nach',
    staleAfterHint: 'Wählen Sie mehr als die Zeit zwischen zwei Messwerten.',
    actionsHint:
      'Eine Aktion ist eine Schaltfläche auf der Karte. Sie funktioniert mit einem Bot, der Befehle abholt.',
    removed: '{{name}} entfernt',
    undo: 'Rückgängig',
  },
  field: {
    new: 'Neues Feld',
    edit: 'Feld bearbeiten',
    add: 'Feld hinzufügen',
    label: 'Bezeichnung',
    labelExample: 'z. B. Öltemperatur',
    decimalPlaces: 'Dezimalen',
    automatic: 'Auto',
    displayType: 'Darstellung',
    displayTypes: {
      value: 'Wert',
      gauge: 'Skala',
      trend: 'Verlauf',
      progress: 'Balken',
    },
    key: 'Name in Anfragen',
    keyHint: 'Unter diesem Namen sendet die Maschine ihren Wert.',
    keyChangeHint: 'Ein neuer Name beginnt einen neuen Verlauf, und die Maschine muss diesen Namen senden.',
  },
  rule: {
    listTitle: 'Grenzwerte',
    listHint: 'Ein Wert jenseits eines Grenzwerts löst einen Alarm aus.',
    new: 'Neuer Grenzwert',
    edit: 'Grenzwert bearbeiten',
    add: 'Grenzwert hinzufügen',
    delete: 'Grenzwert entfernen: {{name}}',
    direction: 'Alarm auslösen bei',
    directions: {
      above: 'Überschreitung',
      below: 'Unterschreitung',
    },
    summary: {
      above: 'Über {{value}}',
      below: 'Unter {{value}}',
    },
    threshold: 'Grenzwert',
    severity: 'Stufe',
    deadband: {
      above: 'Behoben bei Unterschreitung um',
      below: 'Behoben bei Überschreitung um',
    },
    deadbandHint: 'Verhindert, dass ein Wert nahe am Grenzwert Alarm um Alarm auslöst.',
    delay: 'Wartezeit vor dem Alarm',
    delayHint: 'Eine kürzere Spitze löst keinen Alarm aus.',
    seconds: 'Sekunden',
    title: 'Alarmtext',
  },
  action: {
    new: 'Neue Aktion',
    edit: 'Aktion bearbeiten',
    add: 'Aktion hinzufügen',
    label: 'Text der Schaltfläche',
    labelExample: 'z. B. Zähler zurücksetzen',
    minRole: 'Niedrigste erlaubte Rolle',
    input: 'Eingabe',
    inputTypes: {
      none: 'Keine',
      number: 'Zahl',
      choice: 'Auswahl',
    },
    requiresConfirmation: 'Vor dem Senden fragen',
    asksFirst: 'Fragt nach',
    options: 'Optionen',
    optionsHint: 'Eine pro Zeile.',
    description: 'Was passiert (optional)',
    descriptionHint: 'Wird vor dem Senden angezeigt.',
    command: 'Befehl',
    commandHint: 'Der Bot erhält diesen Text.',
  },
  bots: {
    title: 'Bots mit dieser Karte',
    empty: 'Weisen Sie die Vorlage einem Bot zu, damit die Karte in seinem Chat erscheint.',
    showRequest: 'Anfrage anzeigen',
  },
  attach: {
    title: 'Einem Bot zuweisen',
    description: 'Die Karte erscheint im Chat des Bots, und ihre Grenzwerte gelten ab dem nächsten Messwert.',
    confirm: 'Zuweisen',
    noBots: 'Kein weiterer Bot verfügbar.',
    registerBot: 'Neuer Bot',
  },
  request: {
    description:
      'Diese Anfrage füllt die Karte. Setzen Sie den Schlüssel des Bots und die Werte der Maschine ein; jeder Wert darf fehlen.',
    copy: 'Anfrage kopieren',
    openCard: 'Karte öffnen',
  },
  detach: {
    title: 'Zuweisung an {{botName}} aufheben?',
    description:
      'Die Karte behält Werte und Verlauf. Sie verliert Grenzwerte und Aktionen, und die Alarme dieser Grenzwerte gelten als behoben.',
    confirm: 'Zuweisung aufheben',
  },
  delete: {
    title: '{{name}} löschen?',
    description: 'Ihre Felder, Grenzwerte und Aktionen gehen verloren.',
    descriptionInUse:
      'Die Karten von {{botNames}} behalten ihre Werte, verlieren aber Grenzwerte und Aktionen, und die Alarme dieser Grenzwerte gelten als behoben.',
    confirm: 'Vorlage löschen',
  },
  validation: {
    required: 'Füllen Sie dieses Feld aus.',
    nameRequired: 'Geben Sie der Karte einen Titel.',
    fieldRequired: 'Fügen Sie mindestens ein Feld hinzu.',
    keyTaken: 'Dieser Name wird bereits verwendet.',
    ruleTaken: 'Das Feld hat bereits einen solchen Grenzwert. Wählen Sie eine andere Stufe.',
    maxAboveMin: 'Muss über dem Minimum liegen.',
    notNegative: 'Geben Sie 0 oder mehr ein.',
    wholeNumber: 'Geben Sie eine ganze Zahl von 0 bis {{max}} ein.',
    options: 'Geben Sie 1 bis {{maxCount}} Optionen mit höchstens {{maxLength}} Zeichen ein.',
  },
  errors: {
    card_template_changed:
      'Ein anderer Admin hat diese Vorlage geändert. Speichern Sie erneut, um dessen Fassung zu ersetzen.',
    card_template_key_taken:
      'Eine Vorlage mit diesem Titel wurde gerade erstellt. Speichern Sie erneut, um Ihre zusätzlich anzulegen.',
    card_template_conflict:
      'Dieser Bot hat eine gleichnamige Karte aus einer anderen Vorlage. Heben Sie zuerst deren Zuweisung auf.',
  },
};
