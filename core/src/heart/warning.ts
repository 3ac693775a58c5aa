import { DAY_MS } from '../time/calendar';
import type { Instant } from '../time/moment';
import { criticalReason } from './pressureCategory';
import type { PressureReading } from './pressureReading';

/** Whether a reading that has just arrived on this phone warns. Imported history does not. */
export function raisesWarning(reading: PressureReading, now: Instant): boolean {
  if (criticalReason(reading) === null || reading.source === 'file') return false;
  return reading.source !== 'healthStore' || now - reading.takenAt <= DAY_MS;
}
