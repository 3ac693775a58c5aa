/**
 * What columns are called, units aside. Where a table has two names of one field, the earlier
 * name here wins. Letter case, accents and punctuation do not matter.
 */
export const VOCABULARY = {
  date: `date time, date and time, datum uhrzeit, datum und uhrzeit, datum zeit, measurement date,
    time of measurement, measurement time, measured at, taken at, date, datum, messdatum,
    datum der messung, zeit der messung, zeitpunkt der messung,
    messzeitpunkt, zeitpunkt, gemessen am, timestamp, zeitstempel, activity date, fecha, data, day, tag`,
  time: 'time, time of day, uhrzeit, zeit, messzeit, tageszeit, hora, heure, ora, tijd',
  halfOfDay: 'am pm',
  zone: 'time zone, zeitzone, utc offset',
  person: 'user, user name, user id, person, benutzer, nutzer, name',
  note: `note, notes, comment, comments, remark, remarks, memo, notiz, notizen, kommentar,
    kommentare, bemerkung, bemerkungen, anmerkung, anmerkungen, notas, commentaires`,

  weight: `weight, body weight, average weight, body mass, gewicht, körpergewicht,
    durchschnittsgewicht, peso, poids`,
  weightUnit: 'weight unit, unit, einheit',
  fat: `body fat, fat, fat ratio, bf, körperfett, körperfettanteil, kfa, fett, fettanteil,
    de grasa corporal, grasa corporal, fat mass, body fat mass, fettmasse`,
  muscle: `skeletal muscle, skeletal muscle mass, skelettmuskel, skelettmuskeln, skelettmuskulatur,
    skelettmuskelmasse, de músculo esquelético, muscle, muscles, muskel, muskeln, muskelanteil,
    muscle mass, muskelmasse`,
  water: 'body water, water, hydration, total body water, körperwasser, wasser, wasseranteil',
  bone: 'bone mass, bone, bones, knochenmasse, knochen',

  systolic: `systolic, sys, syst, systole, sbp, systolic pressure, systolic blood pressure,
    systolic bp, blood pressure systolic, bp systolic, bp sys, systolisch, systolischer blutdruck,
    blutdruck systolisch, blutdruck sys, rr sys, oberer wert, sistólica, systolique`,
  diastolic: `diastolic, dia, diast, diastole, dbp, diastolic pressure, diastolic blood pressure,
    diastolic bp, blood pressure diastolic, bp diastolic, bp dia, diastolisch, diastolischer blutdruck,
    blutdruck diastolisch, blutdruck dia, rr dia, unterer wert, diastólica, diastolique`,
  /** Both numbers in one cell: `120/80`. */
  pressure: 'blood pressure, bp, sys dia, blutdruck, rr',
  pulse: 'pulse, pulse rate, puls, pul, heart rate, hr, herzfrequenz, hf, bpm, pulso, pouls',
  irregularPulse: `irregular heartbeat detected, irregular heartbeat, irregular pulse, arrhythmia,
    unregelmäßiger herzschlag festgestellt, unregelmäßiger herzschlag, unregelmäßiger puls,
    arrhythmie, herzrhythmusstörung, se detectó latido arrítmico`,

  steps: `steps, step count, total steps, daily steps, steps walked, steps taken,
    schritte, schrittzahl, anzahl schritte,
    gesamtschritte, total de pasos, pasos, nombre de pas`,

  bedTime: `bed time, went to bed, sleep start, fell asleep, schlafbeginn, schlafenszeit, bettzeit,
    zubettgehzeit, ins bett, zu bett, eingeschlafen, einschlafzeit`,
  wakeTime: `wake time, wake up time, woke up, got up, sleep end, schlafende, aufwachzeit,
    aufstehzeit, aufgewacht, aufgestanden, aufstehen, wake up, wake`,
  start: 'start time, start, from, startzeit, beginn, von, start date',
  end: 'end time, end, to, stop, endzeit, ende, bis, end date',
  deep: 'deep sleep, deep, tiefschlaf, tief',
  light: 'light sleep, light, leichtschlaf, leichter schlaf, leicht',
  rem: 'rem sleep, rem, rem schlaf',
  awake: 'awake, time awake, wach, wachzeit',
  asleep: 'asleep, time asleep, sleep, sleep duration, slept, geschlafen, schlaf, schlafdauer',
};

/**
 * Only Samsung Health has these. `day` is a calendar date written as an instant in UTC, and
 * `zoneFromUtc` a zone that the times have yet to be moved into.
 */
type SamsungField = 'day' | 'zoneFromUtc' | 'counter' | 'sleepId' | 'stage';

/** `pounds` stand beside a weight in stones. */
export type Field = keyof typeof VOCABULARY | SamsungField | 'pounds';
export type ColumnNames = Partial<Record<Field, string>>;

export const TIME_FIELDS: readonly Field[] = ['date', 'day', 'time', 'start', 'bedTime'];

export const MEASURE_FIELDS: readonly Field[] = [
  'weight',
  'systolic',
  'diastolic',
  'pressure',
  'steps',
];

export const PRESSURE_FIELDS: readonly Field[] = ['systolic', 'diastolic', 'pressure', 'pulse'];

export const SLEEP_FIELDS: readonly Field[] = [
  'bedTime',
  'deep',
  'light',
  'awake',
  'asleep',
  'sleepId',
];
