export const en = {
  name: { appleHealth: 'Apple Health', healthConnect: 'Health Connect' },
  type: {
    steps: 'Steps',
    sleep: 'Sleep',
    weight: 'Weight',
    bodyFat: 'Body fat',
    pressure: 'Blood pressure',
    heartRate: 'Heart rate',
  },
  offerTitle: 'Data from your phone and watch',
  offer: 'The app only reads from {{store}}, and only what you switch on.',
  connect: 'Import everything',
  connected: 'Imports automatically',
  lastImport: 'Last import: {{when}}',
  importNow: 'Import now',
  importing: 'Importing your history',
  progress: '{{percent}}% done. You can keep using the app.',
  failedTitle: 'The import was interrupted',
  failed: '{{store}} may be busy. Nothing is lost: the next import carries on from here.',
  nothingFound: 'No data found',
  notAllowed: 'Not allowed',
  skippedFat_one: '{{count, number}} value skipped: its day has no imported weight',
  skippedFat_other: '{{count, number}} values skipped: their days have no imported weight',
  watches: 'Watches',
  lastReport: 'Last data: {{when}}',
  open: 'Open {{store}}',
  install: 'Get {{store}}',
  unsupported: '{{store}} is not available on this device. You can still type or import a file.',
  needsInstall: 'To import from your phone and watch, install or update {{store}}.',
  refusedTitle: 'Access not allowed',
  refused: 'Switched off: {{types}}. Allow access in {{store}}, then switch on again here.',
  emptyHint:
    'Missing something? iOS does not tell apps what you refused. In Apple Health, tap your picture, then Apps and this app, and allow the data there.',
  limitedHistory: {
    healthConnect:
      'Health Connect shares only the 30 days before you connected. For older data, allow this app “Access past data” there.',
    appleHealth:
      'Apple Health shares only part of your history. For older data, widen this app’s access there.',
  },
  noBackground:
    'Data arrives only when you open the app. To import in between too, allow background access in Health Connect.',
  heartRate: {
    title: 'Heart rate through the day',
    mean: 'mean {{mean}}',
    allDays: 'Show all days',
    minBpm: 'Lowest',
    meanBpm: 'Mean',
    maxBpm: 'Highest',
    order: 'Must lie between the lowest and the highest.',
    legend:
      'Bars run from lowest to highest, exercise included. Dots mark the mean, {{mean}} overall.',
    chart: 'Heart rate, {{range}}. From {{least}} to {{most}} beats a minute.',
  },
  refusals: { healthStoreUnreachable: 'The health store did not answer. Try again in a moment.' },
};

export const de: typeof en = {
  name: en.name,
  type: {
    steps: 'Schritte',
    sleep: 'Schlaf',
    weight: 'Gewicht',
    bodyFat: 'Körperfett',
    pressure: 'Blutdruck',
    heartRate: 'Herz\u00ADfrequenz',
  },
  offerTitle: 'Daten von Handy und Uhr',
  offer: 'Die App liest nur aus {{store}}, und nur das, was du einschaltest.',
  connect: 'Alles importieren',
  connected: 'Importiert automatisch',
  lastImport: 'Letzter Import: {{when}}',
  importNow: 'Jetzt importieren',
  importing: 'Dein Verlauf wird importiert',
  progress: '{{percent}} % geschafft. Du kannst die App weiter nutzen.',
  failedTitle: 'Der Import wurde unterbrochen',
  failed:
    '{{store}} ist vielleicht ausgelastet. Nichts geht verloren: Der nächste Import macht hier weiter.',
  nothingFound: 'Keine Daten gefunden',
  notAllowed: 'Nicht erlaubt',
  skippedFat_one: '{{count, number}} Wert übersprungen: An dem Tag fehlt ein importiertes Gewicht',
  skippedFat_other:
    '{{count, number}} Werte übersprungen: An den Tagen fehlt ein importiertes Gewicht',
  watches: 'Uhren',
  lastReport: 'Letzte Daten: {{when}}',
  open: '{{store}} öffnen',
  install: '{{store}} laden',
  unsupported:
    '{{store}} gibt es auf diesem Gerät nicht. Du kannst weiter eintippen oder eine Datei importieren.',
  needsInstall:
    'Installiere oder aktualisiere {{store}}, um Daten von Handy und Uhr zu importieren.',
  refusedTitle: 'Zugriff nicht erlaubt',
  refused:
    'Ausgeschaltet: {{types}}. Erlaube den Zugriff in {{store}} und schalte hier wieder ein.',
  emptyHint:
    'Fehlt etwas? iOS verrät Apps nicht, was du abgelehnt hast. Tippe in Apple Health auf dein Bild, dann auf „Apps“ und diese App, und erlaube dort die Daten.',
  limitedHistory: {
    healthConnect:
      'Health Connect gibt nur die 30 Tage vor dem Verbinden frei. Für mehr erlaubst du dieser App dort den Zugriff auf frühere Daten.',
    appleHealth:
      'Apple Health gibt nur einen Teil deines Verlaufs frei. Für ältere Daten erweiterst du dort den Zugriff dieser App.',
  },
  noBackground:
    'Daten kommen nur an, wenn du die App öffnest. Erlaube in Health Connect den Zugriff im Hintergrund, damit sie auch zwischendurch importiert.',
  heartRate: {
    title: 'Herzfrequenz über den Tag',
    mean: 'im Mittel {{mean}}',
    allDays: 'Alle Tage anzeigen',
    minBpm: 'Tiefster Wert',
    meanBpm: 'Mittel',
    maxBpm: 'Höchster Wert',
    order: 'Muss zwischen dem tiefsten und dem höchsten Wert liegen.',
    legend:
      'Die Balken reichen vom tiefsten zum höchsten Wert, auch beim Sport. Punkte zeigen das Mittel, insgesamt {{mean}}.',
    chart: 'Herzfrequenz, {{range}}. Von {{least}} bis {{most}} Schlägen pro Minute.',
  },
  refusals: {
    healthStoreUnreachable: 'Die Health-App hat nicht geantwortet. Versuche es gleich noch einmal.',
  },
};
