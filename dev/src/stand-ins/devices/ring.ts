import { chunked, DAY_MS, HOUR_MS, sum } from '@abt/core';
import { packets } from '@abt/engine';
import type { Surroundings } from '../surroundings';
import { createHardware, type Central } from './peripheral';

const { colmiBulkMessage, colmiCommand, fromBcd, toBcd, u16Bytes, wallClockFrom } = packets;

const on = (service: string) => (start: string) => ({
  service,
  characteristic: start + service.slice(8),
});
const command = on('6e40fff0-b5a3-f393-e0a9-e50e24dcca9e');
const bulk = on('de5bf728-d711-4e47-af26-65e3012a5dc7');

const DAYS_KEPT = 7;
const NOTIFICATION_LENGTH = 20;
const WAKE_MIN = 6 * 60 + 45;
/** Pairs of stage and minutes: light, deep, light, REM, awake. */
const SLEEP_CYCLE = [2, 30, 3, 22, 2, 16, 4, 18, 5, 4];
const CYCLE_MIN = 90;

/** A Colmi R02. Its days are counted from 1970, on its own clock. */
export function createRing(surroundings: Surroundings) {
  const hardware = createHardware(surroundings, 'R02_5A1C', {
    walks: [] as { day: number; hour: number; steps: number }[],
    nights: [] as { day: number; cycles: number }[],
    /** The length of the request for sleep that this firmware answers. */
    sleepRequestLength: 8,
  });
  const { state, update } = hardware;
  const today = () => Math.floor(hardware.time() / DAY_MS);
  const msToday = () => hardware.time() % DAY_MS;

  function stepsReplies(day: number) {
    const walks = state.walks.filter((walk) => walk.day === day);
    if (walks.length === 0) return [[0x43, 0xff]];
    const date = new Date(day * DAY_MS).toISOString().slice(2, 10).split('-').map(Number);
    const hours = [...new Set(walks.map(({ hour }) => hour))];
    const slots = hours.map((hour, index) => {
      const steps = sum(walks.filter((walk) => walk.hour === hour).map((walk) => walk.steps));
      return [0x43, ...date.map(toBcd), hour * 4, index, hours.length, 0, 0, ...u16Bytes(steps)];
    });
    return [[0x43, 0xf0, hours.length, 1], ...slots];
  }

  function repliesTo([code, ...parameters]: Uint8Array) {
    if (code === 0x43) return stepsReplies(today() - (parameters[0] ?? 0));
    if (code === 0x03) return [[0x03, state.batteryPct]];
    const [year = 0, month = 0, day = 0, hour, minute, second] = parameters.map(fromBcd);
    hardware.setTime(wallClockFrom(2000 + year, month, day, hour, minute, second));
    return [[0x2f, 0xf1], [0x01]];
  }

  function sleepReply() {
    const kept = state.nights.filter(({ day }) => day <= today() && day >= today() - DAYS_KEPT);
    const nights = kept.map(({ day, cycles }) => {
      const bedMin = (WAKE_MIN - cycles * CYCLE_MIN + 24 * 60) % (24 * 60);
      const stages = Array.from({ length: cycles }, () => SLEEP_CYCLE).flat();
      const night = [...u16Bytes(bedMin), ...u16Bytes(WAKE_MIN), ...stages];
      return [today() - day, night.length, ...night];
    });
    return colmiBulkMessage(0x27, [nights.length, ...nights.flat()]);
  }

  const accept = ({ notify }: Central) => [
    command('6e400003'),
    bulk('de5bf729'),
    {
      ...command('6e400002'),
      async write(request: Uint8Array) {
        for (const reply of repliesTo(request)) {
          await notify(command('6e400003'), colmiCommand(...reply));
        }
      },
    },
    {
      ...bulk('de5bf72a'),
      async write(request: Uint8Array) {
        if (request.length !== state.sleepRequestLength) return;
        for (const fragment of chunked([...sleepReply()], NOTIFICATION_LENGTH)) {
          await notify(bulk('de5bf729'), fragment);
        }
      },
    },
  ];

  return {
    ...hardware,
    kind: 'ring' as const,
    sleeps: false,
    advert: {},
    accept,
    walk: (steps: number, { daysAgo = 0, hour = Math.floor(msToday() / HOUR_MS) } = {}) =>
      update({ walks: [...state.walks, { day: today() - daysAgo, hour, steps }] }),
    /** Cycles of 90 minutes, up to the last time that it was 06:45. */
    sleep({ cycles = 5, nightsAgo = 0 } = {}) {
      const day = today() - nightsAgo - (msToday() < WAKE_MIN * 60_000 ? 1 : 0);
      update({ nights: [...state.nights.filter((night) => night.day !== day), { day, cycles }] });
    },
  };
}
