import { gattAttribute, packets } from '@abt/engine';
import type { Surroundings } from '../surroundings';
import { createHardware, dateTimeBytes, type Central } from './peripheral';

const { u16Bytes } = packets;
const MEASUREMENT = gattAttribute(0x1810, 0x2a35);
const CLOCKS = { dateTime: gattAttribute(0x1810, 0x2a08), currentTime: undefined };
const NOT_A_NUMBER = 0x07ff;
const IRREGULAR_PULSE = 0x04;

interface CuffModel {
  name: string;
  /** The BM85 numbers its users from 0 and swaps the bytes of pulse and status. */
  layout: 'oneUser' | 'users' | 'bm85';
  sendsOnce: boolean;
  clock: keyof typeof CLOCKS | null;
}

interface Measurement {
  systolic: number;
  diastolic: number;
  pulse?: number;
  /** As the display numbers them, from 1. */
  user?: number;
  irregularPulse?: boolean;
}

export function createCuff(surroundings: Surroundings, model: CuffModel) {
  const hardware = createHardware(surroundings, model.name, { records: [] as number[][] });
  const { state, update } = hardware;

  const store = (packet: number[]) =>
    update({ records: [...state.records, packet], isAwake: true });

  function measure({ systolic, diastolic, pulse = 68, user = 1, irregularPulse }: Measurement) {
    const start = [
      ...[systolic, diastolic, 0].flatMap(u16Bytes),
      ...dateTimeBytes(hardware.time()),
    ];
    const status = irregularPulse ? IRREGULAR_PULSE : 0;
    const layouts = {
      oneUser: [0x16, ...start, ...u16Bytes(pulse), status, 0],
      users: [0x1e, ...start, ...u16Bytes(pulse), user, status, 0],
      bm85: [0x56, ...start, ...u16Bytes(pulse).reverse(), user - 1, 0, status],
    };
    store(layouts[model.layout]);
  }

  async function sendMemory({ notify, hangUp }: Central) {
    for (let sent = 0, packet; (packet = state.records[sent]);) {
      if (!(await notify(MEASUREMENT, packet))) return;
      if (model.sendsOnce) update({ records: state.records.slice(1) });
      else sent++;
    }
    update({ isAwake: false });
    hangUp();
  }

  return {
    ...hardware,
    kind: 'cuff' as const,
    hasUsers: model.layout !== 'oneUser',
    sleeps: true,
    advert: { services: [MEASUREMENT.service] },
    accept: (central: Central) => [
      { ...MEASUREMENT, onSubscribe: () => setTimeout(() => void sendMemory(central)) },
      hardware.battery,
      ...(model.clock ? [hardware.clockAt(CLOCKS[model.clock])] : []),
    ],
    store,
    measure,
    failMeasurement: () =>
      measure({ systolic: NOT_A_NUMBER, diastolic: NOT_A_NUMBER, pulse: NOT_A_NUMBER }),
  };
}
