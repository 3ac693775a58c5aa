export const CSV_LANGUAGES = ['en', 'de'] as const;
export type CsvLanguage = (typeof CSV_LANGUAGES)[number];

/** The titles of the exported columns. The importer knows our own tables by them. */
export const HEADERS = {
  date: { en: 'Date', de: 'Datum' },
  time: { en: 'Time', de: 'Uhrzeit' },
  zone: { en: 'Time zone', de: 'Zeitzone' },
  ms: { en: 'Milliseconds', de: 'Millisekunden' },
  note: { en: 'Note', de: 'Notiz' },
  source: { en: 'Source', de: 'Quelle' },
  edited: { en: 'Edited', de: 'Bearbeitet' },
  deviceId: { en: 'Device ID', de: 'Geräte-ID' },
  id: { en: 'Body Tracker ID', de: 'Body Tracker ID' },

  steps: { en: 'Steps', de: 'Schritte' },
  distanceKm: { en: 'Distance (km)', de: 'Strecke (km)' },
  distanceMi: { en: 'Distance (mi)', de: 'Strecke (mi)' },
  kcal: { en: 'Energy (kcal)', de: 'Energie (kcal)' },
  isKcalEstimated: { en: 'Energy estimated', de: 'Energie geschätzt' },
  hourlySteps: { en: 'Steps by hour', de: 'Schritte je Stunde' },

  bedDate: { en: 'Bed date', de: 'Zu Bett am' },
  bedTime: { en: 'Bed time', de: 'Zu Bett um' },
  bedZone: { en: 'Bed time zone', de: 'Zeitzone zu Bett' },
  bedMs: { en: 'Bed milliseconds', de: 'Millisekunden zu Bett' },
  wakeDate: { en: 'Wake date', de: 'Aufgewacht am' },
  wakeTime: { en: 'Wake time', de: 'Aufgewacht um' },
  wakeZone: { en: 'Wake time zone', de: 'Zeitzone aufgewacht' },
  wakeMs: { en: 'Wake milliseconds', de: 'Millisekunden aufgewacht' },
  totalMin: { en: 'Total (min)', de: 'Gesamt (min)' },
  asleepMin: { en: 'Asleep (min)', de: 'Geschlafen (min)' },
  deepMin: { en: 'Deep (min)', de: 'Tief (min)' },
  shownLightMin: { en: 'Light (min)', de: 'Leicht (min)' },
  lightMin: { en: 'Light as recorded (min)', de: 'Leicht wie erfasst (min)' },
  remMin: { en: 'REM (min)', de: 'REM (min)' },
  awakeMin: { en: 'Awake (min)', de: 'Wach (min)' },

  weightKg: { en: 'Weight (kg)', de: 'Gewicht (kg)' },
  weightLb: { en: 'Weight (lb)', de: 'Gewicht (lb)' },
  bmi: { en: 'BMI', de: 'BMI' },
  category: { en: 'Category', de: 'Kategorie' },
  fatPct: { en: 'Body fat (%)', de: 'Körperfett (%)' },
  musclePct: { en: 'Muscle (%)', de: 'Muskeln (%)' },
  waterPct: { en: 'Water (%)', de: 'Wasser (%)' },
  boneKg: { en: 'Bone (kg)', de: 'Knochen (kg)' },

  systolic: { en: 'Systolic (mmHg)', de: 'Systolisch (mmHg)' },
  diastolic: { en: 'Diastolic (mmHg)', de: 'Diastolisch (mmHg)' },
  pulse: { en: 'Pulse (bpm)', de: 'Puls (1/min)' },
  irregularPulse: { en: 'Irregular pulse', de: 'Unregelmäßiger Puls' },
  minBpm: { en: 'Lowest (bpm)', de: 'Minimum (1/min)' },
  meanBpm: { en: 'Mean (bpm)', de: 'Mittel (1/min)' },
  maxBpm: { en: 'Highest (bpm)', de: 'Maximum (1/min)' },

  habit: { en: 'Habit', de: 'Gewohnheit' },
  status: { en: 'Status', de: 'Status' },
  startedOn: { en: 'Started on', de: 'Begonnen am' },
  endedOn: { en: 'Ended on', de: 'Beendet am' },
  weekdays: { en: 'Weekdays (Monday is 1)', de: 'Wochentage (Montag ist 1)' },
  target: { en: 'Target', de: 'Ziel' },
  streak: { en: 'Streak', de: 'Serie' },
  bestStreak: { en: 'Best streak', de: 'Beste Serie' },
  method: { en: 'Method', de: 'Art' },
  morningTime: { en: 'Morning', de: 'Morgens' },
  eveningTime: { en: 'Evening', de: 'Abends' },
  readings: { en: 'Readings counted', de: 'Gezählte Messungen' },

  name: { en: 'Name', de: 'Name' },
  type: { en: 'Type', de: 'Typ' },
  sex: { en: 'Sex', de: 'Geschlecht' },
  birthDate: { en: 'Date of birth', de: 'Geburtsdatum' },
  heightCm: { en: 'Height (cm)', de: 'Größe (cm)' },
  units: { en: 'Units', de: 'Einheiten' },
  stepGoal: { en: 'Step goal', de: 'Schrittziel' },
  weightGoalKg: { en: 'Weight goal (kg)', de: 'Zielgewicht (kg)' },
  companionName: { en: 'Companion', de: 'Begleiter' },
} satisfies Record<string, Record<CsvLanguage, string>>;

export type Header = keyof typeof HEADERS;

/** A spreadsheet would show `07:30:15.250` as `30:15.3`, so milliseconds stand apart. */
export const MOMENT_HEADERS = {
  taken: { date: 'date', time: 'time', zone: 'zone', ms: 'ms' },
  bed: { date: 'bedDate', time: 'bedTime', zone: 'bedZone', ms: 'bedMs' },
  wake: { date: 'wakeDate', time: 'wakeTime', zone: 'wakeZone', ms: 'wakeMs' },
} as const;
