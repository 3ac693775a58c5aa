import { isInLimits, type Limits, type WallClock } from '@abt/core';

/** NaN, "not at this resolution", the two infinities and one reserved word. */
const SFLOAT_WITHOUT_VALUE = { min: 0x07fe, max: 0x0802 };
const YEARS = { min: 1582, max: 9999 };

export const hasBit = (flags: number, bit: number) => ((flags >> bit) & 1) === 1;

export const u16Bytes = (value: number) => [value & 0xff, (value >> 8) & 0xff];
export const u32Bytes = (value: number) => [...u16Bytes(value), ...u16Bytes(value >>> 16)];

export const ifWithin = (value: number | null, limits: Limits) =>
  value !== null && isInLimits(value, limits) ? value : null;

/** Null for a time that does not exist. Devices send zeros for an unknown date. */
export function wallClockFrom(
  year: number,
  month: number,
  day: number,
  hour = 0,
  minute = 0,
  second = 0,
): WallClock | null {
  const time = new Date(Date.UTC(year, month - 1, day, hour, minute, second));
  const exists = time.getUTCMonth() === month - 1 && hour < 24 && minute < 60 && second < 60;
  return exists && isInLimits(year, YEARS) ? time.getTime() : null;
}

export function createFieldReader(bytes: Uint8Array) {
  let position = 0;
  const u8 = () => bytes[position++] ?? 0;
  const u16 = () => u8() + u8() * 0x100;
  return {
    u8,
    u16,
    u16BigEndian: () => u8() * 0x100 + u8(),
    u32: () => u16() + u16() * 0x10000,
    /** IEEE 11073: a signed exponent of 4 bits above a signed mantissa of 12. */
    sfloat() {
      const word = u16();
      if (isInLimits(word, SFLOAT_WITHOUT_VALUE)) return null;
      return ((word << 20) >> 20) * 10 ** ((word << 16) >> 28);
    },
    dateTime: () => wallClockFrom(u16(), u8(), u8(), u8(), u8(), u8()),
    take: (length: number) => bytes.subarray(position, (position += length)),
    remaining: () => bytes.length - position,
  };
}

export type FieldReader = ReturnType<typeof createFieldReader>;

/** Reads little-endian fields in turn. Null if the packet ends before they do. */
export function readFields<T>(bytes: Uint8Array, decode: (read: FieldReader) => T): T | null {
  const read = createFieldReader(bytes);
  const value = decode(read);
  return read.remaining() < 0 ? null : value;
}
