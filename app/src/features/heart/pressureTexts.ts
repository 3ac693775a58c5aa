import {
  criticalPulse,
  isLowPressure,
  PRESSURE_THRESHOLDS,
  type Pressure,
  type PressureCategory,
  type PressureReading,
  type PressureSummary,
} from '@abt/core';
import type { TFunction } from 'i18next';

// No hooks here: the report is written in a language of its own.

export const pressureText = ({ systolic, diastolic }: Pressure) => `${systolic}/${diastolic}`;

export const pulseText = (t: TFunction, { pulse }: { pulse: number | null }) =>
  pulse === null ? null : t('heart.withPulse', { pulse });

/** What is worth knowing of a reading besides its category. */
export function remarksOn(t: TFunction, reading: PressureReading): string[] {
  const pulse = criticalPulse(reading.pulse);
  return [
    ...(isLowPressure(reading) ? [t('heart.remark.low')] : []),
    ...(pulse ? [t(`heart.remark.${pulse}`)] : []),
    ...(reading.irregularPulse ? [t('heart.irregular')] : []),
  ];
}

/** A reassuring mean never stands alone over very high readings. */
export const withVeryHigh = (t: TFunction, sentence: string, { categories }: PressureSummary) =>
  categories.crisis === 0
    ? sentence
    : `${sentence} ${t('heart.veryHigh', { count: categories.crisis })}`;

export function categoryRanges(t: TFunction): Record<PressureCategory, string> {
  const { elevated, stage1, stage2, crisis } = PRESSURE_THRESHOLDS;
  const between = (from: Pressure, next: Pressure) => ({
    systolic: `${from.systolic}–${next.systolic - 1}`,
    diastolic: `${from.diastolic}–${next.diastolic - 1}`,
  });
  return {
    normal: t('heart.categories.normal', elevated),
    elevated: t('heart.categories.elevated', {
      ...between(elevated, stage1),
      diastolic: stage1.diastolic,
    }),
    stage1: t('heart.categories.stage', between(stage1, stage2)),
    stage2: t('heart.categories.stage', between(stage2, crisis)),
    crisis: t('heart.categories.crisis', crisis),
  };
}
