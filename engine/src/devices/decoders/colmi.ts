import {
  addDays,
  chunked,
  dateOfDayNumber,
  DAY_MS,
  MINUTE_MS,
  sum,
  type CalendarDate,
  type WallClock,
} from '@abt/core';
import { isColmiReply } from './colmiFraming';
import { createFieldReader, readFields, wallClockFrom, type FieldReader } from './fields';
import { decodeBatteryPct } from './simple';

export const COLMI = { setTime: 0x01, battery: 0x03, steps: 0x43, sleep: 0x27 };

const NO_STEPS = 0xff;
const STEPS_HEADER = 0xf0;
const STAGE = { light: 2, deep: 3, rem: 4, awake: 5 };

export const toBcd = (value: number) => Math.floor(value / 10) * 16 + (value % 10);
export const fromBcd = (byte: number) => (byte >> 4) * 10 + (byte & 0x0f);

export const decodeColmiBattery = (packet: Uint8Array) =>
  isColmiReply(COLMI.battery, packet) ? decodeBatteryPct(packet.subarray(1)) : null;

export interface TrackedDay {
  date: CalendarDate;
  steps: number;
  hourlySteps: number[] | null;
}

const startsDay = (packet: Uint8Array) => packet[0] === COLMI.steps && packet[1] === STEPS_HEADER;

function decodeSlot(packet: Uint8Array) {
  if (!isColmiReply(COLMI.steps, packet)) return null;
  return readFields(packet.subarray(1), (read) => {
    const day = wallClockFrom(2000 + fromBcd(read.u8()), fromBcd(read.u8()), fromBcd(read.u8()));
    const place = { hour: Math.floor(read.u8() / 4), index: read.u8(), count: read.u8() };
    read.u16(); // Energy.
    const isPossible = day !== null && place.hour < 24 && place.index < place.count;
    return isPossible ? { ...place, date: dateOfDayNumber(day / DAY_MS), steps: read.u16() } : null;
  });
}

export const isColmiDayEmpty = (packet: Uint8Array) => packet[1] === NO_STEPS;

/** Null unless every slot of the day is there, since a part would lower the day's total. */
export function decodeColmiSteps(packets: readonly Uint8Array[]): TrackedDay | null {
  const reply = packets.slice(packets.findLastIndex(startsDay) + 1);
  const received = reply.flatMap((packet) => decodeSlot(packet) ?? []);
  const last = received.at(-1);
  const ofDay = received.filter(({ date }) => date === last?.date);
  const slots = [...new Map(ofDay.map((slot) => [slot.index, slot])).values()];
  if (slots.length !== last?.count) return null;
  const hourlySteps = Array.from({ length: 24 }, (_, hour) =>
    sum(slots.filter((slot) => slot.hour === hour).map(({ steps }) => steps)),
  );
  return { date: last.date, steps: sum(hourlySteps), hourlySteps };
}

export interface TrackedNight {
  start: WallClock;
  end: WallClock;
  deepMin: number;
  /** Includes REM. */
  lightMin: number;
  remMin: number;
  awakeMin: number;
}

function readNight(read: FieldReader, wakeDate: CalendarDate): TrackedNight | null {
  const [startMin, endMin] = [read.u16(), read.u16()];
  if (startMin === endMin || Math.max(startMin, endMin) * MINUTE_MS > DAY_MS) return null;
  const phases = chunked([...read.take(Math.max(0, read.remaining()))], 2);
  const minutesIn = (wanted: number) =>
    sum(phases.map(([stage, minutes = 0]) => (stage === wanted ? minutes : 0)));
  const midnight = Date.parse(wakeDate);
  return {
    start: midnight + startMin * MINUTE_MS - (startMin > endMin ? DAY_MS : 0),
    end: midnight + endMin * MINUTE_MS,
    deepMin: minutesIn(STAGE.deep),
    lightMin: minutesIn(STAGE.light) + minutesIn(STAGE.rem),
    remMin: minutesIn(STAGE.rem),
    awakeMin: minutesIn(STAGE.awake),
  };
}

/** The ring counts nights back from its own date. A damaged night costs none of the others. */
export function decodeColmiNights(payload: Uint8Array, ringDate: CalendarDate): TrackedNight[] {
  const read = createFieldReader(payload);
  return Array.from({ length: read.u8() }).flatMap(() => {
    const wakeDate = addDays(ringDate, -read.u8());
    const bytes = read.take(read.u8());
    if (read.remaining() < 0) return [];
    return readFields(bytes, (night) => readNight(night, wakeDate)) ?? [];
  });
}
