import type { FileFault, SkipReason } from '@abt/engine';

export const en = {
  title: 'Your data',
  import: 'Import a file',
  importHint: 'From another app or your own table',
  restore: 'Restore a backup',
  backUp: 'Save a backup',
  lastBackup: 'Last backup: {{day}}',
  noBackup: 'No backup yet',
  backupMessage:
    'One file with all your entries, habits and settings. It is not encrypted, so keep it in a safe place away from this phone.',
  backupAction: 'Choose where to save it',
  saved: {
    title: 'Did you save the file?',
    message: 'The phone does not tell the app. If you did, today counts as your last backup.',
    yes: 'Yes, it is saved',
    no: 'Not yet',
  },
  nudge: 'Your diary is only on this phone. A backup keeps it safe if the phone gets lost.',
  later: 'Later',

  export: 'Export as CSV',
  exportHint: 'For a spreadsheet',
  exportAction: 'Export',
  exportWhat: 'What to export',
  everything: 'Everything, as a zip',
  spreadsheet: 'Language of your spreadsheet',
  languages: { en: 'English', de: 'German' },
  dialects: {
    en: 'Numbers like 81.5, with commas between columns.',
    de: 'Numbers like 81,5, with semicolons between columns.',
  },

  importTitle: 'Bring your history along',
  importMessage:
    'Choose the file that another app exported, as it is or in its zip. You see what is in it before anything is saved.',
  restoreTitle: 'Carry on where you left off',
  restoreMessage:
    'Choose the backup that you saved from this app. Its name ends in “backup.zip”. It is checked before anything changes.',
  worksWith: 'Works with',
  otherApps: 'Other apps',
  apps: 'Apple Health, Withings, Google Fit, Samsung Health, Fitbit, Zepp Life, Garmin, OMRON, beurer, Renpho, openScale, Blood pressure monitor',
  ownTables: 'Your own tables',
  ownTablesHint: 'Saved as CSV, with a date and weight, blood pressure, steps or sleep times',
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  reading: 'Reading the file',
  storing: 'Saving',
  preparing: 'Preparing the file',
  undoing: 'Undoing the import',
  unchanged: 'Nothing was changed',
  interrupted: {
    title: 'The import was interrupted',
    message: 'Nothing from “{{fileName}}” was saved. Your diary is as it was.',
    dismiss: 'Dismiss',
    retry: 'Import again',
  },

  kinds: {
    activityDay: 'Steps',
    sleepSession: 'Sleep',
    bodyMeasurement: 'Weight',
    pressureReading: 'Blood pressure',
    heartRateDay: 'Heart rate',
    userHabit: 'Habits',
  },
  verdicts: {
    new: '{{number}} new',
    completed: '{{number}} to update',
    known: '{{number}} already here',
    deleted: '{{number}} that you deleted',
  },
  table: 'A table',
  bringBack_one: 'Bring back 1 deleted entry',
  bringBack_other: 'Bring back {{number}} deleted entries',
  importCount_one: 'Import 1 entry',
  importCount_other: 'Import {{number}} entries',
  nothingNew: 'This file has nothing new for your diary.',
  nothingFound: 'No measurement in this file could be used.',
  skipped: 'Skipped',
  lines_one: 'Line {{lines}}',
  lines_other: 'Lines {{lines}}',
  items_one: 'Entry {{lines}}',
  items_other: 'Entries {{lines}}',
  moreSkipped: 'Further lines and files',
  unreadColumns: 'Columns that are not imported',
  skipReasons: {
    unreadableTime: 'Date or time missing or unreadable',
    unreadableNumber: 'Number unreadable',
    outOfRange: 'Value outside the possible range',
    inFuture: 'Date in the future',
    noMeasurement: 'No steps, sleep, weight or blood pressure',
    noPressurePair: 'One of the two pressure values is missing',
    sleepLength: 'Sleep of no length, or over 16 hours',
    sleepWithoutTimes: 'Sleep without bed and wake times',
    fatWithoutWeight: 'Body fat without a weight on that day',
    repeatedWeight: 'Repeats the weight of the day before',
    otherPerson: 'Someone else’s',
    extraCells: 'More commas than the table has columns',
    valueLeftOut: 'Imported without a detail that cannot be right',
    cutOff: 'The file breaks off here. Export it again for the rest',
    unknownFile: 'File not recognised',
  } satisfies Record<SkipReason, string>,

  questions: {
    dateOrder: {
      title: 'Which date is this?',
      message: 'Line {{line}} says “{{example}}”. Your answer applies to all dates in the file.',
    },
    massUnit: {
      title: 'Which unit are the weights in?',
      message: 'Line {{line}} says “{{example}}” and names no unit.',
    },
    column: {
      title: 'What is in column “{{column}}”?',
      message: 'From line {{line}} on, it says: {{example}}',
    },
    valueColumn: {
      title: 'Which column has your values?',
      message: 'Several columns could hold them. The others are left out.',
    },
    stageUnit: {
      title: 'Which unit are the sleep stages in?',
      message: 'The table names no unit. {{example}}',
    },
    awakeUnit: {
      title: 'Which unit is the time awake in?',
      message: 'It can differ from that of the sleep stages. {{example}}',
    },
    stepRows: {
      title: 'How do a day’s steps count?',
      message: 'The day in line {{line}} has several rows: {{example}}',
    },
    spans: {
      title: 'Is this table about sleep?',
      message: 'Line {{line}} names only a start and an end: {{example}}',
    },
    person: {
      title: 'Which of these is you?',
      message: 'The column “{{example}}” suggests that several people share this file.',
    },
  },
  answers: {
    dayFirst: 'Day first',
    monthFirst: 'Month first',
    yearFirst: 'Year first',
    kg: 'Kilograms (kg)',
    lb: 'Pounds (lb)',
    st: 'Stones (st)',
    h: 'Hours',
    min: 'Minutes',
    weight: 'Weight',
    steps: 'Steps',
    systolic: 'Systolic pressure',
    diastolic: 'Diastolic pressure',
    pulse: 'Pulse',
    pressure: 'Blood pressure, like 120/80',
    fat: 'Body fat',
    muscle: 'Muscle',
    water: 'Water',
    bone: 'Bone mass',
    other: 'Something else: leave it out',
    add: 'Add the rows up',
    largest: 'Take the largest',
    sleep: 'Yes, bed and wake times',
  },
  everyone: 'All of them are me',
  rows_one: '1 row',
  rows_other: '{{number}} rows',

  imported_one: '1 entry imported',
  imported_other: '{{number}} entries imported',
  importedMessage:
    'Your charts are up to date. You can undo this in Settings until your next import.',
  importedBeforeProfile: 'Only a few details about you are still missing.',
  continue: 'Continue',
  undo: 'Undo import',
  undoLast: 'Undo the last import',
  undoMessage_one:
    'This takes back the entry from “{{fileName}}”, unless you have edited it since.',
  undoMessage_other:
    'This takes back the {{number}} entries from “{{fileName}}”. Any that you have edited since stay.',
  undone: 'Import undone',

  backupOf: 'Backup of {{date}}',
  backupIntact: 'Checked and complete',
  mergeMessage:
    'Restoring adds to what is on this phone. Where both have an entry, the later change counts, even if it was a deletion.',
  restoreAction: 'Restore',
  restored: 'Backup restored',
  restoredCount_one: '1 entry was added or brought up to date.',
  restoredCount_other: '{{number}} entries were added or brought up to date.',
  restoredNothing: 'This phone already had everything in the backup.',

  refusals: {
    fileEmpty: 'This file is empty. Export it again.',
    fileUnknown:
      'This file was not recognised. Choose a health app’s export, a backup, or a CSV table with a full date and a measurement in each row.',
    fileIsWorkbook: 'This is a spreadsheet workbook. Save it as CSV, and choose that file.',
    fileTooLarge:
      'This file is too large. A table can have 64 MB and a million rows, and a whole export 20 GB. Split it into parts.',
    lineTooLong: 'A line of this file is far too long for a table or an export.',
    brokenQuote: 'A quotation mark is out of place. Correct that line, and try again.',
    jsonDamaged: 'This is not valid JSON. The file is cut off or was edited. Export it again.',
    zipDamaged: 'This zip file is damaged or incomplete. Copy or download it again.',
    zipLocked:
      'This zip file has a password, or is packed in an unusual way. Unpack it first, and choose the files inside one by one.',
    backupDamaged: 'This backup is damaged or incomplete. Try another copy of it.',
    backupNewer: 'This backup is from a newer version of the app. Update the app to restore it.',
  } satisfies Record<FileFault, string>,
};

export const de: typeof en = {
  title: 'Deine Daten',
  import: 'Datei importieren',
  importHint: 'Aus einer anderen App oder deiner eigenen Tabelle',
  restore: 'Sicherung einspielen',
  backUp: 'Sicherung speichern',
  lastBackup: 'Letzte Sicherung: {{day}}',
  noBackup: 'Noch keine Sicherung',
  backupMessage:
    'Eine Datei mit all deinen Einträgen, Gewohnheiten und Einstellungen. Sie ist nicht verschlüsselt. Bewahre sie also sicher und nicht nur auf diesem Handy auf.',
  backupAction: 'Speicherort wählen',
  saved: {
    title: 'Hast du die Datei gespeichert?',
    message:
      'Das Handy verrät es der App nicht. Wenn ja, gilt heute als Tag deiner letzten Sicherung.',
    yes: 'Ja, ist gespeichert',
    no: 'Noch nicht',
  },
  nudge:
    'Dein Tagebuch liegt nur auf diesem Handy. Mit einer Sicherung bleibt es dir, auch wenn das Handy verloren geht.',
  later: 'Später',

  export: 'Als CSV exportieren',
  exportHint: 'Für Excel und andere Tabellen',
  exportAction: 'Exportieren',
  exportWhat: 'Was exportiert wird',
  everything: 'Alles, als Zip-Datei',
  spreadsheet: 'Sprache deines Tabellen\u00ADprogramms',
  languages: { en: 'Englisch', de: 'Deutsch' },
  dialects: {
    en: 'Zahlen wie 81.5, mit Komma zwischen den Spalten.',
    de: 'Zahlen wie 81,5, mit Semikolon zwischen den Spalten.',
  },

  importTitle: 'Bring deine Werte mit',
  importMessage:
    'Wähle die Datei, die eine andere App exportiert hat, einzeln oder als Zip. Bevor etwas gespeichert wird, siehst du, was drinsteht.',
  restoreTitle: 'Mach weiter, wo du warst',
  restoreMessage:
    'Wähle die Sicherung, die du mit dieser App gespeichert hast. Ihr Name endet auf „backup.zip“. Sie wird geprüft, bevor sich etwas ändert.',
  worksWith: 'Funktioniert mit',
  otherApps: 'Anderen Apps',
  apps: en.apps,
  ownTables: 'Eigenen Tabellen',
  ownTablesHint:
    'Als CSV gespeichert, mit Datum und Gewicht, Blutdruck, Schritten oder Schlafzeiten',
  choose: 'Datei wählen',
  chooseAnother: 'Andere Datei wählen',
  reading: 'Datei wird gelesen',
  storing: 'Wird gespeichert',
  preparing: 'Datei wird erstellt',
  undoing: 'Import wird entfernt',
  unchanged: 'Nichts wurde verändert',
  interrupted: {
    title: 'Der Import wurde unterbrochen',
    message: 'Aus „{{fileName}}“ wurde nichts gespeichert. Dein Tagebuch ist unverändert.',
    dismiss: 'Ausblenden',
    retry: 'Neu importieren',
  },

  kinds: {
    activityDay: 'Schritte',
    sleepSession: 'Schlaf',
    bodyMeasurement: 'Gewicht',
    pressureReading: 'Blutdruck',
    heartRateDay: 'Herzfrequenz',
    userHabit: 'Gewohnheiten',
  },
  verdicts: {
    new: '{{number}} neu',
    completed: '{{number}} zu ergänzen',
    known: '{{number}} schon da',
    deleted: '{{number}} von dir gelöscht',
  },
  table: 'Eine Tabelle',
  bringBack_one: '1 gelöschten Eintrag zurückholen',
  bringBack_other: '{{number}} gelöschte Einträge zurückholen',
  importCount_one: '1 Eintrag importieren',
  importCount_other: '{{number}} Einträge importieren',
  nothingNew: 'Diese Datei enthält nichts Neues für dein Tagebuch.',
  nothingFound: 'Kein Messwert aus dieser Datei ließ sich verwenden.',
  skipped: 'Übersprungen',
  lines_one: 'Zeile {{lines}}',
  lines_other: 'Zeilen {{lines}}',
  items_one: 'Eintrag {{lines}}',
  items_other: 'Einträge {{lines}}',
  moreSkipped: 'Weitere Zeilen und Dateien',
  unreadColumns: 'Spalten, die nicht importiert werden',
  skipReasons: {
    unreadableTime: 'Datum oder Uhrzeit fehlt oder ist unlesbar',
    unreadableNumber: 'Zahl unlesbar',
    outOfRange: 'Wert außerhalb des möglichen Bereichs',
    inFuture: 'Datum in der Zukunft',
    noMeasurement: 'Weder Schritte noch Schlaf, Gewicht oder Blutdruck',
    noPressurePair: 'Einer der beiden Blutdruckwerte fehlt',
    sleepLength: 'Schlaf ohne Dauer oder über 16 Stunden',
    sleepWithoutTimes: 'Schlaf ohne Anfang und Ende',
    fatWithoutWeight: 'Körperfett ohne Gewicht am selben Tag',
    repeatedWeight: 'Wiederholt das Gewicht vom Vortag',
    otherPerson: 'Von jemand anderem',
    extraCells: 'Mehr Kommas, als die Tabelle Spalten hat',
    valueLeftOut: 'Ohne eine Angabe importiert, die nicht stimmen kann',
    cutOff: 'Hier bricht die Datei ab. Exportiere sie für den Rest erneut',
    unknownFile: 'Datei nicht erkannt',
  },

  questions: {
    dateOrder: {
      title: 'Welches Datum ist das?',
      message:
        'In Zeile {{line}} steht „{{example}}“. Deine Antwort gilt für jedes Datum in der Datei.',
    },
    massUnit: {
      title: 'In welcher Einheit steht das Gewicht?',
      message: 'In Zeile {{line}} steht „{{example}}“ ohne Einheit.',
    },
    column: {
      title: 'Was steht in Spalte „{{column}}“?',
      message: 'Ab Zeile {{line}} steht dort: {{example}}',
    },
    valueColumn: {
      title: 'In welcher Spalte stehen deine Werte?',
      message: 'Mehrere Spalten kommen infrage. Die anderen werden weggelassen.',
    },
    stageUnit: {
      title: 'In welcher Einheit stehen die Schlafphasen?',
      message: 'Die Tabelle nennt keine Einheit. {{example}}',
    },
    awakeUnit: {
      title: 'In welcher Einheit steht die Wachzeit?',
      message: 'Sie kann eine andere sein als bei den Schlafphasen. {{example}}',
    },
    stepRows: {
      title: 'Wie zählen die Schritte eines Tages?',
      message: 'Der Tag in Zeile {{line}} kommt mehrmals vor: {{example}}',
    },
    spans: {
      title: 'Geht es in dieser Tabelle um Schlaf?',
      message: 'Zeile {{line}} nennt nur Anfang und Ende: {{example}}',
    },
    person: {
      title: 'Wer davon bist du?',
      message: 'Der Spalte „{{example}}“ nach teilen sich mehrere Personen diese Datei.',
    },
  },
  answers: {
    dayFirst: 'Tag zuerst',
    monthFirst: 'Monat zuerst',
    yearFirst: 'Jahr zuerst',
    kg: 'Kilogramm (kg)',
    lb: 'Pounds (lb)',
    st: 'Stones (st)',
    h: 'Stunden',
    min: 'Minuten',
    weight: 'Gewicht',
    steps: 'Schritte',
    systolic: 'Systolischer Druck',
    diastolic: 'Diastolischer Druck',
    pulse: 'Puls',
    pressure: 'Blutdruck, etwa 120/80',
    fat: 'Körperfett',
    muscle: 'Muskeln',
    water: 'Wasser',
    bone: 'Knochenmasse',
    other: 'Etwas anderes: weglassen',
    add: 'Zeilen addieren',
    largest: 'Den größten Wert nehmen',
    sleep: 'Ja, um Schlafzeiten',
  },
  everyone: 'Das bin alles ich',
  rows_one: '1 Zeile',
  rows_other: '{{number}} Zeilen',

  imported_one: '1 Eintrag importiert',
  imported_other: '{{number}} Einträge importiert',
  importedMessage:
    'Deine Diagramme sind aktuell. Bis zum nächsten Import kannst du das in den Einstellungen rückgängig machen.',
  importedBeforeProfile: 'Jetzt fehlen nur noch ein paar Angaben zu dir.',
  continue: 'Weiter',
  undo: 'Import rückgängig machen',
  undoLast: 'Letzten Import rückgängig machen',
  undoMessage_one:
    'Das nimmt den Eintrag aus „{{fileName}}“ zurück, falls du ihn seitdem nicht bearbeitet hast.',
  undoMessage_other:
    'Das nimmt die {{number}} Einträge aus „{{fileName}}“ zurück. Was du seitdem bearbeitet hast, bleibt.',
  undone: 'Import rückgängig gemacht',

  backupOf: 'Sicherung vom {{date}}',
  backupIntact: 'Geprüft und vollständig',
  mergeMessage:
    'Die Sicherung ergänzt, was auf diesem Handy ist. Gibt es einen Eintrag in beiden, zählt die spätere Änderung, auch wenn er dabei gelöscht wurde.',
  restoreAction: 'Einspielen',
  restored: 'Sicherung eingespielt',
  restoredCount_one: '1 Eintrag wurde ergänzt oder aktualisiert.',
  restoredCount_other: '{{number}} Einträge wurden ergänzt oder aktualisiert.',
  restoredNothing: 'Alles aus der Sicherung war schon auf diesem Handy.',

  refusals: {
    fileEmpty: 'Diese Datei ist leer. Exportiere sie erneut.',
    fileUnknown:
      'Diese Datei wurde nicht erkannt. Wähle den Export einer Gesundheits-App, eine Sicherung oder eine CSV-Tabelle mit vollständigem Datum und einem Messwert in jeder Zeile.',
    fileIsWorkbook: 'Das ist eine Arbeitsmappe. Speichere sie als CSV und wähle dann diese Datei.',
    fileTooLarge:
      'Diese Datei ist zu groß. Eine Tabelle darf 64 MB und eine Million Zeilen haben, ein ganzer Export 20 GB. Teile sie auf.',
    lineTooLong: 'Eine Zeile dieser Datei ist viel zu lang für eine Tabelle oder einen Export.',
    brokenQuote:
      'Ein Anführungs\u00ADzeichen steht an der falschen Stelle. Korrigiere die Zeile und versuche es erneut.',
    jsonDamaged:
      'Das ist kein gültiges JSON. Die Datei ist abgeschnitten oder wurde bearbeitet. Exportiere sie erneut.',
    zipDamaged:
      'Diese Zip-Datei ist beschädigt oder unvollständig. Kopiere oder lade sie noch einmal.',
    zipLocked:
      'Diese Zip-Datei hat ein Passwort oder ist ungewöhnlich gepackt. Entpacke sie zuerst und wähle die Dateien darin einzeln.',
    backupDamaged:
      'Diese Sicherung ist beschädigt oder unvollständig. Versuche es mit einer anderen Kopie.',
    backupNewer:
      'Diese Sicherung stammt von einer neueren Version der App. Aktualisiere die App, um sie einzuspielen.',
  },
};
