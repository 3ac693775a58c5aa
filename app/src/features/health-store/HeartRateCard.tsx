import type { DateRange } from '@abt/core';

export function HeartRateCard(_: { range: DateRange }) {
  return null;
}
