import { gattAttribute, packets } from '@abt/engine';
import type { Surroundings } from '../surroundings';
import { createHardware, dateTimeBytes, type Central, type Characteristic } from './peripheral';

const { u16Bytes, u32Bytes } = packets;
const WEIGHT = gattAttribute(0x181d, 0x2a9d);
const COMPOSITION = gattAttribute(0x181b, 0x2a9c);
const USER_CONTROL = gattAttribute(0x181c, 0x2a9f);
const PROFILE = { birthDate: 0x2a85, sex: 0x2a8c, height: 0x2a8e, changeCount: 0x2a99 };
const SLOT_COUNT = 8;
const REGISTER = 0x01;
const RESULT = { success: 0x01, failed: 0x04, notAuthorised: 0x05 };

interface Frame {
  user: number;
  isComposition: boolean;
  bytes: number[];
}

interface Memory {
  frames: Frame[];
  /** The consent code of each slot, from slot 1 on. */
  codes: number[];
  profile: Record<string, number[]>;
}

export interface Weighing {
  weightKg: number;
  /** Left out for someone in socks. */
  fatPct?: number;
  user?: number;
}

const mass = (kg: number) => u16Bytes(Math.round(kg / 0.005));
const percent = (value: number) => u16Bytes(Math.round(value * 10));

/** Beurer's frame: fat, basal rate, muscle, soft lean mass, water and impedance. */
function compositionFrame({ weightKg, fatPct = 0 }: Weighing) {
  const leanKg = fatPct === 0 ? 0 : weightKg * (1 - fatPct / 100);
  return [
    [0x98, 0x03],
    percent(fatPct),
    u16Bytes(7000),
    percent((leanKg / weightKg) * 50),
    mass(leanKg * 0.95),
    mass(leanKg * 0.7),
    u16Bytes(4500),
  ].flat();
}

/** With users it behaves like a Beurer BF720, and without like an A&D UC-352BLE. */
export function createScale(
  surroundings: Surroundings,
  { name, hasUsers }: { name: string; hasUsers: boolean },
) {
  const hardware = createHardware<Memory>(surroundings, name, {
    frames: [],
    codes: [],
    profile: { changeCount: u32Bytes(0) },
  });
  const { state, update } = hardware;

  function weigh({ weightKg, fatPct, user = 1 }: Weighing) {
    const weight = [...mass(weightKg), ...dateTimeBytes(hardware.time())];
    const parts = hasUsers
      ? [[0x0e, ...weight, user, 0, 0, 0, 0], compositionFrame({ weightKg, fatPct })]
      : [[0x02, ...weight]];
    const frames = parts.map((bytes, index) => ({ user, bytes, isComposition: index > 0 }));
    update({ frames: [...state.frames, ...frames], isAwake: true });
  }

  async function sendMemory({ notify, hangUp }: Central, slot: number) {
    for (let frame: Frame | undefined; (frame = state.frames.find(({ user }) => user === slot));) {
      if (!(await notify(frame.isComposition ? COMPOSITION : WEIGHT, frame.bytes))) return;
      update({ frames: state.frames.filter((other) => other !== frame) });
    }
    update({ isAwake: false });
    setTimeout(hangUp, 200);
  }

  async function control(central: Central, [opcode = 0, a = 0, b = 0, c = 0]: Uint8Array) {
    const reply = (...result: number[]) => central.notify(USER_CONTROL, [0x20, opcode, ...result]);
    if (opcode === REGISTER) {
      if (state.codes.length === SLOT_COUNT) return reply(RESULT.failed);
      update({ codes: [...state.codes, a + b * 0x100] });
      return reply(RESULT.success, state.codes.length);
    }
    const code = state.codes[a - 1];
    if (code === undefined) return reply(RESULT.failed);
    if (code !== b + c * 0x100) return reply(RESULT.notAuthorised);
    return (await reply(RESULT.success)) && sendMemory(central, a);
  }

  const userService = (central: Central): Characteristic[] => [
    { ...USER_CONTROL, write: (bytes) => control(central, bytes) },
    ...Object.entries(PROFILE).map(([field, characteristic]) => ({
      ...gattAttribute(0x181c, characteristic),
      read: () => state.profile[field] ?? [],
      write: (bytes: Uint8Array) => update({ profile: { ...state.profile, [field]: [...bytes] } }),
    })),
  ];

  return {
    ...hardware,
    kind: 'scale' as const,
    hasUsers,
    sleeps: true,
    advert: { services: [WEIGHT.service] },
    accept: (central: Central): Characteristic[] =>
      hasUsers
        ? [WEIGHT, COMPOSITION, hardware.battery, hardware.clockAt(), ...userService(central)]
        : [
            { ...WEIGHT, onSubscribe: () => sendMemory(central, 1) },
            hardware.battery,
            hardware.clockAt(gattAttribute(0x181d, 0x2a08)),
          ],
    weigh,
    changeBatteries() {
      hardware.changeBatteries();
      update({ codes: [] });
    },
  };
}
