import type { en } from './texts.en';

const aboutMiScale =
  'Stell dich auf die Waage: Dein Gewicht kommt an, solange die App offen ist oder sobald du sie in der Nähe öffnest. Diese Waage sendet keine Körperanalyse.';

export const de: typeof en = {
  add: 'Gerät hinzufügen',
  pair: 'Koppeln',
  empty: {
    title: 'Messen statt tippen',
    message:
      'Kopple eine Waage, ein Blutdruck\u00ADmessgerät oder einen Tracker, und die Werte kommen von selbst.',
  },
  type: { tracker: 'Tracker', scale: 'Waage', bpMonitor: 'Blutdruck\u00ADmessgerät' },
  status: {
    paired: 'Gekoppelt',
    syncing: 'Abruf läuft',
    unreachable: 'Kein Kontakt',
    interrupted: 'Abgebrochen',
    needsYou: 'Bitte prüfen',
  },
  battery: 'Batterie {{percent}}\u00A0%',
  batteryLow: 'Batterie schwach, {{percent}}\u00A0%',
  lastSync: 'Zuletzt: {{moment}}',
  neverSynced: 'Noch nichts abgerufen',
  syncNow: 'Jetzt abrufen',
  upToDate: 'Alles ist auf dem neuesten Stand',
  fetchFrom: 'Von {{name}} abrufen',
  unreachable: {
    tracker:
      'Keine Antwort. Hol den Tracker in die Nähe, prüfe den Akku und schließe die App des Herstellers.',
    scale:
      'Keine Antwort. Tritt auf die Waage, um sie zu wecken, und halte dein Handy in der Nähe. Bis dahin behält sie ihre Werte.',
    bpMonitor:
      'Keine Antwort. Zwischen den Messungen schläft das Gerät: Miss oder drücke die Speichertaste, mit dem Handy in der Nähe. Bis dahin behält es seine Werte.',
  },
  problem: {
    interrupted:
      'Die Verbindung ist abgerissen. Was schon ankam, ist gespeichert. Der Rest folgt, sobald das Gerät wieder in der Nähe ist.',
    notBonded:
      'Die Anfrage zum Koppeln wurde nicht bestätigt. Versuche es erneut und nimm sie an. Erscheint keine, entferne das Gerät zuerst in den Bluetooth-Einstellungen deines Handys.',
    notSaved:
      'Messwerte ließen sich nicht speichern. Lass die App laufen, gib etwas Speicher frei und versuche es erneut.',
    noFreeSlot:
      'Auf der Waage ist kein Platz mehr frei. Wähle deinen vorhandenen Benutzer oder lösche einen an der Waage.',
    consentRefused:
      'Die Waage kennt diesen Benutzer mit dieser PIN nicht. Ein Batteriewechsel kann ihre Benutzer löschen. Gib beides erneut ein oder lege einen neuen an.',
  },
  obstacle: {
    denied: {
      title: 'Bluetooth ist nicht erlaubt',
      message:
        'Die App braucht es, um deine Geräte zu finden und auszulesen. Erlaube Bluetooth oder „Geräte in der Nähe“ in den Einstellungen. Von Hand kannst du weiterhin alles eintragen.',
    },
    off: {
      title: 'Bluetooth ist aus',
      message: 'Schalte es an deinem Handy ein. Die App macht dann von selbst weiter.',
    },
    unsupported: {
      title: 'Dieses Handy hat kein Bluetooth Low Energy',
      message: 'Du kannst Messwerte von Hand eintragen oder importieren.',
    },
    locationOff: {
      title: 'Der Standort ist aus',
      message:
        'Diese Android-Version findet Bluetooth-Geräte nur, wenn der Standort an ist. Die App fragt nie ab, wo du bist.',
    },
    failed: {
      title: 'Die Suche konnte nicht starten',
      message:
        'Warte eine halbe Minute oder schalte Bluetooth aus und wieder ein, und suche erneut.',
    },
  },
  searching: {
    title: 'Suche läuft',
    message:
      'Weck dein Gerät in der Nähe auf: Tritt auf die Waage oder halte die Bluetooth-Taste gedrückt.',
  },
  pairing: {
    title: 'Wird gekoppelt',
    message:
      'Halte das Gerät wach. Fragt dein Handy nach einem Code, steht er auf dem Display des Geräts.',
  },
  nearby: 'In der Nähe',
  nothingFound: 'Kein Gerät gefunden',
  notListed: 'Deins fehlt?',
  searchAdvice:
    'Starte am Gerät die Kopplung und schließe die App des Herstellers. Sie kann die Verbindung belegen.',
  searchAgain: 'Erneut suchen',
  supportedTitle: 'Gemacht für',
  supported: {
    tracker: { title: 'Tracker', detail: 'Colmi-Ringe R02, R03, R06, R09, R10 und R12; PineTime' },
    scale: {
      title: 'Waagen',
      detail: 'Xiaomi Mi Scale 1 und 2 sowie viele von Beurer, Sanitas und A&D',
    },
    bpMonitor: {
      title: 'Blutdruck\u00ADmessgeräte',
      detail: 'Viele von A&D, Beurer, Medisana, Omron und boso',
    },
  },
  about: {
    bloodPressure:
      'Miss mit dem Handy in der Nähe, dann kommt der Wert von selbst. Ist die App im Hintergrund, kommt er manchmal erst später. Verlass dich also nicht auf eine Mitteilung als Warnung.',
    standardScale:
      'Wieg dich bei geöffneter App, dann kommt der Wert von selbst. Für eine Körperanalyse musst du barfuß sein.',
    miScaleV1: aboutMiScale,
    miScaleV2: aboutMiScale,
    colmiRing:
      'Schritte und Schlaf kommen alle paar Minuten an, solange die App offen ist. Der Ring behält sie etwa eine Woche.',
    pineTime:
      'Schritte kommen alle paar Minuten an, solange die App offen ist. Die Uhr kennt nur den heutigen Stand, öffne die App also am Abend.',
  },
  ringIsOpen:
    'Dieser Ring hat keine Sperre. Wer in der Nähe ist und eine passende App hat, kann Schritte und Schlaf daraus auslesen.',
  user: {
    question: 'Welcher Benutzer bist du?',
    why: {
      slot: 'Wähle die Nummer, die das Gerät zeigt, wenn du misst. Nur ihre Werte kommen in dein Tagebuch.',
      consent: 'Diese Waage trennt die Werte nach Personen. Nur deine kommen in dein Tagebuch.',
    },
    register: {
      title: 'Neuen Benutzer anlegen',
      detail:
        'Die Waage erhält Größe, Geschlecht und Geburtsdatum. Stell dich gleich danach darauf, damit sie dein Gewicht kennt.',
    },
    existing: {
      title: 'Vorhandenen Benutzer nutzen',
      detail: 'Mit Nummer und PIN von der Waage oder deinem anderen Handy.',
    },
    slot: 'Nummer',
    code: 'PIN',
    codeRule: 'Gib bis zu vier Ziffern ein.',
    connect: 'Verbinden',
    choose: 'Benutzer wählen',
    yours: 'Du auf diesem Gerät',
    none: 'Noch nicht gewählt',
    numbered: 'Benutzer {{number}}',
    withCode: 'Benutzer {{slot}}, PIN {{code}}',
    byReading: 'Der Benutzer, dessen Wert du als deinen bestätigt hast',
    reset: {
      title: 'Benutzer neu wählen?',
      message: 'Beim nächsten Messwert fragt die App, ob er von dir ist.',
      confirmLabel: 'Wieder fragen',
    },
  },
  slots: {
    question: 'Welcher Wert ist von dir?',
    explanation:
      'Dieses Gerät trennt seine Benutzer. Hier steht von jedem der letzte Wert. Tippe auf deinen, dann kommen nur die Werte dieses Benutzers in dein Tagebuch.',
    readingCount_one: 'Einziger Wert dieses Benutzers',
    readingCount_other: 'Letzter von {{count}} Werten',
    none: 'Keiner davon',
    measureNow: {
      title: 'Miss jetzt einmal',
      message:
        'Wähle am Gerät deinen Benutzer und miss mit dem Handy in der Nähe. Der Wert erscheint dann hier zum Bestätigen.',
    },
    reviewEach: 'Werte einzeln prüfen',
    later: 'Später',
    bound: 'Dein Benutzer ist gewählt',
  },
  forget: {
    action: 'Gerät entfernen',
    title: '{{name}} entfernen?',
    message: 'Es wird nichts mehr abgerufen. Die Messwerte bleiben in deinem Tagebuch.',
    keepCode:
      'Es wird nichts mehr abgerufen. Die Messwerte bleiben in deinem Tagebuch. Zum erneuten Koppeln brauchst du: {{user}}.',
    confirm: 'Entfernen',
  },
  held: {
    title: 'Werte prüfen',
    isYours: 'Sind {{value}} von dir?',
    whenWas: 'Wann hast du {{value}} gemessen?',
    waiting: '{{number}} Messwerte warten auf dich',
    notCounted: 'Sie sind gespeichert und zählen, sobald du sie geprüft hast.',
    review: 'Ansehen',
    owner: {
      title: 'Sind die von dir?',
      message:
        'Vielleicht hat jemand anderes das Gerät benutzt. Ein „Von mir“ gilt auch für Werte, die eindeutig dazugehören.',
    },
    time: {
      title: 'Von wann sind diese?',
      message:
        'Die Uhr des Geräts ging falsch. Ohne Zeitpunkt fehlen sie in Diagrammen und Mittelwerten.',
    },
    undated: 'Ohne Datum',
    pulse: 'Puls {{pulse}}',
    mine: 'Von mir',
    notMine: 'Nicht von mir',
    setTime: 'Zeit angeben',
    when: 'Wann war das?',
    discard: 'Verwerfen',
    discardAll: 'Alle verwerfen',
    discarded: 'Verworfen',
    more: 'und noch {{number}}',
    none: { title: 'Alles geprüft', message: 'Kein Messwert wartet auf dich.' },
  },
  refusals: {
    deviceUnreachable:
      'Das Gerät antwortet nicht. Weck es auf, halte es in der Nähe und versuche es erneut.',
    deviceNotBonded:
      'Das Gerät kennt dieses Handy nicht mehr. Entferne es in den Bluetooth-Einstellungen deines Handys und versuche es erneut.',
    deviceUnsupported:
      'Dieses Modell sendet seine Werte in einer Form, die die App nicht lesen kann. Du kannst sie von Hand eintragen.',
  },
};
