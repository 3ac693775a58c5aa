import { loadSamplePerson } from '@abt/dev/src/sample/samplePerson';
import { createContext } from '../../../engine/src/context';
import { saveRecords } from '../../../engine/src/writes/edit';
import { FIRST_PAGE } from '../../support/entries';

const NOT_IN_THE_SAMPLE = {
  device: { id: 'cuff', type: 'bpMonitor', name: 'BM 57' },
  sleepAlarm: { id: 'alarm', time: '07:00', weekdays: [1, 5] },
  measuringWeek: {
    id: 'week',
    startDate: '2027-02-01',
    stoppedOn: null,
    morningTime: '07:30',
    eveningTime: '19:00',
  },
  heartRateDay: {
    id: 'day',
    source: 'healthStore',
    deviceId: null,
    date: '2027-03-01',
    minBpm: 48,
    meanBpm: 200 / 3,
    maxBpm: 155,
  },
};

/** Fills a phone with records of every kind, and a tombstone. */
export async function writeEveryKind({ engine, ports }, days = 14) {
  const { commit } = await createContext(ports);
  for (const [kind, record] of Object.entries(NOT_IN_THE_SAMPLE)) {
    await commit((tx) => saveRecords(tx, kind, [record]));
  }
  await loadSamplePerson(engine, { days });
  const [latest] = await engine.body.entries(FIRST_PAGE);
  await engine.body.remove(latest.id);
}
