import { calendarDateSchema } from '@abt/core';
import { packets as decoders } from '@abt/engine';
import { z } from 'zod';

const FAMILIES = [
  'bloodPressure',
  'weightScale',
  'bodyComposition',
  'miScaleV1',
  'miScaleV2',
  'colmiSteps',
  'colmiSleep',
  'colmiBattery',
  'infiniTimeSteps',
  'battery',
] as const;

/** Sniffers print bytes with spaces, colons or dashes between them. */
const packetSchema = z
  .string()
  .transform((text) => text.replace(/0x|[\s:-]/gi, ''))
  .pipe(z.string().regex(/^([\da-f]{2})*$/i, 'Expected pairs of hexadecimal digits'))
  .transform((hex) => Uint8Array.from(Buffer.from(hex, 'hex')));

export const captureSchema = z
  .object({
    family: z.enum(FAMILIES),
    characteristic: z.string().toLowerCase(),
    hex: z.array(packetSchema),
    context: z.object({ weightKg: z.number(), ringDate: calendarDateSchema }).partial().default({}),
  })
  .refine(({ family, context }) => family !== 'colmiSleep' || context.ringDate, {
    error: 'Sleep is counted back from the ring’s date',
    path: ['context', 'ringDate'],
  });
type Capture = z.infer<typeof captureSchema>;

/** `context.weightKg` stands for the weight frame that came before each composition. */
function weighings({ hex, context }: Capture, decode: typeof decoders.decodeWeightFrame) {
  const groups: decoders.ScaleFrame[][] = [];
  for (const frame of hex.flatMap((bytes) => decode(bytes) ?? [])) {
    const open = groups.at(-1);
    if (open && decoders.continuesWeighing(open, frame)) open.push(frame);
    else groups.push([frame]);
  }
  const weight = { part: 'weight', takenAt: null, userId: null, ...context } as const;
  return groups.flatMap((frames) => decoders.weighingOf([...frames, weight]) ?? []);
}

const miScale = (version: decoders.MiScaleVersion) => (capture: Capture) => {
  const channel = capture.characteristic.includes('2a2f') ? 'history' : 'live';
  return capture.hex.flatMap((bytes) => decoders.decodeMiScale(version, channel, bytes));
};

const named =
  (name: string, decode: (bytes: Uint8Array) => number | null) =>
  ({ hex }: Capture) =>
    hex.flatMap((bytes) => decode(bytes) ?? []).map((value) => ({ [name]: value }));

const REPLAYS: Record<Capture['family'], (capture: Capture) => object[]> = {
  // The driver never subscribes to 0x2A36, the pressure while the cuff inflates.
  bloodPressure: ({ characteristic, hex }) =>
    characteristic.includes('2a35')
      ? hex.flatMap((bytes) => decoders.decodePressure(bytes) ?? [])
      : [],
  weightScale: (capture) => weighings({ ...capture, context: {} }, decoders.decodeWeightFrame),
  bodyComposition: (capture) =>
    weighings(capture, decoders.decodeCompositionFrame).filter(({ fatPct }) => fatPct !== null),
  miScaleV1: miScale('v1'),
  miScaleV2: miScale('v2'),
  colmiSteps({ hex }) {
    let start = 0;
    return hex.flatMap((_, index) => {
      const day = decoders.decodeColmiSteps(hex.slice(start, index + 1));
      if (day) start = index + 1;
      return day ?? [];
    });
  },
  colmiSleep({ hex, context: { ringDate = '' } }) {
    const join = decoders.createColmiBulkJoiner(decoders.COLMI.sleep);
    return hex.flatMap((bytes) => {
      const payload = join(bytes);
      return payload ? decoders.decodeColmiNights(payload, ringDate) : [];
    });
  },
  colmiBattery: named('batteryPct', decoders.decodeColmiBattery),
  infiniTimeSteps: named('steps', decoders.decodeCounter),
  battery: named('batteryPct', decoders.decodeBatteryPct),
};

const TIMES = new Set(['takenAt', 'start', 'end']);

const withTimesAsText = (values: object) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]: [string, unknown]) => [
      name,
      TIMES.has(name) && typeof value === 'number'
        ? new Date(value).toISOString().slice(0, 19)
        : value,
    ]),
  );

/** What the drivers' decoders make of a capture. Times are the device's own, uncorrected. */
export const replayCapture = (capture: Capture) =>
  REPLAYS[capture.family](capture).map(withTimesAsText);
