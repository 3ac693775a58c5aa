import { MINUTE_MS } from '@abt/core';
import { decodeMiScale, MI_LAYOUTS, u32Bytes, type MiScaleVersion } from '../decoders';
import type { ScaleReading } from '../decoders/reading';
import { gattAttribute, gattUuid } from '../gatt';
import type { Link } from '../link';
import { BluetoothError, type GattAttribute } from '../port';
import { clockOn, LINGER_MS, readBattery, SILENCE_MS } from './common';
import type { Driver, DriverMemory, Report } from './driver';

const HUAMI = 0x0157;
const HISTORY_UUID = '00002a2f-0000-3512-2118-0009af100700';
const HISTORY = { count: 0x01, send: 0x02, end: 0x03, acknowledge: 0x04 };
const LIVE_WEIGHINGS_REMEMBERED = 20;

const MODELS = {
  v1: {
    label: 'Xiaomi Mi Scale',
    name: /^(MI_SCALE|MI SCALE2)$/,
    live: gattAttribute(0x181d, 0x2a9d),
  },
  v2: { label: 'Xiaomi Mi Body Scale', name: /^MIB[CF]S/, live: gattAttribute(0x181b, 0x2a9c) },
};

const historyOf = ({ service }: GattAttribute) => ({ service, characteristic: HISTORY_UUID });

export const hasMiHistory = (link: Link) =>
  Object.values(MODELS).some(({ live }) => link.has(historyOf(live)));

/** One weighing comes with changing flags and impedance, so only its time and weight name it. */
const recordOf = (reading: ScaleReading): Report => ({
  type: 'record',
  reading,
  identity: [reading.takenAt ?? 0, reading.weightKg],
});

/** The scale repeats a weight while someone stands on it, and its clock runs on meanwhile. */
const wasHeard = (reading: ScaleReading, heard: DriverMemory['heardLive'] = []) =>
  heard.some(
    ({ takenAt, weightKg }) =>
      weightKg === reading.weightKg &&
      Math.abs((takenAt ?? 0) - (reading.takenAt ?? 0)) <= MINUTE_MS,
  );

/** The packets of what is new for this client. They are acknowledged once all have been taken. */
async function* fetchHistory(link: Link, history: GattAttribute, clientId: number) {
  const inbox = link.subscribe(history);
  await link.write(history, [HISTORY.count, ...u32Bytes(clientId)]);
  const count = await inbox.next(SILENCE_MS);
  if (count?.bytes[1] === 0 && count.bytes[2] === 0) return;
  await link.write(history, [HISTORY.send]);
  for await (const { bytes } of inbox.untilSilence(SILENCE_MS)) {
    if (bytes.length === 1 && bytes[0] === HISTORY.end) {
      await link.write(history, [HISTORY.end]);
      await link.write(history, [HISTORY.acknowledge, ...u32Bytes(clientId)]);
      return;
    }
    yield bytes;
  }
  if (count) throw new BluetoothError('disconnected');
  // A scale that ignores these requests, yet is still there, can send its live weighings.
  await link.write(history, [HISTORY.end]);
}

function miScale(version: MiScaleVersion): Driver {
  const { label, name, live } = MODELS[version];
  const history = historyOf(live);
  return {
    type: 'scale',
    sleeps: false,
    matches: (advert) =>
      name.test(advert.name ?? '') ||
      (advert.companyId === HUAMI &&
        advert.serviceData[live.service]?.length === MI_LAYOUTS[version].length),
    label: () => label,
    fits: (link) => link.has(live),

    async *read(link, { memory, now, randomNumber }) {
      const clock = clockOn(link, { currentTime: { ...live, characteristic: gattUuid(0x2a2b) } });
      yield* clock.report();
      await clock.set(now());
      const liveFrames = link.subscribe(live);
      const fetched: ScaleReading[] = [];
      let heardLive = memory.heardLive?.filter(({ takenAt }) => takenAt !== null) ?? [];

      if (link.has(history)) {
        const clientId = memory.clientId ?? randomNumber();
        yield { type: 'remember', memory: { clientId } };
        for await (const bytes of fetchHistory(link, history, clientId)) {
          const readings = decodeMiScale(version, 'history', bytes);
          fetched.push(...readings);
          yield* readings.filter((reading) => !wasHeard(reading, heardLive)).map(recordOf);
        }
      }
      yield await readBattery(link);
      yield { type: 'caughtUp' };

      for await (const { bytes } of liveFrames.untilSilence(LINGER_MS)) {
        const [reading] = decodeMiScale(version, 'live', bytes);
        if (!reading || wasHeard(reading, [...heardLive, ...fetched])) continue;
        heardLive = [...heardLive, reading].slice(-LIVE_WEIGHINGS_REMEMBERED);
        yield recordOf(reading);
        yield { type: 'remember', memory: { heardLive } };
        yield { type: 'caughtUp' };
      }
    },
  };
}

export const miScaleV1 = miScale('v1');
export const miScaleV2 = miScale('v2');
