import { gattAttribute, packets } from '@abt/engine';
import type { Surroundings } from '../surroundings';
import { createHardware, dateTimeBytes, type Central } from './peripheral';
import type { Weighing } from './scale';

const { u16Bytes } = packets;
const HISTORY_UUID = '00002a2f-0000-3512-2118-0009af100700';

const MODELS = {
  v1: {
    name: 'MI_SCALE',
    uuids: [0x181d, 0x2a9d],
    flags: { settling: 0x02, settled: 0x22, analysed: 0x22, vacated: 0xa2, stored: 0x62 },
  },
  v2: {
    name: 'MIBFS',
    uuids: [0x181b, 0x2a9c],
    flags: { settling: 0x0402, settled: 0x2402, analysed: 0x2602, vacated: 0xa602, stored: 0x2602 },
  },
} as const;

interface Memory {
  records: number[][];
  /** How many records each client has acknowledged. */
  bookmarks: Record<string, number>;
}

export function createMiScale(surroundings: Surroundings, version: keyof typeof MODELS) {
  const {
    name,
    uuids: [service, characteristic],
    flags,
  } = MODELS[version];
  const live = gattAttribute(service, characteristic);
  const history = { ...live, characteristic: HISTORY_UUID };
  const hardware = createHardware<Memory>(surroundings, name, { records: [], bookmarks: {} });
  const { state, update } = hardware;
  let connected: Central | undefined;

  function frame(phase: keyof typeof flags, weightKg: number, secondsAgo: number) {
    const weight = u16Bytes(Math.round(weightKg * 200));
    const time = dateTimeBytes(hardware.time() - secondsAgo * 1000);
    const impedance = u16Bytes(flags[phase] & 0x200 ? 480 : 0);
    return version === 'v1'
      ? [flags[phase], ...weight, ...time]
      : [...u16Bytes(flags[phase]), ...time, ...impedance, ...weight];
  }

  function weigh({ weightKg }: Weighing) {
    const frames = [
      frame('settling', weightKg - 1.5, 5),
      frame('settled', weightKg, 4),
      frame('analysed', weightKg, 2),
      frame('vacated', weightKg, 0),
    ];
    for (const bytes of frames) void connected?.notify(live, bytes);
    update({ records: [...state.records, frame('stored', weightKg, 2)] });
  }

  function accept(central: Central) {
    connected = central;
    let fetched = { from: 0, to: 0 };
    async function write([command, ...clientId]: Uint8Array) {
      const client = clientId.join();
      if (command === 0x01) {
        fetched = { from: state.bookmarks[client] ?? 0, to: state.records.length };
        await central.notify(history, [0x01, ...u16Bytes(fetched.to - fetched.from), ...clientId]);
      } else if (command === 0x02) {
        for (const packet of [...state.records.slice(fetched.from, fetched.to), [0x03]]) {
          await central.notify(history, packet);
        }
      } else if (command === 0x04) {
        update({ bookmarks: { ...state.bookmarks, [client]: fetched.to } });
      }
    }
    return [live, { ...history, write }, hardware.clockAt(gattAttribute(service, 0x2a2b))];
  }

  return {
    ...hardware,
    kind: 'scale' as const,
    hasUsers: false,
    sleeps: false,
    advert: { services: [live.service], companyId: 0x0157 },
    accept,
    weigh,
  };
}
