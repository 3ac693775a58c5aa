export const en = {
  title: 'Notifications',
  on: 'On',
  off: 'Off',
  everyDay: 'Every day',
  needsPermission: 'Alarms, reminders and warnings can only reach you with your permission.',
  allow: 'Allow notifications',
  allowExact: {
    title: 'Allow exact times',
    detail: 'Until then, reminders can be up to an hour late.',
  },
  warningDetail: 'When one arrives while the app is in the background',
  alarm: {
    title: 'Alarm',
    add: 'Add alarm',
    edit: 'Edit alarm',
    deleted: 'Alarm deleted',
    emptyTitle: 'No alarm yet',
    emptyMessage: 'Add one for tomorrow, or for the days on which you get up at the same time.',
    noneOn: 'None set',
    switch: 'Alarm at {{time}}, {{days}}',
    once: 'Once',
    in: 'in {{duration}}',
    heldUp: 'Cannot ring yet',
    leaveOff: 'Leave off',
    repeat: 'Repeat',
    repeatHint: 'With no day chosen, it rings once.',
    limitsTitle: 'Before you rely on it',
    limits:
      'The alarm rings for half a minute and has no snooze. A silenced iPhone stays silent. On Android it follows the alarm volume.',
    test: 'Test the alarm',
    testSet: 'It rings in 5 seconds. Lock your phone to hear it as you would at night.',
  },
  habit: {
    title: 'Reminder',
    all: 'Habit reminders',
    none: 'Set one on a habit’s page',
    paused: 'Silent while the habit is paused',
    hint: 'It stays silent once the habit is done, and while it is paused or not due.',
    deleted: 'Reminder deleted',
  },
  sittings: { title: 'Measuring week', detail: 'Morning and evening, unless you have measured' },
  measureAgain: {
    label: 'Measure again in 5 minutes',
    set: 'Sit quietly. You will be reminded at {{time}}.',
    failed: 'This phone did not allow a reminder. Please set a timer for 5 minutes.',
  },
  trouble: {
    denied: {
      title: 'Notifications are off',
      message: 'No alarm or reminder can ring until you allow them in the phone’s settings.',
    },
    blocked: {
      title: 'Alarms are blocked',
      message: 'No alarm can ring until you switch on “Alarm” in this app’s notification settings.',
    },
    inexact: {
      title: 'Allow exact alarms',
      message:
        'Android could ring up to an hour late, so your alarm stays off until you allow “Alarms & reminders”.',
    },
    muted: {
      title: 'The alarm has no sound',
      message:
        'It will not wake you until you switch on sound in this app’s notification settings.',
    },
    notAccepted: {
      title: 'An alarm could not be set',
      message: 'The phone did not accept it. Try again, or restart the phone.',
    },
  },
  channels: { alarm: 'Alarm', warning: 'Critical readings', reminder: 'Reminders' },
  notification: {
    alarm: { title: 'Time to wake up', body: 'Your alarm is ringing.' },
    alarmTest: { title: 'Test alarm', body: 'This is how your alarm sounds.' },
    warning: {
      title: 'A reading needs your attention',
      body: 'Open the app now to see what to do.',
    },
    measureAgain: { title: 'Time to measure again', body: 'Stay seated and take another reading.' },
    habit: 'Is now a good moment?',
    sitting: {
      morning: 'Time for your morning readings',
      evening: 'Time for your evening readings',
      body: 'Day {{day}} of your measuring week.',
    },
  },
  refusals: {
    tooManyAlarms: 'The phone cannot hold any more alarms. Switch another one off first.',
    notificationsDenied: 'Notifications are off. Allow them in the phone’s settings first.',
    notificationNotAccepted: 'The phone did not accept the notification. Try again.',
  },
};

export const de: typeof en = {
  title: 'Mitteilungen',
  on: 'An',
  off: 'Aus',
  everyDay: 'Täglich',
  needsPermission: 'Wecker, Erinnerungen und Warnungen erreichen dich nur mit deiner Erlaubnis.',
  allow: 'Mitteilungen erlauben',
  allowExact: {
    title: 'Genaue Zeiten erlauben',
    detail: 'Bis dahin können Erinnerungen bis zu einer Stunde zu spät kommen.',
  },
  warningDetail: 'Wenn einer eintrifft, während die App im Hintergrund ist',
  alarm: {
    title: 'Wecker',
    add: 'Wecker stellen',
    edit: 'Wecker ändern',
    deleted: 'Wecker gelöscht',
    emptyTitle: 'Noch kein Wecker',
    emptyMessage:
      'Stell einen für morgen oder für die Tage, an denen du zur selben Zeit aufstehst.',
    noneOn: 'Keiner gestellt',
    switch: 'Wecker um {{time}}, {{days}}',
    once: 'Einmalig',
    in: 'in {{duration}}',
    heldUp: 'Kann noch nicht klingeln',
    leaveOff: 'Aus lassen',
    repeat: 'Wiederholen',
    repeatHint: 'Wählst du keinen Tag, klingelt er einmal.',
    limitsTitle: 'Bevor du dich darauf verlässt',
    limits:
      'Der Wecker klingelt eine halbe Minute, ohne Schlummern. Ein lautlos gestelltes iPhone bleibt stumm. Auf Android gilt die Lautstärke für Wecker.',
    test: 'Wecker testen',
    testSet: 'Er klingelt in 5 Sekunden. Sperre dein Handy, um ihn so zu hören wie nachts.',
  },
  habit: {
    title: 'Erinnerung',
    all: 'Erinnerungen an Gewohnheiten',
    none: 'Bei jeder Gewohnheit einstellbar',
    paused: 'Stumm, solange die Gewohnheit pausiert',
    hint: 'Sie bleibt stumm, wenn die Gewohnheit erledigt, pausiert oder nicht fällig ist.',
    deleted: 'Erinnerung gelöscht',
  },
  sittings: { title: 'Messwoche', detail: 'Morgens und abends, wenn du noch nicht gemessen hast' },
  measureAgain: {
    label: 'In 5 Minuten erneut messen',
    set: 'Bleib ruhig sitzen. Um {{time}} wirst du erinnert.',
    failed: 'Dein Handy hat keine Erinnerung zugelassen. Bitte stell einen Timer auf 5 Minuten.',
  },
  trouble: {
    denied: {
      title: 'Mitteilungen sind aus',
      message:
        'Wecker und Erinnerungen bleiben aus, bis du sie in den Einstellungen des Handys erlaubst.',
    },
    blocked: {
      title: 'Wecker sind blockiert',
      message:
        'Kein Wecker klingelt, bis du bei den Mitteilungen dieser App „Wecker“ einschaltest.',
    },
    inexact: {
      title: 'Genaue Wecker erlauben',
      message:
        'Android könnte bis zu einer Stunde zu spät klingeln. Dein Wecker bleibt daher aus, bis du „Wecker und Erinnerungen“ erlaubst.',
    },
    muted: {
      title: 'Der Wecker hat keinen Ton',
      message: 'Er weckt dich erst, wenn du bei den Mitteilungen dieser App den Ton einschaltest.',
    },
    notAccepted: {
      title: 'Ein Wecker ließ sich nicht stellen',
      message: 'Das Handy hat ihn nicht angenommen. Versuche es erneut oder starte das Handy neu.',
    },
  },
  channels: { alarm: 'Wecker', warning: 'Kritische Messwerte', reminder: 'Erinnerungen' },
  notification: {
    alarm: { title: 'Zeit zum Aufstehen', body: 'Dein Wecker klingelt.' },
    alarmTest: { title: 'Weckertest', body: 'So klingt dein Wecker.' },
    warning: {
      title: 'Bitte sieh dir einen Messwert an',
      body: 'Öffne jetzt die App. Dort steht, was zu tun ist.',
    },
    measureAgain: { title: 'Zeit, erneut zu messen', body: 'Bleib sitzen und miss noch einmal.' },
    habit: 'Passt es gerade?',
    sitting: {
      morning: 'Zeit für deine Morgenmessung',
      evening: 'Zeit für deine Abendmessung',
      body: 'Tag {{day}} deiner Messwoche.',
    },
  },
  refusals: {
    tooManyAlarms: 'Mehr Wecker kann das Handy nicht stellen. Schalte zuerst einen anderen aus.',
    notificationsDenied:
      'Mitteilungen sind aus. Erlaube sie zuerst in den Einstellungen des Handys.',
    notificationNotAccepted: 'Das Handy hat die Mitteilung nicht angenommen. Versuche es erneut.',
  },
};
