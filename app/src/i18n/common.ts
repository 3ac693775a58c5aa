export const en = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  delete: 'Delete',
  undo: 'Undo',
  retry: 'Try again',
  done: 'Done',
  openSettings: 'Open settings',
  deleted: 'Entry deleted',
  failed:
    'That did not work, and nothing was changed. Check that the phone has free storage, then try again.',
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  am: 'AM',
  pm: 'PM',
  tabs: { Today: 'Today', Habits: 'Habits', Devices: 'Devices', Settings: 'Settings' },
  startup: {
    title: 'The app could not start',
    failed:
      'Your diary could not be prepared for this version of the app. It is unchanged, and nothing is lost. Free some storage and try again.',
    newerDatabase:
      'Your diary was saved by a newer version of the app. It is unchanged. Update the app to open it.',
    unknown:
      'Your diary could not be opened. Nothing was deleted. Try again, or restart the phone.',
  },
  crash: {
    sorry: 'Sorry',
    title: 'This could not be shown',
    message: 'Your entries are safe. Try again, or go back.',
  },
  form: {
    range: 'Enter a number from {{min}} to {{max}}.',
    wholeRange: 'Enter a whole number from {{min}} to {{max}}.',
    time: 'Enter a time, such as 7:30.',
    tooLong: 'Use at most {{max}} characters.',
    discardTitle: 'Discard what you typed?',
    discardMessage: 'It has not been saved yet.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  unit: {
    mass: { metric: 'kg', imperial: 'lb' },
    distance: { metric: 'km', imperial: 'mi' },
    cm: 'cm',
    ft: 'ft',
    in: 'in',
    hour: 'h',
    minute: 'min',
    kcal: 'kcal',
    percent: '%',
    mmHg: 'mmHg',
    bpm: 'bpm',
  },
  refusals: {
    inFuture: 'That time is still to come. Choose now or earlier.',
    gone: 'This entry has been deleted in the meantime.',
  },
};

export const de: typeof en = {
  back: 'Zurück',
  close: 'Schließen',
  cancel: 'Abbrechen',
  save: 'Speichern',
  delete: 'Löschen',
  undo: 'Rückgängig',
  retry: 'Erneut versuchen',
  done: 'Fertig',
  openSettings: 'Einstellungen öffnen',
  deleted: 'Eintrag gelöscht',
  failed:
    'Das hat nicht geklappt, und nichts wurde verändert. Prüfe, ob dein Handy noch freien Speicher hat, und versuche es erneut.',
  today: 'Heute',
  yesterday: 'Gestern',
  tomorrow: 'Morgen',
  am: 'AM',
  pm: 'PM',
  tabs: { Today: 'Heute', Habits: 'Gewohnheiten', Devices: 'Geräte', Settings: 'Einstellungen' },
  startup: {
    title: 'Die App konnte nicht starten',
    failed:
      'Dein Tagebuch ließ sich nicht für diese Version der App vorbereiten. Es ist unverändert, nichts ist verloren. Gib etwas Speicher frei und versuche es erneut.',
    newerDatabase:
      'Dein Tagebuch stammt von einer neueren Version der App. Es ist unverändert. Aktualisiere die App, um es zu öffnen.',
    unknown:
      'Dein Tagebuch ließ sich nicht öffnen. Nichts wurde gelöscht. Versuche es erneut oder starte das Handy neu.',
  },
  crash: {
    sorry: 'Entschuldigung',
    title: 'Das ließ sich nicht anzeigen',
    message: 'Deine Einträge sind sicher. Versuche es erneut oder geh zurück.',
  },
  form: {
    range: 'Gib eine Zahl von {{min}} bis {{max}} ein.',
    wholeRange: 'Gib eine ganze Zahl von {{min}} bis {{max}} ein.',
    time: 'Gib eine Uhrzeit ein, etwa 7:30.',
    tooLong: 'Verwende höchstens {{max}} Zeichen.',
    discardTitle: 'Eingabe verwerfen?',
    discardMessage: 'Sie ist noch nicht gespeichert.',
    discard: 'Verwerfen',
    keepEditing: 'Weiter bearbeiten',
  },
  unit: { ...en.unit, bpm: '/min' },
  refusals: {
    inFuture: 'Dieser Zeitpunkt liegt in der Zukunft. Wähle jetzt oder früher.',
    gone: 'Dieser Eintrag wurde inzwischen gelöscht.',
  },
};
