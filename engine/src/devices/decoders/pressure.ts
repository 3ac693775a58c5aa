import { MEASURED_PRESSURE_LIMITS as LIMITS, type Limits } from '@abt/core';
import { hasBit, ifWithin, readFields, type FieldReader } from './fields';
import { knownUser, type CuffReading } from './reading';

const FLAG = { kPa: 0, time: 1, pulse: 2, user: 3, status: 4 };
const IRREGULAR_PULSE_BIT = 2;
const MMHG_PER_KPA = 7.50062;

/** The Beurer BM85 gives itself away by one byte more than its flags allow. */
const isFromBm85 = (bytes: Uint8Array) => bytes[0] === 0x56 && bytes.length === 19;

const readBm85Tail = (read: FieldReader) => ({
  pulse: read.u16BigEndian(),
  userId: knownUser(read.u8()),
  status: read.u16BigEndian(),
});

const readStandardTail = (read: FieldReader, flags: number) => ({
  pulse: hasBit(flags, FLAG.pulse) ? read.sfloat() : null,
  userId: hasBit(flags, FLAG.user) ? knownUser(read.u8()) : null,
  status: hasBit(flags, FLAG.status) ? read.u16() : 0,
});

const whole = (value: number | null, limits: Limits, factor = 1) =>
  value === null ? null : ifWithin(Math.round(value * factor), limits);

/** Blood Pressure Measurement, 0x2A35. Null for a failed measurement or a malformed packet. */
export const decodePressure = (bytes: Uint8Array): CuffReading | null =>
  readFields(bytes, (read) => {
    const flags = read.u8();
    const toMmHg = hasBit(flags, FLAG.kPa) ? MMHG_PER_KPA : 1;
    const systolic = whole(read.sfloat(), LIMITS.systolic, toMmHg);
    const diastolic = whole(read.sfloat(), LIMITS.diastolic, toMmHg);
    read.sfloat(); // Mean arterial pressure.
    const takenAt = hasBit(flags, FLAG.time) ? read.dateTime() : null;
    const tail = isFromBm85(bytes) ? readBm85Tail(read) : readStandardTail(read, flags);
    if (systolic === null || diastolic === null || systolic <= diastolic) return null;
    return {
      takenAt,
      userId: tail.userId,
      systolic,
      diastolic,
      pulse: whole(tail.pulse, LIMITS.pulse),
      irregularPulse: hasBit(tail.status, IRREGULAR_PULSE_BIT),
    };
  });
