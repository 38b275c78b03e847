import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  "header": {
    "people_one": "{{count}} Person",
    "people_other": "{{count}} Personen",
    "bots_one": "{{count}} Bot",
    "bots_other": "{{count}} Bots",
    "botsOnline_one": "{{count}} Bot online",
    "botsOnline_other": "{{count}} Bots online",
    "botsOffline_one": "{{count}} Bot offline",
    "botsOffline_other": "{{count}} Bots offline",
    "someBotsOnline": "{{online}} von {{total}} Bots online",
    "info": "Chat-Info",
    "fallbackTitle": "Chat"
  },
  "stream": {
    "emptyTitle": "Noch keine Nachrichten",
    "emptyMessage": "Schreiben Sie unten die erste.",
    "emptyMessageWithBot": "Schreiben Sie eine Nachricht oder tippen Sie /, um die Befehle der Maschine zu sehen.",
    "newMessages": "Neue Nachrichten",
    "jumpToLatest": "Zur neuesten Nachricht",
    "loadFailed": "Weitere Nachrichten nicht geladen",
    "loading": "Nachrichten werden geladen"
  },
  "message": {
    "bot": "Bot",
    "alarm": "Alarm",
    "sent": "Gesendet",
    "pinned": "Angeheftet",
    "options": "Nachrichtenoptionen",
    "showOriginal": "Nachricht von {{name}} anzeigen",
    "linkFailed": "Der Link lässt sich nicht öffnen.",
    "replies_one": "{{count}} Antwort",
    "replies_other": "{{count}} Antworten"
  },
  "status": {
    "pending": "ausstehend",
    "notSent": "Nicht gesendet",
    "waiting": "Warten auf {{name}}",
    "noResponse": "Bot hat nicht geantwortet",
    "mayHaveRun": "Eventuell ausgeführt – Maschine prüfen",
    "botError": "Bot meldet einen Fehler",
    "done": "Erledigt",
    "uploading": "Wird hochgeladen",
    "cancelUpload": "Hochladen abbrechen"
  },
  "menu": {
    "reply": "Antworten",
    "copy": "Kopieren",
    "pin": "Anheften",
    "unpin": "Lösen",
    "createTask": "Aufgabe aus Nachricht erstellen",
    "discard": "Ungesendete Nachricht löschen"
  },
  "mention": {
    "sendMessage": "Nachricht senden",
    "online": "Online",
    "offline": "Offline",
    "you": "Das sind Sie"
  },
  "composer": {
    "label": "Nachricht",
    "placeholderWithCommands": "Nachricht, / für Befehle",
    "send": "Senden",
    "attach": "Foto oder Video anhängen",
    "takePhoto": "Foto aufnehmen",
    "recordVideo": "Video aufnehmen",
    "chooseFromGallery": "Aus Galerie wählen",
    "removeAttachment": "Anhang {{position}} entfernen",
    "attachmentLimit": "Eine Nachricht fasst bis zu {{limit}} Fotos oder Videos.",
    "cancelReply": "Antwort verwerfen",
    "tooLong_one": "{{count}} Zeichen zu lang",
    "tooLong_other": "{{count}} Zeichen zu lang",
    "noBot": "Kein Bot in diesem Chat",
    "suggestions": "Vorschläge",
    "saveFailed": "Die Nachricht wurde nicht gespeichert. Geben Sie Speicher frei und versuchen Sie es erneut.",
    "placeholderPost": "Beitrag schreiben",
    "placeholderReply": "Antwort schreiben"
  },
  "media": {
    "photo": "Foto",
    "video": "Video",
    "openPhoto": "Foto öffnen",
    "playVideo": "Video abspielen",
    "unavailable": "Foto nicht geladen",
    "videoFailed": "Das Video lässt sich nicht abspielen.",
    "pickFailed": "Foto oder Video nicht erhalten. Versuchen Sie es erneut.",
    "tooLarge": {
      "image": "Ein Foto über {{limit}} MB wurde ausgelassen.",
      "video": "Ein Video über {{limit}} MB wurde ausgelassen."
    },
    "tooMany_one": "Es war nur noch Platz für eine Datei.",
    "tooMany_other": "Es war nur noch Platz für {{count}} Dateien."
  },
  "viewer": {
    "position": "{{position}} von {{total}}",
    "previous": "Zurück",
    "next": "Weiter",
    "zoom": "Vergrößern oder verkleinern"
  },
  "permission": {
    "camera": {
      "title": "Kamerazugriff ist aus",
      "message": "Erlauben Sie Shiftwire in den Einstellungen die Kamera, um Fotos und Videos aufzunehmen."
    },
    "gallery": {
      "title": "Fotozugriff ist aus",
      "message": "Erlauben Sie Shiftwire in den Einstellungen den Zugriff auf Fotos, um aus der Galerie zu wählen."
    },
    "openSettings": "Einstellungen öffnen",
    "notNow": "Jetzt nicht"
  },
  "errors": {
    "topic_archived": "Dieses Thema ist archiviert.",
    "media_not_found": "Ein Foto oder Video ist nicht mehr auf dem Server.",
    "media_too_large": "Ein Foto oder Video ist zu groß.",
    "media_unsupported": "Dieses Foto- oder Videoformat wird nicht unterstützt.",
    "media_store_unavailable": "Der Server kann gerade keine Dateien speichern.",
    "file_missing": "Ein Foto oder Video ist nicht mehr auf diesem Telefon."
  }
};
