export const en = {
  add: 'Add entry',
  kinds: { activity: 'Steps', sleep: 'Sleep', body: 'Weight', heart: 'Blood pressure' },
};

export const de: typeof en = {
  add: 'Neuer Eintrag',
  kinds: { activity: 'Schritte', sleep: 'Schlaf', body: 'Gewicht', heart: 'Blutdruck' },
};
