import { ifWithin, readFields } from './fields';

/** Battery Level, 0x2A19. */
export const decodeBatteryPct = (bytes: Uint8Array) =>
  readFields(bytes, (read) => ifWithin(read.u8(), { min: 0, max: 100 }));

/** Date Time, 0x2A08, which is also how Current Time, 0x2A2B, begins. */
export const decodeClock = (bytes: Uint8Array) => readFields(bytes, (read) => read.dateTime());

export const decodeCounter = (bytes: Uint8Array) => readFields(bytes, (read) => read.u32());
