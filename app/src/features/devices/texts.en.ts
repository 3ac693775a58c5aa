const aboutMiScale =
  'Step on the scale and your weight arrives while the app is open, or the next time you open it nearby. This scale sends no body composition.';

export const en = {
  add: 'Add device',
  pair: 'Pair',
  empty: {
    title: 'Readings without typing',
    message:
      'Pair a scale, blood pressure monitor or tracker, and its readings arrive by themselves.',
  },
  type: { tracker: 'Tracker', scale: 'Scale', bpMonitor: 'Blood pressure monitor' },
  status: {
    paired: 'Paired',
    syncing: 'Syncing',
    unreachable: 'Unreachable',
    interrupted: 'Interrupted',
    needsYou: 'Needs you',
  },
  battery: 'Battery {{percent}}%',
  batteryLow: 'Battery low, {{percent}}%',
  lastSync: 'Last sync: {{moment}}',
  neverSynced: 'Not synced yet',
  syncNow: 'Sync now',
  upToDate: 'Everything is up to date',
  fetchFrom: 'Fetch from {{name}}',
  unreachable: {
    tracker:
      'No answer. Bring the tracker near, check that it is charged, and close its maker’s app.',
    scale:
      'No answer. Step on the scale to wake it, with your phone nearby. It keeps its readings until then.',
    bpMonitor:
      'No answer. Monitors sleep between readings: measure or press its memory button, with your phone nearby. It keeps its readings until then.',
  },
  problem: {
    interrupted:
      'The connection broke off. What had arrived is saved, and the rest follows when the device is near again.',
    notBonded:
      'Your phone’s pairing request was not confirmed. Try again and accept it. If none appears, remove the device in the phone’s Bluetooth settings first.',
    notSaved: 'Readings could not be saved. Keep the app running, free some storage and try again.',
    noFreeSlot:
      'The scale has no room for another user. Choose your existing one, or delete one on the scale.',
    consentRefused:
      'The scale does not know this user and PIN. New batteries can erase its users. Enter them again, or create a new user.',
  },
  obstacle: {
    denied: {
      title: 'Bluetooth is not allowed',
      message:
        'The app needs it to find and read your devices. Allow Bluetooth or “Nearby devices” in the settings. You can still enter everything by hand.',
    },
    off: {
      title: 'Bluetooth is off',
      message: 'Switch it on in your phone’s quick settings. The app then carries on by itself.',
    },
    unsupported: {
      title: 'This phone has no Bluetooth Low Energy',
      message: 'You can still enter readings by hand or import them.',
    },
    locationOff: {
      title: 'Location is off',
      message:
        'This version of Android finds Bluetooth devices only while location is on. The app never reads where you are.',
    },
    failed: {
      title: 'The search could not start',
      message: 'Wait half a minute, or switch Bluetooth off and on, and search again.',
    },
  },
  searching: {
    title: 'Looking for devices',
    message:
      'Wake yours and keep it close: step on the scale, or hold the monitor’s Bluetooth button.',
  },
  pairing: {
    title: 'Pairing',
    message: 'Keep the device awake. If your phone asks for a code, it is on the device’s display.',
  },
  nearby: 'Nearby',
  nothingFound: 'No device found',
  notListed: 'Is yours missing?',
  searchAdvice:
    'Put it into pairing mode and close its maker’s app, which may be holding the connection.',
  searchAgain: 'Search again',
  supportedTitle: 'Made for',
  supported: {
    tracker: { title: 'Trackers', detail: 'Colmi rings R02, R03, R06, R09, R10 and R12; PineTime' },
    scale: {
      title: 'Scales',
      detail: 'Xiaomi Mi Scale 1 and 2, and many from Beurer, Sanitas and A&D',
    },
    bpMonitor: {
      title: 'Blood pressure monitors',
      detail: 'Many from A&D, Beurer, Medisana, Omron and boso',
    },
  },
  about: {
    bloodPressure:
      'Measure with your phone nearby and the reading arrives by itself. With the app in the background it may arrive only later, so don’t rely on a notification to warn you.',
    standardScale:
      'Weigh yourself with the app open and the reading arrives by itself. Go barefoot if the scale measures body composition.',
    miScaleV1: aboutMiScale,
    miScaleV2: aboutMiScale,
    colmiRing:
      'Steps and sleep arrive every few minutes while the app is open. The ring keeps them for about a week.',
    pineTime:
      'Steps arrive every few minutes while the app is open. The watch knows only today’s count, so open the app in the evening.',
  },
  ringIsOpen:
    'This ring has no lock. Anyone close by with a suitable app can read the steps and sleep stored on it.',
  user: {
    question: 'Which user are you?',
    why: {
      slot: 'Choose the number that the monitor shows when you measure. Only its readings come into your diary.',
      consent: 'This scale keeps each person’s readings apart. Only yours come into your diary.',
    },
    register: {
      title: 'Create a new user',
      detail:
        'The scale gets your height, sex and date of birth. Step on it right afterwards, so that it learns your weight.',
    },
    existing: {
      title: 'Use my existing user',
      detail: 'With its number and PIN, from the scale or your other phone.',
    },
    slot: 'User number',
    code: 'PIN',
    codeRule: 'Enter up to four digits.',
    connect: 'Connect',
    choose: 'Choose user',
    yours: 'You on this device',
    none: 'Not chosen yet',
    numbered: 'User {{number}}',
    withCode: 'User {{slot}}, PIN {{code}}',
    byReading: 'The user whose reading you marked as yours',
    reset: {
      title: 'Choose your user again?',
      message: 'With the next reading, the app asks whether it is yours.',
      confirmLabel: 'Ask me again',
    },
  },
  slots: {
    question: 'Which of these is yours?',
    explanation:
      'This device keeps its users apart. Here is the latest reading of each. Tap yours, and only that user’s readings come into your diary.',
    readingCount_one: 'This user’s only reading',
    readingCount_other: 'Latest of {{count}} readings',
    none: 'None of these',
    measureNow: {
      title: 'Take a reading now',
      message:
        'Select your user on the device and measure with your phone nearby. The reading appears here for you to confirm.',
    },
    reviewEach: 'Check readings one by one',
    later: 'Later',
    bound: 'Your user is set',
  },
  forget: {
    action: 'Forget this device',
    title: 'Forget {{name}}?',
    message: 'It stops syncing. Its readings stay in your diary.',
    keepCode:
      'It stops syncing. Its readings stay in your diary. To pair it again you will need: {{user}}.',
    confirm: 'Forget',
  },
  held: {
    title: 'Readings to check',
    isYours: 'Is {{value}} yours?',
    whenWas: 'When did you measure {{value}}?',
    waiting: '{{number}} readings need a quick look',
    notCounted: 'They are saved, and count once you have checked them.',
    review: 'Review',
    owner: {
      title: 'Are these yours?',
      message:
        'Someone else may have used the device. One “Mine” also settles others that clearly belong with it.',
    },
    time: {
      title: 'When were these taken?',
      message:
        'The device’s clock was wrong. They stay out of charts and means until they have a time.',
    },
    undated: 'Undated',
    pulse: 'pulse {{pulse}}',
    mine: 'Mine',
    notMine: 'Not mine',
    setTime: 'Set time',
    when: 'When was this?',
    discard: 'Discard',
    discardAll: 'Discard all',
    discarded: 'Discarded',
    more: 'and {{number}} more',
    none: { title: 'All checked', message: 'No reading is waiting for you.' },
  },
  refusals: {
    deviceUnreachable: 'The device did not answer. Wake it, keep it close and try again.',
    deviceNotBonded:
      'The device no longer knows this phone. Remove it in the phone’s Bluetooth settings and try again.',
    deviceUnsupported:
      'This model sends its readings in a way that the app cannot read. You can enter them by hand.',
  },
};
