import { isoWeekday, localDate, wallClockOf, type Moment } from '@abt/core';
import { decodeBatteryPct, decodeClock, u16Bytes } from '../decoders';
import { gattAttribute } from '../gatt';
import type { Inbox, Packet } from '../inbox';
import { isFault, type Link } from '../link';
import type { GattAttribute } from '../port';
import type { Report } from './driver';

/** Stored records have no end marker: this much silence ends a transfer or the wait for a reply. */
export const SILENCE_MS = 5000;
/** How long to stay connected afterwards, for a measurement that is under way. */
export const LINGER_MS = 60_000;

export const CURRENT_TIME = gattAttribute(0x1805, 0x2a2b);
const BATTERY_LEVEL = gattAttribute(0x180f, 0x2a19);
const SET_BY_HAND = 1;

/** For steps that a device may turn down without harm to its readings. */
export const ifPossible = <T>(step: Promise<T>) =>
  step.catch((error: unknown) => {
    if (isFault(error, 'failed')) return null;
    throw error;
  });

/** Never fails: a cuff may have switched itself off by now. */
export async function readBattery(link: Link): Promise<Report> {
  const bytes = link.has(BATTERY_LEVEL) ? await link.read(BATTERY_LEVEL).catch(() => null) : null;
  return { type: 'battery', batteryPct: bytes && decodeBatteryPct(bytes) };
}

/** Reports what a device sends unasked: first its memory, then whatever it measures next. */
export async function* receive(
  link: Link,
  inbox: Inbox,
  reportOf: (packet: Packet) => Report,
): AsyncGenerator<Report, void> {
  // Asked now, since the device may hang up after its last record, but not waited for.
  const battery = readBattery(link);
  let late: Packet | null = null;
  do {
    if (late) yield reportOf(late);
    for await (const packet of inbox.untilSilence(SILENCE_MS)) yield reportOf(packet);
    yield await battery;
    yield { type: 'caughtUp' };
    late = await inbox.next(LINGER_MS);
  } while (late);
}

export function clockFields(moment: Moment) {
  const time = new Date(wallClockOf(moment));
  return [
    time.getUTCFullYear(),
    time.getUTCMonth() + 1,
    time.getUTCDate(),
    time.getUTCHours(),
    time.getUTCMinutes(),
    time.getUTCSeconds(),
  ] as const;
}

function dateTimeBytes(moment: Moment) {
  const [year, ...rest] = clockFields(moment);
  return [...u16Bytes(year), ...rest];
}

const currentTimeBytes = (moment: Moment) => [
  ...dateTimeBytes(moment),
  isoWeekday(localDate(moment)),
  0,
  SET_BY_HAND,
];

/** A device's clock: the Date Time that A&D puts into the measuring service, or a Current Time. */
export function clockOn(
  link: Link,
  {
    dateTime,
    currentTime = CURRENT_TIME,
  }: Partial<Record<'dateTime' | 'currentTime', GattAttribute>>,
) {
  const [attribute, encode] =
    dateTime && link.has(dateTime) ? [dateTime, dateTimeBytes] : [currentTime, currentTimeBytes];
  return {
    async *report(): AsyncGenerator<Report, void> {
      const bytes = link.has(attribute) ? await ifPossible(link.read(attribute)) : null;
      const shown = bytes && decodeClock(bytes);
      if (shown !== null) yield { type: 'clock', shown };
    },
    async set(now: Moment) {
      if (link.has(attribute)) await ifPossible(link.write(attribute, encode(now)));
    },
  };
}
