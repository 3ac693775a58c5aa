export const en = {
  title: 'Account',
  storage: 'Storage',
  modes: { local: 'Local', cloud: 'Cloud' },
  modeHints: {
    local: 'Nothing leaves this phone. Sign in to back up your diary and use it on other phones.',
    cloud: 'Your diary is on this phone and on our server in Germany.',
  },
  signIn: 'Sign in',
  signedInAs: 'Signed in as {{email}}',
  loading: 'Looking for your diary',
  continue: 'Continue',
  signOut: {
    action: 'Sign out',
    title: 'Sign out and stay local?',
    message:
      'Your diary stays on this phone, and your account keeps what is synced. Nothing more is backed up until you sign in again.',
  },
  sync: 'Sync',
  notSynced: 'Not synced',
  lastSync: 'Last synced',
  never: 'Not yet',
  waiting_one: '1 change waiting',
  waiting_other: '{{amount}} changes waiting',
  syncNow: 'Sync now',
  progress: { up: 'Backing up your diary', down: 'Loading your diary' },
  problems: {
    offline:
      'You are offline. Your entries are safe on this phone, and sync once you are back online.',
    unreachable:
      'The server is not answering. Your entries are safe on this phone, and the app keeps trying.',
    outdated:
      'Your account has entries from a newer version of the app. Update the app to get them.',
    failed: 'The sync could not finish. Check that the phone has free storage.',
  },
  expired: {
    message: 'You are no longer signed in as {{email}}. Your entries are safe on this phone.',
    action: 'Sign in again',
  },
  rejected: {
    title_one: 'The server did not accept 1 entry',
    title_other: 'The server did not accept {{count}} entries',
    advice_one: 'It stays on this phone, and all else is synced. Saving it again may help.',
    advice_other: 'They stay on this phone, and all else is synced. Saving them again may help.',
  },
  kinds: {
    profile: 'Profile',
    device: 'Device',
    activityDay: 'Steps',
    sleepSession: 'Sleep',
    bodyMeasurement: 'Weight',
    pressureReading: 'Blood pressure',
    heartRateDay: 'Heart rate',
    userHabit: 'Habit',
    habitCheck: 'Checked habit',
    sleepAlarm: 'Alarm',
    measuringWeek: 'Measuring week',
  },
  other: {
    title: 'Whose diary is this?',
    message:
      'The diary on this phone belongs to {{email}}, but you signed in as {{newcomer}}. Nothing has been uploaded.',
    sameAddress:
      'The diary on this phone belongs to an earlier account of {{email}}, which no longer exists. Nothing has been uploaded to the new one.',
    upload: 'Upload this diary',
    uploadHint: 'It joins the account of {{newcomer}}.',
    wipe: 'Remove it from this phone',
    wipeHint: 'The phone then loads the diary of {{newcomer}}.',
    cancel: 'Cancel sign-in',
  },
  erased: {
    title: 'Your account was deleted',
    message:
      'The account of {{email}} and its data are gone from the server. This phone still has a copy of the diary, and uploads nothing.',
    keep: 'Keep it on this phone',
    wipe: 'Delete it here too',
  },
  wipe: {
    accountStays: 'The account of {{email}} keeps what is synced. Signing in again brings it back.',
    unsynced_one: '1 change is not synced yet, and will be lost.',
    unsynced_other: '{{amount}} changes are not synced yet, and will be lost.',
  },
  deletion: {
    title: 'Request deletion of all my data',
    message:
      'This erases the account of {{email}} with all its data on our server, and then everything on this phone. It cannot be undone.',
    noAccount:
      'This phone has no account, so this deletes only what is on the phone. It cannot be undone. If you have an account from before, sign in first to erase it too.',
    signInFirst: 'You are signed out, so we first mail you a code to make sure it is you.',
    confirm: 'Delete all my data',
    outcomes: {
      done: 'All your data is deleted',
      pending: 'Not deleted yet. The app keeps trying.',
      cancelled: 'Nothing was deleted',
    },
  },
  pending: {
    running: 'Deleting your data…',
    title: 'Deletion pending',
    message:
      'The server has not confirmed it yet. The app keeps trying, also at its next launch, and then clears this phone.',
    signIn: 'Sign in as {{email}} to finish deleting your data.',
  },
  withdraw: {
    action: 'Withdraw',
    title: 'Withdraw the request?',
    message:
      'Your diary stays on this phone, and you are signed out. If the request has reached the server, the account is gone already.',
  },
  refusals: {
    signInUnavailable: 'Sign-in unavailable, continue locally',
    deletionUnavailable: 'The server cannot be reached, so nothing was deleted. Try again later.',
    deletionPending: 'This has to wait until your deletion request has gone through.',
    otherAccount: 'That is not the address of this phone’s account. Nothing was deleted.',
  },
};

export const de: typeof en = {
  title: 'Konto',
  storage: 'Speicherort',
  modes: { local: 'Lokal', cloud: 'Cloud' },
  modeHints: {
    local:
      'Nichts verlässt dieses Handy. Melde dich an, um dein Tagebuch zu sichern und auf anderen Handys zu nutzen.',
    cloud: 'Dein Tagebuch liegt auf diesem Handy und auf unserem Server in Deutschland.',
  },
  signIn: 'Anmelden',
  signedInAs: 'Angemeldet als {{email}}',
  loading: 'Tagebuch wird gesucht',
  continue: 'Weiter',
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden und lokal bleiben?',
    message:
      'Dein Tagebuch bleibt auf diesem Handy, und dein Konto behält, was abgeglichen ist. Bis zur nächsten Anmeldung wird nichts mehr gesichert.',
  },
  sync: 'Abgleich',
  notSynced: 'Nicht abgeglichen',
  lastSync: 'Letzter Abgleich',
  never: 'Noch keiner',
  waiting_one: '1 Änderung wartet',
  waiting_other: '{{amount}} Änderungen warten',
  syncNow: 'Jetzt abgleichen',
  progress: { up: 'Dein Tagebuch wird gesichert', down: 'Dein Tagebuch wird geladen' },
  problems: {
    offline:
      'Du bist offline. Deine Einträge sind auf diesem Handy sicher und werden abgeglichen, sobald du wieder online bist.',
    unreachable:
      'Der Server antwortet nicht. Deine Einträge sind auf diesem Handy sicher, und die App versucht es weiter.',
    outdated:
      'In deinem Konto sind Einträge aus einer neueren Version der App. Aktualisiere die App, um sie zu laden.',
    failed: 'Der Abgleich wurde nicht fertig. Prüfe, ob auf dem Handy Speicher frei ist.',
  },
  expired: {
    message:
      'Du bist nicht mehr als {{email}} angemeldet. Deine Einträge sind auf diesem Handy sicher.',
    action: 'Erneut anmelden',
  },
  rejected: {
    title_one: 'Der Server hat 1 Eintrag nicht angenommen',
    title_other: 'Der Server hat {{count}} Einträge nicht angenommen',
    advice_one:
      'Er bleibt auf diesem Handy, alles andere ist abgeglichen. Erneutes Speichern kann helfen.',
    advice_other:
      'Sie bleiben auf diesem Handy, alles andere ist abgeglichen. Erneutes Speichern kann helfen.',
  },
  kinds: {
    profile: 'Profil',
    device: 'Gerät',
    activityDay: 'Schritte',
    sleepSession: 'Schlaf',
    bodyMeasurement: 'Gewicht',
    pressureReading: 'Blutdruck',
    heartRateDay: 'Herzfrequenz',
    userHabit: 'Gewohnheit',
    habitCheck: 'Abgehakte Gewohnheit',
    sleepAlarm: 'Wecker',
    measuringWeek: 'Messwoche',
  },
  other: {
    title: 'Wessen Tagebuch ist das?',
    message:
      'Das Tagebuch auf diesem Handy gehört zu {{email}}, angemeldet hast du dich aber als {{newcomer}}. Es wurde nichts hochgeladen.',
    sameAddress:
      'Das Tagebuch auf diesem Handy gehört zu einem früheren Konto von {{email}}, das es nicht mehr gibt. In das neue wurde nichts hochgeladen.',
    upload: 'Dieses Tagebuch hochladen',
    uploadHint: 'Es kommt ins Konto von {{newcomer}}.',
    wipe: 'Vom Handy entfernen',
    wipeHint: 'Das Handy lädt dann das Tagebuch von {{newcomer}}.',
    cancel: 'Anmeldung abbrechen',
  },
  erased: {
    title: 'Dein Konto wurde gelöscht',
    message:
      'Das Konto von {{email}} und seine Daten sind vom Server entfernt. Dieses Handy hat noch eine Kopie des Tagebuchs und lädt nichts hoch.',
    keep: 'Auf dem Handy behalten',
    wipe: 'Auch hier löschen',
  },
  wipe: {
    accountStays:
      'Das Konto von {{email}} behält, was abgeglichen ist. Mit einer neuen Anmeldung holst du es zurück.',
    unsynced_one: '1 Änderung ist noch nicht abgeglichen und geht verloren.',
    unsynced_other: '{{amount}} Änderungen sind noch nicht abgeglichen und gehen verloren.',
  },
  deletion: {
    title: 'Löschung aller meiner Daten anfordern',
    message:
      'Das Konto von {{email}} wird mit allen Daten von unserem Server gelöscht, danach alles auf diesem Handy. Das lässt sich nicht rückgängig machen.',
    noAccount:
      'Dieses Handy hat kein Konto, gelöscht wird also nur, was auf dem Handy ist. Das lässt sich nicht rückgängig machen. Hast du ein Konto von früher, melde dich zuerst an, um es mitzulöschen.',
    signInFirst:
      'Du bist abgemeldet. Wir schicken dir zuerst einen Code, um sicherzugehen, dass du es bist.',
    confirm: 'Alle meine Daten löschen',
    outcomes: {
      done: 'Alle deine Daten sind gelöscht',
      pending: 'Noch nicht gelöscht. Die App versucht es weiter.',
      cancelled: 'Es wurde nichts gelöscht',
    },
  },
  pending: {
    running: 'Deine Daten werden gelöscht …',
    title: 'Löschung steht aus',
    message:
      'Der Server hat sie noch nicht bestätigt. Die App versucht es weiter, auch beim nächsten Start, und leert dann dieses Handy.',
    signIn: 'Melde dich als {{email}} an, um die Löschung abzuschließen.',
  },
  withdraw: {
    action: 'Zurückziehen',
    title: 'Anfrage zurückziehen?',
    message:
      'Dein Tagebuch bleibt auf diesem Handy, und du wirst abgemeldet. Hat die Anfrage den Server erreicht, ist das Konto schon gelöscht.',
  },
  refusals: {
    signInUnavailable: 'Anmeldung nicht verfügbar, mach lokal weiter',
    deletionUnavailable:
      'Der Server ist nicht erreichbar, deshalb wurde nichts gelöscht. Versuch es später wieder.',
    deletionPending: 'Das geht erst, wenn deine Löschanfrage erledigt ist.',
    otherAccount:
      'Das ist nicht die Adresse des Kontos auf diesem Handy. Es wurde nichts gelöscht.',
  },
};
