import { sum } from '../numbers/statistics';
import { pressureCategory, type Pressure, type PressureCategory } from './pressureCategory';

interface PressureAndPulse extends Pressure {
  pulse: number | null;
}

/** Holds totals, not means, so that the summaries of days add up to that of a year. */
export interface PressureSummary {
  count: number;
  systolicTotal: number;
  diastolicTotal: number;
  highestSystolic: number;
  lowestDiastolic: number;
  pulseCount: number;
  pulseTotal: number;
  categories: Record<PressureCategory, number>;
}

const byCategory = (countOf: (category: PressureCategory) => number) => ({
  normal: countOf('normal'),
  elevated: countOf('elevated'),
  stage1: countOf('stage1'),
  stage2: countOf('stage2'),
  crisis: countOf('crisis'),
});

export function summaryOfReading(reading: PressureAndPulse): PressureSummary {
  const category = pressureCategory(reading);
  return {
    count: 1,
    systolicTotal: reading.systolic,
    diastolicTotal: reading.diastolic,
    highestSystolic: reading.systolic,
    lowestDiastolic: reading.diastolic,
    pulseCount: Number(reading.pulse !== null),
    pulseTotal: reading.pulse ?? 0,
    categories: byCategory((each) => Number(each === category)),
  };
}

export function combineSummaries(parts: readonly PressureSummary[]): PressureSummary {
  const total = (of: (part: PressureSummary) => number) => sum(parts.map(of));
  return {
    count: total((part) => part.count),
    systolicTotal: total((part) => part.systolicTotal),
    diastolicTotal: total((part) => part.diastolicTotal),
    highestSystolic: parts.reduce((most, part) => Math.max(most, part.highestSystolic), -Infinity),
    lowestDiastolic: parts.reduce((least, part) => Math.min(least, part.lowestDiastolic), Infinity),
    pulseCount: total((part) => part.pulseCount),
    pulseTotal: total((part) => part.pulseTotal),
    categories: byCategory((category) => total((part) => part.categories[category])),
  };
}

export const summarisePressure = (readings: readonly PressureAndPulse[]): PressureSummary =>
  combineSummaries(readings.map(summaryOfReading));

export interface MeanPressure extends PressureAndPulse {
  count: number;
}

/** In whole numbers, so that the mean shown is the mean that is classified. */
export function meanPressure(summary: PressureSummary): MeanPressure | null {
  const { count, pulseCount } = summary;
  if (count === 0) return null;
  return {
    count,
    systolic: Math.round(summary.systolicTotal / count),
    diastolic: Math.round(summary.diastolicTotal / count),
    pulse: pulseCount === 0 ? null : Math.round(summary.pulseTotal / pulseCount),
  };
}
