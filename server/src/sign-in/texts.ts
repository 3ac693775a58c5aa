const en = {
  appName: 'Activity Body Tracker',
  title: { sync: 'Sign in', erase: 'Delete your account' },
  intro: {
    sync: 'Back up your diary and use it on any phone. We send you a code, so there is no password.',
    erase: 'Enter the address of your account. We send you a code to make sure it is you.',
  },
  email: 'E-mail address',
  consent:
    'I agree that my health data (profile, activity, sleep, body values, blood pressure, heart rate and habits) is stored on this server in Germany for backup and sync. I can withdraw this at any time by deleting my account in the app.',
  age: 'I am at least 16, or a parent or guardian agrees.',
  sendCode: 'Send code',
  privacy: 'Privacy notice',
  codeTitle: 'Check your mail',
  sentTo: (email: string) => `We sent an 8-digit code to ${email}. It is valid for 10 minutes.`,
  code: 'Code',
  submit: { sync: 'Sign in', erase: 'Delete all my data' },
  noMail: 'No mail? Look in your spam folder.',
  startAgain: 'Change the address or get a new code',
  problems: {
    email: 'Enter an e-mail address, such as name@example.org.',
    consent: 'An account needs your agreement. Without one, the app works on your phone alone.',
    age: 'Confirm this to go on.',
    wrongCode: 'That is not the code we sent. Check the newest mail and try again.',
    expiredCode: 'That code has expired or was tried too often. Ask for a new one.',
  },
  failureTitle: 'That did not work',
  failures: {
    malformed: 'This link is not valid. Close this page and start again in the app.',
    tooMany: 'There were too many attempts. Try again in an hour.',
    unavailable: 'Signing in is not possible just now. Close this page and try again later.',
  },
  mail: {
    subject: 'Your code for Activity Body Tracker',
    body: (code: string, host: string) =>
      `Your code is ${code}\n\nIt is valid for 10 minutes. Enter it only at ${host}, and pass it on to nobody. If you did not ask for it, you can ignore this mail.`,
  },
};

const de: typeof en = {
  appName: en.appName,
  title: { sync: 'Anmelden', erase: 'Konto löschen' },
  intro: {
    sync: 'Sichere dein Tagebuch und nutze es auf jedem Handy. Wir schicken dir einen Code, ein Passwort brauchst du nicht.',
    erase:
      'Gib die Adresse deines Kontos ein. Wir schicken dir einen Code, um sicherzugehen, dass du es bist.',
  },
  email: 'E-Mail-Adresse',
  consent:
    'Ich willige ein, dass meine Gesundheitsdaten (Profil, Aktivität, Schlaf, Körperwerte, Blutdruck, Herzfrequenz und Gewohnheiten) zur Sicherung und Synchronisierung auf diesem Server in Deutschland gespeichert werden. Das kann ich jederzeit widerrufen, indem ich mein Konto in der App lösche.',
  age: 'Ich bin mindestens 16, oder meine Erziehungsberechtigten sind einverstanden.',
  sendCode: 'Code senden',
  privacy: 'Datenschutzhinweise',
  codeTitle: 'Schau in dein Postfach',
  sentTo: (email) => `Wir haben einen 8-stelligen Code an ${email} geschickt. Er gilt 10 Minuten.`,
  code: 'Code',
  submit: { sync: 'Anmelden', erase: 'Alle meine Daten löschen' },
  noMail: 'Keine Mail? Schau im Spam-Ordner nach.',
  startAgain: 'Adresse ändern oder neuen Code anfordern',
  problems: {
    email: 'Gib eine E-Mail-Adresse ein, etwa name@example.org.',
    consent: 'Ein Konto braucht deine Einwilligung. Ohne Konto läuft die App nur auf deinem Handy.',
    age: 'Bestätige das, um fortzufahren.',
    wrongCode: 'Der Code stimmt nicht. Schau in die neueste Mail und versuch es noch einmal.',
    expiredCode: 'Der Code ist abgelaufen oder wurde zu oft versucht. Fordere einen neuen an.',
  },
  failureTitle: 'Das hat nicht geklappt',
  failures: {
    malformed: 'Dieser Link ist ungültig. Schließe die Seite und beginne in der App von vorn.',
    tooMany: 'Das waren zu viele Versuche. Probier es in einer Stunde wieder.',
    unavailable:
      'Die Anmeldung ist gerade nicht möglich. Schließe die Seite und versuch es später.',
  },
  mail: {
    subject: 'Dein Code für Activity Body Tracker',
    body: (code, host) =>
      `Dein Code lautet ${code}\n\nEr gilt 10 Minuten. Gib ihn nur auf ${host} ein und an niemanden weiter. Wenn du ihn nicht angefordert hast, kannst du diese Mail ignorieren.`,
  },
};

export const TEXTS = { en, de };
export type Texts = typeof en;
