export const en = {
  add: 'Add entry',
  kinds: { activity: 'Steps', sleep: 'Sleep', body: 'Weight', heart: 'Blood pressure' },
  full: {
    title: 'The phone’s storage is full',
    message: 'Your entries are safe. Until you free some storage, new readings cannot be saved.',
  },
};

export const de: typeof en = {
  add: 'Neuer Eintrag',
  kinds: { activity: 'Schritte', sleep: 'Schlaf', body: 'Gewicht', heart: 'Blutdruck' },
  full: {
    title: 'Der Speicher ist voll',
    message:
      'Deine Einträge sind sicher. Bis du Speicher freigibst, lassen sich neue Messwerte nicht speichern.',
  },
};
