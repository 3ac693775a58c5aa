import { reachesPressure } from './pressureCategory';
import type { MeanPressure } from './pressureSummary';

/** For the mean of readings taken at home. It is lower than the 140/90 of a doctor's office. */
export const HOME_LIMIT = { systolic: 135, diastolic: 85 };

/** A mean of less than this is not compared with the limit. */
export const HOME_MINIMUM = { readings: 12, days: 3 };

export type HomeVerdict = 'under' | 'reached';

/** Either number reaches the limit. Null with too few readings or days. */
export function compareWithHomeLimit(mean: MeanPressure, days: number): HomeVerdict | null {
  if (mean.count < HOME_MINIMUM.readings || days < HOME_MINIMUM.days) return null;
  return reachesPressure(mean, HOME_LIMIT) ? 'reached' : 'under';
}
