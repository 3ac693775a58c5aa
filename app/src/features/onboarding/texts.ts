export const en = {
  welcome: 'Welcome',
  headline: 'Look after your body in half a minute a day',
  promise: {
    track: 'Steps, sleep, weight and blood pressure in one diary.',
    habits: 'Small habits, and a companion that cheers you on.',
    privacy: 'No account needed. Your entries stay on this phone.',
  },
  useLocally: 'Use locally',
  aboutYou: 'About you',
  why: 'A few facts, so that distance, BMI and reference ranges fit you.',
  start: 'Get started',
};

export const de: typeof en = {
  welcome: 'Willkommen',
  headline: 'Eine halbe Minute am Tag für deinen Körper',
  promise: {
    track: 'Schritte, Schlaf, Gewicht und Blutdruck in einem Tagebuch.',
    habits: 'Kleine Gewohnheiten und ein Begleiter, der dich anfeuert.',
    privacy: 'Kein Konto nötig. Deine Einträge bleiben auf diesem Handy.',
  },
  useLocally: 'Ohne Konto nutzen',
  aboutYou: 'Über dich',
  why: 'Ein paar Angaben, damit Strecke, BMI und Referenzbereiche zu dir passen.',
  start: 'Los geht’s',
};
