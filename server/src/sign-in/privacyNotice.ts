/** Stored with each consent. Change it whenever the consent or this notice changes. */
export const CONSENT_VERSION = '2027-01';

/** Each section's text by its heading. */
export const PRIVACY_NOTICE = {
  en: (operator: string) => ({
    'Who is responsible': operator,
    'What is stored':
      'Your e-mail address, the time of your consent, and what you keep in the app: profile, measurements with their notes, habits, alarm times and the names of your devices.',
    Why: 'Only to back up your diary and keep your phones in step. Health data is stored on the basis of your explicit consent (Art. 6(1)(a) and 9(2)(a) GDPR). You need no account to use the app. There are no adverts, trackers, cookies or automated decisions.',
    'Where, and who sees it':
      'On servers in Germany. It is passed to nobody but the providers that run those servers and send the code for us.',
    'For how long':
      'Until you choose “Request deletion of all my data” in the app. It is then erased at once, and leaves the backups within 30 days. An unfinished sign-in is removed within an hour. To prevent abuse, keyed hashes of your IP address, e-mail address and account ID are kept for up to 25 hours (Art. 6(1)(f) GDPR).',
    'Your rights':
      'You can ask for access, correction, erasure, restriction and a copy of your data, object to its processing, and complain to a data protection authority. You can withdraw your consent at any time; what was done before stays lawful. The app exports and deletes everything under Settings.',
  }),
  de: (operator: string) => ({
    'Wer verantwortlich ist': operator,
    'Was gespeichert wird':
      'Deine E-Mail-Adresse, der Zeitpunkt deiner Einwilligung und was du in der App festhältst: Profil, Messwerte samt Notizen, Gewohnheiten, Weckzeiten und die Namen deiner Geräte.',
    Wozu: 'Nur, um dein Tagebuch zu sichern und deine Handys abzugleichen. Gesundheitsdaten speichern wir aufgrund deiner ausdrücklichen Einwilligung (Art. 6 Abs. 1 a und Art. 9 Abs. 2 a DSGVO). Die App kannst du auch ohne Konto nutzen. Es gibt keine Werbung, kein Tracking, keine Cookies und keine automatisierten Entscheidungen.',
    'Wo, und wer es sieht':
      'Auf Servern in Deutschland. Die Daten gehen an niemanden außer an die Dienstleister, die für uns diese Server betreiben und den Code verschicken.',
    'Wie lange':
      'Bis du in der App „Löschung aller meiner Daten anfordern“ wählst. Dann werden sie sofort gelöscht und verschwinden binnen 30 Tagen aus den Sicherungen. Eine nicht beendete Anmeldung wird binnen einer Stunde entfernt. Zum Schutz vor Missbrauch bleiben Hashwerte deiner IP-Adresse, E-Mail-Adresse und Konto-ID bis zu 25 Stunden gespeichert (Art. 6 Abs. 1 f DSGVO).',
    'Deine Rechte':
      'Du kannst Auskunft, Berichtigung, Löschung, Einschränkung und eine Kopie deiner Daten verlangen, der Verarbeitung widersprechen und dich bei einer Datenschutzbehörde beschweren. Deine Einwilligung kannst du jederzeit widerrufen; was bis dahin geschah, bleibt rechtmäßig. In den Einstellungen der App kannst du alles exportieren und löschen.',
  }),
};
