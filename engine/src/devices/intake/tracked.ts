import {
  activityDayId,
  addDays,
  bedMoment,
  deriveId,
  elapsedMin,
  localDate,
  momentAt,
  momentOfWallClock,
  type CalendarDate,
  type Moment,
} from '@abt/core';
import { findRecords } from '../../store/records';
import type { Transaction } from '../../writes/commit';
import { ingest } from '../../writes/ingest';
import type { TrackedDay, TrackedNight } from '../decoders';
import type { Pairing } from '../tables';

function dayOrigin({ deviceId }: Pairing, date: CalendarDate) {
  const key = { source: 'device', deviceId, date } as const;
  return { ...key, id: activityDayId(key) };
}

async function storedSteps(tx: Transaction, pairing: Pairing, date: CalendarDate) {
  const [stored] = await findRecords(tx, 'activityDay', [dayOrigin(pairing, date).id]);
  return stored?.steps ?? 0;
}

export async function saveDay(tx: Transaction, pairing: Pairing, day: TrackedDay) {
  await ingest(tx, {
    activityDay: [{ ...dayOrigin(pairing, day.date), ...day, countedAt: tx.now }],
  });
}

/** A counter starts from 0 when its watch restarts, and can still show yesterday after midnight. */
export async function saveStepCounter(
  tx: Transaction,
  pairing: Pairing,
  steps: number,
  arrived: Moment,
) {
  const date = localDate(arrived);
  const soFar = await storedSteps(tx, pairing, date);
  const isStale = soFar === 0 && steps === (await storedSteps(tx, pairing, addDays(date, -1)));
  if (steps > soFar && !isStale) await saveDay(tx, pairing, { date, steps, hourlySteps: null });
}

export async function saveNight(
  tx: Transaction,
  { driver, deviceId }: Pairing,
  night: TrackedNight,
  timeZone: string,
) {
  const id = deriveId(driver, 'night', night.start);
  const [stored] = await findRecords(tx, 'sleepSession', [id]);
  // A night that comes again after a journey stays in the zone where it was slept.
  const bed = stored ? bedMoment(stored) : momentOfWallClock(night.start, timeZone);
  const end = bed.at + night.end - night.start;
  const { deepMin, awakeMin } = night;
  // The stages are rounded one by one, and can add up to a little more than the night.
  const lightMin = Math.min(night.lightMin, elapsedMin(night) - deepMin - awakeMin);
  await ingest(tx, {
    sleepSession: [
      {
        id,
        source: 'device',
        deviceId,
        edited: false,
        start: bed.at,
        startOffsetMin: bed.offsetMin,
        end,
        endOffsetMin: stored?.endOffsetMin ?? momentAt(end, timeZone).offsetMin,
        deepMin,
        lightMin,
        remMin: Math.min(night.remMin, lightMin),
        awakeMin,
      },
    ],
  });
}
