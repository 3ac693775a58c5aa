export const en = {
  born: 'born {{date}}',
  stepGoal: 'Step goal',
  stepGoalHint: 'Steps a day. A little above what you walk now works best.',
  companion: 'Companion',
  display: 'Display',
  language: 'Language',
  languages: { system: 'System', en: 'English', de: 'Deutsch' },
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  textSize: 'Text size',
  textSizes: { system: 'System', large: 'Large', largest: 'Largest' },
  privacy: 'Privacy',
  wipe: {
    title: 'Delete all local data',
    message:
      'This removes your profile and all entries, habits, alarms and paired devices from this phone. It cannot be undone.',
    confirm: 'Delete everything',
  },
  about: {
    title: 'Privacy, sources and limits',
    sections: {
      diary: {
        title: 'A diary, not a doctor',
        text: 'This app keeps your measurements and sets them beside published ranges. It gives no diagnosis, does not watch over you and can miss readings. If you feel unwell, get medical help, whatever the numbers say. In an emergency, call 112 or your local emergency number.\n\nThe ranges do not apply in pregnancy. Distance, calories, sleep stages and a scale’s body values are estimates.',
      },
      privacy: {
        title: 'Your data',
        text: 'Without an account, nothing leaves this phone, not even in its automatic backups. So make a backup in Settings before you change phones.\n\nWith an account, your entries are also kept on our server in Germany, under German and EU data protection law. There are no adverts and no trackers. You can export or delete everything in Settings at any time.',
      },
      sources: {
        title: 'Where the ranges come from',
        text: 'Blood pressure: the categories of the American Heart Association. European guidelines draw some lines differently.\n\nBMI: the usual adult limits; under 18, Cole and Lobstein (2012).\n\nBody fat: Gallagher and others (2000); under 18, McCarthy and others (2006).\n\nMuscle, water and bone: scale makers’ tables, for want of a medical standard.\n\nSleep: Hirshkowitz and others (2015); under 18, Paruthi and others (2016).\n\nThe goal of 8,000 steps: Paluch and others (2022).',
      },
    },
  },
};

export const de: typeof en = {
  born: 'geboren am {{date}}',
  stepGoal: 'Schrittziel',
  stepGoalHint: 'Schritte am Tag. Am besten etwas mehr, als du jetzt gehst.',
  companion: 'Begleiter',
  display: 'Anzeige',
  language: 'Sprache',
  languages: en.languages,
  theme: 'Design',
  themes: { system: 'System', light: 'Hell', dark: 'Dunkel' },
  textSize: 'Schriftgröße',
  textSizes: { system: 'System', large: 'Groß', largest: 'Sehr groß' },
  privacy: 'Datenschutz',
  wipe: {
    title: 'Alle lokalen Daten löschen',
    message:
      'Dein Profil und alle Einträge, Gewohnheiten, Wecker und gekoppelten Geräte werden von diesem Handy entfernt. Das lässt sich nicht rückgängig machen.',
    confirm: 'Alles löschen',
  },
  about: {
    title: 'Datenschutz, Quellen und Grenzen',
    sections: {
      diary: {
        title: 'Ein Tagebuch, keine Arztpraxis',
        text: 'Diese App sammelt deine Messwerte und stellt sie neben veröffentlichte Bereiche. Sie stellt keine Diagnose, wacht nicht über dich und kann Messungen verpassen. Wenn du dich unwohl fühlst, hol dir ärztliche Hilfe, egal was die Zahlen sagen. Wähle im Notfall die 112 oder den örtlichen Notruf.\n\nIn der Schwangerschaft gelten die Bereiche nicht. Strecke, Kalorien, Schlafphasen und die Körperwerte einer Waage sind Schätzungen.',
      },
      privacy: {
        title: 'Deine Daten',
        text: 'Ohne Konto verlässt nichts dieses Handy, auch nicht über seine automatischen Backups. Erstelle deshalb vor einem Handywechsel in den Einstellungen eine Sicherung.\n\nMit Konto liegen deine Einträge zusätzlich auf unserem Server in Deutschland, nach deutschem und europäischem Datenschutzrecht. Es gibt keine Werbung und kein Tracking. In den Einstellungen kannst du jederzeit alles exportieren oder löschen.',
      },
      sources: {
        title: 'Woher die Bereiche stammen',
        text: 'Blutdruck: die Kategorien der American Heart Association. Europäische Leitlinien ziehen manche Grenzen anders.\n\nBMI: die üblichen Grenzen für Erwachsene; unter 18 Cole und Lobstein (2012).\n\nKörperfett: Gallagher u. a. (2000); unter 18 McCarthy u. a. (2006).\n\nMuskeln, Wasser und Knochen: Tabellen von Waagen\u00ADherstellern, da ein medizinischer Standard fehlt.\n\nSchlaf: Hirshkowitz u. a. (2015); unter 18 Paruthi u. a. (2016).\n\nDas Ziel von 8.000 Schritten: Paluch u. a. (2022).',
      },
    },
  },
};
