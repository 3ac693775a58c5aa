import { expect, test } from 'vitest';
import { read, zipBytes } from './support';

const AT = '2027-03-01 07:30 +60';
const COMPOSED = { at: AT, weightKg: 80, fatPct: 20, musclePct: 76, waterPct: 55, boneKg: 3.2 };
const PRESSURE = { at: AT, systolic: 128, diastolic: 82, pulse: 64 };
const NIGHT = {
  bed: '2027-02-28 23:00 +60',
  minutes: 450,
  deepMin: 90,
  lightMin: 340,
  remMin: 100,
  awakeMin: 20,
};

const WITHINGS_WEIGHT = `Date,"Weight (kg)","Fat mass (kg)","Bone mass (kg)","Muscle mass (kg)","Hydration (kg)",Comments
"2027-03-01 07:30:00",80,16,3.2,60.8,44,`;

test('foreign units: masses of fat, muscle and water become shares of the weight', async () => {
  expect(await read(WITHINGS_WEIGHT, { name: 'weight.csv' })).toEqual({
    apps: ['Withings'],
    weights: [COMPOSED],
  });
});

test.each([
  [
    'Withings',
    'weight.csv',
    `Päivä,Paino (kg),Rasva (kg),Luusto (kg),Lihas (kg),Neste (kg),Kommentit\n"2027-03-01 07:30:00",80,16,3.2,60.8,44,`,
    { weights: [COMPOSED] },
  ],
  [
    'Withings',
    'bp.csv',
    `Date,"Heart rate",Systolic,Diastolic,Comments\n"2027-03-02 07:30:00",70,,,\n"2027-03-01 07:30:00",64,128,82,`,
    { pressures: [PRESSURE], skipped: [['noMeasurement', 2]] },
  ],
  [
    'Withings',
    'sleep.csv',
    `from,to,"light (s)","deep (s)","rem (s)","awake (s)","wake up"\n2027-02-28T23:00:00+01:00,2027-03-01T06:30:00+01:00,"14,400",5400,6000,1200,2`,
    { sleep: [NIGHT] },
  ],
  [
    'Withings',
    'aggregates_steps.csv',
    'date,value\n2027-03-01,9120',
    { steps: [['2027-03-01', 9120]] },
  ],
  [
    'Google Fit',
    'Daily activity metrics.csv',
    'Date,Min weight (kg),Heart Points,Low latitude (deg),Step count,Average weight (kg)\n2027-03-01,79,12,48.1,9120,80',
    { steps: [['2027-03-01', 9120]], weights: [{ at: '2027-03-01 12:00 +60', weightKg: 80 }] },
  ],
  [
    'Samsung Health',
    'renamed.csv',
    'com.samsung.health.weight,6307003,12\nstart_time,weight,muscle_mass,skeletal_muscle,time_offset,body_fat,total_body_water\n2027-03-01 10:30:00.000,80.0,50,40,UTC-0300,20,44,',
    {
      weights: [
        { at: '2027-03-01 07:30 -180', weightKg: 80, fatPct: 20, musclePct: 40, waterPct: 55 },
      ],
    },
  ],
  [
    'Samsung Health',
    'older.csv',
    'com.samsung.health.blood_pressure\ntime_offset,start_time,diastolic,systolic,pulse\n3600000,2027-03-01 07:30:00.000,82,128,64',
    { pressures: [PRESSURE] },
  ],
  [
    'Samsung Health',
    'trend.csv',
    'com.samsung.shealth.step_daily_trend,1,6\nsource_type,count,day_time\n0,9500,1803859200000,\n-2,9120,1803859200000,',
    { steps: [['2027-03-01', 9120]] },
  ],
  [
    'Fitbit',
    'fitbit_export.csv',
    `Körper\nDatum,Gewicht,BMI,Fett\n"28-02-2027","80,5","24,8","0"\n"01-03-2027","80,5","24,8","0"\n\nLebensmittel\nDatum,Kalorien\n"01-03-2027","95"\n\nAktivitäten\nDatum,Schritte,Minuten im Sitzen\n"01-03-2027","11.740","600"`,
    {
      weights: [{ at: '2027-02-28 12:00 +60', weightKg: 80.5 }],
      steps: [['2027-03-01', 11_740]],
      skipped: [['repeatedWeight', 4]],
    },
  ],
  [
    'Fitbit',
    'fitbit_export.csv',
    `Sleep\nStart Time,End Time,Minutes Asleep,Minutes Awake,Minutes REM Sleep,Minutes Light Sleep,Minutes Deep Sleep\n"2027-02-28 11:00PM","2027-03-01 6:30AM","431","20","100","241","90"\n\nFood Log 20270301\nDaily Totals\n"","Calories","0"`,
    { sleep: [NIGHT] },
  ],
  [
    'Fitbit',
    'weight.csv',
    'timestamp,weight grams\n2027-03-01T06:30:00Z,80000',
    { weights: [{ at: AT, weightKg: 80 }] },
  ],
  [
    'Fitbit',
    'weight-2027-03-01.json',
    '[{"logId":1,"weight":176.37,"fat":20,"date":"03/01/27","time":"07:30:00"}]',
    { weights: [{ at: AT, weightKg: 80, fatPct: 20 }] },
  ],
  [
    'Fitbit',
    'sleep-2027-03-01.json',
    JSON.stringify([
      {
        dateOfSleep: '2027-03-01',
        startTime: '2027-02-28T23:00:00.000',
        endTime: '2027-03-01T06:30:00.000',
        minutesAwake: 20,
        levels: {
          summary: { deep: { minutes: 90 }, light: { minutes: 240 }, rem: { minutes: 100 } },
        },
      },
    ]),
    { sleep: [NIGHT] },
  ],
  [
    'Zepp Life',
    'SLEEP.csv',
    '\uFEFFdate,deepSleepTime,shallowSleepTime,wakeTime,start,stop,REMTime\n2027-03-01,90,240,20,1803852000,1803879000,100\n2027-03-02,0,0,0,2027-03-01 22:00:00+0000,2027-03-01 22:00:00+0000,0',
    { sleep: [NIGHT], skipped: [['sleepLength', 3]] },
  ],
  [
    'Zepp Life',
    'BODY.csv',
    'time,weight,height,fatRate,bodyWaterRate,boneMass,Muscle Rate\n2027-03-01 06:30:00+0000,80,180.0,20,55,3.2,60.8\n2027-03-02 06:30:00+0000,81,180.0,0.0,null,0.0,null',
    { weights: [COMPOSED, { at: '2027-03-02 07:30 +60', weightKg: 81 }] },
  ],
  [
    'Garmin Connect',
    'Weight.csv',
    'Time,Weight,Change,BMI,Body Fat,Skeletal Muscle Mass,Bone Mass,Body Water,\n" Mar 1, 2027",\n7:30 AM,176.37 lbs,0.2 lbs,24.7,20 %,70.548 lbs,--,--,\n12:05 AM,81.0 kg,,,--,--,--,--,',
    {
      weights: [
        { at: AT, weightKg: 80, fatPct: 20, musclePct: 40 },
        { at: '2027-03-01 00:05 +60', weightKg: 81 },
      ],
    },
  ],
  [
    'OMRON connect',
    'omron.csv',
    'Measurement Date,Timezone,SYS(mmHg),DIA(mmHg),Pulse(bpm),Irregular heartbeat detected,IHB detection counts(times)\n2027/03/01 07:30,Asia/Tokyo,128,82,64,Detected,1',
    { pressures: [{ ...PRESSURE, at: '2027-03-01 07:30 +540', irregularPulse: true }] },
  ],
  [
    'OMRON connect',
    'report.csv',
    'Datum,Tijd,Bovendruk (mmHg),Onderdruk (mmHg),Hartslag (spm),TruRead\n1 mrt. 2027,07:30,128,82,64,-\n\nDatum,Tijd,Temperatuur,Eenheid\n1 mrt. 2027,07:30,97,F',
    { pressures: [PRESSURE] },
  ],
  [
    'beurer',
    'export.csv',
    'Benutzerangaben\n\nGeburtstag;01.04.1990\nvon;01.02.2027\nBlutdruck;1\n\nGEWICHT\nDatum;Uhrzeit;kg;BMI;Körperfett;Wasser;Muskeln;Knochen\n01.03.2027;07:30;80,0;24,7;20;55;76;3,2\n\nBLUTDRUCK\nDatum;Uhrzeit;Sys;Dia;Puls;MAD\n01.03.2027;07:30;128;82;64;97\n\nMAD = Mittlerer arterieller Druck',
    { weights: [COMPOSED], pressures: [PRESSURE] },
  ],
  [
    'Renpho',
    'renpho.csv',
    'Time of Measurement,Fat-free Body Weight(kg),Weight(kg),Subcutaneous Fat(%),Body Fat(%),Muscle Mass(kg),Skeletal Muscle(%),Metabolic Age,Remarks\n"March 1, 2027 7:30:00 AM",64,80,17,20,60.8,44,30,--',
    { weights: [{ at: AT, weightKg: 80, fatPct: 20, musclePct: 44 }] },
  ],
  [
    'openScale',
    'v2.csv',
    '"bone","dateTime","fat","lbm","muscle","visceralFat","water","weight"\n3.2,"01.03.2027 07:30",20,0.0,76,9,55,80',
    { weights: [COMPOSED] },
  ],
  [
    'openScale',
    'v3.csv',
    'DATE,TIME,BODY_FAT,BONE,LBM,MUSCLE,VISCERAL_FAT,WATER,WEIGHT\n2027-03-01,07:30:00.250,20,3.2,,76,,55,80',
    { weights: [COMPOSED] },
  ],
  [
    'openScale',
    'openScale_data.csv',
    '01.03.2027 07:30,80.0,20.0,55.0,76.0,0.0,3.2,90.0,0.0,',
    { weights: [COMPOSED] },
  ],
  [
    'Blood pressure monitor',
    'export.csv',
    'timestampUnixMs, systolic, diastolic, pulse, notes\n1803882600000, 128, 82, 64, "calm, seated"\n1803882660000, 312, 90, 64, null\n1803882720000, 120, null, null, null',
    {
      pressures: [{ ...PRESSURE, note: 'calm, seated' }],
      skipped: [
        ['outOfRange', 3],
        ['noPressurePair', 4],
      ],
    },
  ],
])('%s: %s', async (app, name, text, expected) => {
  expect(await read(text, { name })).toEqual({ apps: [app], ...expected });
});

test('a Withings zip gives its measurements, and its distances are not taken for steps', async () => {
  const zip = zipBytes({
    'aggregates_distance.csv': 'date,value\n2027-03-01,12000',
    'aggregates_steps.csv': 'date,value\n2027-03-01,9120',
    'activities.csv': 'from,to\n2027-03-01T10:00:00+01:00,2027-03-01T11:00:00+01:00',
    'weight.csv': WITHINGS_WEIGHT,
  });
  expect(await read(zip)).toEqual({
    apps: ['Withings'],
    steps: [['2027-03-01', 9120]],
    weights: [COMPOSED],
  });
});

test('a Samsung zip joins the stages to their night', async () => {
  const stage = (from, to, code) =>
    `2027-${from}:00.000,2027-${to}:00.000,night-1,${code},UTC+0100,`;
  const zip = zipBytes({
    'health/com.samsung.health.sleep_stage.1.csv': [
      'com.samsung.health.sleep_stage,1,7\nstart_time,end_time,sleep_id,stage,time_offset',
      stage('02-28 22:00', '02-28 22:20', 40001),
      stage('02-28 22:20', '02-28 23:50', 40003),
      stage('02-28 23:50', '03-01 03:50', 40002),
      stage('03-01 03:50', '03-01 05:30', 40004),
    ].join('\n'),
    'health/com.samsung.shealth.sleep.1.csv': `com.samsung.shealth.sleep,1,11
${['start_time', 'end_time', 'time_offset', 'datauuid'].map((name) => `com.samsung.health.sleep.${name}`)}
2027-02-28 22:00:00.000,2027-03-01 05:30:00.000,UTC+0100,night-1,`,
  });
  expect(await read(zip)).toEqual({ apps: ['Samsung Health'], sleep: [NIGHT] });
});

test('a Takeout zip adds Fitbit’s minutes by local day across files, and has each weigh-in once', async () => {
  const minute = (dateTime, value) => JSON.stringify([{ dateTime, value }]);
  const zip = zipBytes({
    'Takeout/Fitbit/steps-2027-02-01.json': minute('02/28/27 23:30:00', '40'),
    'Takeout/Fitbit/steps-2027-03-01.json': minute('03/01/27 08:00:00', '60'),
    'Takeout/Fitbit/distance-2027-03-01.json': minute('03/01/27 08:00:00', '4500'),
    'Takeout/Fitbit/weight-2027-03-01.json':
      '[{"logId":1,"weight":176.37,"date":"03/01/27","time":"07:30:00"}]',
    'Takeout/Fitbit/Activity/weight.csv': 'timestamp,weight grams\n2027-03-01T06:30:00Z,80000',
    'Takeout/Fit/Activité/Activité.csv': 'Date,Nombre de pas\n2027-03-02,7000',
    'Takeout/Fit/Activité/2027-03-02.csv':
      'Start time,End time,Step count\n08:00:00.000+01:00,08:15:00.000+01:00,50',
  });
  expect(await read(zip)).toEqual({
    apps: ['Fitbit'],
    steps: [
      ['2027-03-01', 100],
      ['2027-03-02', 7000],
    ],
    weights: [{ at: AT, weightKg: 80 }],
  });
});
